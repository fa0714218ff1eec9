import { date, pgTable, text } from 'drizzle-orm/pg-core'
import { itemColumns } from '../items/columns'

/** Holds one row at most. */
export const notices = pgTable('notices', {
  ...itemColumns,
  /** Empty once it has been taken down. */
  text: text().notNull(),
  endsOn: date().notNull(),
})
export type NoticeRow = typeof notices.$inferSelect
