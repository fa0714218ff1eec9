import type { Judged } from './problems'
import { z } from 'zod'
import { daySchema, FUTURE_DATE, instantSchema, isFuture } from './days'
import { judge } from './problems'
import { idSchema, textSchema } from './text'

export const MEAL_SLOTS = ['breakfast', 'lunch', 'dinner'] as const
export type MealSlot = typeof MEAL_SLOTS[number]

/** One point needs all three meals of the day. */
export function mealPoints(eatenSlots: readonly MealSlot[]): number {
  return MEAL_SLOTS.every(slot => eatenSlots.includes(slot)) ? 1 : 0
}

export const mealNoteSchema = textSchema({ max: 500, multiline: true, mayBeEmpty: true })

/** There is one meal per resident, date and slot, whatever its id. */
export const mealSchema = z.object({
  id: idSchema,
  date: daySchema,
  slot: z.enum(MEAL_SLOTS),
  eaten: z.boolean(),
  note: mealNoteSchema.nullish(),
  createdAt: instantSchema.nullish(),
  updatedAt: instantSchema,
})
export type Meal = z.infer<typeof mealSchema>

/**
 * A meal as a sync sends it. A toggle or note that is left out stays as it is stored; a note of null or '' is cleared.
 * Each of the two keeps the value with the latest `updatedAt`, in whatever order the changes arrive.
 */
export const mealChangeSchema = mealSchema.partial({ eaten: true })
export type MealChange = z.infer<typeof mealChangeSchema>

export function judgeMealChange(input: unknown, nowMs: number): Judged<MealChange> {
  const judged = judge(mealChangeSchema, input)
  return judged.ok && isFuture(judged.value.date, nowMs) ? { ok: false, problem: FUTURE_DATE, field: 'date' } : judged
}
