import { sql } from 'drizzle-orm'
import { expect, it, onTestFinished } from 'vitest'
import { isOutage } from '../../apps/server/src/db/errors'
import { openPostgres } from '../../apps/server/src/db/postgres'
import { MIGRATIONS } from '../../apps/server/test/support/test-service'
import { startRelay } from './mishaps'
import { emptyDatabase, lacksPrograms } from './setting'

it.skipIf(lacksPrograms())('fails only the first call after a failover, even one inside a transaction', async () => {
  const relay = await startRelay((await emptyDatabase()).env.DATABASE_URL)
  const { db, patientDb, close } = await openPostgres(relay.url, MIGRATIONS)
  onTestFinished(close)
  const useSixConnections = () => Promise.all([db, db, db, db, db, patientDb].map(pool => pool.execute(sql`select`)))
  await useSixConnections()

  let silencedAt = 0
  await expect(db.transaction((tx) => {
    relay.silence()
    silencedAt = performance.now()
    return tx.execute(sql`select`)
  })).rejects.toSatisfy(isOutage)
  expect(performance.now() - silencedAt).toBeLessThan(10_000)
  await expect(useSixConnections()).resolves.toHaveLength(6)
})
