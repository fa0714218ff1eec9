import { pgTable, text, uuid } from 'drizzle-orm/pg-core'
import { instant } from '../../db/columns'
import { residents } from '../residents/tables'

// Each has one row a resident, so a new code takes the place of the last. A row changes only under the resident's lock.

export const transferCodes = pgTable('transfer_codes', {
  residentId: uuid().primaryKey().references(() => residents.id, { onDelete: 'cascade' }),
  codeHash: text().notNull().unique('transfer_codes_code_hash'),
  expiresAt: instant().notNull(),
  usedAt: instant(),
})

export const spareCodes = pgTable('spare_codes', {
  residentId: uuid().primaryKey().references(() => residents.id, { onDelete: 'cascade' }),
  codeHash: text().notNull().unique('spare_codes_code_hash'),
  issuedAt: instant().notNull(),
})
