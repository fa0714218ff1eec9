import type { Day } from '@health-points/rules/days'
import type { MealSlot } from '@health-points/rules/meals'
import type { ReactNode } from 'react'
import type { NoteDrafts } from './use-note-drafts'
import type { DayLog } from '@/lib/records/record-reads'
import { isOpenForPoints } from '@health-points/rules/days'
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
import { useNow } from '@/hooks/use-now'
import { useLanguage } from '@/i18n/language'
import { mealPointsOf } from '@/lib/home/day-points'
import { useSession } from '@/stores/session-store'
import { UnsentMark } from './unsent-mark'

interface MealsCardProps {
  day: Day
  meals: DayLog['meals']
  drafts: NoteDrafts
}

function MealNote({ day, meals, drafts }: MealsCardProps): ReactNode {
  const { t } = useTranslation(['records', 'common'])
  const language = useLanguage()
  const unsaved = drafts.unsaved[day]
  // Once typing starts the box stops following the saved note, which is trimmed and a keystroke behind.
  const [typing, setTyping] = useState(false)
  const { control } = useForm({ values: typing ? undefined : { note: unsaved ?? meals.note } })
  const judged = judge(mealNoteSchema, unsaved ?? '')
  return (
    <Column gap="xs">
      <TextField
        multiline
        optional
        control={control}
        name="note"
        label={t('meals.note')}
        hint={t('meals.noteHint')}
        onChange={({ nativeEvent }) => {
          setTyping(true)
          void drafts.keep(day, nativeEvent.text)
        }}
      />
      {unsaved !== undefined && <FieldError message={judged.ok ? t('saveFailed') : judged.problem.text[language]} />}
      {unsaved !== undefined && judged.ok && <Button variant="outlined" label={t('common:retry')} onPress={() => void drafts.keep(day, unsaved)} />}
    </Column>
  )
}

export function MealsCard({ day, meals, drafts }: MealsCardProps): ReactNode {
  const { t } = useTranslation('records')
  const now = useNow()
  const earns = useSession(({ account }) => account !== null && isOpenForPoints(day, account.registeredOn, now))
  const [failed, setFailed] = useState(false)
  const save = (slot: MealSlot, eaten: boolean): void => void records.setMeal(day, slot, eaten).then(() => setFailed(false), () => setFailed(true))
  return (
    <Card title={t('meals.title')}>
      <Text variant="note" color="secondary">{t(earns ? 'meals.advice' : 'meals.adviceNoPoint')}</Text>
      <Column gap="xs">
        {MEAL_SLOTS.map(slot => <Toggle key={slot} label={t(`meals.${slot}`)} value={meals.eaten[slot]} onChange={eaten => save(slot, eaten)} />)}
      </Column>
      {failed && <Notice tone="danger" message={t('saveFailed')} />}
      {mealPointsOf(meals.eaten) > 0 && <Badge tone="success" icon="checkmark-circle" label={t('meals.complete')} />}
      <MealNote day={day} meals={meals} drafts={drafts} />
      <UnsentMark unsent={meals.unsent} />
    </Card>
  )
}
