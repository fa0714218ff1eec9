import type { RankingFilter } from '@health-points/rules/api/rankings'
import type { Resident } from '@health-points/rules/api/register'
import type { ReactNode } from 'react'
import { RANKING_BOARDS, RANKING_MONTHS } from '@health-points/rules/api/rankings'
import { useTranslation } from 'react-i18next'
import { Column } from '@/components/ui/layout'
import { Segments } from '@/components/ui/segments'

interface FiltersProps {
  filter: RankingFilter
  groups?: Resident['groups']
  shownTeamId?: string
  onChange: (filter: RankingFilter) => void
}

export function Filters({ filter, groups = [], shownTeamId = '', onChange }: FiltersProps): ReactNode {
  const { t } = useTranslation('ranking')
  return (
    <Column gap="sm">
      <Segments
        label={t('month.label')}
        options={RANKING_MONTHS.map(value => ({ value, label: t(`month.${value}`) }))}
        value={filter.month}
        onChange={month => onChange({ ...filter, month })}
      />
      <Segments
        label={t('board.label')}
        options={RANKING_BOARDS.map(value => ({ value, label: t(`board.${value}`) }))}
        value={filter.board}
        onChange={board => onChange({ ...filter, board })}
      />
      {filter.board === 'group' && groups.length > 1 && (
        <Segments
          label={t('whichGroup')}
          options={groups.map(({ id, name }) => ({ value: id, label: name }))}
          value={shownTeamId}
          onChange={groupId => onChange({ ...filter, groupId })}
        />
      )}
    </Column>
  )
}
