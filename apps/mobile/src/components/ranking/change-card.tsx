import type { RankingReply } from '@health-points/rules/api/rankings'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Figure } from '@/components/records/figure'
import { Card } from '@/components/ui/card'
import { Column, Row } from '@/components/ui/layout'
import { Text } from '@/components/ui/text'
import { useFormat } from '@/i18n/use-format'

/** The resident's change against last month, with the days that it covers. */
export function ChangeCard({ comparison }: Pick<RankingReply, 'comparison'>): ReactNode {
  const { t } = useTranslation('ranking')
  const format = useFormat()
  if (!comparison?.lastMonth.steps)
    return <Text variant="note" color="secondary">{t(comparison ? 'change.noLastMonth' : 'change.fromTomorrow')}</Text>
  const { thisMonth, lastMonth } = comparison
  const change = thisMonth.steps - lastMonth.steps
  return (
    <Card>
      <Column gap="xs">
        <Row wrap spread>
          <Text bold>{t('change.title')}</Text>
          <Figure value={format.signed(change)} unit={t('change.unit')} color={change > 0 ? 'success' : 'text'} />
        </Row>
        {[thisMonth, lastMonth].map(({ from, to, steps }) => (
          <Text key={from} variant="note" color="secondary">{t('change.period', { from: format.shortDay(from), to: format.shortDay(to), steps: format.number(steps) })}</Text>
        ))}
      </Column>
    </Card>
  )
}
