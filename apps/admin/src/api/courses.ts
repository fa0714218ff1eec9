import type { CourseBody, ManagedCourse } from '@health-points/rules/api/courses'
import { managedCourseSchema, managedCoursesSchema, stopPhotoReplySchema } from '@health-points/rules/api/courses'
import { MAX_PHOTO_BYTES, PHOTO_TOO_LARGE } from '@health-points/rules/photos'
import { currentLanguage } from '@/i18n/i18n'
import { Refusal, request } from './client'
import { readAsDataUrl } from './files'
import { saveItem } from './items'

export async function fetchCourses(): Promise<ManagedCourse[]> {
  return (await request(managedCoursesSchema, { url: '/courses' })).courses
}

export function fetchCourse(id: string): Promise<ManagedCourse> {
  return request(managedCourseSchema, { url: `/courses/${id}` })
}

export function saveCourse(id: string | undefined, data: CourseBody): Promise<ManagedCourse> {
  return saveItem(managedCourseSchema, '/courses', id, data)
}

/** Gives the key that a stop refers to the photo by. */
export async function uploadStopPhoto(file: File): Promise<string> {
  if (file.size > MAX_PHOTO_BYTES)
    throw new Refusal(PHOTO_TOO_LARGE.text[currentLanguage()])
  const [, photo] = (await readAsDataUrl(file)).split(';base64,')
  const upload = { method: 'POST', url: '/course-photos', data: { photo }, timeout: 0 }
  return (await request(stopPhotoReplySchema, upload)).photoKey
}
