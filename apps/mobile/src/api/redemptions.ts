import type { Redemption } from '@health-points/rules/api/redemptions'
import { openRedemptionsSchema, redemptionSchema } from '@health-points/rules/api/redemptions'
import { sendOnce } from '@/lib/storage'
import { unansweredInput } from '@/lib/unanswered-input'
import { api } from './client'

export const unansweredAmount = unansweredInput('redeem')

export async function fetchOpenCodes(): Promise<Redemption[]> {
  return (await api.get('/redemptions', openRedemptionsSchema)).redemptions
}

export function redeem(points: number): Promise<Redemption> {
  return unansweredAmount.keepDuring(String(points), () =>
    sendOnce('redeem', points, requestId => api.post('/redemptions', redemptionSchema, { requestId, points })))
}
