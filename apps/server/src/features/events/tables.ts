import type { EntryStatus } from '@health-points/rules/api/events'
import { sql } from 'drizzle-orm'
import { check, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core'
import { instant } from '../../db/columns'
import { itemColumns } from '../items/columns'
import { residents } from '../residents/tables'

export const events = pgTable('events', {
  ...itemColumns,
  title: text().notNull(),
  startsAt: instant().notNull(),
  place: text().notNull(),
  capacity: integer().notNull(),
  points: integer().notNull(),
  // Kept readable, because officers print them again.
  qrSecret: text().notNull(),
  manualCode: text().notNull(),
  /** Entries that are registered or attended. Both counts change under the event's row lock. */
  seatsTaken: integer().notNull().default(0),
  attended: integer().notNull().default(0),
  /** Null while the event goes ahead. Empty if it was cancelled with no reason given. */
  cancellationReason: text(),
}, table => [
  check('events_within_capacity', sql`${table.seatsTaken} between 0 and ${table.capacity}`),
  index('events_start').on(table.startsAt, table.id),
])
export type EventRow = typeof events.$inferSelect

export const eventEntries = pgTable('event_entries', {
  residentId: uuid().notNull().references(() => residents.id, { onDelete: 'cascade' }),
  eventId: uuid().notNull().references(() => events.id, { onDelete: 'cascade' }),
  status: text().$type<EntryStatus>().notNull(),
  registeredAt: instant().notNull(),
  attendedAt: instant(),
}, table => [
  primaryKey({ name: 'event_entries_pkey', columns: [table.residentId, table.eventId] }),
  index('event_entries_attendance').on(table.eventId, table.registeredAt, table.residentId),
])
