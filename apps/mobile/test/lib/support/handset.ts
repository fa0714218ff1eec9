import type { AxiosAdapter } from 'axios'
import type { Clock } from '../../../src/lib/clock'
import type { Phone } from '../../../src/lib/create-phone'
import type { Api } from '../../../src/lib/http'
import type { Session } from '../../../src/lib/session'
import type { StepCounters } from '../../../src/lib/steps/step-counter'
import type { Sqlite, SqlValue } from '../../../src/lib/storage/connection'
import type { Database } from '../../../src/lib/storage/database'
import { randomUUID } from 'node:crypto'
import axios from 'axios'
import { createClock } from '../../../src/lib/clock'
import { createPhone } from '../../../src/lib/create-phone'
import { createApi } from '../../../src/lib/http'
import { createSession } from '../../../src/lib/session'
import { createDatabase } from '../../../src/lib/storage/database'
import { RecordingNotifier } from './recording-notifier'
import { openSqlite } from './sql-js'

export interface Call {
  method: string
  /** Under /api/v1, with its query. */
  path: string
  body?: ReturnType<typeof JSON.parse>
  token?: string
}

export interface Reply {
  status: number
  body: unknown
  headers?: object
}

/** Rejects when no reply comes. */
export type Network = (call: Call) => Promise<Reply>

interface HandsetOptions {
  network: Network
  /** The phone's own clock. */
  now: () => number
  counters?: (database: Database) => StepCounters
  extraSenders?: Array<() => Promise<void>>
  /** An empty one by default. */
  disk?: Sqlite
}

function adapterOver(network: Network): AxiosAdapter {
  return async (config) => {
    const { status, body, headers = {} } = await network({
      method: config.method!.toUpperCase(),
      path: axios.getUri({ url: config.url, params: config.params }),
      body: config.data && JSON.parse(config.data),
      token: config.headers.get('Authorization')?.toString().replace('Bearer ', ''),
    })
    return { status, data: typeof body === 'string' ? body : JSON.stringify(body), statusText: '', headers, config }
  }
}

/** The app's real storage, session and sync on a real SQLite, with network, clock and timers in the test's hands. */
export class Handset {
  readonly notifier = new RecordingNotifier()
  /** What is planned; a test runs it by calling `work`. */
  timers = new Set<{ delayMs: number, work: () => void }>()
  syncs = 0
  /** Called before every statement. Throwing fails the statement; `kill` ends the process there. */
  beforeStatement?: (statement: string) => void
  clock!: Clock
  database!: Database
  session!: Session
  api!: Api
  phone!: Phone
  private process = { alive: false }

  constructor(private readonly options: HandsetOptions) {}

  /** From here on, nothing that was running reaches the disk or the network. */
  kill() {
    this.process.alive = false
  }

  /** Starts the app, or kills it and starts it again on the same disk. */
  async launch() {
    this.kill()
    const process = this.process = { alive: true }
    const timers = this.timers = new Set()
    const disk = this.options.disk ??= await openSqlite()
    // What the dead process had not committed is lost.
    await disk.execAsync('ROLLBACK').catch(() => {})
    const whileAlive = async <Result>(work: () => Promise<Result>) => {
      if (!process.alive)
        throw new Error('killed')
      return work()
    }
    const run = async <Result>(statement: string, work: () => Promise<Result>) => {
      this.beforeStatement?.(statement)
      return whileAlive(work)
    }
    const { network, now, counters, extraSenders = [] } = this.options
    const database = this.database = createDatabase(async () => ({
      execAsync: script => run(script, () => disk.execAsync(script)),
      async prepareAsync(statement) {
        const prepared = await disk.prepareAsync(statement)
        const executeAsync = <Row>(values: SqlValue[]) => run(statement, () => prepared.executeAsync<Row>(values))
        return { ...prepared, executeAsync }
      },
    }))
    const clock = this.clock = createClock({ wall: now, ticks: () => 0 })
    const session = this.session = createSession(database)
    const api = this.api = createApi({
      origin: '',
      version: '1.2.3',
      clock,
      token: () => session.store.getState().account?.token,
      language: () => 'en',
      onSignedOut: session.signOut,
      adapter: adapterOver(call => whileAlive(() => network(call))),
    })
    this.phone = createPhone({
      database,
      session,
      api,
      clock,
      extraSenders,
      notifier: this.notifier,
      counters: counters?.(database) ?? {},
      newId: randomUUID,
      reminderText: kind => kind,
      onSynced: () => this.syncs++,
      after(delayMs, work) {
        const timer = { delayMs, work }
        timers.add(timer)
        return () => timers.delete(timer)
      },
    })
    await this.phone.open()
    return this
  }
}
