import type { SQL } from 'drizzle-orm'
import type { Context } from '../../context'
import type { Db } from '../../db/database'
import type { Entry } from '../ledger/ledger'
import type { ResidentRow } from '../residents/tables'
import type { RedemptionRow } from './tables'
import { dayOf } from '@health-points/rules/days'
import { and, eq, inArray, lte, sql } from 'drizzle-orm'
import { batchesOf, forEachBatch } from '../../jobs/carry-on'
import { addEntries } from '../ledger/ledger'
import { forfeits } from '../ledger/tables'
import { lockResidents } from '../residents/locks'
import { redemptions } from './tables'

const BATCH_SIZE = 500
const IS_OPEN = eq(redemptions.status, 'issued')

type Owner = Pick<ResidentRow, 'id' | 'deletedAt'>

function isDue(nowMs: number): SQL {
  return lte(redemptions.expiresAt, new Date(nowMs))
}

function returnEntry({ id, residentId, points, expiresAt }: RedemptionRow): Entry {
  // A key of its own, since a code can come back on the day that it was issued.
  const refId = `${id} returned`
  return { residentId: residentId!, reason: 'transfer', refId, day: dayOf(expiresAt.getTime()), amount: points }
}

function forfeitOf({ points, expiresAt }: RedemptionRow): typeof forfeits.$inferInsert {
  return { kind: 'code', day: dayOf(expiresAt.getTime()), points }
}

/** Ends the chosen codes that are still open, and returns the points given back. A deleted owner's are lost. */
async function expire(tx: Db, chosen: SQL[], lockedOwners: Owner[], nowMs: number): Promise<number> {
  const expired = await tx.update(redemptions)
    .set({ status: 'expired', expiresAt: sql`least(${redemptions.expiresAt}, ${new Date(nowMs).toISOString()})` })
    .where(and(IS_OPEN, ...chosen))
    .returning()
  const living = new Set(lockedOwners.filter(owner => !owner.deletedAt).map(owner => owner.id))
  const hasOwner = (code: RedemptionRow): boolean => living.has(code.residentId ?? '')
  const returns = expired.filter(hasOwner).map(returnEntry)
  const lost = expired.filter(code => !hasOwner(code)).map(forfeitOf)
  if (returns.length)
    await addEntries(tx, returns)
  if (lost.length)
    await tx.insert(forfeits).values(lost)
  return returns.reduce((sum, entry) => sum + entry.amount, 0)
}

/** Returns the points given back. `resident` comes from `lockResident` in the same transaction. */
export function expireCodesOf(tx: Db, resident: Owner, nowMs: number): Promise<number> {
  return expire(tx, [eq(redemptions.residentId, resident.id), isDue(nowMs)], [resident], nowMs)
}

/** As `expireCodesOf`, for every open code of the resident's, however long it had left. */
export function returnOpenCodesOf(tx: Db, resident: Owner, nowMs: number): Promise<number> {
  return expire(tx, [eq(redemptions.residentId, resident.id)], [resident], nowMs)
}

export async function expireCodes(context: Context): Promise<void> {
  const { db, now } = context
  const nowMs = now()
  const due = await db.select({ id: redemptions.id, residentId: redemptions.residentId })
    .from(redemptions)
    .where(and(IS_OPEN, isDue(nowMs)))
  await forEachBatch(context, batchesOf(due, BATCH_SIZE), batch => db.transaction(async (tx) => {
    const owners = await lockResidents(tx, batch.flatMap(code => code.residentId ?? []))
    await expire(tx, [inArray(redemptions.id, batch.map(code => code.id))], owners, nowMs)
  }))
}
