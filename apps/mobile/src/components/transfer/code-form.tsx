import type { ReactNode } from 'react'
import { TRANSFER_CODE_LENGTH, transferCodeSchema } from '@health-points/rules/api/transfer'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'
import { failureText } from '@/api/failure-text'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Field } from '@/components/ui/field'
import { Notice } from '@/components/ui/notice'
import { useSchemaForm } from '@/hooks/use-schema-form'
import { CodeBoxes } from './code-boxes'

const codeFormSchema = z.object({ code: transferCodeSchema })

interface CodeFormProps {
  submitLabel: string
  sending: { isPending: boolean, error: Error | null }
  onSubmit: (code: string) => void
}

/** Takes a transfer code or a spare code. */
export function CodeForm({ submitLabel, sending, onSubmit }: CodeFormProps): ReactNode {
  const { t } = useTranslation('transfer')
  const { control, handleSubmit, reset } = useSchemaForm(codeFormSchema, { code: '' })
  const { field: { value, onChange }, fieldState: { error, invalid } } = useController({ control, name: 'code' })
  const submit = (): void => void handleSubmit(({ code }) => onSubmit(code))()
  return (
    <>
      <Card>
        <Field label={t('code')} hint={t('claim.hint', { length: TRANSFER_CODE_LENGTH })} error={error?.message}>
          <CodeBoxes label={t('code')} value={value} onChange={onChange} onSubmit={submit} invalid={invalid} />
        </Field>
        {value !== '' && <Button variant="plain" label={t('claim.clear')} onPress={() => reset()} />}
      </Card>
      {sending.error && <Notice tone="danger" message={failureText(sending.error)} />}
      <Button label={submitLabel} busy={sending.isPending} onPress={submit} />
    </>
  )
}
