import type { SQL } from 'drizzle-orm'
import type { Context } from '../../context'
import type { Db } from '../../db/database'
import type { Entry } from '../ledger/ledger'
import type { ResidentRow } from '../residents/tables'
import type { RedemptionRow } from './tables'
import { dayOf } from '@health-points/rules/days'
import { and, eq, inArray, lte, sql } from 'drizzle-orm'
import { addEntries } from '../ledger/ledger'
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

/** Ends the chosen codes that are still open, and returns the points given back. A deleted owner gets none. */
async function expire(tx: Db, chosen: SQL[], lockedOwners: Owner[], nowMs: number): Promise<number> {
  const expired = await tx.update(redemptions)
    .set({ status: 'expired', expiresAt: sql`least(${redemptions.expiresAt}, ${new Date(nowMs).toISOString()})` })
    .where(and(IS_OPEN, ...chosen))
    .returning()
  const living = new Set(lockedOwners.filter(owner => !owner.deletedAt).map(owner => owner.id))
  const returns = expired.filter(code => code.residentId && living.has(code.residentId)).map(returnEntry)
  if (returns.length)
    await addEntries(tx, returns)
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

export async function expireCodes({ db, now }: Context): Promise<void> {
  const nowMs = now()
  for (;;) {
    const due = await db.select({ id: redemptions.id, residentId: redemptions.residentId })
      .from(redemptions)
      .where(and(IS_OPEN, isDue(nowMs)))
      .limit(BATCH_SIZE)
    if (!due.length)
      return
    await db.transaction(async (tx) => {
      const owners = await lockResidents(tx, due.flatMap(code => code.residentId ?? []))
      await expire(tx, [inArray(redemptions.id, due.map(code => code.id))], owners, nowMs)
    })
  }
}
