import type { Day } from '@health-points/rules/days'
import type { Meal } from '@health-points/rules/meals'
import type { Rescore } from '../ledger/daily-points'
import { isOpenForPoints } from '@health-points/rules/days'
import { mealPoints } from '@health-points/rules/meals'
import { enteredAt } from './entry-time'

type MealState = Pick<Meal, 'date' | 'slot' | 'updatedAt'> & { counted: boolean }

export interface HeldMeals {
  registeredOn: Day
  /** Every meal of the days sent. */
  meals: MealState[]
}

function keyOf({ date, slot }: Meal | MealState): string {
  return `${date} ${slot}`
}

function scoreOf(day: Day, meals: Iterable<MealState>): number {
  return mealPoints([...meals].filter(meal => meal.date === day && meal.counted).map(meal => meal.slot))
}

export function mergeMeals(held: HeldMeals, sent: Meal[], nowMs: number): { rows: (Meal & MealState)[], rescores: Rescore[] } {
  const current = new Map(held.meals.map(meal => [keyOf(meal), meal]))
  const changed = new Map<string, Meal & MealState>()
  for (const meal of sent) {
    const earlier = current.get(keyOf(meal))
    if (earlier && Date.parse(meal.updatedAt) <= Date.parse(earlier.updatedAt))
      continue
    const isOpen = isOpenForPoints(meal.date, held.registeredOn, enteredAt(meal, !earlier, nowMs))
    const row = { ...meal, counted: isOpen ? meal.eaten : earlier?.counted ?? false }
    current.set(keyOf(meal), row)
    changed.set(keyOf(meal), row)
  }
  const rows = [...changed.values()]
  const days = new Set(rows.map(row => row.date))
  return { rows, rescores: [...days].map(day => ({ day, reason: 'meal', before: scoreOf(day, held.meals), after: scoreOf(day, current.values()) })) }
}
