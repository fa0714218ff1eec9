import type { ActKind, LoggedAct, OfficerLog } from '@health-points/rules/api/officer-log'
import type { Db } from '../../db/database'
import { and, desc, eq, lt } from 'drizzle-orm'
import { z } from 'zod'
import { pageOf, readCursor } from '../../http/paging'
import { officerLog } from './tables'

const PAGE_SIZE = 50

/** Who acts, by name, and when. */
export interface Actor {
  officer: string
  nowMs: number
}

export type Act = Pick<LoggedAct, 'kind'> & Partial<Omit<LoggedAct, 'id' | 'officer' | 'actedAt'>>

/** Call it in the act's own transaction, so that neither is saved without the other. */
export async function logAct(tx: Db, { officer, nowMs }: Actor, { before, after, ...act }: Act): Promise<void> {
  await tx.insert(officerLog).values({ ...act, officer, actedAt: new Date(nowMs), change: { before, after } })
}

function listed({ actedAt, change, ...act }: typeof officerLog.$inferSelect): LoggedAct {
  return { ...act, actedAt: actedAt.toISOString(), before: change.before ?? null, after: change.after ?? null }
}

/** Newest first. */
export async function listActs(db: Db, { kind, cursor }: { kind?: ActKind, cursor?: string }): Promise<OfficerLog> {
  const lastId = readCursor(z.int32().positive(), cursor)
  const fetched = await db.select()
    .from(officerLog)
    .where(and(kind && eq(officerLog.kind, kind), lastId ? lt(officerLog.id, lastId) : undefined))
    .orderBy(desc(officerLog.id))
    .limit(PAGE_SIZE + 1)
  const { rows, next } = pageOf(fetched, PAGE_SIZE, row => row.id)
  return { acts: rows.map(listed), next }
}
