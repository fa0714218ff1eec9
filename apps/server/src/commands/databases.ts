import type { Database } from '../context'
import { resolve } from 'node:path'
import process from 'node:process'
import { fileURLToPath } from 'node:url'
import { openEmbedded } from '../db/embedded'
import { openPostgres } from '../db/postgres'
import { StartupError } from '../startup-error'

const EXAMPLE_URL = 'postgres://user:password@localhost/health_points'

/** A path from the folder of the built command. */
export function builtPath(path: string): string {
  return fileURLToPath(new URL(path, import.meta.url))
}

/** The database of `local`, in memory when no folder is given. */
export function openLocalDatabase(folder?: string): Promise<Database> {
  return openEmbedded(folder && resolve(folder), builtPath('migrations'))
}

/** The database of `serve`. */
export async function openCityDatabase(): Promise<Database> {
  const url = process.env.DATABASE_URL
  if (!url || !/^postgres(?:ql)?:\/\//.test(url))
    throw new StartupError(`Set DATABASE_URL to the city's PostgreSQL database, such as ${EXAMPLE_URL}.`)
  return openPostgres(url, builtPath('migrations'))
}
