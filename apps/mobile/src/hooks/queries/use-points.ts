import type { PointRow, PointsReply } from '@health-points/rules/api/points'
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query'
import { pointsReplySchema } from '@health-points/rules/api/points'
import { useInfiniteQuery } from '@tanstack/react-query'
import { api } from '@/api/client'
import { cacheKeys } from '@/lib/cache-keys'

interface Points {
  balance: number
  history: PointRow[]
}

function joinPages({ pages }: InfiniteData<PointsReply>): Points {
  return { balance: pages[0]?.balance ?? 0, history: pages.flatMap(page => page.history) }
}

/** The balance and the history loaded so far. `dataUpdatedAt` is the last cached time. */
export function usePoints(): UseInfiniteQueryResult<Points> {
  return useInfiniteQuery({
    queryKey: cacheKeys.points,
    queryFn: ({ pageParam }) => api.get('/points', pointsReplySchema, { cursor: pageParam }),
    initialPageParam: null as string | null,
    getNextPageParam: page => page.next,
    select: joinPages,
  })
}
