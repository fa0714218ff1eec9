import type { StepSource } from '@health-points/rules/steps'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Card } from '@/components/ui/card'
import { Column } from '@/components/ui/layout'
import { Text } from '@/components/ui/text'
import { usePlatformName } from '@/hooks/use-step-status'
import { useSyncStatus } from '@/hooks/use-sync-status'
import { useFormat } from '@/i18n/use-format'

export function StepSourceNote({ source }: { source: StepSource | undefined }): ReactNode {
  const { t } = useTranslation('home')
  const format = useFormat()
  const platform = usePlatformName()
  const { lastSyncedAt } = useSyncStatus()
  const sourceName = source === 'platform' ? platform : t('steps.sensor')
  const lastSent = lastSyncedAt ? t('steps.sentAt', { when: format.dayAndTime(lastSyncedAt) }) : t('steps.neverSent')
  return (
    <Card>
      <Column gap="xs">
        {source && <Text variant="note">{t('steps.from', { source: sourceName })}</Text>}
        <Text variant="note">{lastSent}</Text>
      </Column>
      <Text variant="note" color="secondary">{t('steps.differences', { platform })}</Text>
    </Card>
  )
}
