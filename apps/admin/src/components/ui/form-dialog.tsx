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

type PassedOn = 'form' | 'onSubmit' | 'submitLabel' | 'children'

interface FormDialogProps<Typed extends FieldValues, Parsed> extends Pick<FormProps<Typed, Parsed>, PassedOn> {
  title: string
  size?: 'lg'
  onClose: () => void
}

/** A short form in a dialog. It closes once saved, and asks before dropping what was typed. */
export function FormDialog<Typed extends FieldValues, Parsed>(
  { title, size, onClose, onSubmit, ...rest }: FormDialogProps<Typed, Parsed>,
): ReactNode {
  const { t } = useTranslation()
  const { isDirty } = useFormState({ control: rest.form.control })
  const [asking, question] = useDisclosure()
  const dismiss = isDirty ? question.open : onClose
  const cancel = <Button variant="default" onClick={dismiss}>{t('common.cancel')}</Button>
  return (
    <>
      <Dialog title={title} size={size} onClose={dismiss} closeOnEscape={!asking}>
        <Form {...rest} onSubmit={values => onSubmit(values).then(onClose)} actions={cancel} />
      </Dialog>
      {asking && <DiscardDialog onDiscard={onClose} onKeep={question.close} />}
    </>
  )
}
