import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query'
import type { SavedTransfer } from '@/api/transfer'
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query'
import { cancelTransferCode, issueTransferCode, readIssuedTransfer } from '@/api/transfer'
import { cacheKeys } from '@/lib/cache-keys'
import { useNow } from '../use-now'

const CHANGES = { issue: issueTransferCode, cancel: cancelTransferCode }

/** The code that this phone issued, or null once it has expired. */
export function useOpenTransfer(): UseQueryResult<SavedTransfer | null> {
  const now = useNow()
  return useQuery({
    queryKey: cacheKeys.transfer,
    queryFn: readIssuedTransfer,
    select: issued => issued && Date.parse(issued.expiresAt) > now ? issued : null,
    staleTime: 0,
  })
}

export function useTransferChange(): UseMutationResult<void, Error, keyof typeof CHANGES> {
  const client = useQueryClient()
  return useMutation({
    mutationFn: change => CHANGES[change](),
    onSettled: () => client.invalidateQueries({ queryKey: cacheKeys.transfer }),
  })
}
