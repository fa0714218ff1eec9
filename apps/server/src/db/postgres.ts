import type { Database } from '../context'
import type { Db } from './database'
import { MINUTE_MS } from '@health-points/rules/days'
import { drizzle } from 'drizzle-orm/node-postgres'
import { migrate } from 'drizzle-orm/node-postgres/migrator'
import pg from 'pg'
import { StartupError } from '../startup-error'
import { DRIZZLE_OPTIONS, TYPE_PARSERS } from './database'
import { driverError, isOutage } from './errors'

const CONNECT_TIMEOUT_MS = 5000

/**
 * PostgreSQL cancels a slow statement first, so pg's own timeout is met only on a connection that has gone silent.
 * A transaction meets it twice, the second time on its rollback, and still answers within the phone's 10 seconds.
 */
const FOR_CALLS: pg.PoolConfig = {
  max: 10,
  statement_timeout: 4000,
  query_timeout: 4500,
  idle_in_transaction_session_timeout: 15_000,
  // A new connection has to plan its statements again, and is slow for its first thousands of rows.
  idleTimeoutMillis: 10 * MINUTE_MS,
}

const FOR_LONG_WORK: pg.PoolConfig = {
  max: 5,
  statement_timeout: 10 * MINUTE_MS,
  query_timeout: 10 * MINUTE_MS + 500,
  idle_in_transaction_session_timeout: MINUTE_MS,
  connectionTimeoutMillis: MINUTE_MS,
}

/**
 * Once residents have years of rows, the planner's estimates would have every sync compiled, which takes 30 times as
 * long as running it. The keepalives let PostgreSQL free the locks of a machine that has vanished.
 */
const SESSION_SETTINGS = `
  set jit = off;
  set tcp_keepalives_idle = 30;
  set tcp_keepalives_interval = 10;
  set tcp_keepalives_count = 3`

for (const [typeId, parse] of Object.entries(TYPE_PARSERS))
  pg.types.setTypeParser(Number(typeId), parse)

/** A lost connection also fails its query, which is where it is reported. Unheard, the event would end the process. */
function ignoreLoss(): void {}

function createPool(url: string, limits: pg.PoolConfig): pg.Pool {
  return new pg.Pool({
    connectionString: url,
    application_name: 'health-points',
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    onConnect: client => client.on('error', ignoreLoss).query(SESSION_SETTINGS),
    ...limits,
  }).on('error', ignoreLoss)
}

/** After a failover the idle connections are as dead as the one that showed it, and each would cost a call its wait. */
function dropIdleAfterOutage(pools: pg.Pool[]): void {
  const idle = new Set<pg.PoolClient>()
  for (const pool of pools) {
    pool.on('acquire', client => idle.delete(client))
    pool.on('remove', client => idle.delete(client))
    pool.on('release', (error, client) => {
      if (!error)
        idle.add(client)
      else if (isOutage(error))
        idle.forEach(({ connection }) => connection.stream.destroy(error))
    })
  }
}

function pooledDb(pool: pg.Pool): Db {
  const db = drizzle(pool, DRIZZLE_OPTIONS)
  // Drizzle's own version never returns the connection when BEGIN fails, and returns a silent one as if it were sound.
  db.transaction = async (work, config) => {
    const client = await pool.connect()
    try {
      const result = await drizzle(client, DRIZZLE_OPTIONS).transaction(work, config)
      client.release()
      return result
    }
    catch (error) {
      client.release(isOutage(error) && driverError(error))
      throw error
    }
  }
  return db as unknown as Db
}

/** An advisory lock lasts as long as its connection, so closing that frees it whatever happened. */
async function onOwnConnection<Result>(
  pool: pg.Pool,
  work: (client: pg.PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect()
  return work(client).finally(() => client.release(true))
}

/** With no time limit: a migration may rewrite years of rows, and other processes wait for it. */
async function migrateDatabase(url: string, migrationsFolder: string): Promise<void> {
  try {
    await onOwnConnection(createPool(url, {}), async (client) => {
      await client.query(`select pg_advisory_lock(hashtext('migrations'))`)
      await migrate(drizzle(client), { migrationsFolder })
    })
  }
  catch (error) {
    const { message, code } = driverError(error)
    throw new StartupError(`Cannot use the database in DATABASE_URL: ${message || code}.`)
  }
}

export async function openPostgres(url: string, migrationsFolder: string): Promise<Database> {
  await migrateDatabase(url, migrationsFolder)
  const calls = createPool(url, FOR_CALLS)
  const longWork = createPool(url, FOR_LONG_WORK)
  // Apart, so that a job neither closes a warm connection nor waits behind exports to begin.
  const locks = createPool(url, FOR_CALLS)
  const pools = [calls, longWork, locks]
  dropIdleAfterOutage(pools)
  return {
    db: pooledDb(calls),
    patientDb: pooledDb(longWork),
    unlessBusy: (name, work) => onOwnConnection(locks, async (client) => {
      const { rows: [{ taken }] } = await client.query('select pg_try_advisory_lock(hashtext($1)) as taken', [name])
      if (taken)
        await work().finally(() => client.query('select pg_advisory_unlock_all()').catch(ignoreLoss))
      return taken
    }),
    close: async () => void await Promise.all(pools.map(pool => pool.end())),
  }
}
