import type { Period } from './api/common'
import type { Day } from './days'
import { addDays, daysBetween, firstOfMonth, yearOf } from './days'

export const AGE_BAND_YEARS = 10

/** The youngest age of a resident's band in that month's year. Someone born after it counts as 0. */
export function ageBandOf(birthYear: number, month: Day): number {
  const age = Math.max(yearOf(month) - birthYear, 0)
  return age - age % AGE_BAND_YEARS
}

export type ComparedPeriods = Record<'thisMonth' | 'lastMonth', Period>

/**
 * The same days of a month and the one before it. Today is left out, because half a day would always lose to a whole
 * one, and so are days that only one of the months has. On the month's first day there is nothing to compare yet.
 */
export function comparedPeriods(month: Day, today: Day): ComparedPeriods | null {
  const daysUntil = (from: Day, until: Day): number => daysBetween(from, until).length - 1
  const monthBefore = firstOfMonth(month, -1)
  const length = Math.min(
    daysUntil(month, today),
    daysUntil(month, firstOfMonth(month, 1)),
    daysUntil(monthBefore, month),
  )
  const startingOn = (from: Day): Period => ({ from, to: addDays(from, length - 1) })
  return length === 0 ? null : { thisMonth: startingOn(month), lastMonth: startingOn(monthBefore) }
}
