import type { RankingFilter } from '@health-points/rules/api/rankings'
import type { Resident } from '@health-points/rules/api/register'
import type { TeamKind } from '@health-points/rules/api/teams'
import type { ReactNode } from 'react'
import { router } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { BoardSummary } from '@/components/ranking/board-summary'
import { Filters } from '@/components/ranking/filters'
import { PinnedRow, RankRow } from '@/components/ranking/rank-row'
import { ListScreen } from '@/components/ui/list-screen'
import { EmptyView } from '@/components/ui/states'
import { useMe } from '@/hooks/queries/use-me'
import { useRanking } from '@/hooks/queries/use-ranking'

interface ShownTeam {
  team?: Resident['company']
  missingTeam?: TeamKind
}

/** The company or group that the filter shows: the first group until another is picked. */
function teamOf({ board, groupId }: RankingFilter, me: Resident | undefined): ShownTeam {
  if (board === 'overall' || board === 'age')
    return {}
  const team = board === 'company' ? me?.company : me?.groups.find(group => group.id === groupId) ?? me?.groups[0]
  return team ? { team } : { missingTeam: board }
}

function NoTeam({ kind }: { kind: TeamKind }): ReactNode {
  const { t } = useTranslation('ranking', { keyPrefix: 'noTeam' })
  const action = { label: t('action'), onPress: () => router.navigate('/more/profile', { withAnchor: true }) }
  return <EmptyView icon="people-outline" title={t(`${kind}.title`)} message={t(`${kind}.message`)} action={action} />
}

export default function RankingRoute(): ReactNode {
  const { t } = useTranslation('ranking')
  const [filter, setFilter] = useState<RankingFilter>({ board: 'overall', month: 'this' })
  const me = useMe()
  const { team, missingTeam } = teamOf(filter, me.data)
  const query = useRanking(filter, team?.id, !missingTeam)
  const ranking = query.data
  const nobody = <EmptyView icon="podium-outline" title={t('empty.title')} message={t(`empty.${filter.month}`)} />
  return (
    <ListScreen
      title={t('title')}
      query={missingTeam ? me : query}
      timed={!missingTeam}
      items={ranking?.rows ?? []}
      keyOf={row => row.key}
      renderItem={row => <RankRow row={row} mine={row.mine} />}
      empty={missingTeam ? <NoTeam kind={missingTeam} /> : nobody}
      footer={ranking && <PinnedRow me={ranking.me} month={filter.month} />}
    >
      <Filters filter={filter} shownTeamId={team?.id} groups={me.data?.groups} onChange={setFilter} />
      {ranking && <BoardSummary ranking={ranking} filter={filter} teamName={team?.name} />}
    </ListScreen>
  )
}
