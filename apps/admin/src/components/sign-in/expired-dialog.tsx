import type { ReactNode } from 'react'
import { Button, Modal, Text } from '@mantine/core'
import { useTranslation } from 'react-i18next'
import { signOut } from '@/api/officers'
import { SignInForm } from './sign-in-form'

const ABOVE_OTHER_DIALOGS = 500

/** Covers the open page without unmounting it, so that a half-filled form survives. */
export function ExpiredDialog({ name }: { name: string }): ReactNode {
  const { t } = useTranslation()
  return (
    <Modal.Root opened centered onClose={() => {}} zIndex={ABOVE_OTHER_DIALOGS}>
      <Modal.Overlay color="#F7F7F8" backgroundOpacity={1} />
      <Modal.Content p="md">
        <Modal.Title fw={700} fz="lg" p="md">{t('signIn.expired')}</Modal.Title>
        <Modal.Body>
          <Text mb="md">{t('signIn.expiredHelp')}</Text>
          <SignInForm
            name={name}
            actions={<Button variant="default" onClick={() => void signOut()}>{t('signIn.signOut')}</Button>}
          />
        </Modal.Body>
      </Modal.Content>
    </Modal.Root>
  )
}
