import type { ReactNode } from 'react'
import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { AboutCard } from '@/components/more/about-card'
import { ContactCard } from '@/components/more/contact-card'
import { Card } from '@/components/ui/card'
import { ListRow } from '@/components/ui/list-row'
import { Screen } from '@/components/ui/screen'
import { Text } from '@/components/ui/text'
import { env } from '@/config/env'
import { useMe } from '@/hooks/queries/use-me'

export default function MoreRoute(): ReactNode {
  const { t } = useTranslation(['more', 'common', 'reminders', 'steps', 'transfer'])
  const { data: resident } = useMe()
  return (
    <Screen title={t('common:tabs.more')}>
      <Card flush>
        <ListRow
          icon="person-outline"
          title={t('profile.title')}
          detail={resident?.nickname}
          onPress={() => router.push('/more/profile')}
        />
        <ListRow
          divided
          icon="phone-portrait-outline"
          title={t('transfer:title')}
          onPress={() => router.push('/more/transfer')}
        />
      </Card>
      <Card flush title={t('settings')}>
        <ListRow
          icon="notifications-outline"
          title={t('reminders:title')}
          onPress={() => router.push('/more/reminders')}
        />
        <ListRow
          divided
          icon="footsteps-outline"
          title={t('steps:source.title')}
          onPress={() => router.push('/more/steps')}
        />
        <ListRow
          divided
          icon="shield-checkmark-outline"
          title={t('permissions.title')}
          detail={t('permissions.detail')}
          onPress={() => router.push('/more/permissions')}
        />
      </Card>
      <AboutCard />
      <ContactCard />
      <Card flush>
        <ListRow
          icon="trash-outline"
          tone="danger"
          title={t('deletion.title')}
          onPress={() => router.push('/more/delete')}
        />
      </Card>
      <Text variant="note" color="secondary" centered>{t('version', { version: env.version })}</Text>
    </Screen>
  )
}
