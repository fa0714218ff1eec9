import { readdirSync, readFileSync } from 'node:fs'
import { createRequire } from 'node:module'
import { join } from 'node:path'
import { expect, it } from 'vitest'
import { MIGRATIONS } from './support/test-service'

// drizzle-kit's ES module build calls require(), so only its CommonJS build loads.
const kit = createRequire(import.meta.url)('drizzle-kit/api')

it('has migrations that lead to the tables as they are declared', async () => {
  const tables = Object.values(import.meta.glob('../src/**/tables.ts', { eager: true })).flatMap(Object.values)
  const latest = readdirSync(join(MIGRATIONS, 'meta')).filter(file => file.endsWith('snapshot.json')).sort().at(-1)
  const migrated = JSON.parse(readFileSync(join(MIGRATIONS, 'meta', latest), 'utf8'))
  const declared = kit.generateDrizzleJson({ ...tables }, undefined, undefined, 'snake_case')
  expect(await kit.generateMigration(migrated, declared), 'run: npm run migration --workspace apps/server').toEqual([])
})
