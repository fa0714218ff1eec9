import type { Day, EarningBounds } from './days'
import { earningBar, isOpenForPoints } from './days'

/**
 * Whether a day's stored total stands whatever is read later. It does once the day is not open. A day that this phone
 * was paid for under another account goes on following the phone's count, unless an earlier phone's total earned on it.
 */
export function isTotalSettled(stored: { date: Day, counted: boolean }, bounds: EarningBounds, nowMs: number): boolean {
  const bar = earningBar(stored.date, bounds, nowMs)
  if (bar === 'paidOnThisPhone')
    return stored.counted || !isOpenForPoints(stored.date, bounds.registeredOn, nowMs)
  return bar !== null
}
