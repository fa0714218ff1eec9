import type { ReactNode } from 'react'
import { useMutation } from '@tanstack/react-query'
import { ConfirmDialog } from '@/components/ui/confirm-dialog'
import { session } from '@/stores/session-store'

interface EraseDialogProps {
  open: boolean
  words: { title: string, message: string, confirm: string }
  onClose: () => void
}

/** Asks before erasing what a signed-out or copied account left on this phone. */
export function EraseDialog({ open, words, onClose }: EraseDialogProps): ReactNode {
  const erase = useMutation({ mutationFn: session.dismissFarewell, onMutate: onClose })
  return (
    <ConfirmDialog
      destructive
      open={open}
      title={words.title}
      message={words.message}
      confirmLabel={words.confirm}
      onConfirm={() => erase.mutate()}
      onCancel={onClose}
    />
  )
}
