import type { CheckupStatus } from '@health-points/rules/api/checkups'
import type { CheckupResults } from '@health-points/rules/checkups'
import { boolean, date, index, integer, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core'
import { instant } from '../../db/columns'
import { photos } from '../photos/tables'
import { residents } from '../residents/tables'

export const checkups = pgTable('checkups', {
  id: uuid().primaryKey().defaultRandom(),
  residentId: uuid().notNull().references(() => residents.id, { onDelete: 'cascade' }),
  requestId: uuid().notNull(),
  date: date().notNull(),
  venue: text().notNull(),
  results: jsonb().$type<CheckupResults>().notNull(),
  photoKey: uuid().unique('checkups_photo').references(() => photos.key),
  submittedAt: instant().notNull(),
  status: text().$type<CheckupStatus>().notNull().default('pending'),
  rejectionReason: text(),
  /** What the approval paid. */
  points: integer().notNull().default(0),
  paidOnPhone: boolean().notNull().default(false),
  reviewedAt: instant(),
  /** The officer's name, which outlasts their account. */
  reviewedBy: text(),
}, table => [
  uniqueIndex('checkups_request').on(table.residentId, table.requestId),
  index('checkups_queue').on(table.status, table.submittedAt, table.id),
])
export type CheckupRow = typeof checkups.$inferSelect
