import type { ComparedPeriods } from '@health-points/rules/rankings'
import { boolean, date, index, integer, jsonb, pgTable, primaryKey, smallint, text, uuid } from 'drizzle-orm/pg-core'
import { instant } from '../../db/columns'

export const ROWS_PER_PAGE = 50

// These tables are rewritten every hour. They have no foreign keys, which would lock every resident's row each time.

/** Readers use the newest one that is ready. */
export const rankingSnapshots = pgTable('ranking_snapshots', {
  id: integer().primaryKey().generatedAlwaysAsIdentity(),
  ready: boolean().notNull().default(false),
  rankedAt: instant().notNull(),
  thisMonth: date().notNull(),
  lastMonth: date().notNull(),
  compared: jsonb().$type<ComparedPeriods>(),
})

/** Each walker's totals, and what decided their boards. */
export const rankingTotals = pgTable('ranking_totals', {
  snapshotId: integer().notNull(),
  residentId: uuid().notNull(),
  thisSteps: integer().notNull(),
  lastSteps: integer().notNull(),
  thisCompared: integer().notNull(),
  lastCompared: integer().notNull(),
  /** False for a hidden or suspended walker, whose totals only officers see. */
  ranked: boolean().notNull().default(true),
  /** As a JSON string, quoted once for all the walker's boards. */
  nicknameJson: text().notNull(),
  birthYear: smallint().notNull(),
  companyId: uuid(),
  groupIds: uuid().array(),
}, table => [primaryKey({ name: 'ranking_totals_pkey', columns: [table.snapshotId, table.residentId] })])

/** A row for each page rather than each resident: far fewer rows to write, and one to read. */
export const rankingPages = pgTable('ranking_pages', {
  snapshotId: integer().notNull(),
  /** The month, the kind of board and which one, such as `2028-01-01 age 70`. */
  board: text().notNull(),
  page: integer().notNull(),
  /** Finds the page on which a total first appears, and so its rank. */
  fewestSteps: integer().notNull(),
  steps: integer().array().notNull(),
  residentIds: uuid().array().notNull(),
  /** The page's rows as JSON. */
  rows: text().notNull(),
}, table => [
  primaryKey({ name: 'ranking_pages_pkey', columns: [table.snapshotId, table.board, table.page] }),
  index('ranking_pages_steps').on(table.snapshotId, table.board, table.fewestSteps.desc().nullsFirst(), table.page),
])

/** Residents whose rows may no longer be shown, until a rebuild has taken the change in. */
export const rankingWithdrawals = pgTable('ranking_withdrawals', {
  id: integer().primaryKey().generatedAlwaysAsIdentity(),
  residentId: uuid().notNull(),
})
