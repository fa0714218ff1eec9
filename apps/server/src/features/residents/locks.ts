import type { Db } from '../../db/database'
import type { SignedInResident } from './guard'
import type { ResidentRow } from './tables'
import { eq, inArray, sql } from 'drizzle-orm'
import { signedOut } from './guard'
import { residents } from './tables'

const NEXT_REVISION = { revision: sql`${residents.revision} + 1` }

/** Whatever changes a resident's points, records or phone takes this lock, before the lock of any other row. */
export async function lockResident(tx: Db, residentId: string): Promise<ResidentRow | undefined> {
  const [resident] = await tx.update(residents).set(NEXT_REVISION).where(eq(residents.id, residentId)).returning()
  return resident
}

/** In the order of their ids, so that two such calls cannot deadlock. */
export async function lockResidents(tx: Db, residentIds: string[]): Promise<ResidentRow[]> {
  const chosen = inArray(residents.id, residentIds)
  await tx.select({ id: residents.id }).from(residents).where(chosen).orderBy(residents.id).for('no key update')
  return tx.update(residents).set(NEXT_REVISION).where(chosen).returning()
}

/** Takes the caller's lock. Answers 401 if the account has moved or been deleted since the guard let the call in. */
export async function lockCaller(tx: Db, caller: Pick<SignedInResident, 'id' | 'tokenHash'>): Promise<ResidentRow> {
  const resident = await lockResident(tx, caller.id)
  if (resident?.tokenHash !== caller.tokenHash)
    throw await signedOut(tx, caller.tokenHash)
  return resident
}
