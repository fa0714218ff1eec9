import type { Wording } from '../problems'
import { z } from 'zod'
import { daySchema } from '../days'
import { nextCursorSchema } from './common'
import { redemptionSchema } from './redemptions'
import { orUnknown } from './tolerant'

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

/** As officers read them, in the console and in a CSV. */
export const REASON_NAMES: Record<PointReason | 'unknown', Wording> = {
  steps: { ja: '歩数', en: 'Steps' },
  vital: { ja: '体の記録', en: 'Health readings' },
  meal: { ja: '食事の記録', en: 'Meals' },
  checkup: { ja: '健診', en: 'Checkups' },
  event: { ja: 'イベント', en: 'Events' },
  survey: { ja: 'アンケート', en: 'Surveys' },
  course: { ja: 'コース', en: 'Courses' },
  adjustment: { ja: '職員による調整', en: 'Adjustments' },
  transfer: { ja: 'ポイント交換', en: 'Redemptions' },
  unknown: { ja: 'その他', en: 'Other' },
}

export const pointRowSchema = z.object({
  /** Unique within the resident's history. */
  id: z.string(),
  day: daySchema,
  reason: orUnknown(pointReasonSchema),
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
