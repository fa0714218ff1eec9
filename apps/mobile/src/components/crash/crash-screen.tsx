import type { ErrorBoundaryProps } from 'expo-router'
import type { ReactNode } from 'react'
import { hide as hideSplash } from 'expo-splash-screen'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { reportCrash } from '@/api/crash-reports'
import { Page, PageScroll } from '@/components/ui/page'
import { EmptyView } from '@/components/ui/states'
import { SecondTabError } from '@/lib/storage/database'

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation()
  const inSecondTab = error instanceof SecondTabError
  useEffect(() => {
    hideSplash()
    if (!inSecondTab)
      reportCrash(error)
  }, [error, inSecondTab])
  return (
    <Page>
      <PageScroll>
        {inSecondTab
          ? <EmptyView icon="browsers-outline" title={t('secondTab.title')} message={t('secondTab.message')} action={{ label: t('crash.restart'), onPress: () => location.reload() }} />
          : <EmptyView icon="construct-outline" tone="warning" title={t('crash.title')} message={t('crash.message')} action={{ label: t('crash.restart'), onPress: () => void retry() }} />}
      </PageScroll>
    </Page>
  )
}
