import type { Db } from '../../db/database'
import type { SurveyRow } from './tables'
import { eq } from 'drizzle-orm'
import { onlyRow } from '../../http/id-params'
import { surveys } from './tables'

export async function findSurvey(db: Db, id: string): Promise<SurveyRow> {
  return onlyRow(await db.select().from(surveys).where(eq(surveys.id, id)))
}

/** Answering and editing both take it, so questions cannot change under a first answer. */
export async function lockSurvey(tx: Db, id: string): Promise<SurveyRow> {
  return onlyRow(await tx.select().from(surveys).where(eq(surveys.id, id)).for('update'))
}
