import type { ExportLog } from '@health-points/rules/api/reports'
import type { Db } from '../../db/database'
import { desc, lt } from 'drizzle-orm'
import { z } from 'zod'
import { pageOf, readCursor } from '../../http/paging'
import { exportLog } from './tables'

const PAGE_SIZE = 50

export async function listExports(db: Db, cursor?: string): Promise<ExportLog> {
  const before = readCursor(z.int32().positive(), cursor)
  const fetched = await db.select().from(exportLog).where(before ? lt(exportLog.id, before) : undefined).orderBy(desc(exportLog.id)).limit(PAGE_SIZE + 1)
  const { rows, next } = pageOf(fetched, PAGE_SIZE, row => row.id)
  return { exports: rows.map(row => ({ ...row, exportedAt: row.exportedAt.toISOString() })), next }
}
