import type { Day } from '@health-points/rules/days'
import type { Db } from '../../db/database'
import type { Purse } from '../ledger/daily-points'
import type { MealRow, StepRow, VitalRow } from '../ledger/save-days'
import type { Items } from './items'
import { MAX_SYNC_ITEMS } from '@health-points/rules/api/sync'
import { DAY_READINGS } from '@health-points/rules/ceilings'
import { believedEntryTime, dayOf } from '@health-points/rules/days'
import { prepared } from '../../db/database'

export interface SyncCall {
  tokenHash: string
  items: Items
  nowMs: number
}

/** How many readings a day has, and how many of them support its point. */
export interface DayTally {
  day: Day
  readings: number
  counted: number
}

/** What the service holds, as far as the rules need it to judge one sync. */
export interface Held extends Purse {
  registeredOn: Day
  phoneSerial: number
  phonePaidThrough: Day | null
  /** The token is used for the first time, or a link code has expired. */
  hasMoreToSettle: boolean
  /** Every total since the first day sent, or since the pending day. */
  steps: StepRow[]
  /** The earlier versions of the readings sent, without their values. */
  vitals: VitalRow[]
  /** Of the days that those readings are on, or counted on before. */
  tallies: DayTally[]
  /** Every meal of the days sent, without its note. */
  meals: MealRow[]
}

/** A day with more readings than this stays full whatever one sync deletes, so counting can stop there. */
const TALLY_LIMIT = DAY_READINGS.most + MAX_SYNC_ITEMS

// `lateral (… limit 1)` keeps the planner to an index look-up, however small the table was when it made the plan.
// `nearest` keeps it to the primary key. With old statistics it would sift a resident's readings for each id.
const selectHeld = prepared<{ position: number, held: Held }>('held', `
  select call.position, to_json(held) as held
  from json_to_recordset($1::text::json) as call(
    position int, "tokenHash" text, "nowMs" float8,
    "firstDay" date, "vitalIds" uuid[], "vitalDays" date[], "mealDays" date[]
  ),
  lateral (select * from residents where token_hash = call."tokenHash" limit 1) r,
  lateral (
    select coalesce(json_agg(vital), '[]') as vitals, call."vitalDays" || array_agg(distinct "countedOn") as days
    from unnest(call."vitalIds") as sent_id, lateral (
      select id, measured_at as "measuredAt", updated_at as "updatedAt", counted_on as "countedOn"
      from (
        select * from vitals where (resident_id, id) >= (r.id, sent_id) and resident_id <= r.id
        order by resident_id, id limit 1
      ) nearest
      where id = sent_id
    ) vital
  ) touched,
  lateral (
    select r.id as "residentId", r.revision, r.balance, r.pending_day as "pendingDay",
      r.registered_on as "registeredOn", r.phone_serial as "phoneSerial", r.phone_paid_through as "phonePaidThrough",
      r.token_salt is not null or exists (
        select from redemptions
        where resident_id = r.id and status = 'issued' and expires_at <= to_timestamp(call."nowMs" / 1000)
      ) as "hasMoreToSettle",
      array(select credit from (
        select day, reason, amount from ledger
        where resident_id = r.id and day >= least(call."firstDay", r.pending_day) and reason = 'steps'
        union all
        select day, reason, amount from ledger
        where resident_id = r.id and day = any(touched.days || call."mealDays") and reason <> 'steps' and ref_id = ''
      ) credit) as rows,
      array(select total from (
        select date, steps, source, phone_serial as phone, counted,
          (date_part('epoch', read_at) * 1000)::bigint as "readAtMs"
        from step_days where resident_id = r.id and date >= least(call."firstDay", r.pending_day)
      ) total) as steps,
      touched.vitals,
      array(select tally from (
        select day, readings, counted
        from unnest(touched.days) as day, lateral (
          select count(*) as readings, count(counted_on) as counted from (
            select counted_on from vitals
            where resident_id = r.id
              and measured_at >= day + timetz '00:00+09' and measured_at < day + timetz '24:00+09'
            order by measured_at limit ${TALLY_LIMIT}
          ) on_day
        ) counts
      ) tally) as tallies,
      array(select meal from (
        select date, slot, id, created_at as "createdAt", eaten, counted,
          eaten_set_at as "eatenSetAt", note_set_at as "noteSetAt"
        from meals where resident_id = r.id and date = any(call."mealDays")
      ) meal) as meals
  ) held`)

function keysOf({ tokenHash, nowMs, items: { steps, vitals, meals } }: SyncCall, position: number): object {
  const vitalDays = vitals.flatMap(vital => vital.deleted ? [] : dayOf(Date.parse(vital.measuredAt)))
  return {
    position,
    tokenHash,
    nowMs,
    firstDay: steps.map(total => total.date).sort()[0],
    vitalIds: vitals.map(vital => vital.id),
    vitalDays: [...new Set(vitalDays)],
    mealDays: meals.map(meal => meal.date),
  }
}

/** One statement for any number of syncs. A token that no resident holds gives undefined. */
export async function readHeld(db: Db, calls: SyncCall[]): Promise<(Held | undefined)[]> {
  const all: (Held | undefined)[] = []
  for (const { position, held } of await selectHeld(db, JSON.stringify(calls.map(keysOf))))
    all[position] = held
  return all
}

interface Stamped {
  createdAt?: string | null
  updatedAt: string
}

/** When a reading or meal counts as entered: a new one when it was created, a change when it was made. */
export function enteredAt({ createdAt, updatedAt }: Stamped, isNew: boolean, nowMs: number): number {
  return believedEntryTime(Date.parse((isNew && createdAt) || updatedAt), nowMs)
}

export function isLater(instant: string, than: string | null | undefined): boolean {
  return !than || Date.parse(instant) > Date.parse(than)
}

/** PostgreSQL reads fewer offsets than ISO 8601 allows, and rounds a fraction that JavaScript cuts. */
export function storable(instant: string): string {
  return new Date(instant).toISOString()
}
