import type { ReactNode } from 'react'
import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { Page, PageScroll } from '@/components/ui/page'
import { EmptyView } from '@/components/ui/states'

export default function NotFoundRoute(): ReactNode {
  const { t } = useTranslation()
  return (
    <Page>
      <PageScroll>
        <EmptyView
          icon="help"
          title={t('notFound.title')}
          message={t('notFound.message')}
          action={{ label: t('notFound.home'), onPress: () => router.replace('/') }}
        />
      </PageScroll>
    </Page>
  )
}
