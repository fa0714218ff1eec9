import type { Day } from '@health-points/rules/days'
import type { ReactNode } from 'react'
import type { NoteDrafts } from './use-note-drafts'
import type { ReadingDraft } from '@/lib/readings/reading-form'
import type { DayLog } from '@/lib/records/record-reads'
import { useTranslation } from 'react-i18next'
import { Card } from '@/components/ui/card'
import { ListRow } from '@/components/ui/list-row'
import { useDayLog } from '@/hooks/queries/use-records'
import { useFormat } from '@/i18n/use-format'
import { Figure } from './figure'
import { MealsCard } from './meals-card'
import { ReadingsCard } from './readings-card'
import { Stored } from './stored'
import { UnsentMark } from './unsent-mark'

interface DailyLogProps {
  day: Day
  drafts: NoteDrafts
  onOpen: (draft: ReadingDraft) => void
}

function DayCards({ day, drafts, onOpen, log: { vitals, meals, steps } }: DailyLogProps & { log: DayLog }): ReactNode {
  const { t } = useTranslation('records')
  const format = useFormat()
  return (
    <>
      <ReadingsCard title={t('readings.title')} day={day} readings={vitals} advice={t('readings.empty')} onOpen={onOpen} />
      <MealsCard key={day} day={day} meals={meals} drafts={drafts} />
      {steps && (
        <Card flush>
          <ListRow icon="footsteps" title={t('names.steps')} trailing={<Figure value={format.number(steps.steps)} unit={t('units.steps')} />}>
            <UnsentMark unsent={steps.unsent} />
          </ListRow>
        </Card>
      )}
    </>
  )
}

export function DailyLog(props: DailyLogProps): ReactNode {
  return <Stored query={useDayLog(props.day)}>{log => <DayCards {...props} log={log} />}</Stored>
}
