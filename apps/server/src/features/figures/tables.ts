import type { Books, Cohort } from '@health-points/rules/api/figures'
import { bigint, boolean, date, jsonb, pgTable } from 'drizzle-orm/pg-core'
import { instant } from '../../db/columns'

/** A final month is never counted again, so a count reads only the last few weeks, however old the city. */
export const monthlyFigures = pgTable('monthly_figures', {
  firstDay: date().primaryKey(),
  countedAt: instant().notNull(),
  final: boolean().notNull(),
  books: jsonb().$type<Books>().notNull(),
  cohorts: jsonb().$type<Cohort[]>().notNull(),
  /** No ledger row of a later month has a lower id. It saves an index on the day, which every sync would write. */
  laterLedgerId: bigint({ mode: 'number' }).notNull(),
})
export type FiguresRow = typeof monthlyFigures.$inferSelect
