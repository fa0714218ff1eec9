import type { SQL } from 'drizzle-orm'
import type { Context } from '../../context'
import type { Db } from '../../db/database'
import type { ResidentRow } from '../residents/tables'
import { dayOf } from '@health-points/rules/days'
import { and, eq, inArray, lte } from 'drizzle-orm'
import { addEntries } from '../ledger/ledger'
import { lockResidents } from '../residents/locks'
import { redemptions } from './tables'

const BATCH_SIZE = 500

function isDue(nowMs: number): SQL | undefined {
  return and(eq(redemptions.status, 'issued'), lte(redemptions.expiresAt, new Date(nowMs)))
}

/** A claim and an expiry both change a row only while it is `issued`, so just one of them can. Returns the points given back. */
async function expire(tx: Db, chosen: SQL, lockedOwners: ResidentRow[], nowMs: number): Promise<number> {
  const expired = await tx.update(redemptions).set({ status: 'expired' }).where(and(chosen, isDue(nowMs))).returning()
  const living = new Set(lockedOwners.filter(owner => !owner.deletedAt).map(owner => owner.id))
  const returns = expired.flatMap(({ id, residentId, points, expiresAt }) => residentId && living.has(residentId)
    ? { residentId, reason: 'transfer' as const, refId: id, day: dayOf(expiresAt.getTime()), amount: points }
    : [])
  if (returns.length)
    await addEntries(tx, returns)
  return returns.reduce((sum, entry) => sum + entry.amount, 0)
}

/** Returns the points given back. `resident` comes from `lockResident` in the same transaction. */
export function expireCodesOf(tx: Db, resident: ResidentRow, nowMs: number): Promise<number> {
  return expire(tx, eq(redemptions.residentId, resident.id), [resident], nowMs)
}

export async function expireCodes({ db, now }: Context): Promise<void> {
  const nowMs = now()
  for (;;) {
    const due = await db.select({ id: redemptions.id, residentId: redemptions.residentId }).from(redemptions).where(isDue(nowMs)).limit(BATCH_SIZE)
    if (!due.length)
      return
    await db.transaction(async (tx) => {
      const owners = await lockResidents(tx, due.flatMap(code => code.residentId ?? []))
      await expire(tx, inArray(redemptions.id, due.map(code => code.id)), owners, nowMs)
    })
  }
}
