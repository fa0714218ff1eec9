import type { RankingFilter } from '@health-points/rules/api/rankings'
import type { ReactNode } from 'react'
import type { Ranking } from '@/hooks/queries/use-ranking'
import { AGE_BAND_YEARS } from '@health-points/rules/rankings'
import { useTranslation } from 'react-i18next'
import { Figure } from '@/components/records/figure'
import { Card } from '@/components/ui/card'
import { Column, Row } from '@/components/ui/layout'
import { Notice } from '@/components/ui/notice'
import { Text } from '@/components/ui/text'
import { useMe } from '@/hooks/queries/use-me'
import { useFormat } from '@/i18n/use-format'

/** The resident's change against the month before the one shown, with the days that it covers. */
function ChangeCard({ comparison, month }: Pick<Ranking, 'comparison'> & Pick<RankingFilter, 'month'>): ReactNode {
  const { t } = useTranslation('ranking', { keyPrefix: 'change' })
  const format = useFormat()
  if (!comparison?.lastMonth.steps)
    return <Text variant="note" color="secondary">{t(comparison ? `nothingBefore.${month}` : 'fromTomorrow')}</Text>
  const { thisMonth, lastMonth } = comparison
  const change = thisMonth.steps - lastMonth.steps
  return (
    <Card>
      <Column gap="xs">
        <Row wrap spread>
          <Text bold>{t(`title.${month}`)}</Text>
          <Figure value={format.signed(change)} unit={t('unit')} color={change > 0 ? 'success' : 'text'} />
        </Row>
        {[thisMonth, lastMonth].map(({ from, to, steps }) => (
          <Text key={from} variant="note" color="secondary">
            {t('period', { from: format.shortDay(from), to: format.shortDay(to), steps: format.number(steps) })}
          </Text>
        ))}
      </Column>
    </Card>
  )
}

function WhyUnranked({ isWaiting }: { isWaiting: boolean }): ReactNode {
  const { t } = useTranslation('ranking')
  const { data: resident } = useMe()
  if (resident?.hidden || resident?.suspended)
    return <Notice message={t('leftOut')} />
  return isWaiting && <Notice message={t('unrankedHelp')} />
}

interface BoardSummaryProps {
  ranking: Ranking
  filter: RankingFilter
  teamName?: string
}

export function BoardSummary({ ranking, filter, teamName }: BoardSummaryProps): ReactNode {
  const { t } = useTranslation('ranking')
  const format = useFormat()
  const { ageBand, month, size, rankedAt, me, comparison } = ranking
  const board = filter.board === 'age'
    ? t('ageBand', { from: ageBand, to: ageBand + AGE_BAND_YEARS - 1 })
    : teamName ?? t('board.overall')
  const summary = t('summary', { month: format.shortMonth(month), board, size: format.number(size) })
  const hourly = rankedAt !== null && t('hourly', { when: format.time(rankedAt) })
  return (
    <>
      {!me && <WhyUnranked isWaiting={filter.month === 'this' && size > 0} />}
      {(me ?? Boolean(comparison?.lastMonth.steps)) && <ChangeCard comparison={comparison} month={filter.month} />}
      <Column gap="xs">
        <Text variant="heading">{summary}</Text>
        {hourly && <Text variant="note" color="secondary">{hourly}</Text>}
      </Column>
    </>
  )
}
