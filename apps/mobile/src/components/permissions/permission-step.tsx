import type { ReactNode } from 'react'
import type { IconName } from '@/components/ui/icon'
import type { PermissionKind } from '@/lib/permissions/permissions'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { IconDisc } from '@/components/ui/icon-disc'
import { Column } from '@/components/ui/layout'
import { Text } from '@/components/ui/text'
import { useAnnouncement } from '@/components/ui/use-announcement'
import { space } from '@/theme/scales'

interface PermissionStepProps {
  topic: 'steps' | PermissionKind
  busy: boolean
  onAllow: () => void
  onSkip: () => void
}

const ICONS: Record<PermissionStepProps['topic'], IconName> = { steps: 'footsteps', notifications: 'notifications', location: 'location', camera: 'camera' }

export function PermissionStep({ topic, busy, onAllow, onSkip }: PermissionStepProps): ReactNode {
  const { t } = useTranslation('permissions')
  useAnnouncement(t(`${topic}.title`))
  return (
    <>
      <Column align="center" gap="lg" style={{ paddingTop: space.lg }}>
        <IconDisc name={ICONS[topic]} diameter={96} />
        <Text variant="title" centered>{t(`${topic}.title`)}</Text>
      </Column>
      <Text>{t(`${topic}.purpose`)}</Text>
      <Card>
        <Text bold>{t('ifSkipped')}</Text>
        <Text variant="note" color="secondary">{t(`${topic}.effect`)}</Text>
      </Card>
      <Column gap="sm">
        <Button label={t(`${topic}.allow`)} busy={busy} onPress={onAllow} />
        <Button variant="plain" label={t('skip')} onPress={onSkip} />
      </Column>
    </>
  )
}
