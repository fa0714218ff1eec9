import type { ErrorBoundaryProps } from 'expo-router'
import type { ReactNode } from 'react'
import { hide as hideSplash } from 'expo-splash-screen'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { Page, PageScroll } from '@/components/ui/page'
import { EmptyView } from '@/components/ui/states'

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation()
  useEffect(hideSplash, [])
  return (
    <Page>
      <PageScroll>
        <EmptyView icon="construct-outline" tone="warning" title={t('crash.title')} message={t('crash.message')} action={{ label: t('crash.restart'), onPress: () => void retry() }} />
      </PageScroll>
    </Page>
  )
}
