import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core'
import { instant } from '../../db/columns'

/** Apart from residents altogether, so that no change to a resident can make an officer. */
export const officers = pgTable('officers', {
  id: uuid().primaryKey().defaultRandom(),
  name: text().notNull().unique('officers_name'),
  passwordSalt: text().notNull(),
  passwordHash: text().notNull(),
})

export const officerSignIns = pgTable('officer_sign_ins', {
  tokenHash: text().primaryKey(),
  officerId: uuid().notNull().references(() => officers.id, { onDelete: 'cascade' }),
  expiresAt: instant().notNull(),
}, table => [index('officer_sign_ins_officer').on(table.officerId)])
