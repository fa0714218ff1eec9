import type {
  Adjustment,
  Member,
  MemberFilter,
  MemberList,
  MemberSteps,
  Standing,
} from '@health-points/rules/api/members'
import type { PointsReply } from '@health-points/rules/api/points'
import type { RedemptionList } from '@health-points/rules/api/reports'
import { memberListSchema, memberSchema, memberStepsSchema } from '@health-points/rules/api/members'
import { pointsReplySchema } from '@health-points/rules/api/points'
import { redemptionListSchema } from '@health-points/rules/api/reports'
import { request, send } from './client'

export function fetchMembers(filter: MemberFilter, cursor?: string): Promise<MemberList> {
  return request(memberListSchema, { url: '/residents', params: { ...filter, cursor } })
}

export function fetchMember(id: string): Promise<Member> {
  return request(memberSchema, { url: `/residents/${id}` })
}

export function fetchMemberPoints(id: string, cursor?: string): Promise<PointsReply> {
  return request(pointsReplySchema, { url: `/residents/${id}/points`, params: { cursor } })
}

export function fetchMemberSteps(id: string, cursor?: string): Promise<MemberSteps> {
  return request(memberStepsSchema, { url: `/residents/${id}/steps`, params: { cursor } })
}

export function fetchMemberCodes(id: string, cursor?: string): Promise<RedemptionList> {
  return request(redemptionListSchema, { url: `/residents/${id}/redemptions`, params: { cursor } })
}

export async function adjustPoints(id: string, data: Adjustment): Promise<void> {
  await send({ method: 'POST', url: `/residents/${id}/adjustments`, data })
}

export async function changeStanding(id: string, data: Standing): Promise<void> {
  await send({ method: 'PATCH', url: `/residents/${id}`, data })
}

export async function resetNickname(id: string): Promise<void> {
  await send({ method: 'DELETE', url: `/residents/${id}/nickname` })
}

export async function deleteMember(id: string): Promise<void> {
  await send({ method: 'DELETE', url: `/residents/${id}` })
}
