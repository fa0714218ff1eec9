import type { ReactNode } from 'react'
import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { Notice } from '@/components/ui/notice'
import { useOpenTransfer } from '@/hooks/queries/use-transfer'

/** Shows nothing unless a transfer code is open. */
export function MovingNotice(): ReactNode {
  const { t } = useTranslation('transfer', { keyPrefix: 'moving' })
  const { data: open } = useOpenTransfer()
  if (!open)
    return null
  const showCode = { label: t('show'), onPress: () => router.navigate('/more/transfer', { withAnchor: true }) }
  return <Notice tone="warning" title={t('title')} message={t('message')} action={showCode} />
}
