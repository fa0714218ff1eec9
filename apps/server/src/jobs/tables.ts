import { pgTable, text } from 'drizzle-orm/pg-core'
import { instant } from '../db/columns'

/** When each job's last complete run began. */
export const jobRuns = pgTable('job_runs', {
  name: text().primaryKey(),
  startedAt: instant().notNull(),
})
