import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Icon } from './icon'
import { Column, Row } from './layout'
import { Text } from './text'
import { useAnnouncement } from './use-announcement'

export interface FieldWords {
  label: string
  hint?: string
  /** Marks the label as optional. */
  optional?: boolean
  error?: string
}

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  useAnnouncement(message)
  if (!message)
    return null
  return (
    <Row role="alert" gap="xs" align="flex-start">
      <Icon name="alert-circle" color="danger" />
      <Text variant="note" bold color="danger">{message}</Text>
    </Row>
  )
}

/** The label, hint and error around any input. */
export function Field({ label, hint, optional, error, children }: FieldWords & { children: ReactNode }): ReactNode {
  const { t } = useTranslation()
  return (
    <Column gap="xs">
      <Row wrap align="baseline">
        <Text bold>{label}</Text>
        {optional && <Text variant="note" color="secondary">{t('optional')}</Text>}
      </Row>
      {hint !== undefined && <Text variant="note" color="secondary">{hint}</Text>}
      {children}
      <FieldError message={error} />
    </Column>
  )
}
