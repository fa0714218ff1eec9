import type { Redemption } from '@health-points/rules/api/redemptions'
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query'
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query'
import { fetchOpenCodes, redeem } from '@/api/redemptions'
import { cacheKeys } from '@/lib/cache-keys'
import { useNow } from '../use-now'

/** The link codes that can still be claimed. One that expires while the phone is offline drops out too. */
export function useOpenCodes(): UseQueryResult<Redemption[]> {
  const now = useNow()
  return useQuery({
    queryKey: cacheKeys.redemptions,
    queryFn: fetchOpenCodes,
    select: codes => codes.filter(code => Date.parse(code.expiresAt) > now),
    // A resident who comes back from the local point app may just have used one.
    staleTime: 0,
  })
}

export function useRedeem(): UseMutationResult<Redemption, Error, number> {
  const client = useQueryClient()
  return useMutation({
    mutationFn: redeem,
    async onSuccess(issued) {
      await client.cancelQueries({ queryKey: cacheKeys.redemptions })
      client.setQueryData<Redemption[]>(cacheKeys.redemptions, (codes = []) => [issued, ...codes.filter(code => code.linkCode !== issued.linkCode)])
    },
    // After a failure too: the points may have left although the reply never came.
    onSettled() {
      for (const queryKey of [cacheKeys.points, cacheKeys.redemptions])
        void client.invalidateQueries({ queryKey })
    },
  })
}
