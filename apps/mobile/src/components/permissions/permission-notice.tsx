import type { ReactNode } from 'react'
import type { PermissionKind } from '@/lib/permissions/permissions'
import { useTranslation } from 'react-i18next'
import { Platform } from 'react-native'
import { Notice } from '@/components/ui/notice'
import { Text } from '@/components/ui/text'
import { useAskLabel, usePermission } from '@/hooks/use-permission'

interface PermissionNoticeProps {
  kind: PermissionKind
  /** What cannot be done on this screen, in place of the general wording. */
  effect?: string
}

/** Says that a permission is off and what follows from it, and turns it on. It shows nothing once that is done. */
export function PermissionNotice({ kind, effect }: PermissionNoticeProps): ReactNode {
  const { t } = useTranslation('permissions')
  const { state, ask } = usePermission(kind)
  const askLabel = useAskLabel(t(`${kind}.allow`))
  if (state === undefined || state === 'granted')
    return null
  const inBrowser = Platform.OS === 'web'
  const label = state === 'blocked' && !inBrowser ? t('openSettings') : askLabel
  return (
    <Notice
      tone="warning"
      title={t(`${kind}.off`)}
      message={effect ?? t(`${kind}.effect`)}
      action={{ label, onPress: () => void ask() }}
    >
      {state === 'blocked' && <Text variant="note">{t(inBrowser ? 'inBrowserSettings' : 'inPhoneSettings')}</Text>}
    </Notice>
  )
}
