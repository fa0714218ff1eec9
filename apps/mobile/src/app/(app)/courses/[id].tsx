import type { ReactNode } from 'react'
import { useLocalSearchParams } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { RealCourseScreen } from '@/components/courses/real-course-screen'
import { VirtualCourseScreen } from '@/components/courses/virtual-course-screen'
import { QueryView } from '@/components/ui/query-view'
import { Screen } from '@/components/ui/screen'
import { EmptyView } from '@/components/ui/states'
import { useCourses } from '@/hooks/queries/use-courses'

export default function CourseRoute(): ReactNode {
  const { t } = useTranslation('courses')
  const { id } = useLocalSearchParams<{ id: string }>()
  const query = useCourses()
  const course = query.data?.find(each => each.id === id)
  if (course)
    return course.kind === 'real' ? <RealCourseScreen course={course} /> : <VirtualCourseScreen course={course} />
  return (
    <Screen back title={t('title')}>
      <QueryView query={query}>
        {() => <EmptyView icon="map-outline" title={t('gone')} message={t('goneAdvice')} />}
      </QueryView>
    </Screen>
  )
}
