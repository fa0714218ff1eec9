import type { WalkedCourse } from '@health-points/rules/api/courses'
import type { ReactNode } from 'react'
import { splitStops } from '@health-points/rules/virtual-walk'
import { useTranslation } from 'react-i18next'
import { Row } from '@/components/ui/layout'
import { ProgressBar } from '@/components/ui/progress-bar'
import { Text } from '@/components/ui/text'
import { distanceText } from '@/lib/courses/distance-text'

/** How far along a virtual route the resident is, and how far from the next stop. */
export function RoutePosition({ course: { stops, lengthM, progress } }: { course: WalkedCourse }): ReactNode {
  const { t } = useTranslation('courses', { keyPrefix: 'virtual' })
  const metersDone = progress?.metersDone ?? 0
  const [next] = splitStops(stops, metersDone).ahead
  return (
    <>
      <Row wrap align="baseline">
        <Text variant="figure" color="accent">{distanceText(metersDone)}</Text>
        <Text variant="note" color="secondary">{`/ ${distanceText(lengthM)}`}</Text>
      </Row>
      <ProgressBar label={t('walked')} value={metersDone} max={lengthM} />
      {next && <Text variant="note">{t('next', { name: next.name, distance: distanceText(next.atM - metersDone) })}</Text>}
    </>
  )
}
