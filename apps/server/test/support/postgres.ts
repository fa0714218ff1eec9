import { execFile, execFileSync } from 'node:child_process'
import { randomUUID } from 'node:crypto'
import { once } from 'node:events'
import { chownSync, existsSync, mkdtempSync, readdirSync, realpathSync, rmSync } from 'node:fs'
import { createServer } from 'node:net'
import { tmpdir } from 'node:os'
import { dirname, join } from 'node:path'
import process from 'node:process'
import { promisify } from 'node:util'
import pg from 'pg'
import which from 'which'

const DEBIAN_FOLDER = '/usr/lib/postgresql'

export interface ThrowAwayPostgres {
  /** Of the `postgres` database; `createDatabase` makes an empty one beside it. */
  url: string
  /** Holds its `data` folder, its log and its socket. */
  folder: string
  /** Runs a program as the user that owns the server. */
  runAsOwner: (program: string, args: string[]) => Promise<void>
  /** `immediate` is a crash: the next start recovers from the log. */
  stop: (mode?: 'fast' | 'immediate') => Promise<void>
  start: () => Promise<void>
  restart: (mode?: 'fast' | 'immediate') => Promise<void>
  /** Stops it and removes its files. */
  dispose: () => Promise<void>
}

/** The folder of PostgreSQL's server programs, which Debian keeps off the PATH. */
export function postgresPrograms(): string | undefined {
  const versions = existsSync(DEBIAN_FOLDER) ? readdirSync(DEBIAN_FOLDER).sort((a, b) => Number(b) - Number(a)) : []
  const initdb = ['initdb', ...versions.map(version => join(DEBIAN_FOLDER, version, 'bin/initdb'))]
    .map(name => which.sync(name, { nothrow: true }))
    .find(Boolean)
  return initdb ? dirname(realpathSync(initdb)) : undefined
}

export async function freePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1')
  await once(server, 'listening')
  const { port } = server.address() as { port: number }
  await once(server.close(), 'close')
  return port
}

/** PostgreSQL refuses to run as root. */
function unprivilegedUser(): { uid: number, gid: number } | undefined {
  const idOf = (flag: string) => Number(execFileSync('id', [flag, 'postgres'], { encoding: 'utf8' }))
  return process.getuid?.() === 0 ? { uid: idOf('-u'), gid: idOf('-g') } : undefined
}

interface PostgresOptions {
  fsync?: boolean
  /** Those of postgresql.conf. */
  settings?: Record<string, string>
  /** Added to the environment of the server, and of whatever is run as its owner. */
  env?: Record<string, string>
}

/** A new server on a free loopback port. */
export async function startPostgres(given: PostgresOptions = {}): Promise<ThrowAwayPostgres> {
  const { fsync = false, settings, env } = given
  const programs = postgresPrograms()
  if (!programs)
    throw new Error('PostgreSQL is not installed. On Debian or Ubuntu: apt-get install postgresql')
  const folder = mkdtempSync(join(tmpdir(), 'health-points-postgres-'))
  const user = unprivilegedUser()
  if (user)
    chownSync(folder, user.uid, user.gid)
  const runAsOwner = async (program: string, args: string[]) => {
    await promisify(execFile)(program, args, { ...user, cwd: folder, env: { ...process.env, ...env } })
  }
  const run = (program: string, ...args: string[]) =>
    runAsOwner(join(programs, program), ['-D', join(folder, 'data'), ...args])
  const port = await freePort()
  const allSettings = { port, listen_addresses: '127.0.0.1', unix_socket_directories: folder, fsync, ...settings }
  const options = Object.entries(allSettings).map(([name, value]) => `-c ${name}=${value}`)
  const start = () => run('pg_ctl', 'start', '--wait', '--log', join(folder, 'log'), '-o', options.join(' '))
  const stop = (mode = 'fast') => run('pg_ctl', 'stop', '--wait', '--mode', mode)

  await run('initdb', '--username=postgres', '--auth=trust', '--encoding=UTF8', '--locale=C', '--no-sync')
  await start()
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    folder,
    runAsOwner,
    start,
    stop,
    restart: mode => stop(mode).then(start),
    dispose: async () => {
      if (existsSync(join(folder, 'data/postmaster.pid')))
        await stop('immediate')
      rmSync(folder, { recursive: true, force: true })
    },
  }
}

/** Makes an empty database on the server and returns its URL. */
export async function createDatabase(serverUrl: string): Promise<string> {
  const name = `city_${randomUUID().replaceAll('-', '')}`
  const client = new pg.Client(serverUrl)
  await client.connect()
  await client.query(`create database ${name}`).finally(() => client.end())
  return new URL(`/${name}`, serverUrl).href
}
