import type { ReactNode } from 'react'
import { z } from 'zod'
import { useSchemaForm } from '@/hooks/use-schema-form'
import { LongTextField } from './fields'
import { FormDialog } from './form-dialog'

interface ReasonDialogProps {
  title: string
  label: string
  /** Who reads the reason, and what else will happen. */
  help: string
  submitLabel: string
  schema: z.ZodString
  onSubmit: (reason: string) => Promise<unknown>
  onClose: () => void
}

/** Confirms an act by asking for its reason. */
export function ReasonDialog({ label, help, schema, onSubmit, ...dialog }: ReasonDialogProps): ReactNode {
  const form = useSchemaForm(z.object({ reason: schema }), { reason: '' })
  return (
    <FormDialog {...dialog} form={form} onSubmit={({ reason }) => onSubmit(reason)}>
      <LongTextField control={form.control} name="reason" label={label} description={help} data-autofocus />
    </FormDialog>
  )
}
