import { z } from 'zod'
import { daySchema } from '../days'
import { nextCursorSchema } from './common'
import { redemptionSchema } from './redemptions'

export const pointReasonSchema = z.enum([
  'steps',
  'vital',
  'meal',
  'checkup',
  'event',
  'survey',
  'course',
  'adjustment',
  'transfer',
])
export type PointReason = z.infer<typeof pointReasonSchema>

export const pointRowSchema = z.object({
  /** Unique within the resident's history. */
  id: z.string(),
  day: daySchema,
  reason: pointReasonSchema,
  /** A `transfer` is negative when points are sent, and positive when unclaimed ones return. */
  amount: z.number(),
  /** The day's total, on a `steps` row. */
  steps: z.number().nullable(),
  /** The name of the event, survey or course, or the officer's reason for an `adjustment`. */
  title: z.string().nullable(),
  /** The link code of a `transfer` row, and what became of it. */
  code: redemptionSchema.nullish(),
})
export type PointRow = z.infer<typeof pointRowSchema>

export const pointsReplySchema = z.object({
  balance: z.number(),
  history: z.array(pointRowSchema),
  next: nextCursorSchema,
})
export type PointsReply = z.infer<typeof pointsReplySchema>
