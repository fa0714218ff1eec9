import { mkdirSync, writeFileSync } from 'node:fs'
import { initialMigration } from './initial-migration'

const FOLDER = new URL('../migrations/', import.meta.url)

void initialMigration().then((files) => {
  mkdirSync(new URL('meta', FOLDER), { recursive: true })
  for (const [name, text] of Object.entries(files))
    writeFileSync(new URL(name, FOLDER), text)
})
