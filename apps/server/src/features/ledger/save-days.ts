import type { Day } from '@health-points/rules/days'
import type { MealSlot } from '@health-points/rules/meals'
import type { StepTotal } from '@health-points/rules/steps'
import type { VitalReading } from '@health-points/rules/vitals'
import type { Db } from '../../db/database'
import type { Purse } from './daily-points'
import { prepared } from '../../db/database'

export interface StepRow extends StepTotal {
  date: Day
  counted: boolean
}

/** A deletion's marker has only the first three. */
export type VitalRow = { id: string, updatedAt: string, countedOn: Day | null } & Partial<VitalReading>

export interface MealRow {
  date: Day
  slot: MealSlot
  id: string
  createdAt: string
  eaten: boolean
  eatenSetAt: string | null
  counted: boolean
  /** Needed only when `noteSetAt` has changed. */
  note?: string | null
  noteSetAt: string | null
}

/** One resident's rescored purse, and the records that stand or fall with it. */
export interface DayChanges {
  purse: Purse
  steps?: (StepRow & { syncedAtMs: number })[]
  vitals?: VitalRow[]
  meals?: MealRow[]
}

// `any(array(…))` keeps the planner to index look-ups, where a join might scan the table.
const save = prepared<{ id: string }>('save-days', `
  with purses as materialized (
    select purse.* from json_to_recordset($1::text::json)
      as purse(id uuid, revision int, balance int, "pendingDay" date),
    lateral (select from residents where id = purse.id and revision = purse.revision for no key update skip locked) held
  ),
  saved as (
    update residents r set balance = purses.balance, pending_day = purses."pendingDay", revision = r.revision + 1
    from purses where r.id = purses.id and r.id = any(array(select id from purses))
    returning r.id
  ),
  points as (
    select * from json_to_recordset($2::text::json) as sent(owner uuid, day date, reason text, amount int)
    where owner in (select id from saved)
  ),
  kept_points as (
    insert into ledger (resident_id, day, reason, ref_id, amount)
    select owner, day, reason, '', amount from points where amount > 0
    on conflict (resident_id, day, reason, ref_id) do update set amount = excluded.amount
  ),
  removed_points as (
    delete from ledger where id = any(array(
      select (
        select id from ledger where resident_id = owner and day = points.day and reason = points.reason and ref_id = ''
      ) from points where amount = 0
    ))
  ),
  saved_steps as (
    insert into step_days (resident_id, date, steps, source, phone_serial, counted, read_at, synced_at)
    select owner, date, steps, source, phone, counted,
      to_timestamp("readAtMs" / 1000), to_timestamp("syncedAtMs" / 1000)
    from json_to_recordset($3::text::json) as sent(
      owner uuid, date date, steps int, source text, phone int, counted boolean, "readAtMs" float8, "syncedAtMs" float8
    )
    where owner in (select id from saved)
    on conflict (resident_id, date) do update set
      steps = excluded.steps, source = excluded.source, phone_serial = excluded.phone_serial,
      counted = excluded.counted, read_at = excluded.read_at, synced_at = excluded.synced_at
  ),
  saved_vitals as (
    insert into vitals (resident_id, id, type, value1, value2, value3, measured_at, created_at, updated_at, counted_on)
    select * from json_to_recordset($4::text::json) as sent(
      owner uuid, id uuid, type text, value1 float8, value2 int, value3 int,
      "measuredAt" timestamptz, "createdAt" timestamptz, "updatedAt" timestamptz, "countedOn" date
    )
    where owner in (select id from saved)
    on conflict (resident_id, id) do update set
      type = excluded.type, value1 = excluded.value1, value2 = excluded.value2, value3 = excluded.value3,
      measured_at = excluded.measured_at, updated_at = excluded.updated_at, counted_on = excluded.counted_on,
      created_at = case when excluded.type is not null then coalesce(vitals.created_at, excluded.created_at) end
  ),
  saved_meals as (
    insert into meals (
      resident_id, date, slot, id, created_at, eaten, eaten_set_at, counted, note, note_set_at, updated_at
    )
    select *, greatest("eatenSetAt", "noteSetAt") from json_to_recordset($5::text::json) as sent(
      owner uuid, date date, slot text, id uuid, "createdAt" timestamptz,
      eaten boolean, "eatenSetAt" timestamptz, counted boolean, note text, "noteSetAt" timestamptz
    )
    where owner in (select id from saved)
    on conflict (resident_id, date, slot) do update set
      id = excluded.id, updated_at = excluded.updated_at,
      eaten = excluded.eaten, eaten_set_at = excluded.eaten_set_at, counted = excluded.counted,
      note = case when excluded.note_set_at is distinct from meals.note_set_at then excluded.note else meals.note end,
      note_set_at = excluded.note_set_at
  )
  select id from saved`)

function jsonRows(changes: DayChanges[], rowsOf: (change: DayChanges) => object[] | undefined): string {
  const rows: object[] = []
  for (const change of changes) {
    for (const row of rowsOf(change) ?? [])
      rows.push({ owner: change.purse.residentId, ...row })
  }
  return JSON.stringify(rows)
}

/**
 * Saves any number of residents' changes in one statement, and so in one commit, and says which were saved.
 * It passes over a resident who is locked, or has been since the purse was read, so it never waits and cannot deadlock.
 * The caller tries those again under the resident's lock.
 */
export async function saveDays(db: Db, changes: DayChanges[]): Promise<boolean[]> {
  // Of two changes for one resident, the second was made without knowing the first.
  const owners = changes.map(change => change.purse.residentId)
  const unsent = new Set(owners)
  const firsts = changes.filter(change => unsent.delete(change.purse.residentId))
  const purses = firsts.map(({ purse: { residentId, revision, balance, pendingDay } }) => (
    { id: residentId, revision, balance, pendingDay }
  ))
  const saved = await save(
    db,
    JSON.stringify(purses),
    jsonRows(firsts, change => change.purse.rows),
    jsonRows(firsts, change => change.steps),
    jsonRows(firsts, change => change.vitals),
    jsonRows(firsts, change => change.meals),
  )
  const unanswered = new Set(saved.map(resident => resident.id))
  return owners.map(owner => unanswered.delete(owner))
}
