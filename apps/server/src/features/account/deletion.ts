import type { Context } from '../../context'
import type { SignedInResident } from '../residents/guard'
import { DAY_MS } from '@health-points/rules/days'
import { eq, lte } from 'drizzle-orm'
import { lockCaller, lockResident } from '../residents/locks'
import { groupMembers, residents } from '../residents/tables'
import { retireToken } from '../residents/tokens'

/** Long enough for calls under way to end and for the rankings to be rebuilt without the resident. */
const PURGE_DELAY_MS = DAY_MS

/** Does what must happen at once. `purgeDeletedAccounts` removes the records. */
export function closeAccount({ db, now, features }: Context, caller: SignedInResident): Promise<void> {
  return db.transaction(async (tx) => {
    const resident = await lockCaller(tx, caller)
    await retireToken(tx, resident, 'account_deleted')
    await tx.update(residents).set({ deletedAt: new Date(now()), companyId: null }).where(eq(residents.id, resident.id))
    await tx.delete(groupMembers).where(eq(groupMembers.residentId, resident.id))
    for (const feature of features)
      await feature.accountClosed?.(tx, resident.id, now())
  })
}

/** One transaction for each resident, so that a run that is cut short keeps its progress and holds no lock for long. */
export async function purgeDeletedAccounts({ db, now, features }: Context): Promise<void> {
  const due = await db.select({ id: residents.id }).from(residents).where(lte(residents.deletedAt, new Date(now() - PURGE_DELAY_MS)))
  for (const { id } of due) {
    await db.transaction(async (tx) => {
      await lockResident(tx, id)
      for (const feature of features)
        await feature.purgeResident?.(tx, id, now())
      await tx.delete(residents).where(eq(residents.id, id))
    })
  }
}
