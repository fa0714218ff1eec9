import { integer, pgTable, text } from 'drizzle-orm/pg-core'
import { instant } from '../../db/columns'

export const wrongGuesses = pgTable('wrong_guesses', {
  /** A hash of what was guessed at and by whom. */
  key: text().primaryKey(),
  count: integer().notNull(),
  forgottenAt: instant().notNull(),
})
