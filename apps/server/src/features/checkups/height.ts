import type { CheckupResults } from '@health-points/rules/checkups'
import type { SQL } from 'drizzle-orm'
import type { Db } from '../../db/database'
import { and, desc, eq, ne } from 'drizzle-orm'
import { residents } from '../residents/tables'
import { checkups } from './tables'

interface Build {
  heightCm: number | null
  weightKg: number | null
}

/** Height and weight, each from the latest of the chosen checkups that gives one. */
async function latestBuild(db: Db, residentId: string, chosen: SQL): Promise<Build> {
  const latestFirst = await db.select({ results: checkups.results })
    .from(checkups)
    .where(and(eq(checkups.residentId, residentId), chosen))
    .orderBy(desc(checkups.date), desc(checkups.submittedAt))
  const latest = (name: keyof CheckupResults): number | null =>
    latestFirst.map(({ results }) => results[name]).find(Boolean) ?? null
  return { heightCm: latest('heightCm'), weightKg: latest('weightKg') }
}

/** A route's stride earns points, so it rests only on a height that an officer has seen. */
export async function approvedHeight(db: Db, residentId: string): Promise<number | null> {
  return (await latestBuild(db, residentId, eq(checkups.status, 'approved'))).heightCm
}

/** Copies what calories are worked out from to the resident's row. The transaction holds the resident's lock. */
export async function refreshBuild(tx: Db, residentId: string): Promise<void> {
  const { heightCm, weightKg } = await latestBuild(tx, residentId, ne(checkups.status, 'rejected'))
  await tx.update(residents).set({ heightCm, checkupWeightKg: weightKg }).where(eq(residents.id, residentId))
}
