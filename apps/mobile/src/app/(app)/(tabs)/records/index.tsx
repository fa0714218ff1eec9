import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Screen } from '@/components/ui/screen'

export default function RecordsRoute(): ReactNode {
  const { t } = useTranslation()
  return <Screen title={t('tabs.records')} />
}
