import type { CheckupClaim, CheckupClaimPage, CheckupDecision, CheckupStatus } from '@health-points/rules/api/checkups'
import { checkupClaimPageSchema, checkupClaimSchema } from '@health-points/rules/api/checkups'
import { request } from './client'

export function fetchCheckups(status: CheckupStatus, cursor?: string): Promise<CheckupClaimPage> {
  return request(checkupClaimPageSchema, { url: '/checkups', params: { status, cursor } })
}

export function fetchCheckup(id: string): Promise<CheckupClaim> {
  return request(checkupClaimSchema, { url: `/checkups/${id}` })
}

export function decideCheckup(id: string, data: CheckupDecision): Promise<CheckupClaim> {
  return request(checkupClaimSchema, { method: 'POST', url: `/checkups/${id}/decision`, data })
}
