import type { ReactNode } from 'react'
import type { Access } from '@/lib/steps/step-counter'
import { useMutation } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import { refreshNow } from '@/api/phone'
import { StepGuidance, StepRemedies } from '@/components/steps/step-guidance'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { ListRow } from '@/components/ui/list-row'
import { Screen } from '@/components/ui/screen'
import { Text } from '@/components/ui/text'
import { usePlatformName, useStepStatus } from '@/hooks/use-step-status'
import { useSyncStatus } from '@/hooks/use-sync-status'
import { useFormat } from '@/i18n/use-format'

/** No library can see the platform's account, so this gives the advice and never claims a match. */
export default function StepSourceRoute(): ReactNode {
  const { t } = useTranslation('steps', { keyPrefix: 'source' })
  const format = useFormat()
  const names = { platform: usePlatformName() }
  const { state, platform, sensor, lastReadAt } = useStepStatus()
  const { lastSyncedAt } = useSyncStatus()
  const refresh = useMutation({ mutationFn: refreshNow })
  const describe = (access: Access): string => t(state === 'checking' ? 'checking' : `access.${access}`)
  const when = (atMs: number | null): string => atMs === null ? t('never') : format.dayAndTime(atMs)
  const platformDetail = platform === 'granted' && state !== 'linked' ? t('linkedEmpty') : describe(platform)
  return (
    <Screen back title={t('title')}>
      <StepGuidance thorough />
      <Card flush>
        <ListRow icon="heart-outline" title={names.platform} detail={platformDetail} />
        <ListRow divided icon="walk-outline" title={t('sensor')} detail={describe(sensor)} />
        <ListRow divided icon="time-outline" title={t('lastRead')} detail={when(lastReadAt)} />
        <ListRow divided icon="cloud-upload-outline" title={t('lastSent')} detail={when(lastSyncedAt)} />
      </Card>
      {/* In the other states the guidance holds them. */}
      {state === 'linked' && <StepRemedies />}
      <Button label={t('readNow')} busy={refresh.isPending} onPress={() => refresh.mutate()} />
      <Card title={t('accountTitle')}>
        <Text>{t('account', names)}</Text>
      </Card>
      <Text variant="note" color="secondary">{t('differences', names)}</Text>
    </Screen>
  )
}
