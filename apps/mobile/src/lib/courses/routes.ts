import type { WalkedCourse } from '@health-points/rules/api/courses'

export function activeRoute(courses: WalkedCourse[] = []): WalkedCourse | undefined {
  return courses.find(({ kind, progress }) => kind === 'virtual' && progress?.status === 'active')
}

export function lastFinishedRoute(courses: WalkedCourse[] = []): WalkedCourse | undefined {
  const finishedAtMs = ({ progress }: WalkedCourse): number => Date.parse(progress?.finishedAt ?? '')
  return courses.filter(({ kind, progress }) => kind === 'virtual' && progress?.finishedAt).sort((one, other) => finishedAtMs(other) - finishedAtMs(one))[0]
}
