import type { ReactNode } from 'react'
import { Button, Group, Text } from '@mantine/core'
import { useTranslation } from 'react-i18next'
import { Dialog } from './dialog'

export function DiscardDialog({ onDiscard, onKeep }: { onDiscard: () => void, onKeep: () => void }): ReactNode {
  const { t } = useTranslation()
  return (
    <Dialog title={t('common.discard.title')} onClose={onKeep} size="sm">
      <Text>{t('common.discard.body')}</Text>
      <Group justify="end" mt="md">
        <Button variant="default" onClick={onKeep} data-autofocus>{t('common.discard.keep')}</Button>
        <Button color="red" onClick={onDiscard}>{t('common.discard.confirm')}</Button>
      </Group>
    </Dialog>
  )
}
