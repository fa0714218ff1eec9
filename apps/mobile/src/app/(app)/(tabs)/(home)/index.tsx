import type { VitalReading } from '@health-points/rules/vitals'
import type { ReactNode } from 'react'
import type { ReadingDraft } from '@/lib/readings/reading-form'
import { VITALS } from '@health-points/rules/vitals'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { refreshNow } from '@/api/phone'
import { TodayCards } from '@/components/home/today-cards'
import { CityNotices } from '@/components/notices/city-notices'
import { AddReading } from '@/components/records/add-reading'
import { ReadingSheet } from '@/components/records/reading-sheet'
import { RefusedEntries } from '@/components/records/refused-entries'
import { Stored } from '@/components/records/stored'
import { MovingNotice } from '@/components/transfer/moving-notice'
import { Notice } from '@/components/ui/notice'
import { Screen } from '@/components/ui/screen'
import { useDayLog } from '@/hooks/queries/use-records'
import { useToday } from '@/hooks/use-today'
import { useLanguage } from '@/i18n/language'
import { useFormat } from '@/i18n/use-format'
import { spellValues } from '@/lib/readings/summary'

/** Today's readings are listed below the first screenful, so a new one is confirmed beside its button. */
function JustSaved({ reading }: { reading: VitalReading }): ReactNode {
  const { t } = useTranslation('readings')
  const language = useLanguage()
  const name = VITALS[reading.type].name[language]
  return <Notice tone="success" message={t('saved', { name, values: spellValues(reading, language) })} />
}

export default function HomeRoute(): ReactNode {
  const format = useFormat()
  const today = useToday()
  const dayLog = useDayLog(today)
  const [draft, setDraft] = useState<ReadingDraft | null>(null)
  const [savedId, setSavedId] = useState<string>()
  const justSaved = dayLog.data?.vitals.find(({ id }) => id === savedId)
  return (
    <Screen title={format.day(today)} onRefresh={refreshNow}>
      {/* First, so that no notice can push it off the first screenful. */}
      <AddReading day={today} onOpen={setDraft} />
      {justSaved && <JustSaved reading={justSaved} />}
      <CityNotices />
      <MovingNotice />
      <RefusedEntries />
      <Stored query={dayLog}>{log => <TodayCards today={today} log={log} onOpen={setDraft} />}</Stored>
      {/* Outside the cards, so that midnight, which reloads them, cannot close it. */}
      {draft && <ReadingSheet draft={draft} onSaved={setSavedId} onClose={() => setDraft(null)} />}
    </Screen>
  )
}
