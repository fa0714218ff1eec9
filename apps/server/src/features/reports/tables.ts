import type { ExportSubject } from '@health-points/rules/api/reports'
import { integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core'
import { instant } from '../../db/columns'

export const exportLog = pgTable('export_log', {
  id: integer().primaryKey().generatedAlwaysAsIdentity(),
  /** The name itself, which outlasts the officer's removal. */
  officer: text().notNull(),
  exportedAt: instant().notNull(),
  subject: jsonb().$type<ExportSubject>().notNull(),
})
