import type { CheckupClaim, CheckupClaimPage, CheckupDecision, CheckupStatus } from '@health-points/rules/api/checkups'
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query'
import type { PagedQuery } from '../use-paged-query'
import { useMutation, useQuery } from '@tanstack/react-query'
import { decideCheckup, fetchCheckup, fetchCheckups } from '@/api/checkups'
import { usePagedQuery } from '../use-paged-query'

export function useCheckups(status: CheckupStatus): PagedQuery<CheckupClaimPage> {
  return usePagedQuery(['checkups', status], cursor => fetchCheckups(status, cursor))
}

export function useCheckup(id: string): UseQueryResult<CheckupClaim> {
  return useQuery({ queryKey: ['checkup', id], queryFn: () => fetchCheckup(id) })
}

export function useDecideCheckup(id: string): UseMutationResult<CheckupClaim, Error, CheckupDecision> {
  return useMutation({ mutationFn: decision => decideCheckup(id, decision) })
}
