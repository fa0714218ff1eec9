import type { Db } from '../../db/database'
import type { Plan } from './plan'
import { purseWriter } from '../ledger/daily-points'

const SAVE_STEPS = `
  saved_steps as (
    insert into step_days (resident_id, date, steps, source, read_at, synced_at, phone_serial, counted)
    select owner, date, steps, source, to_timestamp("readAtMs" / 1000), to_timestamp("nowMs" / 1000), phone, counted
    from json_to_recordset($3::text::json) as sent(owner uuid, date date, steps int, source text, "readAtMs" float8, "nowMs" float8, phone int, counted boolean)
    where owner in (select id from saved)
    on conflict (resident_id, date) do update set steps = excluded.steps, source = excluded.source, read_at = excluded.read_at,
      synced_at = excluded.synced_at, phone_serial = excluded.phone_serial, counted = excluded.counted
  )`

// PostgreSQL prepares every part of a statement each time, used or not, so the usual sync has one of its own.
const writeWithSteps = purseWriter('sync-write-steps', SAVE_STEPS)
const writeWithAnything = purseWriter('sync-write', `${SAVE_STEPS},
  saved_vitals as (
    insert into vitals (resident_id, id, type, value1, value2, value3, measured_at, created_at, updated_at, counted_on)
    select owner, id, type, value1, value2, value3, "measuredAt", "createdAt", "updatedAt", "countedOn"
    from json_to_recordset($4::text::json) as sent(owner uuid, id uuid, type text, value1 float8, value2 int, value3 int,
      "measuredAt" timestamptz, "createdAt" timestamptz, "updatedAt" timestamptz, "countedOn" date)
    where owner in (select id from saved)
    on conflict (resident_id, id) do update set type = excluded.type, value1 = excluded.value1, value2 = excluded.value2, value3 = excluded.value3,
      measured_at = excluded.measured_at, updated_at = excluded.updated_at, counted_on = excluded.counted_on,
      created_at = case when excluded.type is not null then coalesce(vitals.created_at, excluded.created_at) end
  ), saved_meals as (
    insert into meals (resident_id, date, slot, id, eaten, note, created_at, updated_at, counted)
    select owner, date, slot, id, eaten, note, "createdAt", "updatedAt", counted
    from json_to_recordset($5::text::json) as sent(owner uuid, date date, slot text, id uuid, eaten boolean, note text,
      "createdAt" timestamptz, "updatedAt" timestamptz, counted boolean)
    where owner in (select id from saved)
    on conflict (resident_id, date, slot) do update set id = excluded.id, eaten = excluded.eaten, note = excluded.note,
      updated_at = excluded.updated_at, counted = excluded.counted
  )`)

/** PostgreSQL reads fewer offsets than ISO 8601 allows, and rounds a fraction that JavaScript cuts. */
function stamps({ createdAt, updatedAt }: { createdAt?: string | null, updatedAt: string }): { createdAt: Date, updatedAt: Date } {
  return { createdAt: new Date(createdAt ?? updatedAt), updatedAt: new Date(updatedAt) }
}

function stepRows({ purse, nowMs, steps }: Plan): object[] {
  return steps.map(({ date, steps, source, readAtMs, phone, counted }) => ({ owner: purse.residentId, date, steps, source, readAtMs, nowMs, phone, counted }))
}

function vitalRows({ purse, vitals }: Plan): object[] {
  return vitals.map(vital => vital.deleted
    ? { owner: purse.residentId, id: vital.id, updatedAt: new Date(vital.updatedAt) }
    : { ...vital, ...stamps(vital), owner: purse.residentId, measuredAt: new Date(vital.measuredAt) })
}

function mealRows({ purse, meals }: Plan): object[] {
  return meals.map(meal => ({ ...meal, ...stamps(meal), owner: purse.residentId }))
}

/** One statement, and so one commit, for any number of syncs. False for a plan whose resident has changed since it was made. */
export async function writePlans(db: Db, plans: Plan[]): Promise<boolean[]> {
  // Of two plans for one resident, the second was made without the first.
  const firsts = plans.filter(plan => plans.find(other => other.purse.residentId === plan.purse.residentId) === plan)
  const purses = firsts.map(plan => plan.purse)
  const all = (rowsOf: (plan: Plan) => object[]): string => JSON.stringify(firsts.flatMap(rowsOf))
  const saved = await (firsts.some(plan => plan.vitals.length + plan.meals.length > 0)
    ? writeWithAnything(db, purses, all(stepRows), all(vitalRows), all(mealRows))
    : writeWithSteps(db, purses, all(stepRows)))
  return plans.map(plan => firsts.includes(plan) && saved.has(plan.purse.residentId))
}
