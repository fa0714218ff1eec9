import type { WalkedCourse } from '@health-points/rules/api/courses'
import type { ReactNode } from 'react'
import { splitStops } from '@health-points/rules/virtual-walk'
import { useTranslation } from 'react-i18next'
import { Row } from '@/components/ui/layout'
import { ProgressBar } from '@/components/ui/progress-bar'
import { CachedTime } from '@/components/ui/query-view'
import { Text } from '@/components/ui/text'
import { useCourses } from '@/hooks/queries/use-courses'
import { distanceText, lengthText } from '@/lib/courses/distance-text'

/** How far along a virtual route the resident is. The service works it out, so it comes with the time of its reply. */
export function RoutePosition({ course: { stops, lengthM, progress } }: { course: WalkedCourse }): ReactNode {
  const { t } = useTranslation('courses', { keyPrefix: 'virtual' })
  const courses = useCourses()
  const metersDone = progress?.metersDone ?? 0
  const [next] = splitStops(stops, metersDone).ahead
  return (
    <>
      <Row wrap align="baseline">
        <Text variant="figure" color="accent">{distanceText(metersDone)}</Text>
        <Text variant="note" color="secondary">{`/ ${lengthText(lengthM)}`}</Text>
      </Row>
      <ProgressBar label={t('walked')} value={metersDone} max={lengthM} />
      {next && (
        <Text variant="note">{t('next', { name: next.name, distance: distanceText(next.atM - metersDone) })}</Text>
      )}
      <CachedTime query={courses} />
    </>
  )
}
