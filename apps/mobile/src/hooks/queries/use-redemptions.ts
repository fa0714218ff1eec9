import type { Redemption } from '@health-points/rules/api/redemptions'
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query'
import { codeStateAt } from '@health-points/rules/redemptions'
import { useMutation, useQuery } from '@tanstack/react-query'
import { useIsFocused } from 'expo-router'
import { fetchLinkCodes, redeem } from '@/api/redemptions'
import { cacheKeys } from '@/lib/cache-keys'
import { queryClient } from '@/lib/query-client'
import { useNow } from '../use-now'
import { reload } from './paged-list'

/** A resident may be watching the screen while a code is claimed at a counter. */
const WATCH_MS = 10_000

function knownCodes(): Redemption[] {
  return queryClient.getQueryData<Redemption[]>(cacheKeys.redemptions) ?? []
}

function isUnsettled({ status = 'issued' }: Redemption): boolean {
  return status === 'issued'
}

async function loadCodes(): Promise<Redemption[]> {
  const waiting = knownCodes().filter(isUnsettled).map(code => code.linkCode)
  const codes = await fetchLinkCodes()
  // The history and the balance tell of the same codes.
  if (codes.some(code => !isUnsettled(code) && waiting.includes(code.linkCode)))
    reload(cacheKeys.points)
  return codes
}

/** The recent link codes, newest first. They are fetched again whenever their screen comes into view. */
export function useLinkCodes(select?: (codes: Redemption[]) => Redemption[]): UseQueryResult<Redemption[]> {
  return useQuery({
    queryKey: cacheKeys.redemptions,
    queryFn: loadCodes,
    select,
    staleTime: 0,
    subscribed: useIsFocused(),
    refetchInterval: query => query.state.data?.some(isUnsettled) ? WATCH_MS : false,
  })
}

/** The link codes that can still be claimed. One that expires while the phone is offline drops out too. */
export function useOpenCodes(): UseQueryResult<Redemption[]> {
  const now = useNow()
  return useLinkCodes(codes => codes.filter(code => codeStateAt(code, now) === 'issued'))
}

export function useRedeem(): UseMutationResult<Redemption, Error, number> {
  return useMutation({
    mutationFn: redeem,
    async onSuccess(issued) {
      await queryClient.cancelQueries({ queryKey: cacheKeys.redemptions })
      const others = knownCodes().filter(code => code.linkCode !== issued.linkCode)
      queryClient.setQueryData(cacheKeys.redemptions, [issued, ...others])
    },
    // After a failure too: the points may have left although the reply never came.
    onSettled: () => reload(cacheKeys.points, cacheKeys.redemptions),
  })
}
