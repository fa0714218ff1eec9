import type { Day } from '@health-points/rules/days'
import type { Context } from '../../context'
import type { Db } from '../../db/database'
import type { Purse } from '../ledger/daily-points'
import { dayOf } from '@health-points/rules/days'
import { prepared } from '../../db/database'
import { purseColumns, purseWriter, rescored } from '../ledger/daily-points'
import { lockResident } from '../ledger/ledger'
import { closingOf } from './merge-steps'

const BATCH_SIZE = 1000
const BEFORE_ANY_ID = '00000000-0000-0000-0000-000000000000'

type Due = Purse & { pendingDay: Day, steps: number }

const DUE = `
  select ${purseColumns('array[r.pending_day]')},
    coalesce((select steps from step_days where resident_id = r.id and date = r.pending_day), 0) as steps
  from residents r where r.pending_day < $1 and r.deleted_at is null`
const selectBatch = prepared<Due>('due-residents', `${DUE} and r.id > $2 order by r.id limit ${BATCH_SIZE}`)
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

/** Credits every closed day that is still pending, however long ago it closed. Safe to repeat, and to stop halfway. */
export async function closeDays({ db, now }: Context): Promise<void> {
  const today = dayOf(now())
  let batch = await selectBatch(db, today, BEFORE_ANY_ID)
  while (batch.length)
    [batch] = await Promise.all([selectBatch(db, today, batch.at(-1)!.residentId), closeBatch(db, batch, today)])
}
