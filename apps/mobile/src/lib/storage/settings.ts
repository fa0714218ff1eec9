import type { z } from 'zod'
import type { Sql } from './connection'

/** An `account` setting is wiped at sign-in and sign-out; an `install` setting only when the account is deleted. */
type Scope = 'install' | 'account'

/** Each call takes a transaction's `sql` when it is to be part of one. */
export interface Setting<Value> {
  /** Undefined when nothing is stored, or what is stored no longer fits the schema. */
  read: (sql?: Sql) => Promise<Value | undefined>
  write: (value: Value, sql?: Sql) => Promise<void>
  clear: (sql?: Sql) => Promise<void>
}

export function defineSetting<Value>(
  database: Sql,
  scope: Scope,
  name: string,
  schema: z.ZodType<Value>,
): Setting<Value> {
  return {
    async read(sql = database) {
      const [row] = await sql.query<{ value: string }>('SELECT value FROM settings WHERE name = ?', name)
      return row && schema.safeParse(JSON.parse(row.value)).data
    },
    async write(value, sql = database) {
      await sql.query('REPLACE INTO settings (name, scope, value) VALUES (?, ?, ?)', name, scope, JSON.stringify(value))
    },
    async clear(sql = database) {
      await sql.query('DELETE FROM settings WHERE name = ?', name)
    },
  }
}
