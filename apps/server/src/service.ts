import type { FastifyInstance } from 'fastify'
import type { Api, Context, Database } from './context'
import type { RouteEntry } from './http/callers'
import type { PageFolders } from './http/pages'
import type { Scheduler } from './jobs/scheduler'
import { API_PREFIX } from '@health-points/rules/api/common'
import { sql } from 'drizzle-orm'
import fastify from 'fastify'
import { embeddedUpkeep } from './db/embedded'
import { FEATURES } from './features'
import { serveApi, stampTime } from './http/api'
import { answerError } from './http/errors'
import { servePages } from './http/pages'
import { createScheduler } from './jobs/scheduler'

/** A route that takes more sets its own `bodyLimit`. */
const BODY_LIMIT = 256 * 1024
const REQUEST_TIMEOUT_MS = 120_000
/** How long calls that are under way may take once the service is closing. */
const CLOSING_GRACE_MS = 8000

type Given = 'now' | 'operatorKey' | 'minAppVersion' | 'city' | 'features'

export interface ServiceOptions extends Pick<Context, 'mode'>, Partial<Pick<Context, Given>> {
  /** Closed with the service. */
  database: Database
  /** The proxies whose X-Forwarded-For is believed, separated by commas. */
  trustProxy?: string
  pages?: PageFolders
  logTo?: { write: (line: string) => void }
}

export interface Service {
  app: FastifyInstance
  context: Context
  jobs: Scheduler
  routes: RouteEntry[]
  close: () => Promise<void>
}

/** The first is for a load balancer. The second is for monitoring: a late job is no reason to turn residents away. */
function serveHealth(app: FastifyInstance, { db }: Context, jobs: Scheduler): void {
  app.get('/healthz', async () => {
    await db.execute(sql`select 1`)
    return { status: 'ok' }
  })
  app.get('/healthz/jobs', async (_request, reply) => {
    const overdue = await jobs.overdue()
    return overdue.length ? reply.code(503).send({ status: 'overdue', overdue }) : { status: 'ok' }
  })
}

/** The whole service, not yet listening and with its jobs not yet started. */
export async function createService(options: ServiceOptions): Promise<Service> {
  const { database, trustProxy = 'loopback', pages = {}, logTo, now = () => Date.now(), ...settings } = options
  const app = fastify({
    // Requests are not logged: their addresses and bodies say too much about a resident.
    logger: { level: 'warn', stream: logTo },
    childLoggerFactory: logger => logger,
    trustProxy,
    bodyLimit: BODY_LIMIT,
    requestTimeout: REQUEST_TIMEOUT_MS,
    // A call that reaches a closing service is served, and its connection then closed.
    return503OnClosing: false,
    frameworkErrors: (error, request, reply) => answerError(error, request, stampTime(reply, now())),
  })
  const { db, patientDb } = database
  const features = settings.mode === 'local' ? [...FEATURES, { jobs: [embeddedUpkeep] }] : FEATURES
  const context: Context = { db, patientDb, now, log: app.log, features, ...settings }
  const jobs = createScheduler(context, database)
  const routes: RouteEntry[] = []

  app.setErrorHandler(answerError)
  serveHealth(app, context, jobs)
  await app.register((api: Api) => serveApi(api, context, routes), { prefix: API_PREFIX })
  await app.register(scope => servePages(scope, context, pages))
  await app.ready()

  async function close(): Promise<void> {
    const cutOff = setTimeout(() => app.server.closeAllConnections(), CLOSING_GRACE_MS)
    await Promise.all([app.close(), jobs.stop()])
    clearTimeout(cutOff)
    await database.close()
  }
  return { app, context, jobs, routes, close }
}
