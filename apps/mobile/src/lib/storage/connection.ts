export type SqlValue = string | number | null

interface Statement {
  executeAsync: <Row>(values: SqlValue[]) => Promise<{ getAllAsync: () => Promise<Row[]> }>
  finalizeAsync: () => Promise<void>
}

/** The part of expo-sqlite's database that the app uses. */
export interface Sqlite {
  execAsync: (script: string) => Promise<void>
  prepareAsync: (statement: string) => Promise<Statement>
}

export interface Sql {
  /** Values go in `values`, never in the text, since each distinct text stays prepared. */
  query: <Row = never>(statement: string, ...values: SqlValue[]) => Promise<Row[]>
}

export interface Connection extends Sql {
  exec: (script: string) => Promise<void>
}

/** Keeps statements prepared, which saves two trips to SQLite's thread in every query. */
export function connectionTo(sqlite: Sqlite): Connection {
  const prepared = new Map<string, Statement>()
  return {
    exec: script => sqlite.execAsync(script),
    async query<Row>(text: string, ...values: SqlValue[]) {
      const statement = prepared.get(text) ?? await sqlite.prepareAsync(text)
      // Taken out while it runs: a statement has one cursor, and one that failed may still hold its lock and its error.
      prepared.delete(text)
      try {
        const rows = await (await statement.executeAsync<Row>(values)).getAllAsync()
        prepared.set(text, statement)
        return rows
      }
      catch (error) {
        await statement.finalizeAsync().catch(() => {})
        throw error
      }
    },
  }
}
