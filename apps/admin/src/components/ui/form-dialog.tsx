import type { ReactNode } from 'react'
import type { FieldValues } from 'react-hook-form'
import type { FormProps } from './form'
import { Button } from '@mantine/core'
import { useDisclosure } from '@mantine/hooks'
import { useFormState } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Dialog } from './dialog'
import { DiscardDialog } from './discard-dialog'
import { Form } from './form'

interface FormDialogProps<Typed extends FieldValues, Parsed> extends Pick<FormProps<Typed, Parsed>, 'form' | 'onSubmit' | 'submitLabel' | 'children'> {
  title: string
  onClose: () => void
}

/** A short form in a dialog. It closes once saved, and asks before dropping what was typed. */
export function FormDialog<Typed extends FieldValues, Parsed>({ title, onClose, onSubmit, ...rest }: FormDialogProps<Typed, Parsed>): ReactNode {
  const { t } = useTranslation()
  const { isDirty } = useFormState({ control: rest.form.control })
  const [asking, question] = useDisclosure()
  const dismiss = isDirty ? question.open : onClose
  return (
    <>
      <Dialog title={title} onClose={dismiss} closeOnEscape={!asking}>
        <Form {...rest} onSubmit={values => onSubmit(values).then(onClose)} actions={<Button variant="default" onClick={dismiss}>{t('common.cancel')}</Button>} />
      </Dialog>
      {asking && <DiscardDialog onDiscard={onClose} onKeep={question.close} />}
    </>
  )
}
