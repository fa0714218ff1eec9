import type { ActKind, LoggedAct } from '@health-points/rules/api/officer-log'
import type { ExportSubject } from '@health-points/rules/api/reports'
import { sql } from 'drizzle-orm'
import { index, integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core'
import { instant } from '../../db/columns'

/** It holds names and numbers rather than references, so that a row outlasts the officer, item or resident. */
export const officerLog = pgTable('officer_log', {
  id: integer().primaryKey().generatedAlwaysAsIdentity(),
  officer: text().notNull(),
  actedAt: instant().notNull(),
  kind: text().$type<ActKind>().notNull(),
  title: text(),
  memberNumber: integer(),
  change: jsonb().$type<Partial<Pick<LoggedAct, 'before' | 'after'>>>().notNull().default({}),
  reason: text(),
  exported: jsonb().$type<ExportSubject>(),
}, table => [
  index('officer_log_kind').on(table.kind, table.id),
  index('officer_log_member').on(table.memberNumber).where(sql`${table.memberNumber} is not null`),
])
