import type { PointReason } from '@health-points/rules/api/points'
import { sql } from 'drizzle-orm'
import { bigint, date, index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core'
import { residents } from '../residents/tables'

export const ledger = pgTable('ledger', {
  id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
  /** Null once the resident has been purged. */
  residentId: uuid().references(() => residents.id, { onDelete: 'set null' }),
  day: date().notNull(),
  amount: integer().notNull(),
  reason: text().$type<PointReason>().notNull(),
  /** Empty for steps, vitals and meals, which have one row a day. */
  refId: text().notNull(),
  /** The name of the event, survey or course, or the officer's reason for an adjustment. */
  title: text(),
}, table => [
  uniqueIndex('ledger_key').on(table.residentId, table.day, table.reason, table.refId),
  // Finds what was paid for an item without reading years of daily rows. A sync's rows never enter it.
  index('ledger_items').on(table.residentId, table.refId).where(sql`${table.refId} <> ''`),
])

/** Points that the city stopped owing because their account was deleted. No row names a resident. */
export const forfeits = pgTable('forfeits', {
  id: integer().primaryKey().generatedAlwaysAsIdentity(),
  day: date().notNull(),
  /** The balance at the deletion, or a link code that expired afterwards. */
  kind: text().$type<'balance' | 'code'>().notNull(),
  points: integer().notNull(),
}, table => [index('forfeits_day').on(table.day)])
