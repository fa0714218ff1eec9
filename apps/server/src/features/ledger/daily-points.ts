import type { Day } from '@health-points/rules/days'
import type { Db } from '../../db/database'
import { prepared } from '../../db/database'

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

/** Selects a `Purse` from `residents r`. `wanted` is an SQL condition on the ledger's rows. */
export function purseColumns(wanted: string): string {
  return `r.id as "residentId", r.revision, r.balance, r.pending_day as "pendingDay",
    (select coalesce(json_agg(found), '[]') from (
      select day, reason, amount from ledger where resident_id = r.id and ${wanted} and ref_id = ''
    ) found) as rows`
}

/** Saves purses, at most one per resident, and returns the ids of the residents whose purse was saved. */
export type PurseWriter = (db: Db, purses: Purse[], ...values: unknown[]) => Promise<Set<string>>

/**
 * One statement that locks each resident and saves their rescored purse. It passes over a resident who is locked, or has
 * been since the purse was read, so it never waits and cannot deadlock; the caller tries those again under `lockResident`.
 * `alsoWrite` adds writes that stand or fall with the points: further CTEs, with parameters from $3, joined to `saved`.
 */
export function purseWriter(name: string, alsoWrite = ''): PurseWriter {
  const write = prepared<{ id: string }>(name, `
    with purses as materialized (
      select purse.* from json_to_recordset($1::text::json) as purse(id uuid, revision int, balance int, "pendingDay" date),
        lateral (select from residents where id = purse.id and revision = purse.revision for no key update skip locked) locked
    ), saved as (
      update residents r set balance = purses.balance, pending_day = purses."pendingDay", revision = r.revision + 1
      from purses where r.id = purses.id and r.id = any(array(select id from purses)) returning r.id
    ), changes as (
      select * from json_to_recordset($2::text::json) as change(id uuid, day date, reason text, amount int) where id in (select id from saved)
    ), kept as (
      insert into ledger (resident_id, day, reason, ref_id, amount) select id, day, reason, '', amount from changes where amount > 0
      on conflict (resident_id, day, reason, ref_id) do update set amount = excluded.amount
    ), removed as (
      delete from ledger where id = any(array(
        select (select id from ledger where resident_id = changes.id and day = changes.day and reason = changes.reason and ref_id = '')
        from changes where amount = 0
      ))
    )${alsoWrite && `, ${alsoWrite}`}
    select id from saved`)

  return async (db, purses, ...values) => {
    const heads = purses.map(({ residentId: id, revision, balance, pendingDay }) => ({ id, revision, balance, pendingDay }))
    const changes = purses.flatMap(({ residentId: id, rows }) => rows.map(({ day, reason, amount }) => ({ id, day, reason, amount })))
    const saved = await write(db, JSON.stringify(heads), JSON.stringify(changes), ...values)
    return new Set(saved.map(({ id }) => id))
  }
}
