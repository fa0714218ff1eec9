import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core'

interface Rows extends PgQueryResultHKT {
  type: Record<'rows', this['row'][]>
}

/**
 * The database or a transaction on it, whichever the driver.
 * Inside a transaction use only its own handle: the embedded database has one connection, and would wait for ever.
 */
export type Db = PgDatabase<Rows>

export interface Database {
  db: Db
  /** Runs `work` unless another process is doing work of that name, and says whether it ran. */
  unlessBusy: (name: string, work: () => Promise<void>) => Promise<boolean>
  close: () => Promise<void>
}

export const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const

/** By type id. Both drivers give `count()`, `sum()` and `numeric` as numbers; Drizzle already keeps dates as text. */
export const TYPE_PARSERS = { 20: Number, 1700: Number }

export type Statement<Row> = (db: Db, ...values: unknown[]) => Promise<Row[]>

/** SQL with `$1` parameters that PostgreSQL plans once per connection, for the busiest paths. */
export function prepared<Row>(name: string, text: string): Statement<Row> {
  return async (db, ...params) => {
    const result = await db._.session.prepareQuery({ sql: text, params }, undefined, name, false).execute()
    return (result as { rows: Row[] }).rows
  }
}

/** As `prepared`, for a SELECT. Its rows travel as one JSON value, which the driver unpacks far faster than many columns. */
export function preparedJson<Row>(name: string, select: string): Statement<Row> {
  const statement = prepared<{ found: Row[] | null }>(name, `select json_agg(selected) as found from (${select}) selected`)
  return async (db, ...params) => (await statement(db, ...params))[0]!.found ?? []
}
