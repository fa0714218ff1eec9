import type { Day } from '@health-points/rules/days'
import type { StepDay, StepTotal } from '@health-points/rules/steps'
import type { Purse, Rescore } from '../ledger/daily-points'
import { dayOf, isFuture, isOpenForPoints } from '@health-points/rules/days'
import { replacesTotal, stepPoints } from '@health-points/rules/steps'
import { creditedFor } from '../ledger/daily-points'

export interface StepRow extends StepTotal {
  date: Day
  counted: boolean
}

export interface HeldSteps extends Purse {
  registeredOn: Day
  phoneSerial: number
  /** At least the totals of the days sent and of the pending day. */
  steps: StepRow[]
}

/** The crediting of a day that has closed, the same for a sync and for the midnight job. */
export function closingOf(purse: Purse, day: Day, steps: number): Rescore {
  return { day, reason: 'steps', before: creditedFor(purse, day, 'steps'), after: stepPoints(steps) }
}

function scoreOf(row: StepRow | undefined): number {
  return row?.counted ? stepPoints(row.steps) : 0
}

function changedTotals(held: HeldSteps, before: Map<Day, StepRow>, sent: StepDay[], nowMs: number): Map<Day, StepRow> {
  const changed = new Map<Day, StepRow>()
  for (const { date, steps, source, readAt } of sent) {
    const read = { date, steps, source, readAtMs: Math.min(Date.parse(readAt), nowMs), phone: held.phoneSerial, counted: false }
    if (!replacesTotal(changed.get(date) ?? before.get(date), read))
      continue
    read.counted = isOpenForPoints(date, held.registeredOn, nowMs)
    // A day that is not open takes a total only where it has none.
    if (read.counted || !before.has(date))
      changed.set(date, read)
  }
  return changed
}

export function mergeSteps(held: HeldSteps, sent: StepDay[], nowMs: number): { rows: StepRow[], rescores: Rescore[], pendingDay: Day | null } {
  const before = new Map(held.steps.map(row => [row.date, row]))
  const changed = changedTotals(held, before, sent, nowMs)
  const { pendingDay } = held
  // Another process, whose clock is a moment ahead, may already have begun the next day.
  const today = pendingDay && isFuture(pendingDay, nowMs) ? pendingDay : dayOf(nowMs)
  const rows = [...changed.values()]
  const rescores = rows
    .filter(({ date }) => date < today && date !== pendingDay)
    .map((row): Rescore => ({ day: row.date, reason: 'steps', before: scoreOf(before.get(row.date)), after: scoreOf(row) }))
  if (pendingDay && pendingDay < today)
    rescores.push(closingOf(held, pendingDay, (changed.get(pendingDay) ?? before.get(pendingDay))?.steps ?? 0))
  return { rows, rescores, pendingDay: changed.has(today) || pendingDay === today ? today : null }
}
