import type { Day } from '@health-points/rules/days'

export type DailyReason = 'steps' | 'vital' | 'meal'

/** A day's one ledger row for a reason. */
export interface DailyRow {
  day: Day
  reason: DailyReason
  amount: number
}

/** What the rules gave a day before a change, and what they give it after. */
export interface Rescore {
  day: Day
  reason: DailyReason
  before: number
  after: number
}

/** A resident's points as they were read, with the daily rows of the days in question. */
export interface Purse {
  residentId: string
  revision: number
  balance: number
  pendingDay: Day | null
  rows: DailyRow[]
}

export function creditedFor({ rows }: Purse, day: Day, reason: DailyReason): number {
  return rows.find(row => row.day === day && row.reason === reason)?.amount ?? 0
}

/**
 * The purse after rescoring, holding only the rows that change. A drop takes no more than the balance, and what it
 * cannot take is never asked for again. Rises come first, so that moving an entry between days gains nothing.
 */
export function rescored(purse: Purse, rescores: Rescore[], pendingDay: Day | null): Purse {
  const rises = rescores.filter(({ before, after }) => after > before)
  const drops = rescores.filter(({ before, after }) => after < before)
  const rows: DailyRow[] = []
  let { balance } = purse
  for (const { day, reason, before, after } of [...rises, ...drops]) {
    const credited = creditedFor(purse, day, reason)
    const change = after > before ? Math.max(after - credited, 0) : -Math.min(before - after, credited, balance)
    if (change !== 0)
      rows.push({ day, reason, amount: credited + change })
    balance += change
  }
  return { residentId: purse.residentId, revision: purse.revision, balance, pendingDay, rows }
}
