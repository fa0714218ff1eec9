import type { Day } from '@health-points/rules/days'
import type { Context } from '../../context'
import type { Db } from '../../db/database'
import type { Purse } from '../ledger/daily-points'
import { dayOf } from '@health-points/rules/days'
import { prepared } from '../../db/database'
import { purseColumns, purseWriter, rescored } from '../ledger/daily-points'
import { lockResident } from '../residents/locks'
import { closingOf } from './merge-steps'

const BATCH_SIZE = 1000
/** Residents' ids are random, so these cut the city into thirds, which are closed side by side on three connections. */
const ID_BOUNDS = ['0', '5', 'a', 'f'].map(digit => digit.repeat(32))

type Due = Purse & { pendingDay: Day, steps: number }

// The statistics on pending_day are always a day old. Trusting them, the planner would scan every resident for each batch,
// so `coalesce` hides the column from it.
const DUE = `
  select ${purseColumns('day = r.pending_day')},
    coalesce((select steps from step_days where resident_id = r.id and date = r.pending_day), 0) as steps
  from residents r where coalesce(r.pending_day, $1) < $1::date and r.deleted_at is null`
const selectBatch = prepared<Due>('due-residents', `${DUE} and r.id > $2 and r.id <= $3 order by r.id limit ${BATCH_SIZE}`)
const selectOne = prepared<Due>('due-resident', `${DUE} and r.id = $2`)
const writePurses = purseWriter('close-day')

function credit(db: Db, batch: Due[]): Promise<Set<string>> {
  return writePurses(db, batch.map(due => rescored(due, [closingOf(due, due.pendingDay, due.steps)], null)))
}

async function closeBatch(db: Db, batch: Due[], today: Day): Promise<void> {
  const saved = await credit(db, batch)
  for (const { residentId } of batch.filter(due => !saved.has(due.residentId))) {
    await db.transaction(async (tx) => {
      await lockResident(tx, residentId)
      await credit(tx, await selectOne(tx, today, residentId))
    })
  }
}

async function closeRange(db: Db, today: Day, afterId: string, lastId: string): Promise<void> {
  let batch = await selectBatch(db, today, afterId, lastId)
  while (batch.length) {
    await closeBatch(db, batch, today)
    batch = await selectBatch(db, today, batch.at(-1)!.residentId, lastId)
  }
}

/** Credits every closed day that is still pending, however long ago it closed. Safe to repeat, and to stop halfway. */
export async function closeDays({ db, now }: Context): Promise<void> {
  const today = dayOf(now())
  await Promise.all(ID_BOUNDS.slice(1).map((lastId, index) => closeRange(db, today, ID_BOUNDS[index]!, lastId)))
}
