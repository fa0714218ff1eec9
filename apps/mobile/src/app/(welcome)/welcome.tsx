import type { ReactNode } from 'react'
import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { Scenery } from '@/components/mascot/scenery'
import { ConsentCard } from '@/components/onboarding/consent-card'
import { SignOutNotice } from '@/components/onboarding/sign-out-notice'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Column } from '@/components/ui/layout'
import { ListRow } from '@/components/ui/list-row'
import { Page, PageScroll } from '@/components/ui/page'
import { Text } from '@/components/ui/text'
import { env } from '@/config/env'
import { useToday } from '@/hooks/use-today'
import { useLanguage } from '@/i18n/language'

export default function WelcomeRoute(): ReactNode {
  const { t } = useTranslation(['onboarding', 'common'])
  const city = env.cityName[useLanguage()]
  const today = useToday()
  return (
    <Page>
      <PageScroll>
        <SignOutNotice />
        <Scenery day={today} />
        <Column gap="xs">
          <Text variant="note" bold color="accent">{city ? t('officialAppOf', { city }) : t('officialApp')}</Text>
          <Text variant="title">{t('common:appName')}</Text>
          <Text color="secondary">{t('aim')}</Text>
        </Column>
        <Card flush>
          <ListRow icon="footsteps" title={t('walk.title')} detail={t('walk.detail')} />
          <ListRow divided icon="heart" title={t('record.title')} detail={t('record.detail')} />
          <ListRow divided icon="storefront" title={t('spend.title')} detail={t('spend.detail')} />
        </Card>
        <ConsentCard />
        <Card title={t('changingPhones')}>
          <Button variant="outlined" label={t('enterCode')} onPress={() => router.navigate('/claim')} />
        </Card>
      </PageScroll>
    </Page>
  )
}
