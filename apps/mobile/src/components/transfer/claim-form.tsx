import type { ReactNode } from 'react'
import { TRANSFER_CODE_LENGTH, transferCodeSchema } from '@health-points/rules/api/transfer'
import { useMutation } from '@tanstack/react-query'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'
import { failureText } from '@/api/failure-text'
import { claimTransferCode } from '@/api/transfer'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Field } from '@/components/ui/field'
import { Notice } from '@/components/ui/notice'
import { Text } from '@/components/ui/text'
import { useSchemaForm } from '@/hooks/use-schema-form'
import { CodeBoxes } from './code-boxes'

const claimFormSchema = z.object({ code: transferCodeSchema })

/** `leftUnanswered` is the code of an earlier try whose reply never came. The old phone may no longer show it. */
export function ClaimForm({ leftUnanswered }: { leftUnanswered: string | null }): ReactNode {
  const { t } = useTranslation('transfer')
  const claim = useMutation({ mutationFn: claimTransferCode })
  const { control, handleSubmit, reset } = useSchemaForm(claimFormSchema, { code: leftUnanswered ?? '' })
  const { field, fieldState } = useController({ control, name: 'code' })
  const submit = (): void => void handleSubmit(({ code }) => claim.mutate(code))()
  return (
    <>
      {leftUnanswered !== null && claim.isIdle && <Notice tone="warning" message={t('claim.unanswered')} />}
      <Card>
        <Field label={t('code')} hint={t('claim.hint', { length: TRANSFER_CODE_LENGTH })} error={fieldState.error?.message}>
          <CodeBoxes label={t('code')} value={field.value} onChange={field.onChange} onSubmit={submit} invalid={fieldState.invalid} />
        </Field>
        {field.value !== '' && <Button variant="plain" label={t('claim.clear')} onPress={() => reset({ code: '' })} />}
      </Card>
      {claim.isError && <Notice tone="danger" message={failureText(claim.error)} />}
      <Button label={t('claim.submit')} busy={claim.isPending} onPress={submit} />
      <Text variant="note" color="secondary">{t('claim.effect')}</Text>
    </>
  )
}
