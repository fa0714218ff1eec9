import type { PointReason } from '@health-points/rules/api/points'
import type { Day } from '@health-points/rules/days'
import type { Db } from '../../db/database'
import { and, arrayContains, eq, inArray, ne } from 'drizzle-orm'
import { prepared } from '../../db/database'
import { lockResident } from '../residents/locks'
import { phoneMarks, residents } from '../residents/tables'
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
    from json_to_recordset($1::text::json)
      as entry("residentId" uuid, reason text, "refId" text, day date, amount int, title text)
    where amount <> 0
    returning resident_id, amount
  )
  update residents set balance = balance + total, revision = revision + 1
  from (select resident_id, sum(amount) as total from added group by resident_id) sums where id = sums.resident_id`)

/** Adds new rows, of residents that `tx` has locked or just created. A repeated key or a debt is an error. */
export async function addEntries(tx: Db, entries: Entry[]): Promise<void> {
  await insertEntries(tx, JSON.stringify(entries))
}

export type Item = Required<Pick<Entry, 'residentId' | 'reason' | 'refId'>>

interface Payment {
  /** What the resident has been paid for the item. */
  awarded: number
  /** They get nothing, because their phone was paid for it under another account. */
  paidOnPhone: boolean
}

const ITEM_REASONS: PointReason[] = ['checkup', 'event', 'survey', 'course']

function markOf({ reason, refId }: Omit<Item, 'residentId'>): string {
  return `${reason}:${refId}`
}

/** The items that the resident has been paid for, as a phone's mark lists them. */
export async function paidItemsOf(db: Db, residentId: string): Promise<string[]> {
  const paid = await db.select({ reason: ledger.reason, refId: ledger.refId })
    .from(ledger)
    .where(and(eq(ledger.residentId, residentId), ne(ledger.refId, ''), inArray(ledger.reason, ITEM_REASONS)))
  return paid.map(markOf)
}

export async function paymentFor(db: Db, item: Item): Promise<Payment> {
  const [paid] = await db.select({ amount: ledger.amount })
    .from(ledger)
    .where(and(eq(ledger.residentId, item.residentId), eq(ledger.reason, item.reason), eq(ledger.refId, item.refId)))
  if (paid)
    return { awarded: paid.amount, paidOnPhone: false }
  const marks = await db.select({ deviceId: phoneMarks.deviceId })
    .from(residents)
    .innerJoin(phoneMarks, eq(phoneMarks.deviceId, residents.deviceId))
    .where(and(eq(residents.id, item.residentId), arrayContains(phoneMarks.paidItems, [markOf(item)])))
  return { awarded: 0, paidOnPhone: marks.length > 0 }
}

/** Pays a live resident for an item, unless they or their phone have ever been paid for it. Returns the points paid. */
export async function payOnce(tx: Db, entry: Entry & Item): Promise<number> {
  const resident = await lockResident(tx, entry.residentId)
  if (!resident || resident.deletedAt)
    return 0
  const { awarded, paidOnPhone } = await paymentFor(tx, entry)
  if (awarded || paidOnPhone)
    return 0
  await addEntries(tx, [entry])
  return entry.amount
}

/** Keeps the amounts, and drops whatever could lead back to the resident. */
export async function unlinkEntries(tx: Db, residentId: string): Promise<void> {
  await tx.update(ledger).set({ residentId: null, refId: '', title: null }).where(eq(ledger.residentId, residentId))
}
