import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Screen } from '@/components/ui/screen'

export default function WelcomeRoute(): ReactNode {
  const { t } = useTranslation()
  return <Screen title={t('appName')} />
}
