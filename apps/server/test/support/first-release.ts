import type { PgliteDatabase } from 'drizzle-orm/pglite'
import type { Db } from '../../src/db/database'
import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { migrate } from 'drizzle-orm/pglite/migrator'
import { afterAll, beforeAll } from 'vitest'
import { openEmbedded } from '../../src/db/embedded'
import { createService } from '../../src/service'
import { MIGRATIONS, OPERATOR_KEY, TestService } from './test-service'

const FIRST_RELEASE_MIGRATIONS = 2

async function openFirstRelease() {
  const folder = mkdtempSync(join(tmpdir(), 'health-points-migrations-'))
  cpSync(MIGRATIONS, folder, { recursive: true })
  const journalFile = join(folder, 'meta/_journal.json')
  const journal = JSON.parse(readFileSync(journalFile, 'utf8'))
  journal.entries.length = FIRST_RELEASE_MIGRATIONS
  writeFileSync(journalFile, JSON.stringify(journal))
  return openEmbedded(undefined, folder).finally(() => rmSync(folder, { recursive: true }))
}

/** One service for the whole test file, on a database that `fill` wrote under the first release's tables. */
export function upgradedServiceForFile(fill: (db: Db) => Promise<void>): TestService {
  const city = new TestService()
  beforeAll(async () => {
    const database = await openFirstRelease()
    await fill(database.db)
    await migrate(database.db as unknown as PgliteDatabase, { migrationsFolder: MIGRATIONS })
    const logTo = { write: (line: string) => city.logged.push(line) }
    const now = () => city.nowMs
    city.service = await createService({ database, mode: 'local', operatorKey: OPERATOR_KEY, now, logTo })
  })
  afterAll(() => city.stop())
  return city
}
