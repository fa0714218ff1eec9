import type { ReactNode } from 'react'
import type { ConfirmDialogProps } from './confirm-dialog'
import { useTranslation } from 'react-i18next'
import { ConfirmDialog } from './confirm-dialog'

export function DiscardDialog(props: Pick<ConfirmDialogProps, 'open' | 'onConfirm' | 'onCancel'>): ReactNode {
  const { t } = useTranslation()
  return (
    <ConfirmDialog
      destructive
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.keep')}
      {...props}
    />
  )
}
