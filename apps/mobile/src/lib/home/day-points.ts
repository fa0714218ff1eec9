import type { PointReason, PointRow } from '@health-points/rules/api/points'
import type { Day } from '@health-points/rules/days'
import type { MealSlot } from '@health-points/rules/meals'
import type { DayLog } from '../records/record-reads'
import { MEAL_SLOTS, mealPoints } from '@health-points/rules/meals'
import { stepPoints } from '@health-points/rules/steps'
import { VITAL_POINTS } from '@health-points/rules/vitals'

export interface DayPoints {
  steps: number
  vitals: number
  meals: number
  programmes: number
  total: number
}

const PROGRAMMES: readonly PointReason[] = ['checkup', 'event', 'survey', 'course']

export function mealPointsOf(eaten: Record<MealSlot, boolean>): number {
  return mealPoints(MEAL_SLOTS.filter(slot => eaten[slot]))
}

/** The phone's own records give their points at once, sent or not. Only the service knows of the others. */
export function dayPoints(day: Day, records: DayLog, history: readonly PointRow[]): DayPoints {
  const steps = stepPoints(records.steps?.steps ?? 0)
  const vitals = records.vitals.length ? VITAL_POINTS : 0
  const meals = mealPointsOf(records.meals.eaten)
  const programmes = history.filter(row => row.day === day && PROGRAMMES.includes(row.reason)).reduce((sum, row) => sum + row.amount, 0)
  return { steps, vitals, meals, programmes, total: steps + vitals + meals + programmes }
}
