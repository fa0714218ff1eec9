import type { ReactNode } from 'react'
import type { ReadingDraft } from '@/lib/readings/reading-form'
import { useState } from 'react'
import { refreshNow } from '@/api/phone'
import { TodayCards } from '@/components/home/today-cards'
import { ReadingSheet } from '@/components/records/reading-sheet'
import { RefusedEntries } from '@/components/records/refused-entries'
import { MovingNotice } from '@/components/transfer/moving-notice'
import { Screen } from '@/components/ui/screen'
import { useToday } from '@/hooks/use-today'
import { useFormat } from '@/i18n/use-format'

export default function HomeRoute(): ReactNode {
  const format = useFormat()
  const today = useToday()
  const [reading, setReading] = useState<ReadingDraft | null>(null)
  return (
    <Screen title={format.day(today)} onRefresh={refreshNow}>
      <MovingNotice />
      <RefusedEntries />
      <TodayCards today={today} onOpen={setReading} />
      {reading && <ReadingSheet draft={reading} onClose={() => setReading(null)} />}
    </Screen>
  )
}
