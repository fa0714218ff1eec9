import type { Day } from '@health-points/rules/days'
import type { ReactNode } from 'react'
import type { ReadingDraft } from '@/lib/readings/reading-form'
import { useLocalSearchParams } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { refreshNow } from '@/api/phone'
import { Graphs } from '@/components/graphs/graphs'
import { DailyLog } from '@/components/records/daily-log'
import { DayPicker } from '@/components/records/day-picker'
import { ReadingSheet } from '@/components/records/reading-sheet'
import { RefusedEntries } from '@/components/records/refused-entries'
import { useNoteDrafts } from '@/components/records/use-note-drafts'
import { MovingNotice } from '@/components/transfer/moving-notice'
import { Screen } from '@/components/ui/screen'
import { Segments } from '@/components/ui/segments'
import { useToday } from '@/hooks/use-today'

const VIEWS = ['log', 'graphs'] as const

export default function RecordsRoute(): ReactNode {
  const { t } = useTranslation(['records', 'common'])
  const today = useToday()
  const drafts = useNoteDrafts()
  const [view, setView] = useState<typeof VIEWS[number]>('log')
  const [reading, setReading] = useState<ReadingDraft | null>(null)
  // A day picked yesterday is forgotten, so that this morning's reading cannot land on it.
  const [picked, setPicked] = useState<{ day: Day, on: Day }>()
  const day = picked?.on === today && picked.day < today ? picked.day : today
  const pick = (chosen: Day): void => setPicked({ day: chosen, on: today })
  const views = VIEWS.map(value => ({ value, label: t(`views.${value}`) }))

  // Home's links to today's log carry a new value each time.
  const { showToday } = useLocalSearchParams<{ showToday?: string }>()
  const [followedLink, setFollowedLink] = useState(showToday)
  if (showToday && showToday !== followedLink) {
    setFollowedLink(showToday)
    setView('log')
    setPicked(undefined)
  }

  return (
    <Screen title={t('common:tabs.records')} onRefresh={refreshNow}>
      <MovingNotice />
      <RefusedEntries />
      <Segments label={t('views.label')} options={views} value={view} onChange={setView} />
      {view === 'log' && <DayPicker day={day} today={today} onChange={pick} />}
      {view === 'log' ? <DailyLog day={day} drafts={drafts} onOpen={setReading} /> : <Graphs today={today} />}
      {reading && <ReadingSheet draft={reading} onClose={() => setReading(null)} />}
    </Screen>
  )
}
