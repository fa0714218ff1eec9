import type { PointReason } from '@health-points/rules/api/points'
import type { Day } from '@health-points/rules/days'
import type { Db } from '../../db/database'
import { and, eq } from 'drizzle-orm'
import { prepared } from '../../db/database'
import { lockResident } from '../residents/locks'
import { ledger } from './tables'

export interface Entry {
  residentId: string
  reason: PointReason
  /** The item paid for. Steps, vitals and meals have none. */
  refId?: string
  day: Day
  amount: number
  title?: string
}

const insertEntries = prepared('ledger-add', `
  with added as (
    insert into ledger (resident_id, reason, ref_id, day, amount, title)
    select "residentId", reason, coalesce("refId", ''), day, amount, title
    from json_to_recordset($1::text::json) as entry("residentId" uuid, reason text, "refId" text, day date, amount int, title text)
    where amount <> 0
    returning resident_id, amount
  )
  update residents set balance = balance + total, revision = revision + 1
  from (select resident_id, sum(amount) as total from added group by resident_id) sums where id = sums.resident_id`)

/** Adds new rows, of residents that the transaction has locked or just created. A repeated key or a debt is an error. */
export async function addEntries(tx: Db, entries: Entry[]): Promise<void> {
  await insertEntries(tx, JSON.stringify(entries))
}

/** Pays for an item unless the resident has been paid for it, on whatever day, or is deleted. Returns the points paid. */
export async function payOnce(tx: Db, entry: Entry & { refId: string }): Promise<number> {
  const resident = await lockResident(tx, entry.residentId)
  if (!resident || resident.deletedAt)
    return 0
  if (await tx.$count(ledger, and(eq(ledger.residentId, entry.residentId), eq(ledger.reason, entry.reason), eq(ledger.refId, entry.refId))))
    return 0
  await addEntries(tx, [entry])
  return entry.amount
}

/** Keeps the amounts, and drops whatever could lead back to the resident. */
export async function unlinkEntries(tx: Db, residentId: string): Promise<void> {
  await tx.update(ledger).set({ residentId: null, refId: '', title: null }).where(eq(ledger.residentId, residentId))
}
