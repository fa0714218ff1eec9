import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core'
import { instant } from '../../db/columns'
import { residents } from '../residents/tables'

/** One row for each resident, so a new code takes the place of the one before. It changes only under the resident's lock. */
export const transferCodes = pgTable('transfer_codes', {
  residentId: uuid().primaryKey().references(() => residents.id, { onDelete: 'cascade' }),
  codeHash: text().notNull().unique('transfer_codes_code_hash'),
  expiresAt: instant().notNull(),
  usedAt: instant(),
  /** A hash of the request that used it, by which a retry is recognised. */
  claim: text(),
}, table => [index('transfer_codes_claim').on(table.claim)])
