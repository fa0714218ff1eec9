import type { ReactNode } from 'react'
import { useEffect, useEffectEvent } from 'react'
import { useTranslation } from 'react-i18next'
import { Alert } from 'react-native'

export interface ConfirmDialogProps {
  open: boolean
  title: string
  message: string
  confirmLabel: string
  /** "Cancel" when left out. */
  cancelLabel?: string
  destructive?: boolean
  /** Both answers must set `open` to false. */
  onConfirm: () => void
  onCancel: () => void
}

export function ConfirmDialog(props: ConfirmDialogProps): ReactNode {
  const { open, title, message, confirmLabel, cancelLabel, destructive, onConfirm, onCancel } = props
  const { t } = useTranslation()
  const show = useEffectEvent(() => Alert.alert(title, message, [
    { text: cancelLabel ?? t('cancel'), style: 'cancel', onPress: () => onCancel() },
    { text: confirmLabel, style: destructive ? 'destructive' : 'default', onPress: () => onConfirm() },
  ], { cancelable: true, onDismiss: () => onCancel() }))
  useEffect(() => {
    if (open)
      show()
  }, [open])
  return null
}
