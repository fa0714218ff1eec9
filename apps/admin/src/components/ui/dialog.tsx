import type { ModalProps } from '@mantine/core'
import type { ReactNode } from 'react'
import { Modal } from '@mantine/core'
import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'

type DialogProps = Pick<ModalProps, 'title' | 'onClose' | 'size' | 'closeOnEscape' | 'children'>

/** Open for as long as it is mounted. */
export function Dialog({ title, children, ...modal }: DialogProps): ReactNode {
  const { t } = useTranslation()
  // Mantine gives the focus back when a dialog is closed, but not when it is unmounted.
  const [opener] = useState(() => document.activeElement as HTMLElement | null)
  useEffect(() => () => opener?.focus(), [opener])
  return (
    <Modal.Root opened centered {...modal}>
      <Modal.Overlay />
      <Modal.Content>
        <Modal.Header role="presentation">
          <Modal.Title fw={700} fz="lg">{title}</Modal.Title>
          <Modal.CloseButton aria-label={t('common.close')} />
        </Modal.Header>
        <Modal.Body>{children}</Modal.Body>
      </Modal.Content>
    </Modal.Root>
  )
}
