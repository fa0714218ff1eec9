import type { ErrorBoundaryProps } from 'expo-router'
import type { ReactNode } from 'react'
import { hide as hideSplash } from 'expo-splash-screen'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { reportCrash } from '@/api/crash-reports'
import { Page, PageScroll } from '@/components/ui/page'
import { EmptyView } from '@/components/ui/states'
import { SecondTabError } from '@/lib/storage/database'

const LOOKS = {
  secondTab: { icon: 'browsers-outline' },
  crash: { icon: 'construct-outline', tone: 'warning' },
} as const

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation()
  const inSecondTab = error instanceof SecondTabError
  useEffect(() => {
    hideSplash()
    if (!inSecondTab)
      reportCrash(error)
  }, [error, inSecondTab])
  const cause = inSecondTab ? 'secondTab' : 'crash'
  const restart = (): void => inSecondTab ? location.reload() : void retry()
  return (
    <Page>
      <PageScroll>
        <EmptyView
          {...LOOKS[cause]}
          title={t(`${cause}.title`)}
          message={t(`${cause}.message`)}
          action={{ label: t('crash.restart'), onPress: restart }}
        />
      </PageScroll>
    </Page>
  )
}
