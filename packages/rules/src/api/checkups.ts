import { z } from 'zod'
import { checkupResultsSchema, rejectionReasonSchema, venueSchema } from '../checkups'
import { daySchema, instantSchema } from '../days'
import { paidOnPhoneSchema } from '../items'
import { photoSchema } from '../photos'
import { idSchema } from '../text'
import { nextCursorSchema } from './common'
import { orUnknown } from './tolerant'

export const checkupBodySchema = z.object({
  requestId: idSchema,
  date: daySchema,
  venue: venueSchema,
  results: checkupResultsSchema.default({}),
  photo: photoSchema.nullish(),
})
export type CheckupBody = z.infer<typeof checkupBodySchema>

export const checkupStatusSchema = z.enum(['pending', 'approved', 'rejected'])
export type CheckupStatus = z.infer<typeof checkupStatusSchema>

export const checkupSchema = z.object({
  id: z.string(),
  /** By which a phone that lost the reply finds its checkup in the list. */
  requestId: z.string().optional(),
  date: daySchema,
  venue: z.string(),
  results: checkupResultsSchema,
  hasPhoto: z.boolean(),
  status: orUnknown(checkupStatusSchema),
  rejectionReason: z.string().nullable(),
  /** What its approval paid: 0 for a second checkup in one fiscal year. */
  points: z.number(),
  paidOnPhone: paidOnPhoneSchema,
  submittedAt: instantSchema,
})
export type Checkup = z.infer<typeof checkupSchema>

export const checkupPageSchema = z.object({ checkups: z.array(checkupSchema), next: nextCursorSchema })
export type CheckupPage = z.infer<typeof checkupPageSchema>

export const withdrawalReplySchema = z.object({ withdrawn: z.literal(true) })

/** A checkup as an officer sees it. */
export const checkupClaimSchema = checkupSchema.extend({
  status: checkupStatusSchema,
  nickname: z.string(),
  birthYear: z.number(),
  reviewedAt: instantSchema.nullable(),
  reviewedBy: z.string().nullable(),
})
export type CheckupClaim = z.infer<typeof checkupClaimSchema>

export const checkupClaimPageSchema = z.object({ checkups: z.array(checkupClaimSchema), next: nextCursorSchema })
export type CheckupClaimPage = z.infer<typeof checkupClaimPageSchema>

export const checkupDecisionSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('approved') }),
  z.object({ status: z.literal('rejected'), reason: rejectionReasonSchema }),
])
export type CheckupDecision = z.infer<typeof checkupDecisionSchema>
