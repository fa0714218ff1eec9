import { Buffer } from 'node:buffer'
import { customType, pgTable, uuid } from 'drizzle-orm/pg-core'

const bytes = customType<{ data: Buffer, driverData: Uint8Array }>({
  dataType: () => 'bytea',
  fromDriver: value => Buffer.from(value.buffer, value.byteOffset, value.byteLength),
})

/** A photo has no owner here. The feature that stores its key decides who may see it, and deletes it. */
export const photos = pgTable('photos', {
  key: uuid().primaryKey().defaultRandom(),
  jpeg: bytes().notNull(),
})
