import type { PgliteDatabase } from 'drizzle-orm/pglite'
import type { Db } from '../../src/db/database'
import { migrate } from 'drizzle-orm/pglite/migrator'
import { afterAll, beforeAll } from 'vitest'
import { openEmbedded } from '../../src/db/embedded'
import { createService } from '../../src/service'
import { openAsReleased } from './released'
import { MIGRATIONS, OPERATOR_KEY, TestService } from './test-service'

/** One service for the whole test file, on a database that `fill` wrote under the first release's tables. */
export function upgradedServiceForFile(fill: (db: Db) => Promise<void>): TestService {
  const city = new TestService()
  beforeAll(async () => {
    const database = await openAsReleased(migrations => openEmbedded(undefined, migrations))
    await fill(database.db)
    await migrate(database.db as unknown as PgliteDatabase, { migrationsFolder: MIGRATIONS })
    const logTo = { write: (line: string) => city.logged.push(line) }
    const now = () => city.nowMs
    city.service = await createService({ database, mode: 'local', operatorKey: OPERATOR_KEY, now, logTo })
  })
  afterAll(() => city.stop())
  return city
}
