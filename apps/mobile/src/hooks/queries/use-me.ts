import type { ProfileChange, ResumePreview } from '@health-points/rules/api/account'
import type { Resident } from '@health-points/rules/api/register'
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query'
import { useMutation, useQuery } from '@tanstack/react-query'
import { changeProfile, deleteAccount, fetchMe } from '@/api/account'
import { fetchPhonesAccount, PHONES_ACCOUNT_KEY } from '@/api/sign-in'
import { cacheKeys } from '@/lib/cache-keys'
import { reload } from './paged-list'

export function useMe(): UseQueryResult<Resident> {
  return useQuery({ queryKey: cacheKeys.me, queryFn: fetchMe })
}

/** For a signed-out app: the account that the service holds for this phone, once it is known to have one. */
export function usePhonesAccount(): ResumePreview['account'] {
  return useQuery({ queryKey: PHONES_ACCOUNT_KEY, queryFn: fetchPhonesAccount, staleTime: 0 }).data ?? null
}

// A change that failed may have worked all the same, which the profile, or its 401, then shows.

export function useChangeProfile(): UseMutationResult<Resident, Error, ProfileChange> {
  return useMutation({ mutationFn: changeProfile, onError: () => reload(cacheKeys.me) })
}

export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  return useMutation({ mutationFn: deleteAccount, onError: () => reload(cacheKeys.me) })
}
