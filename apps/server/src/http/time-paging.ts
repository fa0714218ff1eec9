import type { SQL } from 'drizzle-orm'
import type { PgColumn } from 'drizzle-orm/pg-core'
import { instantSchema } from '@health-points/rules/days'
import { idSchema } from '@health-points/rules/text'
import { asc, desc, sql } from 'drizzle-orm'
import { z } from 'zod'
import { readCursor } from './paging'

const keySchema = z.tuple([instantSchema, idSchema])

interface TimeOrder {
  order: SQL[]
  afterCursor?: SQL
}

/** The order of a list by a time and then an id, and the condition for the rows after a cursor of `[time, id]`. */
export function byTime([time, id]: [PgColumn, PgColumn], direction: 'asc' | 'desc', cursor?: string): TimeOrder {
  const key = readCursor(keySchema, cursor)
  const [sorted, beyond] = direction === 'asc' ? [asc, sql`>`] : [desc, sql`<`]
  return {
    order: [sorted(time), sorted(id)],
    afterCursor: key && sql`(${time}, ${id}) ${beyond} (${key[0]}::timestamptz, ${key[1]}::uuid)`,
  }
}
