import type { Resident } from '@health-points/rules/api/register'
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query'
import type { SavedTransfer } from '@/api/transfer'
import { useMutation, useQuery } from '@tanstack/react-query'
import { z } from 'zod'
import { claimCode } from '@/api/sign-in'
import { cancelTransferCode, issueSpareCode, issueTransferCode, readIssuedTransfer } from '@/api/transfer'
import { cacheKeys } from '@/lib/cache-keys'
import { queryClient, recordsClient } from '@/lib/query-client'
import { accountSetting } from '@/lib/storage'
import { useNow } from '../use-now'
import { reload } from './paged-list'
import { useMe } from './use-me'
import { usePoints } from './use-points'

const CHANGES = { issue: issueTransferCode, cancel: cancelTransferCode }
const OFFERED_KEY = ['spare-code-offered']

const spareCodeOffered = accountSetting('spare-code-offered', z.boolean())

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
  return useMutation({
    mutationFn: change => CHANGES[change](),
    onSettled: () => queryClient.invalidateQueries({ queryKey: cacheKeys.transfer }),
  })
}

export function useClaimCode(): UseMutationResult<Resident, Error, string> {
  return useMutation({ mutationFn: claimCode })
}

export function useIssueSpareCode(): UseMutationResult<string, Error, void> {
  return useMutation({ mutationFn: issueSpareCode, onSettled: () => reload(cacheKeys.me), gcTime: 0 })
}

/** A spare code is offered once, to a resident who has points to lose and no such code. */
export function useSpareCodeOffer(): { isDue: boolean, close: () => void } {
  const hasPoints = Boolean(usePoints().data?.balance)
  const hasNoCode = useMe().data?.spareCodeIssuedAt === null
  const wasOffered = async (): Promise<boolean> => await spareCodeOffered.read() ?? false
  const offered = useQuery({ queryKey: OFFERED_KEY, queryFn: wasOffered }, recordsClient)
  const closing = useMutation({
    mutationFn: () => spareCodeOffered.write(true),
    onSettled: () => recordsClient.setQueryData(OFFERED_KEY, true),
  })
  return { isDue: hasPoints && hasNoCode && offered.data === false, close: () => closing.mutate() }
}
