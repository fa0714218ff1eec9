import type { StoredTotal } from '@health-points/rules/api/records'
import type { Day } from '@health-points/rules/days'
import type { StepDay } from '@health-points/rules/steps'
import type { Purse, Rescore } from '../ledger/daily-points'
import type { StepRow } from '../ledger/save-days'
import type { Held, SyncCall } from './held'
import type { Room } from './room'
import { dayOf, earningBar, isFuture } from '@health-points/rules/days'
import { replacesTotal, stepPoints } from '@health-points/rules/steps'
import { isTotalSettled } from '@health-points/rules/stored-steps'
import { creditedFor } from '../ledger/daily-points'

type Total = Pick<StepRow, 'steps' | 'counted'>
type SyncedRow = StepRow & { syncedAtMs: number }

interface MergedSteps {
  rows: SyncedRow[]
  rescores: Rescore[]
  pendingDay: Day | null
  corrections: StoredTotal[]
}

function scoreOf(total: Total | undefined): number {
  return total?.counted ? stepPoints(total.steps) : 0
}

/** The crediting of a day that has closed, the same for a sync and for the midnight job. */
export function closingOf(purse: Purse, day: Day, total: Total | undefined): Rescore {
  return { day, reason: 'steps', before: creditedFor(purse, day, 'steps'), after: scoreOf(total) }
}

function changedTotals(held: Held, stored: Map<Day, StepRow>, call: SyncCall, room: Room): Map<Day, SyncedRow> {
  const { items, nowMs } = call
  const changed = new Map<Day, SyncedRow>()
  for (const { date, steps, source, readAt } of items.steps) {
    const readAtMs = Math.min(Date.parse(readAt), nowMs)
    const read = { date, steps, source, readAtMs, syncedAtMs: nowMs, phone: held.phoneSerial, counted: false }
    const before = stored.get(date)
    if (!replacesTotal(changed.get(date) ?? before, read))
      continue
    read.counted = !earningBar(date, held, nowMs)
    const isTaken = before ? read.counted || !isTotalSettled(before, held, nowMs) : room.admits(date, 'stepDays', date)
    if (isTaken)
      changed.set(date, read)
  }
  return changed
}

/** The totals that the phone would get wrong if it took what it sent to stand and count. */
function correctionsOf(held: Held, sent: StepDay[], standing: (day: Day) => StepRow | undefined): StoredTotal[] {
  const corrections = new Map<Day, StoredTotal>()
  for (const read of sent) {
    const row = standing(read.date)
    if (!row)
      continue
    const { date, steps, source, counted } = row
    const fromEarlierPhone = row.phone !== held.phoneSerial
    if (steps !== read.steps || source !== read.source || fromEarlierPhone || !counted) {
      const readAt = new Date(row.readAtMs).toISOString()
      corrections.set(date, { date, steps, source, readAt, fromEarlierPhone, counted })
    }
  }
  return [...corrections.values()]
}

export function mergeSteps(held: Held, call: SyncCall, room: Room): MergedSteps {
  const stored = new Map(held.steps.map(row => [row.date, row]))
  const changed = changedTotals(held, stored, call, room)
  const standing = (day: Day): StepRow | undefined => changed.get(day) ?? stored.get(day)
  const { pendingDay } = held
  // Another process, whose clock is a moment ahead, may already have begun the next day.
  const today = pendingDay && isFuture(pendingDay, call.nowMs) ? pendingDay : dayOf(call.nowMs)

  const rescores: Rescore[] = []
  for (const [day, row] of changed) {
    if (day < today && day !== pendingDay)
      rescores.push({ day, reason: 'steps', before: scoreOf(stored.get(day)), after: scoreOf(row) })
  }
  if (pendingDay && pendingDay < today)
    rescores.push(closingOf(held, pendingDay, standing(pendingDay)))

  const isTodayPending = changed.has(today) || pendingDay === today
  return {
    rows: [...changed.values()],
    rescores,
    pendingDay: isTodayPending ? today : null,
    corrections: correctionsOf(held, call.items.steps, standing),
  }
}
