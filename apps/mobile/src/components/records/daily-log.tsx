import type { Day } from '@health-points/rules/days'
import type { ReactNode } from 'react'
import type { NoteDrafts } from './use-note-drafts'
import type { ReadingDraft } from '@/lib/readings/reading-form'
import type { DayLog } from '@/lib/records/day-log'
import { useTranslation } from 'react-i18next'
import { Notice } from '@/components/ui/notice'
import { useDayLog } from '@/hooks/queries/use-records'
import { EarnedCard } from './earned-card'
import { MealsCard } from './meals-card'
import { ReadingsCard } from './readings-card'
import { Stored } from './stored'

interface DailyLogProps {
  day: Day
  drafts: NoteDrafts
  onOpen: (draft: ReadingDraft) => void
}

function DayCards({ day, drafts, onOpen, log }: DailyLogProps & { log: DayLog }): ReactNode {
  const { t } = useTranslation('records')
  return (
    <>
      {!log.complete && <Notice icon="cloud-download-outline" message={t('downloading')} />}
      <ReadingsCard day={day} log={log} onOpen={onOpen} />
      <MealsCard key={day} day={day} log={log} drafts={drafts} />
      <EarnedCard day={day} log={log} />
    </>
  )
}

export function DailyLog(props: DailyLogProps): ReactNode {
  return <Stored query={useDayLog(props.day)}>{log => <DayCards {...props} log={log} />}</Stored>
}
