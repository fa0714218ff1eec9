import type { Hit, PickBody, WalkedCourse } from '@health-points/rules/api/courses'
import { walkedCoursesSchema } from '@health-points/rules/api/courses'
import { untilAnswered } from '@/lib/lost-replies'
import { api } from './client'

export async function fetchCourses(): Promise<WalkedCourse[]> {
  return (await api.get('/courses', walkedCoursesSchema)).courses
}

/** The pass book keeps the hits until this is answered, and the sync tries again. */
export async function postHits(courseId: string, hits: Hit[]): Promise<WalkedCourse[]> {
  return (await api.post(`/courses/${courseId}/hits`, walkedCoursesSchema, { hits })).courses
}

export async function postPick(courseId: string, body: PickBody): Promise<WalkedCourse[]> {
  return (await untilAnswered(() => api.post(`/courses/${courseId}/pick`, walkedCoursesSchema, body))).courses
}
