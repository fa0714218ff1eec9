import type { ReactNode } from 'react'
import type { ConfirmDialogProps } from './confirm-dialog-props'
import { useEffect, useEffectEvent } from 'react'
import { useTranslation } from 'react-i18next'
import { Alert } from 'react-native'

export function ConfirmDialog({ open, title, message, confirmLabel, cancelLabel, destructive, onConfirm, onCancel }: ConfirmDialogProps): ReactNode {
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
