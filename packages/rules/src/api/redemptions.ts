import { z } from 'zod'
import { instantSchema } from '../days'
import { linkCodeSchema, redemptionPointsSchema } from '../redemptions'
import { idSchema, textSchema } from '../text'

/** The body of `POST /redemptions`. */
export const redeemBodySchema = z.object({ requestId: idSchema, points: redemptionPointsSchema })
export type RedeemBody = z.infer<typeof redeemBodySchema>

/** The reply of `POST /redemptions`. */
export const redemptionSchema = z.object({ linkCode: z.string(), points: z.number(), expiresAt: instantSchema })
export type Redemption = z.infer<typeof redemptionSchema>

/** The reply of `GET /redemptions`: the codes that can still be claimed, newest first. */
export const openRedemptionsSchema = z.object({ redemptions: z.array(redemptionSchema) })
export type OpenRedemptions = z.infer<typeof openRedemptionsSchema>

/** The body of `POST /operator/claims`. `requestId` is the operator's own id for this claim, the same on every retry. */
export const operatorClaimBodySchema = z.object({ requestId: textSchema({ max: 100 }), linkCode: linkCodeSchema })

export const operatorClaimReplySchema = z.object({ linkCode: z.string(), points: z.number(), claimedAt: instantSchema })
