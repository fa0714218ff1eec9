import type { Context } from '../../context'
import type { Db } from '../../db/database'
import type { ResidentRow } from '../residents/tables'
import { DAY_MS } from '@health-points/rules/days'
import { eq, lte } from 'drizzle-orm'
import { forEachItem } from '../../jobs/carry-on'
import { lockResident } from '../residents/locks'
import { groupMembers, residents } from '../residents/tables'
import { leavePhone } from './phones'

/** Long enough for calls under way to end and for the rankings to be rebuilt without the resident. */
const PURGE_DELAY_MS = DAY_MS

/** Does what must happen at once to a resident that `tx` has locked. `purgeDeletedAccounts` removes the records. */
export async function closeAccount(tx: Db, { now, features }: Context, resident: ResidentRow): Promise<void> {
  if (resident.deletedAt)
    return
  const nowMs = now()
  await leavePhone(tx, resident, 'account_deleted', nowMs)
  await tx.update(residents).set({ deletedAt: new Date(nowMs), companyId: null }).where(eq(residents.id, resident.id))
  await tx.delete(groupMembers).where(eq(groupMembers.residentId, resident.id))
  for (const feature of features)
    await feature.accountClosed?.(tx, resident.id, nowMs)
}

function purgeResident({ db, now, features }: Context, id: string): Promise<void> {
  return db.transaction(async (tx) => {
    await lockResident(tx, id)
    for (const feature of features)
      await feature.purgeResident?.(tx, id, now())
    await tx.delete(residents).where(eq(residents.id, id))
  })
}

/** One transaction for each resident, so that a run that is cut short keeps its progress and holds no lock for long. */
export async function purgeDeletedAccounts(context: Context): Promise<void> {
  const isDue = lte(residents.deletedAt, new Date(context.now() - PURGE_DELAY_MS))
  const due = await context.db.select({ id: residents.id }).from(residents).where(isDue)
  await forEachItem(context, due, ({ id }) => purgeResident(context, id))
}
