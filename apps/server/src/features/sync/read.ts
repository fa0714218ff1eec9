import type { Db } from '../../db/database'
import type { Items } from './items'
import type { HeldMeals } from './merge-meals'
import type { HeldSteps } from './merge-steps'
import type { HeldVitals } from './merge-vitals'
import { prepared } from '../../db/database'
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

// `limit 1` keeps the planner to an index lookup per call, however small the table was when it made the plan.
const selectHeld = prepared<Held & { position: number }>('sync-read', `
  select call.position, r.registered_on as "registeredOn", r.phone_serial as "phoneSerial", r.token_salt is not null as "firstUse",
    ${purseColumns('call."stepDays" || r.pending_day || call."mealDays" || touched.days')},
    (select true from redemptions where resident_id = r.id and status = 'issued' and expires_at <= to_timestamp(call."nowMs" / 1000) limit 1)
      is not null as "hasExpiredCodes",
    (select coalesce(json_agg(found), '[]') from (
      select date, steps, source, round(date_part('epoch', read_at) * 1000)::bigint as "readAtMs", phone_serial as phone, counted
      from step_days where resident_id = r.id and date = any(call."stepDays" || r.pending_day)
    ) found) as steps,
    case when call."vitalIds" = '{}' then '[]' else (select coalesce(json_agg(found), '[]') from (
      select id, updated_at as "updatedAt", counted_on as "countedOn" from vitals where resident_id = r.id and id = any(call."vitalIds")
      union select id, updated_at, counted_on from vitals where resident_id = r.id and counted_on = any(touched.days)
    ) found) end as vitals,
    case when call."mealDays" = '{}' then '[]' else (select coalesce(json_agg(found), '[]') from (
      select date, slot, updated_at as "updatedAt", counted from meals where resident_id = r.id and date = any(call."mealDays")
    ) found) end as meals
  from json_to_recordset($1::text::json)
      as call(position int, "tokenHash" text, "nowMs" float8, "stepDays" date[], "vitalIds" uuid[], "vitalDays" date[], "mealDays" date[]),
    lateral (select * from residents where token_hash = call."tokenHash" limit 1) r,
    lateral (
      select call."vitalDays" || array(select counted_on from vitals where call."vitalIds" <> '{}' and resident_id = r.id and id = any(call."vitalIds")) as days
      limit 1
    ) touched`)

/** One statement for any number of syncs, token lookup included. A token that no resident holds gives undefined. */
export async function readHeld(db: Db, calls: SyncCall[]): Promise<(Held | undefined)[]> {
  const found = await selectHeld(db, JSON.stringify(calls.map(({ tokenHash, nowMs, items }, position) => ({
    position,
    tokenHash,
    nowMs,
    stepDays: items.steps.map(total => total.date),
    vitalIds: items.vitals.map(vital => vital.id),
    vitalDays: items.vitals.flatMap(vital => vital.deleted ? [] : measuredOn(vital)),
    mealDays: items.meals.map(meal => meal.date),
  }))))
  return calls.map((_, position) => found.find(held => held.position === position))
}
