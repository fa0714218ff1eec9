import { z } from 'zod'
import { problem, refusing } from './problems'
import { idSchema, textSchema } from './text'
import { typedPoints } from './typed-input'

// What events, surveys and courses have in common.

/** A point is a yen, so the ceiling keeps a typing slip from costing the city a fortune. */
const MAX_ITEM_POINTS = 10_000

const POINTS_OUT_OF_RANGE = problem(
  'out_of_range',
  'ポイントは0〜10,000の整数で入力してください。',
  'Points must be a whole number from 0 to 10,000.',
)

/** The points an officer sets on an item. */
export const itemPointsSchema = z.number()
  .refine(points => Number.isInteger(points) && points >= 0 && points <= MAX_ITEM_POINTS, refusing(POINTS_OUT_OF_RANGE))
export const typedItemPoints = typedPoints.pipe(itemPointsSchema)

export const itemTitleSchema = textSchema({ max: 60 })

/** True when nothing was paid because another account on this phone had been paid for the same item. */
export const paidOnPhoneSchema = z.boolean().optional()

export const paymentSchema = z.object({
  /** What this call paid: 0 for a repeat, which changes nothing. */
  awarded: z.number(),
  paidOnPhone: paidOnPhoneSchema,
})
export type Payment = z.infer<typeof paymentSchema>

/** What a save says about itself, so that it neither repeats an item nor erases a colleague's edit. */
export const saveStampSchema = z.object({
  /** The same for every try at saving one form. */
  requestId: idSchema.optional(),
  /** The item's `version` when the form was filled from it. */
  baseVersion: z.int32().min(0).optional(),
})
export type SaveStamp = z.infer<typeof saveStampSchema>
