import process from 'node:process'
import pg from 'pg'
import { onTestFinished } from 'vitest'
import { createDatabase, postgresPrograms, startPostgres } from '../../apps/server/test/support/postgres'
import { ServiceProcess } from '../support/service-process'

/** `npm run faults -- --mode short` is the version that `npm test` runs. */
export const SHORT = import.meta.env.MODE === 'short'
/** In CI a missing PostgreSQL is a failure. */
export const NO_POSTGRES = SHORT && !process.env.CI && !postgresPrograms()

export const OPERATOR_KEY = 'the-key-of-the-local-point-app-in-tests'

/** An empty database on a PostgreSQL of the test's own. */
export async function emptyDatabase() {
  const postgres = await startPostgres({ fsync: true })
  onTestFinished(postgres.dispose)
  const url = await createDatabase(postgres.url)
  async function query(text: string) {
    const client = new pg.Client(url)
    await client.connect()
    return (await client.query(text).finally(() => client.end())).rows
  }
  return { postgres, query, env: { DATABASE_URL: url, OPERATOR_KEY } }
}

/** Runs the built command until the test ends. */
export function launch(options: ConstructorParameters<typeof ServiceProcess>[0]) {
  const service = new ServiceProcess(options)
  onTestFinished(async () => void await service.stop('SIGKILL'))
  return service
}
