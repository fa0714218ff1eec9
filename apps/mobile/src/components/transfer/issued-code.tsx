import type { IssuedTransfer } from '@health-points/rules/api/transfer'
import type { ReactNode } from 'react'
import { useFocusEffect } from 'expo-router'
import { useCallback } from 'react'
import { useTranslation } from 'react-i18next'
import { refreshNow } from '@/api/phone'
import { Card } from '@/components/ui/card'
import { LargeCode } from '@/components/ui/large-code'
import { Notice } from '@/components/ui/notice'
import { Text } from '@/components/ui/text'
import { useFormat } from '@/i18n/use-format'

const WATCH_EVERY_MS = 10_000

export function IssuedCode({ code, expiresAt }: IssuedTransfer): ReactNode {
  const { t } = useTranslation('transfer')
  const format = useFormat()
  // The phones are side by side now. Syncing sends the last steps, and tells this one when the account has moved.
  useFocusEffect(useCallback(() => {
    const timer = setInterval(() => void refreshNow(), WATCH_EVERY_MS)
    return () => clearInterval(timer)
  }, []))
  return (
    <>
      <Card>
        <Text bold centered color="secondary">{t('code')}</Text>
        <LargeCode code={code} />
        <Text bold centered>{t('until', { when: format.dayAndTime(expiresAt) })}</Text>
      </Card>
      <Notice tone="warning" message={t('keepSecret')}>
        <Text variant="note">{t('moving.message')}</Text>
      </Notice>
    </>
  )
}
