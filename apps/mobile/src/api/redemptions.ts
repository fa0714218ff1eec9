import type { Redemption } from '@health-points/rules/api/redemptions'
import { redemptionSchema, redemptionsReplySchema } from '@health-points/rules/api/redemptions'
import { savedRequest } from '@/lib/storage'
import { api } from './client'

export const redeeming = savedRequest<number, Redemption>('redeem')

export async function fetchLinkCodes(): Promise<Redemption[]> {
  const { redemptions } = await api.get('/redemptions/recent', redemptionsReplySchema)
  await redeeming.settle(redemptions)
  return redemptions
}

export function redeem(points: number): Promise<Redemption> {
  return redeeming.send(points, requestId => api.post('/redemptions', redemptionSchema, { requestId, points }))
}
