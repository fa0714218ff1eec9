import type { Day } from '@health-points/rules/days'
import type { Context } from '../../context'
import type { Db } from '../../db/database'
import type { Purse } from '../ledger/daily-points'
import { dayOf } from '@health-points/rules/days'
import { sql } from 'drizzle-orm'
import { prepared } from '../../db/database'
import { batchesOf, forEachBatch } from '../../jobs/carry-on'
import { rescored } from '../ledger/daily-points'
import { saveDays } from '../ledger/save-days'
import { lockResident } from '../residents/locks'
import { closingOf } from './merge-steps'

const BATCH_SIZE = 1000
const BATCHES_AT_ONCE = 3

type Due = Purse & { memberNumber: number, pendingDay: Day, steps: number, counted: boolean }

/** Member numbers, of which a million take little memory, in the order of the indexes that the close will walk. */
async function listDue(db: Db, today: Day): Promise<number[]> {
  const { rows: [due] } = await db.execute<{ members: number[] | null }>(sql`
    select json_agg(member_number order by id) as members
    from residents where pending_day < ${today} and deleted_at is null`)
  return due?.members ?? []
}

// Each `lateral (… limit 1)` keeps the planner to an index look-up, so a batch reads no other resident's rows.
const selectDue = prepared<Due>('due-residents', `
  select r.id as "residentId", r.member_number as "memberNumber", r.revision, r.balance, r.pending_day as "pendingDay",
    coalesce(total.steps, 0) as steps, coalesce(total.counted, false) as counted,
    to_json(array(select credit from (
      select day, reason, amount from ledger
      where resident_id = r.id and day = r.pending_day and reason = 'steps' and ref_id = ''
    ) credit)) as rows
  from json_array_elements_text($1::text::json) as member
  cross join lateral (select * from residents where member_number = member::int limit 1) r
  left join lateral (
    select steps, counted from step_days where resident_id = r.id and date = r.pending_day limit 1
  ) total on true
  where r.pending_day < $2::date and r.deleted_at is null`)

/** Credits those who are still due, and returns any whom another writer reached in between. */
async function credit(db: Db, members: number[], today: Day): Promise<Due[]> {
  const batch = await selectDue(db, JSON.stringify(members), today)
  const changes = batch.map(due => ({ purse: rescored(due, [closingOf(due, due.pendingDay, due)], null) }))
  const saved = await saveDays(db, changes)
  return batch.filter((_, index) => !saved[index])
}

async function closeBatch(db: Db, members: number[], today: Day): Promise<void> {
  for (const { residentId, memberNumber } of await credit(db, members, today)) {
    await db.transaction(async (tx) => {
      await lockResident(tx, residentId)
      await credit(tx, [memberNumber], today)
    })
  }
}

/** Credits every closed day that is still pending, however long ago it closed. Safe to repeat, and to stop halfway. */
export async function closeDays(context: Context): Promise<void> {
  const { db, now } = context
  const today = dayOf(now())
  const batches = batchesOf(await listDue(db, today), BATCH_SIZE)
  const workers = Array.from({ length: BATCHES_AT_ONCE }, () => (
    forEachBatch(context, batches, members => closeBatch(db, members, today))
  ))
  // A worker that fails must not end the job while the others are still at it.
  await Promise.allSettled(workers)
  await Promise.all(workers)
}
