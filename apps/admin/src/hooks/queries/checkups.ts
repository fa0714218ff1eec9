import type { CheckupClaim, CheckupClaimPage, CheckupDecision, CheckupStatus } from '@health-points/rules/api/checkups'
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query'
import type { PagedQuery } from '../use-paged-query'
import { checkupClaimPageSchema, checkupClaimSchema } from '@health-points/rules/api/checkups'
import { useMutation, useQuery } from '@tanstack/react-query'
import { request } from '@/api/client'
import { usePagedQuery } from '../use-paged-query'

export function useCheckups(status: CheckupStatus): PagedQuery<CheckupClaimPage> {
  return usePagedQuery(['checkups', status], cursor =>
    request(checkupClaimPageSchema, { url: '/checkups', params: { status, cursor } }))
}

export function useCheckup(id: string): UseQueryResult<CheckupClaim> {
  return useQuery({ queryKey: ['checkup', id], queryFn: () => request(checkupClaimSchema, { url: `/checkups/${id}` }) })
}

export function useDecideCheckup(id: string): UseMutationResult<CheckupClaim, Error, CheckupDecision> {
  return useMutation({
    mutationFn: data => request(checkupClaimSchema, { method: 'POST', url: `/checkups/${id}/decision`, data }),
  })
}
