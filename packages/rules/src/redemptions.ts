import type { Typed } from './typed-input'
import { z } from 'zod'
import { codeSchema } from './codes'
import { HOUR_MS } from './days'
import { problem, refusing } from './problems'
import { typedPoints } from './typed-input'

/** The least that can be sent, and the step between amounts. */
export const REDEMPTION_UNIT = 100
export const LINK_CODE_LIFE_MS = 168 * HOUR_MS
export const LINK_CODE_LENGTH = 12
const HIGHEST_CEILING = 100_000_000

const NOT_IN_HUNDREDS = problem(
  'redemption_amount',
  '100ポイント以上を、100ポイント単位で入力してください。',
  'Enter 100 points or more, in hundreds.',
)
export const OVER_BALANCE = problem('over_balance', 'ポイント残高を超えています。', 'This is more than your balance.')
export const SUSPENDED = problem(
  'account_suspended',
  'このアカウントは市が利用を停止しているため、ポイントを移せません。ポイントと記録は残っています。市の窓口へお問い合わせください。',
  'The city has suspended this account, so it cannot transfer points. Your points and records are kept. Please contact the city.',
)

export const redemptionPointsSchema = z.number()
  .refine(points => points >= REDEMPTION_UNIT && points % REDEMPTION_UNIT === 0, refusing(NOT_IN_HUNDREDS))

/** The amount box of a resident with this balance. */
export function typedRedemptionPoints(balance: number): Typed<number> {
  return typedPoints.pipe(redemptionPointsSchema.refine(points => points <= balance, refusing(OVER_BALANCE)))
}

/** 0 pauses redemption. */
export const ceilingPointsSchema = z.int().min(0).max(HIGHEST_CEILING)

/** Whether the city can issue even the smallest code today. */
export function ceilingState(ceiling: number, issuedToday: number): 'open' | 'paused' | 'reached' {
  if (ceiling < REDEMPTION_UNIT)
    return 'paused'
  return ceiling - issuedToday < REDEMPTION_UNIT ? 'reached' : 'open'
}

/** The largest code that these points could make. */
export function mostRedeemable(points: number): number {
  return points - points % REDEMPTION_UNIT
}

export const linkCodeSchema = codeSchema(LINK_CODE_LENGTH)

export const redemptionStatusSchema = z.enum(['issued', 'claimed', 'expired'])
export type RedemptionStatus = z.infer<typeof redemptionStatusSchema>

export type CodeState = RedemptionStatus | 'unknown'

/** Once a code's time has passed, only the service can say whether it was claimed or returned. */
export function codeStateAt(code: { status?: CodeState, expiresAt: string }, nowMs: number): CodeState {
  const { status = 'issued', expiresAt } = code
  return status === 'issued' && Date.parse(expiresAt) <= nowMs ? 'unknown' : status
}
