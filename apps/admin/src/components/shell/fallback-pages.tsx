import type { ReactNode } from 'react'
import { Button } from '@mantine/core'
import { useTranslation } from 'react-i18next'
import { Page } from '@/components/ui/page'

export function NotFoundPage(): ReactNode {
  const { t } = useTranslation()
  return <Page title={t('common.notFound')} description={t('common.notFoundHelp')} />
}

export function CrashPage(): ReactNode {
  const { t } = useTranslation()
  const reload = <Button onClick={() => location.reload()}>{t('common.retry')}</Button>
  return <Page title={t('common.crashed')} actions={reload} />
}
