import type { RouteObject } from 'react-router'
import { courseKindSchema } from '@health-points/rules/courses'
import { CourseListPage, EditCoursePage, NewCoursePage } from '@/components/courses/course-pages'

export const courseRoutes: RouteObject[] = [
  { path: 'courses', element: <CourseListPage /> },
  ...courseKindSchema.options.map(kind => ({ path: `courses/new/${kind}`, element: <NewCoursePage kind={kind} /> })),
  { path: 'courses/:id', element: <EditCoursePage /> },
]
