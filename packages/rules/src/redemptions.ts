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

const NOT_IN_HUNDREDS = problem('redemption_amount', '100ポイント以上を、100ポイント単位で入力してください。', 'Enter 100 points or more, in hundreds.')
export const OVER_BALANCE = problem('over_balance', 'ポイント残高を超えています。', 'This is more than your balance.')

export const redemptionPointsSchema = z.number().refine(points => points >= REDEMPTION_UNIT && points % REDEMPTION_UNIT === 0, refusing(NOT_IN_HUNDREDS))

/** The amount box of a resident with this balance. */
export function typedRedemptionPoints(balance: number): Typed<number> {
  return typedPoints.pipe(redemptionPointsSchema.refine(points => points <= balance, refusing(OVER_BALANCE)))
}

export const linkCodeSchema = codeSchema(LINK_CODE_LENGTH)

export const redemptionStatusSchema = z.enum(['issued', 'claimed', 'expired'])
export type RedemptionStatus = z.infer<typeof redemptionStatusSchema>
