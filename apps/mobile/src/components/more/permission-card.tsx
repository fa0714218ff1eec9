import type { ReactNode } from 'react'
import type { PermissionKind } from '@/lib/permissions/permissions'
import { useTranslation } from 'react-i18next'
import { PermissionNotice } from '@/components/permissions/permission-notice'
import { Badge } from '@/components/ui/badge'
import { Card } from '@/components/ui/card'
import { Text } from '@/components/ui/text'
import { usePermission } from '@/hooks/use-permission'

export function PermissionCard({ kind }: { kind: PermissionKind }): ReactNode {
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
