import type { VitalReading } from '../vitals'
import { z } from 'zod'
import { mealSchema } from '../meals'
import { stepDaySchema } from '../steps'
import { vitalReadingSchema } from '../vitals'
import { nextCursorSchema } from './common'

export const stepsReplySchema = z.object({
  days: z.array(stepDaySchema.omit({ readAt: true }).extend({
    /** Credited once the day has closed; for today, expected. */
    points: z.number(),
    kcal: z.number(),
    weightAssumed: z.boolean(),
  })),
})
export type StepsReply = z.infer<typeof stepsReplySchema>

export const vitalsReplySchema = z.object({ vitals: z.array(vitalReadingSchema) })
export type VitalsReply = z.infer<typeof vitalsReplySchema>

/** False when the item does not count towards its day's points, for whatever reason. */
const counted = z.boolean().optional()
const countedKinds = vitalReadingSchema.options.map((kind: z.ZodObject): z.ZodType => kind.safeExtend({ counted }))
const countedReadingSchema = z.union(countedKinds) as z.ZodType<VitalReading & { counted?: boolean }>

/** The total that the service holds for a day. */
export const storedTotalSchema = stepDaySchema.extend({
  /** Read by a phone that the account has since left, so only a larger total replaces it. */
  fromEarlierPhone: z.boolean(),
  counted,
})
export type StoredTotal = z.infer<typeof storedTotalSchema>

/** A page of `GET /history`, which fills an empty phone with everything the resident has recorded. */
export const historyPageSchema = z.object({
  steps: z.array(storedTotalSchema),
  vitals: z.array(countedReadingSchema),
  meals: z.array(mealSchema.extend({ counted })),
  next: nextCursorSchema,
})
export type HistoryPage = z.infer<typeof historyPageSchema>
