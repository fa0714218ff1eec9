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

export function judgeMeal(input: unknown, nowMs: number): Judged<Meal> {
  const judged = judge(mealSchema, input)
  return judged.ok && isFuture(judged.value.date, nowMs) ? { ok: false, problem: FUTURE_DATE, field: 'date' } : judged
}
