import type { RankingFilter } from '@health-points/rules/api/rankings'
import type { ReactNode } from 'react'
import type { Ranking } from '@/hooks/queries/use-ranking'
import { AGE_BAND_YEARS } from '@health-points/rules/rankings'
import { useTranslation } from 'react-i18next'
import { Column } from '@/components/ui/layout'
import { Notice } from '@/components/ui/notice'
import { Text } from '@/components/ui/text'
import { useFormat } from '@/i18n/use-format'
import { ChangeCard } from './change-card'

export function BoardSummary({ ranking, filter, teamName }: { ranking: Ranking, filter: RankingFilter, teamName?: string }): ReactNode {
  const { t } = useTranslation('ranking')
  const format = useFormat()
  const { ageBand, month, size, rankedAt, me, comparison } = ranking
  const board = filter.board === 'age' ? t('ageBand', { from: ageBand, to: ageBand + AGE_BAND_YEARS - 1 }) : teamName ?? t('board.overall')
  return (
    <>
      {filter.month === 'this' && !me && size > 0 && <Notice message={t('unrankedHelp')} />}
      {(me ?? Boolean(comparison?.lastMonth.steps)) && <ChangeCard comparison={comparison} />}
      <Column gap="xs">
        <Text variant="heading">{t('summary', { month: format.shortMonth(month), board, size: format.number(size) })}</Text>
        {rankedAt !== null && <Text variant="note" color="secondary">{t('hourly', { when: format.time(rankedAt) })}</Text>}
      </Column>
    </>
  )
}
