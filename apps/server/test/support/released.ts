import type { Database } from '../../src/context'
import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { sql } from 'drizzle-orm'

const FORMAT_1_MIGRATIONS = 2

type Open = (migrationsFolder: string) => Promise<Database>

/** An empty database with the first release's tables. Close it, then open it as usual to upgrade it. */
export async function openAsReleased(open: Open): Promise<Database> {
  const folder = mkdtempSync(join(tmpdir(), 'health-points-migrations-'))
  cpSync(new URL('../../migrations', import.meta.url), folder, { recursive: true })
  const journalFile = join(folder, 'meta/_journal.json')
  const journal = JSON.parse(readFileSync(journalFile, 'utf8'))
  journal.entries.length = FORMAT_1_MIGRATIONS
  writeFileSync(journalFile, JSON.stringify(journal))
  return open(folder).finally(() => rmSync(folder, { recursive: true }))
}

/** Leaves the database as the first release left the city of `format-1.sql`. */
export async function restoreReleasedCity(open: Open) {
  const dump = readFileSync(new URL('../released/format-1.sql', import.meta.url), 'utf8')
  const database = await openAsReleased(open)
  await database.patientDb.transaction(async (tx) => {
    // The dump is in the order of the tables' names, not of their foreign keys.
    await tx.execute(sql`set local session_replication_role = replica`)
    for (const statement of dump.trimEnd().split(';\n'))
      await tx.execute(sql.raw(statement))
  })
  await database.close()
}
