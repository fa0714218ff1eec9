import type { Connection, Sql, Sqlite } from './connection'
import { connectionTo } from './connection'
import { MIGRATIONS } from './migrations'

export interface Database extends Sql {
  /** All or nothing. Inside `work`, use the `sql` it is given: the database itself waits for the transaction to end. */
  transaction: <Result>(work: (sql: Sql) => Promise<Result>) => Promise<Result>
}

/** Only the browser build can meet this: one tab at a time may hold its database. */
export class SecondTabError extends Error {
  override name = 'SecondTabError'
}

async function atomically<Result>(connection: Connection, work: () => Promise<Result>): Promise<Result> {
  await connection.exec('BEGIN IMMEDIATE')
  try {
    const result = await work()
    await connection.exec('COMMIT')
    return result
  }
  catch (error) {
    // SQLite rolls back by itself when the disk is full; the first error is the one to report.
    await connection.exec('ROLLBACK').catch(() => {})
    throw error
  }
}

async function migrate(connection: Connection, migrations: readonly string[]): Promise<Connection> {
  // Deleted health records are overwritten, not left in free pages.
  // Emptying the journal is as safe as deleting it, and quicker.
  await connection.exec('PRAGMA secure_delete = ON; PRAGMA journal_mode = TRUNCATE')
  const [row] = await connection.query<{ user_version: number }>('PRAGMA user_version')
  for (let version = row?.user_version ?? 0; version < migrations.length; version++)
    await atomically(connection, () => connection.exec(`${migrations[version]}; PRAGMA user_version = ${version + 1}`))
  return connection
}

/** Connects at the first use. Work runs one piece at a time, so no statement can stray into another's transaction. */
export function createDatabase(connect: () => Promise<Sqlite>, migrations = MIGRATIONS): Database {
  let connection: Connection | undefined
  let last: Promise<unknown> = Promise.resolve()

  function inTurn<Result>(work: (open: Connection) => Promise<Result>): Promise<Result> {
    const result = last.then(async () => work(connection ??= await migrate(connectionTo(await connect()), migrations)))
    last = result.catch(() => {})
    return result
  }

  return {
    query: (statement, ...values) => inTurn(open => open.query(statement, ...values)),
    transaction: work => inTurn(open => atomically(open, () => work(open))),
  }
}
