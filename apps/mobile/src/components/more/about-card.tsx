import type { ReactNode } from 'react'
import { useMutation } from '@tanstack/react-query'
import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { failureText } from '@/api/failure-text'
import { Card } from '@/components/ui/card'
import { ListRow } from '@/components/ui/list-row'
import { Notice } from '@/components/ui/notice'
import { env } from '@/config/env'
import { useLanguage } from '@/i18n/language'
import { shareText } from '@/lib/share'

export function AboutCard(): ReactNode {
  const { t } = useTranslation(['more', 'common', 'help', 'onboarding', 'terms'])
  const share = useMutation({ mutationFn: shareText })
  const city = env.cityName[useLanguage()]
  const official = city ? t('onboarding:officialAppOf', { city }) : t('onboarding:officialApp')
  const recommend = (): void => share.mutate(t('recommend.message', { official, name: t('common:appName') }))
  return (
    <>
      <Card flush title={t('about')}>
        <ListRow icon="ribbon-outline" title={t('help:earning.title')} onPress={() => router.push('/more/earning')} />
        <ListRow divided icon="share-social-outline" title={t('recommend.title')} onPress={recommend} />
        <ListRow divided icon="document-text-outline" title={t('terms:title')} onPress={() => router.push('/terms')} />
      </Card>
      {share.data === 'copied' && <Notice tone="success" message={t('recommend.copied')} />}
      {share.isError && <Notice tone="danger" message={failureText(share.error)} />}
    </>
  )
}
