import type { PgTimestampBuilderInitial } from 'drizzle-orm/pg-core'
import { timestamp } from 'drizzle-orm/pg-core'

/** A moment in time, as a `Date`. It has no default, because time comes from the service's clock. */
export function instant(): PgTimestampBuilderInitial<''> {
  return timestamp({ withTimezone: true, precision: 3 })
}
