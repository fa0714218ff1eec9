import type { Day } from '@health-points/rules/days'
import type { MealSlot } from '@health-points/rules/meals'
import type { ReactNode } from 'react'
import type { NoteDrafts } from './use-note-drafts'
import type { DayLog } from '@/lib/records/day-log'
import { MEAL_SLOTS, mealNoteSchema } from '@health-points/rules/meals'
import { judge } from '@health-points/rules/problems'
import { useState } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { records } from '@/api/phone'
import { Badge } from '@/components/ui/badge'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { FieldError } from '@/components/ui/field'
import { Column } from '@/components/ui/layout'
import { Notice } from '@/components/ui/notice'
import { Text } from '@/components/ui/text'
import { TextField } from '@/components/ui/text-field'
import { Toggle } from '@/components/ui/toggle'
import { useLanguage } from '@/i18n/language'
import { UnsentMark } from './unsent-mark'

interface MealsCardProps {
  day: Day
  log: DayLog
  drafts: NoteDrafts
}

function NoteProblem({ day, log, drafts }: MealsCardProps): ReactNode {
  const { t } = useTranslation(['records', 'common'])
  const language = useLanguage()
  const unsaved = drafts.unsaved[day]
  if (unsaved !== undefined) {
    return (
      <>
        <FieldError message={t('saveFailed')} />
        <Button variant="outlined" label={t('common:retry')} onPress={() => void drafts.keep(day, unsaved, log)} />
      </>
    )
  }
  const judged = judge(mealNoteSchema, log.meals.note)
  if (judged.ok || !log.meals.unsent)
    return null
  return <FieldError message={t('meals.noteHeld', { problem: judged.problem.text[language] })} />
}

function MealNote({ day, log, drafts }: MealsCardProps): ReactNode {
  const { t } = useTranslation('records')
  // Once typing starts the box stops following the saved note, which is trimmed and a keystroke behind.
  // It follows again when the day's download arrives, and puts the stored note above what was typed.
  const [typedOver, setTypedOver] = useState<Pick<DayLog, 'complete'>>()
  const follows = typedOver?.complete !== log.complete
  const { control } = useForm({ values: follows ? { note: drafts.unsaved[day] ?? log.meals.note } : undefined })
  return (
    <Column gap="xs">
      <TextField
        multiline
        optional
        control={control}
        name="note"
        label={t('meals.note')}
        hint={t(log.complete ? 'meals.noteHint' : 'meals.earlyNoteHint')}
        onChange={({ nativeEvent }) => {
          setTypedOver(log)
          void drafts.keep(day, nativeEvent.text, log)
        }}
      />
      <NoteProblem day={day} log={log} drafts={drafts} />
    </Column>
  )
}

export function MealsCard({ day, log, drafts }: MealsCardProps): ReactNode {
  const { t } = useTranslation('records')
  const [failed, setFailed] = useState(false)
  const { eaten, unsent } = log.meals
  const advice = log.bar ? 'meals.adviceNoPoint' : 'meals.advice'

  function save(slot: MealSlot, isEaten: boolean): void {
    records.setMeal(day, slot, isEaten).then(() => setFailed(false), () => setFailed(true))
  }

  return (
    <Card title={t('meals.title')}>
      <Text variant="note" color="secondary">{t(log.complete ? advice : 'meals.downloading')}</Text>
      <Column gap="xs">
        {MEAL_SLOTS.map(slot => (
          <Toggle key={slot} label={t(`meals.${slot}`)} value={eaten[slot]} onChange={isOn => save(slot, isOn)} />
        ))}
      </Column>
      {failed && <Notice tone="danger" message={t('saveFailed')} />}
      {MEAL_SLOTS.every(slot => eaten[slot]) && (
        <Badge tone="success" icon="checkmark-circle" label={t('meals.complete')} />
      )}
      <MealNote day={day} log={log} drafts={drafts} />
      <UnsentMark unsent={unsent} />
    </Card>
  )
}
