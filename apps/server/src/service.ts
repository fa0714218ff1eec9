import type { FastifyInstance } from 'fastify'
import type { Api, Context } from './context'
import type { Database } from './db/database'
import type { RouteEntry } from './http/callers'
import type { Scheduler } from './jobs/scheduler'
import { API_PREFIX } from '@health-points/rules/api/common'
import { sql } from 'drizzle-orm'
import fastify from 'fastify'
import { embeddedUpkeep } from './db/embedded'
import { FEATURES } from './features'
import { serveApi } from './http/api'
import { answerError } from './http/errors'
import { servePages } from './http/pages'
import { createScheduler } from './jobs/scheduler'

/** A route that takes more sets its own `bodyLimit`. */
const BODY_LIMIT = 256 * 1024
const REQUEST_TIMEOUT_MS = 120_000

export interface ServiceOptions extends Pick<Context, 'mode' | 'now' | 'operatorKey'> {
  /** Closed with the service. */
  database: Database
  /** The proxies whose X-Forwarded-For is believed, separated by commas. */
  trustProxy?: string
  /** The built console and, for `local`, the app's browser build. */
  pages?: { console?: string, app?: string }
  logTo?: { write: (line: string) => void }
}

export interface Service {
  app: FastifyInstance
  context: Context
  jobs: Scheduler
  routes: RouteEntry[]
  close: () => Promise<void>
}

/** The whole service, not yet listening and with its jobs not yet started. */
export async function createService({ database, trustProxy, pages = {}, logTo, ...settings }: ServiceOptions): Promise<Service> {
  const app = fastify({
    // Requests are not logged: their addresses and bodies say too much about a resident.
    logger: { level: 'warn', stream: logTo },
    childLoggerFactory: logger => logger,
    trustProxy: trustProxy || false,
    bodyLimit: BODY_LIMIT,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: answerError,
  })
  const features = settings.mode === 'local' ? [...FEATURES, { jobs: [embeddedUpkeep] }] : FEATURES
  const context: Context = { ...settings, db: database.db, log: app.log, features }
  const jobs = createScheduler(context, database)
  const routes: RouteEntry[] = []

  app.setErrorHandler(answerError)
  app.get('/healthz', async () => {
    await database.db.execute(sql`select 1`)
    return { status: 'ok' }
  })
  await app.register((api: Api) => serveApi(api, context, routes), { prefix: API_PREFIX })
  if (pages.console) {
    app.get('/admin', (_request, reply) => reply.redirect('/admin/'))
    await app.register(servePages, { prefix: '/admin', folder: pages.console })
  }
  if (pages.app)
    await app.register(servePages, { folder: pages.app })
  await app.ready()

  async function close(): Promise<void> {
    await Promise.all([app.close(), jobs.stop()])
    await database.close()
  }
  return { app, context, jobs, routes, close }
}
