import type { ReactNode } from 'react'
import { MANUAL_CODE_LENGTH, manualCodeSchema } from '@health-points/rules/events'
import { useFormState } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'
import { failureText } from '@/api/failure-text'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { TextField } from '@/components/ui/text-field'
import { useSchemaForm } from '@/hooks/use-schema-form'

const formSchema = z.object({ code: manualCodeSchema })

export function ManualCodeForm({ onSubmit }: { onSubmit: (code: string) => Promise<unknown> }): ReactNode {
  const { t } = useTranslation('events')
  const { control, handleSubmit, setError } = useSchemaForm(formSchema, { code: '' })
  const { isSubmitting } = useFormState({ control })
  const showFailure = (error: unknown): void => setError('code', { message: failureText(error) })
  const submit = handleSubmit(({ code }) => onSubmit(code).catch(showFailure))
  return (
    <Card>
      <TextField
        control={control}
        name="code"
        keypad="code"
        label={t('checkIn.code')}
        hint={t('checkIn.codeHint', { length: MANUAL_CODE_LENGTH })}
        onSubmitEditing={() => void submit()}
      />
      <Button label={t('checkIn.submit')} busy={isSubmitting} onPress={() => void submit()} />
    </Card>
  )
}
