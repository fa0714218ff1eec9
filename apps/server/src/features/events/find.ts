import type { Db } from '../../db/database'
import type { EventRow } from './tables'
import { eq } from 'drizzle-orm'
import { onlyRow } from '../../http/id-params'
import { events } from './tables'

export async function findEvent(db: Db, id: string): Promise<EventRow> {
  return onlyRow(await db.select().from(events).where(eq(events.id, id)))
}

/** Taken before any change to the event or its entries, and after the resident's lock. */
export async function lockEvent(tx: Db, id: string): Promise<EventRow> {
  return onlyRow(await tx.select().from(events).where(eq(events.id, id)).for('update'))
}
