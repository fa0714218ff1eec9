import type { PointReason } from '@health-points/rules/api/points'
import { bigint, date, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core'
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
}, table => [uniqueIndex('ledger_key').on(table.residentId, table.day, table.reason, table.refId)])
