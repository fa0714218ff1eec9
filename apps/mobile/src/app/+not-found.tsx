import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Page, PageScroll } from '@/components/ui/page'
import { EmptyView } from '@/components/ui/states'
import { useStartOver } from '@/hooks/use-stage'

export default function NotFoundRoute(): ReactNode {
  const { t } = useTranslation()
  const startOver = useStartOver()
  return (
    <Page>
      <PageScroll>
        <EmptyView
          icon="help"
          title={t('notFound.title')}
          message={t('notFound.message')}
          action={{ label: t('notFound.home'), onPress: startOver }}
        />
      </PageScroll>
    </Page>
  )
}
