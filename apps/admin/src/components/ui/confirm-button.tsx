import type { ButtonProps } from '@mantine/core'
import type { ReactNode } from 'react'
import { Button, Group, Stack, Text } from '@mantine/core'
import { useDisclosure } from '@mantine/hooks'
import { useMutation } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import { messageOf } from '@/api/client'
import { queryClient } from '@/lib/query-client'
import { Dialog } from './dialog'
import { Failure } from './failure'

interface ConfirmButtonProps extends ButtonProps {
  /** On this button and on the one that confirms. */
  label: string
  title: string
  /** What will happen. */
  body: string
  onConfirm: () => Promise<unknown>
}

/** A button that asks first. A refusal is shown in the dialog. */
export function ConfirmButton({ label, title, body, onConfirm, ...button }: ConfirmButtonProps): ReactNode {
  const { t } = useTranslation()
  const [asking, { open, close }] = useDisclosure()
  const action = useMutation({ mutationFn: onConfirm, onSuccess: close })
  const dismiss = (): void => {
    // A refusal usually means that a colleague was quicker, so the page is out of date.
    if (action.isError)
      void queryClient.invalidateQueries()
    action.reset()
    close()
  }
  return (
    <>
      <Button {...button} onClick={open}>{label}</Button>
      {asking && (
        <Dialog title={title} onClose={dismiss}>
          <Stack>
            <Text>{body}</Text>
            {action.error && <Failure message={messageOf(action.error)} />}
            <Group justify="end">
              <Button variant="default" onClick={dismiss}>{t('common.cancel')}</Button>
              <Button color={button.color} loading={action.isPending} onClick={() => action.mutate()}>{label}</Button>
            </Group>
          </Stack>
        </Dialog>
      )}
    </>
  )
}
