import type { ReactNode } from 'react'
import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions } from 'react-native'
import { Scenery } from '@/components/mascot/scenery'
import { CopiedAccountOffer, UnlessPhoneHasAccount } from '@/components/onboarding/account-offers'
import { Consent } from '@/components/onboarding/consent'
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
import { useSession } from '@/stores/session-store'

/** On a shorter screen the picture would push the buttons out of sight, so it follows them. */
const ROOM_FOR_PICTURE = 840

export default function WelcomeRoute(): ReactNode {
  const { t } = useTranslation(['onboarding', 'common'])
  const city = env.cityName[useLanguage()]
  const isCopy = useSession(state => state.copied !== null)
  const isTall = useWindowDimensions().height >= ROOM_FOR_PICTURE
  const picture = <Scenery day={useToday()} />
  return (
    <Page>
      <PageScroll>
        <SignOutNotice />
        {isTall && picture}
        <Column gap="xs">
          <Text variant="note" bold color="accent">{city ? t('officialAppOf', { city }) : t('officialApp')}</Text>
          <Text variant="title">{t('common:appName')}</Text>
          <Text color="secondary">{t('aim')}</Text>
        </Column>
        <UnlessPhoneHasAccount>
          <Column gap="sm">
            {isCopy ? <CopiedAccountOffer /> : <Consent />}
            <Button variant="outlined" label={t('enterCode')} onPress={() => router.navigate('/claim')} />
          </Column>
        </UnlessPhoneHasAccount>
        {!isTall && picture}
        <Card flush>
          <ListRow icon="footsteps" title={t('walk.title')} detail={t('walk.detail')} />
          <ListRow divided icon="heart" title={t('record.title')} detail={t('record.detail')} />
          <ListRow divided icon="storefront" title={t('spend.title')} detail={t('spend.detail')} />
        </Card>
      </PageScroll>
    </Page>
  )
}
