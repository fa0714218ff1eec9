import type { MonthlyFigures } from '@health-points/rules/api/figures'
import type { ActKind, OfficerLog } from '@health-points/rules/api/officer-log'
import type { Ceiling, CeilingChange } from '@health-points/rules/api/redemptions'
import type { RedemptionFilter, RedemptionList } from '@health-points/rules/api/reports'
import { monthlyFiguresSchema } from '@health-points/rules/api/figures'
import { officerLogSchema } from '@health-points/rules/api/officer-log'
import { ceilingSchema } from '@health-points/rules/api/redemptions'
import { redemptionListSchema } from '@health-points/rules/api/reports'
import { request, send } from './client'

export const REDEMPTIONS_CSV = '/exports/redemptions.csv'
export const BALANCES_CSV = '/exports/balances.csv'
export const FIGURES_CSV = '/exports/figures.csv'

export function fetchRedemptions(filter: RedemptionFilter, cursor?: string): Promise<RedemptionList> {
  return request(redemptionListSchema, { url: '/redemptions', params: { ...filter, cursor } })
}

export async function markClaimed(linkCode: string): Promise<void> {
  await send({ method: 'POST', url: `/redemptions/${linkCode}/claim` })
}

export function fetchCeiling(): Promise<Ceiling> {
  return request(ceilingSchema, { url: '/ceiling' })
}

export function changeCeiling(data: CeilingChange): Promise<Ceiling> {
  return request(ceilingSchema, { method: 'PUT', url: '/ceiling', data })
}

export function fetchFigures(month?: string): Promise<MonthlyFigures> {
  return request(monthlyFiguresSchema, { url: '/figures', params: { month } })
}

export async function recountFigures(): Promise<void> {
  await send({ method: 'POST', url: '/figures/recount', timeout: 0 })
}

export function fetchLog(kind?: ActKind, cursor?: string): Promise<OfficerLog> {
  return request(officerLogSchema, { url: '/log', params: { kind, cursor } })
}
