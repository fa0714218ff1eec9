import type { RankingFilter } from '@health-points/rules/api/rankings'
import type { Resident } from '@health-points/rules/api/register'
import type { TeamKind } from '@health-points/rules/api/teams'
import type { ReactNode } from 'react'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { BoardSummary } from '@/components/ranking/board-summary'
import { Filters } from '@/components/ranking/filters'
import { NoTeam } from '@/components/ranking/no-team'
import { PinnedRow } from '@/components/ranking/pinned-row'
import { RankRow } from '@/components/ranking/rank-row'
import { ListScreen } from '@/components/ui/list-screen'
import { EmptyView } from '@/components/ui/states'
import { useMe } from '@/hooks/queries/use-me'
import { useRanking } from '@/hooks/queries/use-ranking'

/** The company or group that the filter shows: the first group until another is picked. */
function teamOf({ board, groupId }: RankingFilter, me: Resident | undefined): { team?: Resident['company'], missingTeam?: TeamKind } {
  if (board === 'overall' || board === 'age')
    return {}
  const team = board === 'company' ? me?.company : me?.groups.find(group => group.id === groupId) ?? me?.groups[0]
  return team ? { team } : { missingTeam: board }
}

export default function RankingRoute(): ReactNode {
  const { t } = useTranslation('ranking')
  const [filter, setFilter] = useState<RankingFilter>({ board: 'overall', month: 'this' })
  const me = useMe()
  const { team, missingTeam } = teamOf(filter, me.data)
  const query = useRanking(filter, team?.id, !missingTeam)
  const ranking = query.data
  return (
    <ListScreen
      title={t('title')}
      query={missingTeam ? me : query}
      timed={!missingTeam}
      items={ranking?.rows ?? []}
      keyOf={row => row.key}
      renderItem={row => <RankRow row={row} mine={row.mine} />}
      empty={missingTeam ? <NoTeam kind={missingTeam} /> : <EmptyView icon="podium-outline" title={t('empty.title')} message={t(`empty.${filter.month}`)} />}
      footer={ranking && <PinnedRow me={ranking.me} month={filter.month} />}
    >
      <Filters filter={filter} shownTeamId={team?.id} groups={me.data?.groups} onChange={setFilter} />
      {ranking && <BoardSummary ranking={ranking} filter={filter} teamName={team?.name} />}
    </ListScreen>
  )
}
