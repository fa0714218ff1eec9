import type { Database, Db } from './database'
import { drizzle } from 'drizzle-orm/node-postgres'
import { migrate } from 'drizzle-orm/node-postgres/migrator'
import pg from 'pg'
import { StartupError } from '../startup-error'
import { DRIZZLE_OPTIONS, TYPE_PARSERS } from './database'
import { driverError } from './errors'

const CONNECT_TIMEOUT_MS = 5000
/** A new connection has to plan its statements again, and is slow for its first thousands of rows. */
const IDLE_TIMEOUT_MS = 600_000

for (const [typeId, parse] of Object.entries(TYPE_PARSERS))
  pg.types.setTypeParser(Number(typeId), parse)

function createPool(url: string): pg.Pool {
  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    idleTimeoutMillis: IDLE_TIMEOUT_MS,
    keepAlive: true,
    application_name: 'health-points',
  })
  // A lost connection also fails its query, which is where it is reported. Unheard, the event would end the process.
  const ignore = (): void => {}
  return pool.on('error', ignore).on('connect', client => client.on('error', ignore))
}

/** An advisory lock lasts as long as its connection, so closing that frees it whatever happened. */
async function onOwnConnection<Result>(pool: pg.Pool, work: (client: pg.PoolClient) => Promise<Result>): Promise<Result> {
  const client = await pool.connect()
  try {
    return await work(client)
  }
  finally {
    client.release(true)
  }
}

function pooledDb(pool: pg.Pool): Db {
  const db = drizzle(pool, DRIZZLE_OPTIONS)
  // Drizzle's own version never returns the connection when BEGIN fails, so a few restarts would empty the pool.
  db.transaction = async (work, config) => {
    const client = await pool.connect()
    try {
      return await drizzle(client, DRIZZLE_OPTIONS).transaction(work, config)
    }
    finally {
      client.release()
    }
  }
  return db as unknown as Db
}

export async function openPostgres(url: string, migrationsFolder: string): Promise<Database> {
  const pool = createPool(url)
  try {
    await onOwnConnection(pool, async (client) => {
      await client.query(`select pg_advisory_lock(hashtext('migrations'))`)
      await migrate(drizzle(client), { migrationsFolder })
    })
  }
  catch (error) {
    await pool.end()
    const { message, code } = driverError(error)
    throw new StartupError(`Cannot use the database in DATABASE_URL: ${message || code}.`)
  }
  return {
    db: pooledDb(pool),
    unlessBusy: (name, work) => onOwnConnection(pool, async (client) => {
      const { rows: [{ taken }] } = await client.query('select pg_try_advisory_lock(hashtext($1)) as taken', [name])
      if (taken)
        await work()
      return taken
    }),
    close: () => pool.end(),
  }
}
