import type { RedemptionStatus } from '@health-points/rules/redemptions'
import { sql } from 'drizzle-orm'
import { index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core'
import { instant } from '../../db/columns'
import { residents } from '../residents/tables'

export const redemptions = pgTable('redemptions', {
  id: uuid().primaryKey().defaultRandom(),
  /** Null once the resident has been purged. */
  residentId: uuid().references(() => residents.id, { onDelete: 'set null' }),
  requestId: uuid(),
  points: integer().notNull(),
  linkCode: text().notNull().unique('redemptions_link_code'),
  status: text().$type<RedemptionStatus>().notNull().default('issued'),
  createdAt: instant().notNull(),
  expiresAt: instant().notNull(),
  claimedAt: instant(),
  /** The name of the officer who marked it claimed; null when the operator claimed it. */
  claimedByOfficer: text(),
  /** The operator's id for its claim, by which a retry is told from a second use of the code. */
  claimRequestId: text(),
}, table => [
  uniqueIndex('redemptions_request').on(table.residentId, table.requestId),
  index('redemptions_open').on(table.residentId, table.expiresAt).where(sql`${table.status} = 'issued'`),
  index('redemptions_created').on(table.createdAt, table.id),
  index('redemptions_status').on(table.status, table.createdAt, table.id),
])
export type RedemptionRow = typeof redemptions.$inferSelect
