import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { CourseList } from '@/components/courses/course-list'
import { QueryView } from '@/components/ui/query-view'
import { Screen } from '@/components/ui/screen'
import { useCourses } from '@/hooks/queries/use-courses'

export default function CoursesRoute(): ReactNode {
  const { t } = useTranslation('courses')
  const query = useCourses()
  return (
    <Screen back title={t('title')} onRefresh={query.refetch}>
      <QueryView query={query}>{courses => <CourseList courses={courses} />}</QueryView>
    </Screen>
  )
}
