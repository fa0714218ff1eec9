import type { FastifyBaseLogger, FastifyInstance, RawReplyDefaultExpression, RawRequestDefaultExpression, RawServerDefault } from 'fastify'
import type { ZodTypeProvider } from 'fastify-type-provider-zod'
import type { Db } from './db/database'

/** What routes and jobs are given. */
export interface Context {
  db: Db
  /** The service's only clock, in milliseconds. */
  now: () => number
  mode: 'local' | 'serve'
  /** The local point app's key. Without one its calls are refused. */
  operatorKey?: string
  log: FastifyBaseLogger
  features: readonly Feature[]
}

/** The routes under /api/v1. */
export type Api = FastifyInstance<RawServerDefault, RawRequestDefaultExpression, RawReplyDefaultExpression, FastifyBaseLogger, ZodTypeProvider>

export interface Job {
  name: string
  /** It runs once in each such period, counted from a JST midnight, in one process only. After downtime it runs once. */
  everyMs: number
  /** It also runs whenever a process starts. */
  atStart?: true
  run: (context: Context) => Promise<void>
}

/** Runs in the caller's transaction, which holds the resident's lock. */
type ResidentHook = (tx: Db, residentId: string, nowMs: number) => Promise<void>

export interface Feature {
  routes?: (api: Api, context: Context) => void
  jobs?: Job[]
  /** What must end the moment an account is deleted. */
  accountClosed?: ResidentHook
  /** Runs just before the resident's row is removed, for whatever its foreign keys do not cascade to. */
  purgeResident?: ResidentHook
}
