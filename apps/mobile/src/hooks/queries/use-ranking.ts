import type { RankingFilter, RankingReply, RankingRow } from '@health-points/rules/api/rankings'
import type { InfiniteData, QueryKey, UseInfiniteQueryResult } from '@tanstack/react-query'
import { rankingReplySchema } from '@health-points/rules/api/rankings'
import { useInfiniteQuery } from '@tanstack/react-query'
import { useIsFocused } from 'expo-router'
import { useEffect, useMemo } from 'react'
import { api } from '@/api/client'
import { cacheKeys } from '@/lib/cache-keys'
import { queryClient } from '@/lib/query-client'

export type ListedRow = RankingRow & { key: string, mine: boolean }

export interface Ranking extends Pick<RankingReply, 'rankedAt' | 'month' | 'ageBand' | 'size' | 'me' | 'comparison'> {
  rows: ListedRow[]
  /** The service ranked again between two pages, so rows may repeat or be missing. */
  mixed: boolean
}

function listedRows({ rows, myIndex }: RankingReply, page: number): ListedRow[] {
  return rows.map((row, index) => ({ ...row, key: `${page}-${index}`, mine: index === myIndex }))
}

function joinPages({ pages }: InfiniteData<RankingReply>): Ranking {
  const first = pages[0]!
  return {
    ...first,
    rows: pages.flatMap(listedRows),
    mixed: pages.some(page => page.rankedAt !== first.rankedAt),
  }
}

/** Or a long scroll would be stored, and fetched again page by page, for ever after. */
function keepFirstPage(queryKey: QueryKey): void {
  const held = queryClient.getQueryState<InfiniteData<RankingReply>>(queryKey)
  if (!held?.data || held.data.pages.length <= 1)
    return
  const firstPage = { pages: held.data.pages.slice(0, 1), pageParams: [0] }
  queryClient.setQueryData(queryKey, firstPage, { updatedAt: held.dataUpdatedAt })
}

export function useRanking(
  { board, month }: RankingFilter,
  teamId: string | undefined,
  enabled: boolean,
): UseInfiniteQueryResult<Ranking> {
  const queryKey = useMemo(() => [...cacheKeys.ranking, board, month, teamId ?? null], [board, month, teamId])
  const focused = useIsFocused()
  const groupId = board === 'group' ? teamId : undefined
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => api.get('/rankings', rankingReplySchema, { board, month, groupId, page: pageParam }),
    initialPageParam: 0,
    getNextPageParam: page => page.nextPage,
    select: joinPages,
    // The tab stays mounted, so this is what reloads it when the resident comes back.
    enabled: enabled && focused,
  })
  const { data, refetch } = query
  useEffect(() => () => keepFirstPage(queryKey), [queryKey, focused])
  useEffect(() => {
    if (data?.mixed)
      void refetch()
  }, [data?.mixed, refetch])
  return query
}
