import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import { expect, it } from 'vitest'
import { initialMigration } from '../scripts/initial-migration'
import { MIGRATIONS } from './support/test-service'

it('has a committed migration that matches the tables', async () => {
  for (const [name, text] of Object.entries(await initialMigration()))
    expect(readFileSync(join(MIGRATIONS, name), 'utf8'), 'run: npm run migration --workspace apps/server').toBe(text)
})
