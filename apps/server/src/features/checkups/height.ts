import type { Db } from '../../db/database'
import { and, desc, eq, ne } from 'drizzle-orm'
import { residents } from '../residents/tables'
import { checkups } from './tables'

/** Copies height and weight, each from the latest checkup that gives one and was not rejected. The transaction holds the resident's lock. */
export async function refreshHeight(tx: Db, residentId: string): Promise<void> {
  const latestFirst = await tx.select({ results: checkups.results })
    .from(checkups)
    .where(and(eq(checkups.residentId, residentId), ne(checkups.status, 'rejected')))
    .orderBy(desc(checkups.date), desc(checkups.submittedAt))
  const heightCm = latestFirst.find(({ results }) => results.heightCm)?.results.heightCm ?? null
  const checkupWeightKg = latestFirst.find(({ results }) => results.weightKg)?.results.weightKg ?? null
  await tx.update(residents).set({ heightCm, checkupWeightKg }).where(eq(residents.id, residentId))
}
