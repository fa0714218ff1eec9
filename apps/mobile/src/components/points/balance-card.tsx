import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Card } from '@/components/ui/card'
import { Column, Row } from '@/components/ui/layout'
import { Text } from '@/components/ui/text'
import { useFormat } from '@/i18n/use-format'

export function BalanceCard({ balance, children }: { balance: number, children?: ReactNode }): ReactNode {
  const { t } = useTranslation('points')
  const format = useFormat()
  return (
    <Card>
      <Column accessible gap="xs" testID="balance">
        <Text bold color="secondary">{t('balance')}</Text>
        <Row wrap align="baseline">
          <Text variant="figureLarge" color="accent">{format.number(balance)}</Text>
          <Text bold>{t('unit', { count: balance })}</Text>
        </Row>
      </Column>
      {children}
    </Card>
  )
}
