import { z } from 'zod'
import { instantSchema } from '../days'
import { ceilingPointsSchema, linkCodeSchema, redemptionPointsSchema, redemptionStatusSchema } from '../redemptions'
import { idSchema, textSchema } from '../text'
import { orUnknown } from './tolerant'

/** The body of `POST /redemptions`. */
export const redeemBodySchema = z.object({ requestId: idSchema, points: redemptionPointsSchema })
export type RedeemBody = z.infer<typeof redeemBodySchema>

/** A link code as its owner sees it. */
export const redemptionSchema = z.object({
  linkCode: z.string(),
  points: z.number(),
  /** Brought forward to the moment of return, when an officer returns the code early. */
  expiresAt: instantSchema,
  /** Always sent. A phone may have saved the code without it, and then the code was open. */
  status: orUnknown(redemptionStatusSchema).optional(),
  claimedAt: instantSchema.nullish(),
  /** The request that made it, by which a phone that lost the reply recognises it. */
  requestId: z.string().nullish(),
})
export type Redemption = z.infer<typeof redemptionSchema>

/** Newest first. */
export const redemptionsReplySchema = z.object({ redemptions: z.array(redemptionSchema) })

/** The body of `POST /operator/claims`. `requestId` is the operator's own id for this claim, the same on each retry. */
export const operatorClaimBodySchema = z.object({ requestId: textSchema({ max: 100 }), linkCode: linkCodeSchema })
export type OperatorClaimBody = z.infer<typeof operatorClaimBodySchema>

export const operatorClaimReplySchema = z.object({ linkCode: z.string(), points: z.number(), claimedAt: instantSchema })

/** The most that the city issues in link codes on one day, and how much of today's is gone. */
export const ceilingSchema = z.object({ points: z.number(), issuedToday: z.number() })
export type Ceiling = z.infer<typeof ceilingSchema>

export const ceilingChangeSchema = z.object({
  points: ceilingPointsSchema,
  /** The figure that the officer was looking at. The change is refused if someone has set another since. */
  replaces: z.number().optional(),
})
export type CeilingChange = z.infer<typeof ceilingChangeSchema>
