import type { CSSProperties, ReactNode } from 'react'
import type { ConfirmDialogProps } from './confirm-dialog'
import { useTranslation } from 'react-i18next'
import { radius, size, space } from '@/theme/scales'
import { Button } from './button'
import { Card } from './card'
import { Text } from './text'

const BOX: CSSProperties = {
  width: `min(${size.column - 2 * space.xxl}px, 100vw - ${2 * space.lg}px)`,
  maxWidth: 'none',
  padding: 0,
  border: 0,
  borderRadius: radius.card,
  background: 'none',
  boxShadow: '0 0 0 100vmax rgb(0 0 0 / 45%)',
  pointerEvents: 'auto',
}

function showModal(dialog: HTMLDialogElement | null): void {
  dialog?.showModal()
}

export function ConfirmDialog(props: ConfirmDialogProps): ReactNode {
  const { open, title, message, confirmLabel, cancelLabel, destructive, onConfirm, onCancel } = props
  const { t } = useTranslation()
  if (!open)
    return null
  return (
    <dialog
      ref={showModal}
      role="alertdialog"
      aria-label={title}
      onClose={() => onCancel()}
      style={BOX}
      data-vaul-no-drag
    >
      <Card title={title}>
        <Text>{message}</Text>
        <Button variant="outlined" label={cancelLabel ?? t('cancel')} onPress={onCancel} />
        <Button variant={destructive ? 'danger' : 'filled'} label={confirmLabel} onPress={onConfirm} />
      </Card>
    </dialog>
  )
}
