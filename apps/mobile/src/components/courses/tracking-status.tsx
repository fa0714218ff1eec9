import type { Stop } from '@health-points/rules/api/courses'
import type { ReactNode } from 'react'
import type { Tracking } from '@/hooks/use-tracking'
import { isAccurate } from '@health-points/rules/checkpoints'
import { metresBetween } from '@health-points/rules/geography'
import { useKeepAwake } from 'expo-keep-awake'
import { useTranslation } from 'react-i18next'
import { Notice } from '@/components/ui/notice'
import { Text } from '@/components/ui/text'
import { distanceText } from '@/lib/courses/distance-text'

interface TrackingProps {
  tracking: Tracking
  /** The checkpoints that would count now. */
  open: Stop[]
}

function Whereabouts({ tracking: { fix, failure }, open }: TrackingProps): ReactNode {
  const { t } = useTranslation('courses', { keyPrefix: 'real' })
  if (failure)
    return <Notice tone="danger" message={t(failure)} />
  if (!fix)
    return <Notice icon="locate" message={t('locating')} />
  if (!isAccurate(fix))
    return <Notice tone="warning" message={t('weakSignal')} />
  const [nearest] = [...open].sort((one, other) => metresBetween(fix, one) - metresBetween(fix, other))
  if (!nearest)
    return null
  const distance = distanceText(Math.round(metresBetween(fix, nearest)))
  return <Notice icon="navigate" title={t('nearest', { name: nearest.name, distance })} message={t('nearestNote')} />
}

/** Keeps the screen on for as long as it is shown, because positions stop coming when the screen sleeps. */
export function TrackingStatus(props: TrackingProps): ReactNode {
  const { t } = useTranslation('courses')
  useKeepAwake(undefined, { suppressDeactivateWarnings: true })
  return (
    <>
      <Whereabouts {...props} />
      <Text variant="note" color="secondary">{t('real.staysAwake')}</Text>
    </>
  )
}
