import type { Day } from '@health-points/rules/days'
import type { Context } from '../../context'
import type { Db } from '../../db/database'
import type { Purse } from '../ledger/daily-points'
import { dayOf } from '@health-points/rules/days'
import { prepared } from '../../db/database'
import { forEachBatch } from '../../jobs/carry-on'
import { rescored } from '../ledger/daily-points'
import { saveDays } from '../ledger/save-days'
import { lockResident } from '../residents/locks'
import { closingOf } from './merge-steps'

const BATCH_SIZE = 1000
/** Residents' ids are random, so these cut the city into thirds, which are closed side by side on three connections. */
const ID_BOUNDS = ['0', '5', 'a', 'f'].map(digit => digit.repeat(32))

type Due = Purse & { pendingDay: Day, steps: number, counted: boolean }

// The statistics on pending_day are always a day old. Trusting them, the planner would scan every resident for each
// batch, so `coalesce` hides the column from it.
const selectDue = prepared<Due>('due-residents', `
  select r.id as "residentId", r.revision, r.balance, r.pending_day as "pendingDay",
    coalesce(total.steps, 0) as steps, coalesce(total.counted, false) as counted,
    to_json(array(select credit from (
      select day, reason, amount from ledger
      where resident_id = r.id and day = r.pending_day and reason = 'steps' and ref_id = ''
    ) credit)) as rows
  from residents r
  left join lateral (
    select steps, counted from step_days where resident_id = r.id and date = r.pending_day limit 1
  ) total on true
  where r.id between $2 and $3 and coalesce(r.pending_day, $1) < $1::date and r.deleted_at is null
  order by r.id limit ${BATCH_SIZE}`)

async function* dueBatches(db: Db, today: Day, firstId: string, lastId: string): AsyncGenerator<Due[]> {
  let batch: Due[] = []
  do {
    batch = await selectDue(db, today, batch.at(-1)?.residentId ?? firstId, lastId)
    if (batch.length)
      yield batch
  } while (batch.length === BATCH_SIZE)
}

function credit(db: Db, batch: Due[]): Promise<boolean[]> {
  return saveDays(db, batch.map(due => ({ purse: rescored(due, [closingOf(due, due.pendingDay, due)], null) })))
}

async function closeBatch(db: Db, batch: Due[], today: Day): Promise<void> {
  const saved = await credit(db, batch)
  for (const { residentId } of batch.filter((_, index) => !saved[index])) {
    await db.transaction(async (tx) => {
      await lockResident(tx, residentId)
      await credit(tx, await selectDue(tx, today, residentId, residentId))
    })
  }
}

/** Credits every closed day that is still pending, however long ago it closed. Safe to repeat, and to stop halfway. */
export async function closeDays(context: Context): Promise<void> {
  const { db, now } = context
  const today = dayOf(now())
  const thirds = ID_BOUNDS.slice(1).map((lastId, index) => {
    const batches = dueBatches(db, today, ID_BOUNDS[index]!, lastId)
    return forEachBatch(context, batches, batch => closeBatch(db, batch, today))
  })
  // A third that fails must not end the job while the others are still at work.
  await Promise.allSettled(thirds)
  await Promise.all(thirds)
}
