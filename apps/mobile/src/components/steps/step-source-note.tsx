import type { StepSource } from '@health-points/rules/steps'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Card } from '@/components/ui/card'
import { Column } from '@/components/ui/layout'
import { Text } from '@/components/ui/text'
import { useSyncStatus } from '@/hooks/use-sync-status'
import { useFormat } from '@/i18n/use-format'
import { usePlatformName } from './use-platform-name'

export function StepSourceNote({ source }: { source: StepSource | undefined }): ReactNode {
  const { t } = useTranslation('home')
  const format = useFormat()
  const platform = usePlatformName()
  const { lastSyncedAt } = useSyncStatus()
  return (
    <Card>
      <Column gap="xs">
        {source && <Text variant="note">{t('steps.from', { source: source === 'platform' ? platform : t('steps.sensor') })}</Text>}
        <Text variant="note">{lastSyncedAt ? t('steps.sentAt', { when: format.dayAndTime(lastSyncedAt) }) : t('steps.neverSent')}</Text>
      </Column>
      <Text variant="note" color="secondary">{t('steps.differences', { platform })}</Text>
    </Card>
  )
}
