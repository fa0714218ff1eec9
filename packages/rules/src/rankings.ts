import type { Period } from './api/common'
import type { Day } from './days'
import { addDays, daysBetween, firstOfMonth } from './days'

export const AGE_BAND_YEARS = 10

export type ComparedPeriods = Record<'thisMonth' | 'lastMonth', Period>

/**
 * The same days of this month and the last. Today is left out, because half a day would always lose to a whole one,
 * and so are days that last month does not have. On the 1st there is nothing to compare yet.
 */
export function comparedPeriods(today: Day): ComparedPeriods | null {
  const thisFirst = firstOfMonth(today)
  const lastFirst = firstOfMonth(today, -1)
  const closedDays = daysBetween(thisFirst, today).length - 1
  const length = Math.min(closedDays, daysBetween(lastFirst, thisFirst).length - 1)
  const startingOn = (from: Day): Period => ({ from, to: addDays(from, length - 1) })
  return length === 0 ? null : { thisMonth: startingOn(thisFirst), lastMonth: startingOn(lastFirst) }
}
