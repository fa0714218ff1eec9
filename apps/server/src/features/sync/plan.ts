import type { Purse } from '../ledger/daily-points'
import type { Held, SyncCall } from './read'
import { rescored } from '../ledger/daily-points'
import { mergeMeals } from './merge-meals'
import { mergeSteps } from './merge-steps'
import { mergeVitals } from './merge-vitals'

/** What a sync must write. */
export interface Plan {
  purse: Purse
  nowMs: number
  steps: ReturnType<typeof mergeSteps>['rows']
  vitals: ReturnType<typeof mergeVitals>['rows']
  meals: ReturnType<typeof mergeMeals>['rows']
}

/** Pure. Undefined when the sync changes nothing. */
export function planSync(held: Held, { items, nowMs }: SyncCall): Plan | undefined {
  const steps = mergeSteps(held, items.steps, nowMs)
  const vitals = mergeVitals(held, items.vitals, nowMs)
  const meals = mergeMeals(held, items.meals, nowMs)
  if (steps.rows.length + vitals.rows.length + meals.rows.length === 0 && steps.pendingDay === held.pendingDay)
    return undefined
  const purse = rescored(held, [...steps.rescores, ...vitals.rescores, ...meals.rescores], steps.pendingDay)
  return { purse, nowMs, steps: steps.rows, vitals: vitals.rows, meals: meals.rows }
}
