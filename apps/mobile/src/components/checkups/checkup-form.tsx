import type { ReactNode } from 'react'
import type { z } from 'zod'
import type { NewCheckup } from '@/api/checkups'
import { checkupBodySchema } from '@health-points/rules/api/checkups'
import {
  CHECKUP_MEASURE_NAMES,
  CHECKUP_MEASURES,
  earliestCheckupDay,
  perMeasure,
  typedCheckupResults,
} from '@health-points/rules/checkups'
import { daySchema } from '@health-points/rules/days'
import { typedAs } from '@health-points/rules/typed-input'
import { Controller, useFormState } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { failureText } from '@/api/failure-text'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { DayField } from '@/components/ui/day-field'
import { LeaveGuard } from '@/components/ui/leave-guard'
import { Notice } from '@/components/ui/notice'
import { TextField } from '@/components/ui/text-field'
import { useSchemaForm } from '@/hooks/use-schema-form'
import { useToday } from '@/hooks/use-today'
import { isRefusal } from '@/lib/http'
import { PhotoField } from './photo-field'

const formSchema = checkupBodySchema.omit({ requestId: true })
  .extend({ date: typedAs(text => text).pipe(daySchema), results: typedCheckupResults })
const BLANK: z.input<typeof formSchema> = { date: '', venue: '', photo: null, results: perMeasure(() => '') }

export function CheckupForm({ onSubmit }: { onSubmit: (checkup: NewCheckup) => Promise<unknown> }): ReactNode {
  const { t } = useTranslation('checkups')
  const today = useToday()
  const { control, handleSubmit, setError } = useSchemaForm(formSchema, BLANK)
  const { errors: { root, ...fieldErrors }, isDirty, isSubmitting } = useFormState({ control })
  // The boxes at fault may be far above the button.
  const failure = root?.message ?? (Object.keys(fieldErrors).length > 0 ? t('checkFields') : undefined)

  const submit = handleSubmit(checkup => onSubmit(checkup).catch((error: unknown) => {
    const field = isRefusal(error) && (error.field === 'date' || error.field === 'photo') ? error.field : 'root'
    setError(field, { message: failureText(error) })
  }))

  return (
    <>
      <Card>
        <Controller
          control={control}
          name="date"
          render={({ field, fieldState }) => (
            <DayField
              label={t('date')}
              min={earliestCheckupDay(today)}
              max={today}
              value={field.value}
              onChange={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
        <TextField control={control} name="venue" label={t('venue')} hint={t('venueHint')} />
      </Card>
      <Card title={t('results.title')}>
        {CHECKUP_MEASURE_NAMES.map((name) => {
          const { unit, decimals } = CHECKUP_MEASURES[name]
          return (
            <TextField
              key={name}
              control={control}
              name={`results.${name}`}
              label={t(`results.${name}`)}
              optional
              unit={unit}
              keypad={decimals ? 'decimal' : 'whole'}
            />
          )
        })}
      </Card>
      <Card>
        <Controller
          control={control}
          name="photo"
          render={({ field, fieldState }) => (
            <PhotoField
              value={field.value}
              onChange={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
      </Card>
      {failure !== undefined && <Notice tone="danger" message={failure} />}
      <Button label={t('submit')} busy={isSubmitting} onPress={() => void submit()} />
      <LeaveGuard when={isDirty} />
    </>
  )
}
