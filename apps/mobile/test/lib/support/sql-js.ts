import type { Connection, SqlValue } from '../../../src/lib/storage/database'
import initSqlJs from 'sql.js'

/** A real SQLite in memory, behind the two calls that the app makes of expo-sqlite. */
export async function openSqlite(): Promise<Connection> {
  const sqlite = new (await initSqlJs()).Database()
  return {
    execAsync: async script => void sqlite.exec(script),
    async getAllAsync<Row>(statement: string, values: SqlValue[]) {
      const rows: Row[] = []
      const prepared = sqlite.prepare(statement, values)
      try {
        while (prepared.step())
          rows.push(prepared.getAsObject() as Row)
        return rows
      }
      finally {
        prepared.free()
      }
    },
  }
}
