import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { PermissionCard } from '@/components/more/permission-card'
import { Screen } from '@/components/ui/screen'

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
