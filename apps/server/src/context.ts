import type { Wording } from '@health-points/rules/problems'
import type { FastifyBaseLogger, FastifyInstance } from 'fastify'
import type { ZodTypeProvider } from 'fastify-type-provider-zod'
import type { IncomingMessage, Server, ServerResponse } from 'node:http'
import type { Db } from './db/database'

export interface Database {
  /** Gives a statement a few seconds, since a caller is waiting. In a job this is `patientDb`. */
  db: Db
  /** For exports and jobs: gives a statement minutes, on connections that no resident's call needs. */
  patientDb: Db
  /** Runs `work` unless another process is doing work of that name, and says whether it ran. */
  unlessBusy: (name: string, work: () => Promise<void>) => Promise<boolean>
  close: () => Promise<void>
}

/** Whatever the city has not set is undefined. */
export interface City {
  name: Partial<Wording>
  contact?: { name: Partial<Wording>, telephone?: string, url?: string }
}

/** What routes and jobs are given. */
export interface Context extends Pick<Database, 'db' | 'patientDb'> {
  /** The service's only clock, in milliseconds. */
  now: () => number
  mode: 'local' | 'serve'
  /** The local point app's key. Without one its calls are refused. */
  operatorKey?: string
  /** An app that gives an earlier version is told to update. */
  minAppVersion?: string
  city?: City
  log: FastifyBaseLogger
  features: readonly Feature[]
}

/** The routes under /api/v1. */
export type Api = FastifyInstance<Server, IncomingMessage, ServerResponse, FastifyBaseLogger, ZodTypeProvider>

export interface Job {
  name: string
  /** It runs once in each such period, counted from a JST midnight, in one process. After downtime it runs once. */
  everyMs: number
  /** It also runs whenever a process starts. */
  atStart?: true
  run: (context: Context) => Promise<void>
}

/** Runs in the caller's transaction, which holds the resident's lock. */
type ResidentHook = (tx: Db, residentId: string, nowMs: number) => Promise<void>

export interface Feature {
  routes?: (api: Api, context: Context) => void
  /** Public HTML pages, outside /api/v1. They are sent with the console's security headers. */
  pages?: (app: FastifyInstance, context: Context) => void
  jobs?: Job[]
  /** What must end the moment an account is deleted. */
  accountClosed?: ResidentHook
  /** Runs just before the resident's row is removed, for whatever its foreign keys do not cascade to. */
  purgeResident?: ResidentHook
}
