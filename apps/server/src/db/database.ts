import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core'
import { sql } from 'drizzle-orm'
import pg from 'pg'

interface Rows extends PgQueryResultHKT {
  type: Record<'rows', this['row'][]>
}

/**
 * The database or a transaction on it, whichever the driver.
 * Inside a transaction use only its own handle: the embedded database has one connection, and would wait for ever.
 */
export type Db = PgDatabase<Rows>

export const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const

const { INT8, NUMERIC, DATE, TIMESTAMPTZ } = pg.types.builtins

/** By type id, so that both drivers give `count()` and `sum()` as numbers, and days and times as text. */
export const TYPE_PARSERS = { [INT8]: Number, [NUMERIC]: Number, [DATE]: String, [TIMESTAMPTZ]: String }

export type Statement<Row> = (db: Db, ...values: unknown[]) => Promise<Row[]>

/**
 * Plain SQL with `$1` parameters, for the busiest paths. Outside a transaction PostgreSQL plans it only once for each
 * connection, which saves a third of a sync's CPU time. Drizzle can name only what its query builders made, so that
 * call goes to the driver itself.
 */
export function prepared<Row>(name: string, text: string): Statement<Row> {
  return async (db, ...values) => {
    if ('$client' in db && db.$client instanceof pg.Pool)
      return (await db.$client.query({ name, text, values })).rows
    // Drizzle writes each value as $1, $2 and so on. Listing them in a comment binds them to the text's own.
    const listed = sql.join(values.map(value => sql.param(value)))
    return (await db.execute(sql`/* ${listed} */ ${sql.raw(text)}`)).rows as Row[]
  }
}
