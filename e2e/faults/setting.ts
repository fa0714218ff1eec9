import type { Launch } from '../support/service-process'
import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import process from 'node:process'
import pg from 'pg'
import { expect, onTestFailed, onTestFinished } from 'vitest'
import which from 'which'
import { createDatabase, postgresPrograms, startPostgres } from '../../apps/server/test/support/postgres'
import { Caller } from '../support/api'
import { ServiceProcess } from '../support/service-process'

/** `npm run faults -- --mode short` is the version that `npm test` runs. */
export const SHORT = process.env.FAULTS_MODE === 'short'

export const OPERATOR_KEY = 'the-key-of-the-local-point-app-in-tests'

/** Debian keeps nginx off an ordinary user's PATH. */
export function findProgram(name: string) {
  return which.sync(name, { nothrow: true, path: `${process.env.PATH}:/usr/sbin` })
}

/** Whether to skip a run for want of PostgreSQL, nginx or these others. In CI, and in full, it fails instead. */
export function lacksPrograms(...others: string[]) {
  const hasAll = postgresPrograms() && ['nginx', 'openssl', ...others].every(findProgram)
  return SHORT && !process.env.CI && !(hasAll && process.platform === 'linux')
}

/** A file that cities install, with only what ties it to their machines replaced. */
export function deployedFile(name: string, replacements: Record<string, string> = {}) {
  const shipped = readFileSync(new URL(`../../deploy/${name}`, import.meta.url), 'utf8')
  return Object.entries(replacements).reduce((text, [theirs, ours]) => {
    expect(text).toContain(theirs)
    return text.replaceAll(theirs, ours)
  }, shipped)
}

const SLOW_OR_CANCELLED = /(?:duration:|canceling statement).{0,200}/gs

export type Query = (text: string) => Promise<pg.QueryResultRow[]>

/** An empty database on a PostgreSQL of the test's own. */
export async function emptyDatabase(postgresEnv?: Record<string, string>) {
  const settings = { log_min_duration_statement: '1s', log_parameter_max_length: '0' }
  const postgres = await startPostgres({ fsync: true, settings, env: postgresEnv })
  onTestFinished(({ task }) => {
    if (task.result?.state === 'fail')
      console.warn(readFileSync(join(postgres.folder, 'log'), 'utf8').match(SLOW_OR_CANCELLED))
    return postgres.dispose()
  })
  const url = await createDatabase(postgres.url)
  const query: Query = async (text) => {
    // A lost connection also fails its query, which is where it is reported.
    const client = new pg.Client(url).on('error', () => {})
    await client.connect()
    return (await client.query(text).finally(() => client.end())).rows
  }
  return { postgres, query, env: { DATABASE_URL: url, OPERATOR_KEY } }
}

/** Runs the built command until the test ends. */
export function launch(options: Launch) {
  const service = new ServiceProcess(options)
  onTestFinished(async () => void await service.stop('SIGKILL'))
  onTestFailed(() => console.warn(service.output.slice(-4000)))
  return service
}

/** Adds an officer as a city does, and returns the body that signs them in. */
export async function addOfficer(env: Launch['env']) {
  const adding = launch({ args: ['admin', 'add', 'tester'], env })
  await adding.exited
  return { name: 'tester', password: /password: +(\S+)/i.exec(adding.output)![1] }
}

export async function signedInOfficer(url: string, env: Launch['env']) {
  const { token } = await new Caller(url).ok('POST', '/admin/sign-in', await addOfficer(env))
  return new Caller(url, token)
}
