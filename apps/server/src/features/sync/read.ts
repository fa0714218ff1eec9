import type { Day } from '@health-points/rules/days'
import type { Db } from '../../db/database'
import type { Items } from './items'
import type { HeldMeals } from './merge-meals'
import type { HeldSteps } from './merge-steps'
import type { HeldVitals } from './merge-vitals'
import { DAY_MS, startOfDay } from '@health-points/rules/days'
import { preparedJson } from '../../db/database'
import { purseColumns } from '../ledger/daily-points'
import { measuredOn } from './merge-vitals'

export interface SyncCall {
  tokenHash: string
  items: Items
  nowMs: number
}

/** All that the rules need to judge one sync. */
export interface Held extends HeldSteps, HeldVitals, HeldMeals {
  firstUse: boolean
  hasExpiredCodes: boolean
}

type Found = Held & { position: number }

const RECENT_DAYS = 30

const RESIDENT_COLUMNS = `
  call.position, r.registered_on as "registeredOn", r.phone_serial as "phoneSerial", r.token_salt is not null as "firstUse",
  (select true from redemptions where resident_id = r.id and status = 'issued' and expires_at <= to_timestamp(call."nowMs" / 1000) limit 1)
    is not null as "hasExpiredCodes"`
// `limit 1` keeps the planner to an index lookup per call, however small the table was when it made the plan.
const RESIDENT = 'lateral (select * from residents where token_hash = call."tokenHash" limit 1) r'

function stepsColumn(wanted: string): string {
  return `(select coalesce(json_agg(found), '[]') from (
    select date, steps, source, (date_part('epoch', read_at) * 1000)::bigint as "readAtMs", phone_serial as phone, counted
    from step_days where resident_id = r.id and ${wanted}
  ) found) as steps`
}

/** For nearly every sync: one index range in each of two tables. */
const selectRecentSteps = preparedJson<Found>('sync-read-steps', `
  select ${RESIDENT_COLUMNS}, ${purseColumns(`day >= least(call.since, r.pending_day) and reason = 'steps'`)},
    ${stepsColumn('date >= least(call.since, r.pending_day)')}, '[]'::json as vitals, '[]'::json as meals
  from json_to_recordset($1::text::json) as call(position int, "tokenHash" text, "nowMs" float8, since date), ${RESIDENT}`)

const selectAnything = preparedJson<Found>('sync-read', `
  select ${RESIDENT_COLUMNS}, ${purseColumns('day = any(call."stepDays" || r.pending_day || call."mealDays" || touched.days)')},
    ${stepsColumn('date = any(call."stepDays" || r.pending_day)')},
    (select coalesce(json_agg(found), '[]') from (
      select id, updated_at as "updatedAt", counted_on as "countedOn" from vitals where resident_id = r.id and id = any(call."vitalIds")
      union select id, updated_at, counted_on from vitals where resident_id = r.id and counted_on = any(touched.days)
    ) found) as vitals,
    (select coalesce(json_agg(found), '[]') from (
      select date, slot, updated_at as "updatedAt", counted from meals where resident_id = r.id and date = any(call."mealDays")
    ) found) as meals
  from json_to_recordset($1::text::json)
      as call(position int, "tokenHash" text, "nowMs" float8, "stepDays" date[], "vitalIds" uuid[], "vitalDays" date[], "mealDays" date[]),
    ${RESIDENT},
    lateral (select call."vitalDays" || array(select counted_on from vitals where resident_id = r.id and id = any(call."vitalIds")) as days limit 1) touched`)

function firstStepDay({ steps }: Items): Day | undefined {
  return steps.map(total => total.date).sort()[0]
}

function holdsOnlyRecentSteps({ items, nowMs }: SyncCall): boolean {
  const first = firstStepDay(items)
  return items.vitals.length + items.meals.length === 0 && (!first || startOfDay(first) > nowMs - RECENT_DAYS * DAY_MS)
}

function keysOf({ steps, vitals, meals }: Items): object {
  return {
    stepDays: steps.map(total => total.date),
    vitalIds: vitals.map(vital => vital.id),
    vitalDays: vitals.flatMap(vital => vital.deleted ? [] : measuredOn(vital)),
    mealDays: meals.map(meal => meal.date),
  }
}

/** One statement for any number of syncs, token lookup included. A token that no resident holds gives undefined. */
export async function readHeld(db: Db, calls: SyncCall[]): Promise<(Held | undefined)[]> {
  const found = await (calls.every(holdsOnlyRecentSteps)
    ? selectRecentSteps(db, JSON.stringify(calls.map(({ tokenHash, nowMs, items }, position) => ({ position, tokenHash, nowMs, since: firstStepDay(items) }))))
    : selectAnything(db, JSON.stringify(calls.map(({ tokenHash, nowMs, items }, position) => ({ position, tokenHash, nowMs, ...keysOf(items) })))))
  return calls.map((_, position) => found.find(held => held.position === position))
}
