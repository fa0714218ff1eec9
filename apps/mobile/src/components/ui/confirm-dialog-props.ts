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
