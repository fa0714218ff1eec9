import { readdirSync } from 'node:fs'
import { createRequire } from 'node:module'

// drizzle-kit's ES module build calls require(), so only its CommonJS build loads.
const kit = createRequire(import.meta.url)('drizzle-kit/api') as typeof import('drizzle-kit/api')

const SOURCE = new URL('../src/', import.meta.url)
const TAG = '0000_initial'

async function allTables(): Promise<Record<string, unknown>> {
  const files = readdirSync(SOURCE, { recursive: true, encoding: 'utf8' }).filter(file => /\btables\.ts$/.test(file)).sort()
  const modules: object[] = await Promise.all(files.map(file => import(new URL(file, SOURCE).href)))
  return Object.fromEntries(modules.flatMap(module => Object.entries(module).sort(([a], [b]) => a < b ? -1 : 1)).map(([, value], index) => [index, value]))
}

/** The migrations folder that the tables call for, by file name. The same tables always give the same bytes. */
export async function initialMigration(): Promise<Record<string, string>> {
  const snapshot = { ...kit.generateDrizzleJson(await allTables(), undefined, undefined, 'snake_case'), id: '00000000-0000-4000-8000-000000000001' }
  const statements = await kit.generateMigration(kit.generateDrizzleJson({}), snapshot)
  const journal = { version: '7', dialect: 'postgresql', entries: [{ idx: 0, version: '7', when: 1, tag: TAG, breakpoints: true }] }
  return {
    [`${TAG}.sql`]: `${statements.map(statement => statement.trim()).join('\n--> statement-breakpoint\n')}\n`,
    'meta/0000_snapshot.json': `${JSON.stringify(snapshot, null, 2)}\n`,
    'meta/_journal.json': `${JSON.stringify(journal, null, 2)}\n`,
  }
}
