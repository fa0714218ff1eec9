import type { DeviceSignals } from '@health-points/rules/device'
import type { BlockReason } from '@health-points/rules/device-verdict'
import type { ReactNode } from 'react'
import { HELP_DESK_CODES } from '@health-points/rules/device-verdict'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Column } from '@/components/ui/layout'
import { Notice } from '@/components/ui/notice'
import { Page, PageScroll } from '@/components/ui/page'
import { Text } from '@/components/ui/text'
import { useAnnouncement } from '@/components/ui/use-announcement'
import { env } from '@/config/env'
import { DevicesDrawing } from './devices-drawing'

interface UnsupportedDeviceProps {
  reason: BlockReason
  signals: DeviceSignals
  onCheckAgain: () => Promise<void>
}

function Fact({ label, value }: { label: string, value: string }): ReactNode {
  return (
    <Column accessible gap="xs">
      <Text variant="note" color="secondary">{label}</Text>
      <Text bold selectable>{value}</Text>
    </Column>
  )
}

function modelOf({ brand, modelName, modelId }: DeviceSignals): string {
  return [brand, modelName, modelId && modelId !== modelName && `(${modelId})`].filter(Boolean).join(' ')
}

export function UnsupportedDevice({ reason, signals, onCheckAgain }: UnsupportedDeviceProps): ReactNode {
  const { t } = useTranslation('gate')
  const [recheck, setRecheck] = useState<'none' | 'running' | 'done'>('none')
  useAnnouncement(recheck === 'done' ? t('stillBlocked') : undefined)
  const checkAgain = (): void => {
    setRecheck('running')
    void onCheckAgain().then(() => setRecheck('done'))
  }
  return (
    <Page>
      <PageScroll>
        <DevicesDrawing />
        <Text variant="title" centered>{t('title')}</Text>
        <Text>{t('why')}</Text>
        <Text bold>{t('usePhone')}</Text>
        <Notice icon="shield-checkmark" title={t('safe.title')} message={t('safe.message')} />
        <Card title={t('onPhone.title')}>
          <Text>{t('onPhone.advice')}</Text>
          <Button label={t('checkAgain')} icon="refresh" busy={recheck === 'running'} onPress={checkAgain} />
          {recheck === 'done' && <Text role="alert" variant="note" bold color="warning">{t('stillBlocked')}</Text>}
        </Card>
        <Card title={t('help.title')}>
          <Text variant="note">{t('help.advice')}</Text>
          <Fact label={t('help.model')} value={modelOf(signals) || t('help.unknownModel')} />
          <Fact label={t('help.code')} value={HELP_DESK_CODES[reason]} />
          <Fact label={t('help.version')} value={env.version} />
        </Card>
      </PageScroll>
    </Page>
  )
}
