import type { Redemption } from '@health-points/rules/api/redemptions'
import type { ReactNode } from 'react'
import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { Card } from '@/components/ui/card'
import { ListRow } from '@/components/ui/list-row'
import { useFormat } from '@/i18n/use-format'

export function OpenCodes({ codes }: { codes: readonly Redemption[] }): ReactNode {
  const { t } = useTranslation('points')
  const format = useFormat()
  if (codes.length === 0)
    return null
  return (
    <Card flush title={t('code.open')}>
      {codes.map(({ linkCode, points, expiresAt }, index) => (
        <ListRow
          key={linkCode}
          divided={index > 0}
          icon="qr-code"
          title={t('amount', { amount: format.number(points) })}
          detail={t('code.until', { when: format.dayAndTime(expiresAt) })}
          onPress={() => router.push(`/points/code/${linkCode}`)}
        />
      ))}
    </Card>
  )
}
