import type { MouseEvent, ReactNode } from 'react'
import type { FieldValues, Path } from 'react-hook-form'
import type { SchemaForm } from '@/hooks/use-schema-form'
import { Button, Group, Stack } from '@mantine/core'
import { useWindowEvent } from '@mantine/hooks'
import { useEffect, useRef } from 'react'
import { FormProvider, useFormState } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useBlocker } from 'react-router'
import { messageOf, Refusal } from '@/api/client'
import { DiscardDialog } from './discard-dialog'
import { Failure } from './failure'

export interface FormProps<Typed extends FieldValues, Parsed> {
  form: SchemaForm<Typed, Parsed>
  /** May navigate away once it has saved. What it throws is shown, and the values stay. */
  onSubmit: (values: Parsed) => Promise<unknown>
  submitLabel?: string
  /** Buttons beside the one that submits. */
  actions?: ReactNode
  /** For a form whose values are not worth a question before leaving. */
  disposable?: boolean
  children: ReactNode
}

/** While mounted, asks before the page is left, reloaded or closed. */
function LeaveGuard(): ReactNode {
  const blocker = useBlocker(true)
  useWindowEvent('beforeunload', event => event.preventDefault())
  return blocker.state === 'blocked' && <DiscardDialog onDiscard={blocker.proceed} onKeep={blocker.reset} />
}

/** The second half of a double click could otherwise answer a refusal that the officer has not yet read. */
function ignoreSecondClick(event: MouseEvent): void {
  if (event.detail > 1)
    event.preventDefault()
}

export function Form<Typed extends FieldValues, Parsed>(
  { form, onSubmit, submitLabel, actions, disposable, children }: FormProps<Typed, Parsed>,
): ReactNode {
  const { t } = useTranslation()
  const { errors: { root, ...fieldErrors }, isDirty, isSubmitting } = useFormState({ control: form.control })
  const failure = root?.message ?? (Object.keys(fieldErrors).length > 1 ? t('common.checkFields') : undefined)

  const buttonsRef = useRef<HTMLDivElement>(null)
  const refusal = root?.message
  useEffect(() => {
    if (refusal)
      buttonsRef.current?.scrollIntoView({ block: 'nearest' })
  }, [refusal])

  const submit = form.handleSubmit(async (values) => {
    try {
      await onSubmit(values)
      form.reset(form.getValues())
    }
    catch (error) {
      // Only a box that holds text is sure to have a place for the message.
      const field = error instanceof Refusal ? error.field as Path<Typed> | undefined : undefined
      const place = field && typeof form.getValues(field) === 'string' ? field : 'root'
      form.setError(place, { message: messageOf(error) }, { shouldFocus: true })
    }
  })

  return (
    <FormProvider {...form}>
      <form noValidate onSubmit={event => void submit(event)}>
        <Stack>
          {children}
          {failure && <Failure message={failure} />}
          <Group ref={buttonsRef} style={{ scrollMarginBottom: 16 }}>
            <Button type="submit" loading={isSubmitting} onClick={ignoreSecondClick}>
              {submitLabel ?? t('common.save')}
            </Button>
            {actions}
          </Group>
        </Stack>
      </form>
      {isDirty && !isSubmitting && !disposable && <LeaveGuard />}
    </FormProvider>
  )
}
