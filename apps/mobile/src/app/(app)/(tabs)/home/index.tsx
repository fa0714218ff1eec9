import type { ReactNode } from 'react'
import type { ReadingDraft } from '@/lib/readings/reading-form'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ActiveRouteCard } from '@/components/courses/active-route-card'
import { PointsCard } from '@/components/home/points-card'
import { ProgrammeLinks } from '@/components/home/programme-links'
import { StepSourceNote } from '@/components/home/step-source-note'
import { StepsCard } from '@/components/home/steps-card'
import { ReadingSheet } from '@/components/records/reading-sheet'
import { ReadingsCard } from '@/components/records/readings-card'
import { Stored } from '@/components/records/stored'
import { RefusedEntries } from '@/components/sync/refused-entries'
import { SimulatedPedometer } from '@/components/sync/simulated-pedometer'
import { StepGuidance } from '@/components/sync/step-guidance'
import { MovingNotice } from '@/components/transfer/moving-notice'
import { Screen } from '@/components/ui/screen'
import { useDayLog } from '@/hooks/queries/use-records'
import { useToday } from '@/hooks/use-today'
import { useFormat } from '@/i18n/use-format'
import { refreshNow } from '@/lib/phone'

export default function HomeRoute(): ReactNode {
  const { t } = useTranslation('home')
  const format = useFormat()
  const today = useToday()
  const log = useDayLog(today)
  const [reading, setReading] = useState<ReadingDraft | null>(null)
  return (
    <Screen title={format.day(today)} onRefresh={refreshNow}>
      <MovingNotice />
      <RefusedEntries />
      <Stored query={log}>
        {records => (
          <>
            <StepsCard today={today} steps={records.steps?.steps} />
            <StepGuidance />
            <PointsCard today={today} records={records} />
            <ReadingsCard title={t('readings.title')} day={today} readings={records.vitals} advice={t('readings.advice')} onOpen={setReading} />
            <ActiveRouteCard />
            <SimulatedPedometer />
            <ProgrammeLinks />
            <StepSourceNote source={records.steps?.source} />
          </>
        )}
      </Stored>
      {reading && <ReadingSheet draft={reading} onClose={() => setReading(null)} />}
    </Screen>
  )
}
