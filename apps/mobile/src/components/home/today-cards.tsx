import type { Day } from '@health-points/rules/days'
import type { ReactNode } from 'react'
import type { ReadingDraft } from '@/lib/readings/reading-form'
import type { DayLog } from '@/lib/records/record-reads'
import { useTranslation } from 'react-i18next'
import { ActiveRouteCard } from '@/components/courses/active-route-card'
import { ReadingsCard } from '@/components/records/readings-card'
import { Stored } from '@/components/records/stored'
import { SimulatedPedometer } from '@/components/steps/simulated-pedometer'
import { StepGuidance } from '@/components/steps/step-guidance'
import { StepSourceNote } from '@/components/steps/step-source-note'
import { useDayLog } from '@/hooks/queries/use-records'
import { PointsCard } from './points-card'
import { ProgrammeLinks } from './programme-links'
import { StepsCard } from './steps-card'

interface TodayCardsProps {
  today: Day
  onOpen: (draft: ReadingDraft) => void
}

function Cards({ today, onOpen, records }: TodayCardsProps & { records: DayLog }): ReactNode {
  const { t } = useTranslation('home')
  return (
    <>
      <StepsCard today={today} steps={records.steps?.steps} />
      <StepGuidance />
      <PointsCard today={today} records={records} />
      <ReadingsCard title={t('readings.title')} day={today} readings={records.vitals} advice={t('readings.advice')} onOpen={onOpen} />
      <ActiveRouteCard />
      <SimulatedPedometer />
      <ProgrammeLinks />
      <StepSourceNote source={records.steps?.source} />
    </>
  )
}

export function TodayCards(props: TodayCardsProps): ReactNode {
  return <Stored query={useDayLog(props.today)}>{records => <Cards {...props} records={records} />}</Stored>
}
