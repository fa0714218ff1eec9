import type { ExportLog, RedemptionFilter, RedemptionList } from '@health-points/rules/api/reports'
import { exportLogSchema, redemptionListSchema } from '@health-points/rules/api/reports'
import { request, send } from './client'

export const REDEMPTIONS_CSV = '/exports/redemptions.csv'
export const BALANCES_CSV = '/exports/balances.csv'

export function fetchRedemptions(filter: RedemptionFilter, cursor?: string): Promise<RedemptionList> {
  return request(redemptionListSchema, { url: '/redemptions', params: { ...filter, cursor } })
}

export async function markClaimed(linkCode: string): Promise<void> {
  await send({ method: 'POST', url: `/redemptions/${linkCode}/claim` })
}

export function fetchExportLog(cursor?: string): Promise<ExportLog> {
  return request(exportLogSchema, { url: '/exports', params: { cursor } })
}
