import type { Period } from '@health-points/rules/api/common'
import type { VitalsReply } from '@health-points/rules/api/records'
import type { VitalReading } from '@health-points/rules/vitals'
import type { SQL } from 'drizzle-orm'
import type { Db } from '../../db/database'
import { endOfDay, startOfDay } from '@health-points/rules/days'
import { and, eq, gte, lt, sql } from 'drizzle-orm'
import { z } from 'zod'
import { pageOf, readCursor } from '../../http/paging'
import { vitals } from './tables'

const PAGE_SIZE = 5000

export const vitalKeySchema = z.tuple([z.iso.datetime(), z.guid()])
type VitalKey = z.infer<typeof vitalKeySchema>

export function vitalKey({ measuredAt, id }: VitalReading): VitalKey {
  return [measuredAt, id]
}

export function vitalsBeyond(direction: '<' | '>', [measuredAt, id]: VitalKey): SQL {
  return sql`(${vitals.measuredAt}, ${vitals.id}) ${sql.raw(direction)} (${measuredAt}, ${id})`
}

/** For a row that is not a deletion's marker. */
export function readingOf(row: typeof vitals.$inferSelect): VitalReading {
  const { id, type, value1, value2, value3, measuredAt, createdAt, updatedAt } = row
  return {
    id,
    type,
    value1,
    ...(type === 'bp' && { value2, value3 }),
    measuredAt: measuredAt!.toISOString(),
    createdAt: createdAt?.toISOString(),
    updatedAt: updatedAt.toISOString(),
  } as VitalReading
}

export async function vitalsPage(
  db: Db,
  residentId: string,
  { from, to, cursor }: Period & { cursor?: string },
): Promise<VitalsReply & { next: string | null }> {
  const after = readCursor(vitalKeySchema, cursor)
  const found = await db.select().from(vitals).where(and(
    eq(vitals.residentId, residentId),
    gte(vitals.measuredAt, new Date(startOfDay(from))),
    lt(vitals.measuredAt, new Date(endOfDay(to))),
    after && vitalsBeyond('>', after),
  )).orderBy(vitals.measuredAt, vitals.id).limit(PAGE_SIZE + 1)
  const { rows, next } = pageOf(found.map(readingOf), PAGE_SIZE, vitalKey)
  return { vitals: rows, next }
}
