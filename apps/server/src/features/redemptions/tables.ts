import type { RedemptionStatus } from '@health-points/rules/redemptions'
import { sql } from 'drizzle-orm'
import { boolean, index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core'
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
  /** True where the operator had used the id for another code before ids were unique. No new claim sets it. */
  claimRequestReused: boolean().notNull().default(false),
}, table => [
  uniqueIndex('redemptions_claim_request')
    .on(table.claimRequestId)
    .where(sql`${table.claimRequestId} is not null and not ${table.claimRequestReused}`),
  uniqueIndex('redemptions_request').on(table.residentId, table.requestId),
  index('redemptions_open').on(table.residentId, table.expiresAt).where(sql`${table.status} = 'issued'`),
  index('redemptions_created').on(table.createdAt, table.id),
  index('redemptions_status').on(table.status, table.createdAt, table.id),
])
export type RedemptionRow = typeof redemptions.$inferSelect

/** One row: the most points of link codes that the city issues in a day. */
export const redemptionCeiling = pgTable('redemption_ceiling', {
  points: integer().notNull(),
})
