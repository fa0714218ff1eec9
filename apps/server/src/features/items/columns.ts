import { integer, uuid } from 'drizzle-orm/pg-core'

/** The columns of whatever officers save with `saveItem`. */
export const itemColumns = {
  id: uuid().primaryKey().defaultRandom(),
  /** Goes up with each save that changes something. Residents' registrations and answers leave it alone. */
  version: integer().notNull().default(1),
  /** The request that wrote this version. */
  lastRequestId: uuid(),
}
