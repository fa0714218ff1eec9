import type { Href } from 'expo-router'
import type { ComponentProps, ReactNode } from 'react'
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

function LinkRow({ to, ...row }: ComponentProps<typeof ListRow> & { to: Href }): ReactNode {
  return <ListRow {...row} onPress={() => router.push(to)} />
}

export default function MoreRoute(): ReactNode {
  const { t } = useTranslation(['more', 'common', 'readings', 'reminders', 'steps', 'transfer'])
  const { data: resident } = useMe()
  return (
    <Screen title={t('common:tabs.more')}>
      <Card flush>
        <LinkRow to="/more/profile" icon="person-outline" title={t('profile.title')} detail={resident?.nickname} />
        <LinkRow divided to="/more/save-records" icon="download-outline" title={t('readings:file.title')} />
        <LinkRow divided to="/more/transfer" icon="phone-portrait-outline" title={t('transfer:title')} />
        <LinkRow
          divided
          to="/more/spare-code"
          icon="key-outline"
          title={t('transfer:spare.title')}
          detail={t('transfer:spare.detail')}
        />
        <LinkRow
          divided
          to="/more/swap"
          icon="swap-horizontal-outline"
          title={t('transfer:swap.title')}
          detail={t('transfer:swap.detail')}
        />
      </Card>
      <Card flush title={t('settings')}>
        <LinkRow to="/more/reminders" icon="notifications-outline" title={t('reminders:title')} />
        <LinkRow divided to="/more/steps" icon="footsteps-outline" title={t('steps:source.title')} />
        <LinkRow
          divided
          to="/more/permissions"
          icon="shield-checkmark-outline"
          title={t('permissions.title')}
          detail={t('permissions.detail')}
        />
      </Card>
      <AboutCard />
      <ContactCard />
      <Card flush>
        <LinkRow to="/more/delete" icon="trash-outline" tone="danger" title={t('deletion.title')} />
      </Card>
      <Text variant="note" color="secondary" centered>{t('version', { version: env.version })}</Text>
    </Screen>
  )
}
