import type { Sqlite, SqlValue } from '../../../src/lib/storage/connection'
import initSqlJs from 'sql.js'

/** A real SQLite in memory, behind the calls that the app makes of expo-sqlite. */
export async function openSqlite(): Promise<Sqlite> {
  const sqlite = new (await initSqlJs()).Database()
  return {
    execAsync: async script => void sqlite.exec(script),
    async prepareAsync(statement) {
      const prepared = sqlite.prepare(statement)
      return {
        finalizeAsync: async () => void prepared.free(),
        async executeAsync<Row>(values: SqlValue[]) {
          const rows: Row[] = []
          prepared.bind(values)
          while (prepared.step())
            rows.push(prepared.getAsObject() as Row)
          return { getAllAsync: async () => rows }
        },
      }
    },
  }
}
