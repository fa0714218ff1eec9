import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ProfileEditor } from '@/components/more/profile-editor'
import { QueryView } from '@/components/ui/query-view'
import { Screen } from '@/components/ui/screen'
import { useMe } from '@/hooks/queries/use-me'

export default function ProfileRoute(): ReactNode {
  const { t } = useTranslation('more')
  const me = useMe()
  return (
    <Screen back title={t('profile.title')}>
      <QueryView query={me}>{resident => <ProfileEditor resident={resident} />}</QueryView>
    </Screen>
  )
}
