import type { WalkedCourse } from '@health-points/rules/api/courses'
import type { ReactNode } from 'react'
import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { PermissionNotice } from '@/components/permissions/permission-notice'
import { Badge } from '@/components/ui/badge'
import { Card } from '@/components/ui/card'
import { ListRow } from '@/components/ui/list-row'
import { EmptyView } from '@/components/ui/states'
import { Text } from '@/components/ui/text'
import { usePassedCheckpoints } from '@/hooks/queries/use-courses'
import { usePermission } from '@/hooks/use-permission'
import { distanceText } from '@/lib/courses/distance-text'
import { CourseFacts } from './course-facts'

function ProgressBadge({ course, disabled }: { course: WalkedCourse, disabled: boolean }): ReactNode {
  const { t } = useTranslation('courses')
  const passed = usePassedCheckpoints(course).ids.length
  const { kind, stops, progress } = course
  if (progress?.status === 'finished')
    return <Badge tone="success" icon="checkmark" label={t('finished')} />
  if (disabled)
    return <Badge icon="lock-closed" label={t('real.disabled')} />
  if (kind === 'real')
    return passed > 0 && <Badge tone="accent" label={t('real.passedOf', { passed, total: stops.length })} />
  if (!progress || progress.status === 'unknown')
    return null
  const label = t(`virtual.${progress.status}`, { distance: distanceText(progress.metersDone) })
  return <Badge tone={progress.status === 'active' ? 'accent' : undefined} label={label} />
}

function CourseRows({ courses, disabled = false }: { courses: WalkedCourse[], disabled?: boolean }): ReactNode {
  return (
    <Card flush>
      {courses.map((course, index) => (
        <ListRow
          key={course.id}
          title={course.name}
          icon={course.kind === 'real' ? 'walk' : 'earth'}
          divided={index > 0}
          onPress={disabled && !course.progress?.finishedAt ? undefined : () => router.push(`/courses/${course.id}`)}
        >
          <CourseFacts course={course} />
          <ProgressBadge course={course} disabled={disabled} />
        </ListRow>
      ))}
    </Card>
  )
}

export function CourseList({ courses }: { courses: WalkedCourse[] }): ReactNode {
  const { t } = useTranslation('courses')
  const location = usePermission('location')
  const real = courses.filter(({ kind }) => kind === 'real')
  const virtual = courses.filter(({ kind }) => kind === 'virtual')
  if (courses.length === 0)
    return <EmptyView icon="map-outline" title={t('none')} message={t('noneAdvice')} />
  return (
    <>
      {real.length > 0 && (
        <>
          <Text variant="heading">{t('real.title')}</Text>
          <PermissionNotice kind="location" />
          <CourseRows courses={real} disabled={location.state !== undefined && !location.granted} />
        </>
      )}
      {virtual.length > 0 && (
        <>
          <Text variant="heading">{t('virtual.title')}</Text>
          <Text variant="note" color="secondary">{t('virtual.purpose')}</Text>
          <CourseRows courses={virtual} />
        </>
      )}
    </>
  )
}
