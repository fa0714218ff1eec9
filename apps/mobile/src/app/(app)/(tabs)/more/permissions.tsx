import type { ReactNode } from 'react'
import type { PermissionKind } from '@/lib/permissions/permissions'
import { useTranslation } from 'react-i18next'
import { PermissionNotice } from '@/components/permissions/permission-notice'
import { Badge } from '@/components/ui/badge'
import { Card } from '@/components/ui/card'
import { Screen } from '@/components/ui/screen'
import { Text } from '@/components/ui/text'
import { usePermission } from '@/hooks/use-permission'

function PermissionCard({ kind }: { kind: PermissionKind }): ReactNode {
  const { t } = useTranslation(['permissions', 'more'])
  const { granted } = usePermission(kind)
  return (
    <Card title={t(`${kind}.title`)}>
      <Text variant="note" color="secondary">{t(`${kind}.purpose`)}</Text>
      {granted && <Badge tone="success" icon="checkmark" label={t('more:permissions.on')} />}
      <PermissionNotice kind={kind} />
    </Card>
  )
}

export default function PermissionSettingsRoute(): ReactNode {
  const { t } = useTranslation('more')
  return (
    <Screen back title={t('permissions.title')}>
      <PermissionCard kind="notifications" />
      <PermissionCard kind="location" />
      <PermissionCard kind="camera" />
    </Screen>
  )
}
