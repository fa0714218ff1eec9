import type { Db } from '../../db/database'
import { eq } from 'drizzle-orm'
import { newPassword } from './passwords'
import { officers, officerSignIns } from './tables'

/** The new officer's password, or undefined when the name is taken. */
export async function addOfficer(db: Db, name: string): Promise<string | undefined> {
  const { password, stored } = await newPassword()
  const [added] = await db.insert(officers).values({ name, ...stored }).onConflictDoNothing().returning()
  return added && password
}

/** Ends the officer's sign-ins and returns the new password, or undefined when there is no such officer. */
export async function renewPassword(db: Db, name: string): Promise<string | undefined> {
  const { password, stored } = await newPassword()
  return db.transaction(async (tx) => {
    const [officer] = await tx.update(officers).set(stored).where(eq(officers.name, name)).returning()
    if (officer)
      await tx.delete(officerSignIns).where(eq(officerSignIns.officerId, officer.id))
    return officer && password
  })
}

/** Says whether there was such an officer. Their sign-ins go with them; their name stays on what they did. */
export async function removeOfficer(db: Db, name: string): Promise<boolean> {
  return (await db.delete(officers).where(eq(officers.name, name)).returning()).length > 0
}

export async function officerNames(db: Db): Promise<string[]> {
  return (await db.select().from(officers).orderBy(officers.name)).map(officer => officer.name)
}
