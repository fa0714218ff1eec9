import type { Day } from '@health-points/rules/days'
import type { ReactNode } from 'react'
import type { ReadingDraft } from '@/lib/readings/reading-form'
import type { DayLog } from '@/lib/records/day-log'
import { useTranslation } from 'react-i18next'
import { ActiveRouteCard } from '@/components/courses/active-route-card'
import { ReadingRows } from '@/components/records/readings-card'
import { SimulatedPedometer } from '@/components/steps/simulated-pedometer'
import { StepGuidance } from '@/components/steps/step-guidance'
import { StepSourceNote } from '@/components/steps/step-source-note'
import { SpareCodeOffer } from '@/components/transfer/spare-code-offer'
import { Card } from '@/components/ui/card'
import { useStepStatus } from '@/hooks/use-step-status'
import { PointsCard } from './points-card'
import { ProgrammeLinks } from './programme-links'
import { StepsCard } from './steps-card'
import { StillToEarn } from './still-to-earn'

interface TodayCardsProps {
  today: Day
  log: DayLog
  onOpen: (draft: ReadingDraft) => void
}

export function TodayCards({ today, log, onOpen }: TodayCardsProps): ReactNode {
  const { t } = useTranslation('home')
  const { state } = useStepStatus()
  const countsSteps = state !== 'notLinked' && state !== 'needsInstall' && state !== 'noSensor'
  const hasReadings = log.vitals.length + log.deletions.length > 0
  return (
    <>
      <StepsCard today={today} steps={log.steps?.steps} countsSteps={countsSteps} earns={!log.bar} />
      <StepGuidance />
      <PointsCard today={today} earned={log.points} />
      <StillToEarn log={log} countsSteps={countsSteps} />
      <SpareCodeOffer />
      {hasReadings && <Card flush title={t('readings')}><ReadingRows log={log} onOpen={onOpen} /></Card>}
      <ActiveRouteCard />
      <SimulatedPedometer />
      <ProgrammeLinks />
      <StepSourceNote source={log.steps?.source} />
    </>
  )
}
