import { createHash } from 'node:crypto'
import { existsSync } from 'node:fs'
import { cp, mkdir, mkdtemp, rename, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { fileURLToPath } from 'node:url'
import { readMigrationFiles } from 'drizzle-orm/migrator'
import { openEmbedded } from '../../src/db/embedded'

const MIGRATIONS = fileURLToPath(new URL('../../migrations', import.meta.url))
const CACHE = fileURLToPath(new URL('../../../../node_modules/.cache/embedded-database', import.meta.url))

async function migratedTemplate() {
  const migrations = JSON.stringify(readMigrationFiles({ migrationsFolder: MIGRATIONS }))
  const template = join(CACHE, createHash('sha256').update(migrations).digest('hex'))
  if (existsSync(template))
    return template
  await mkdir(CACHE, { recursive: true })
  const draft = await mkdtemp(join(CACHE, 'draft-'))
  await (await openEmbedded(draft, MIGRATIONS)).close()
  // Another worker may have finished the same template first.
  await rename(draft, template).catch(() => rm(draft, { recursive: true }))
  return template
}

/** A folder with an empty database, for the caller to remove. It is copied, which is far quicker than creating it. */
export async function emptyDataFolder() {
  const folder = await mkdtemp(join(tmpdir(), 'health-points-data-'))
  await cp(await migratedTemplate(), folder, { recursive: true })
  return folder
}
