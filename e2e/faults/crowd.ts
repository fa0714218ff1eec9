import type { Query } from './setting'
import { once } from 'node:events'
import { setTimeout as sleep } from 'node:timers/promises'
import { MessageChannel, Worker } from 'node:worker_threads'
import { API_PREFIX } from '@health-points/rules/api/common'
import { dayOf } from '@health-points/rules/days'
import { onTestFinished } from 'vitest'
import { registerByApi } from '../support/api'

const PAUSE_MS = 1000

export interface Sync {
  /** By `performance.now()`. */
  answeredAt: number
  ms: number
  status: number | 'no answer'
  residentId: string
  date: string
  steps: number
}

/** Ordinary residents, who each sync a rising step total once a second until they are stopped. */
export class Crowd {
  readonly syncs: Sync[] = []
  readonly #caller = new Worker(new URL('./timed-calls.mjs', import.meta.url), { execArgv: [] })
  #walks: Promise<void>[] = []
  #stopped = false

  constructor(readonly url: string, readonly now: () => number) {}

  async start(size: number) {
    onTestFinished(() => this.stop())
    for (let number = 0; number < size; number++) {
      const phone = await registerByApi(this.url)
      const { id } = await phone.ok('GET', '/me')
      this.#walks.push(sleep(number * 618 % PAUSE_MS).then(() => this.#walk(phone.token!, id)))
    }
    return this
  }

  async #sync(token: string, body: object): Promise<Pick<Sync, 'status' | 'ms'>> {
    const headers = { 'authorization': `Bearer ${token}`, 'content-type': 'application/json' }
    const init = { method: 'POST', headers, body: JSON.stringify(body) }
    const { port1: replies, port2: replyTo } = new MessageChannel()
    this.#caller.postMessage({ url: `${this.url}${API_PREFIX}/sync`, init, replyTo }, [replyTo])
    const [reply] = await once(replies, 'message')
    return reply
  }

  async #walk(token: string, residentId: string) {
    for (let steps = 4000; !this.#stopped; steps++) {
      const date = dayOf(this.now())
      const total = { date, steps, source: 'platform', readAt: new Date(this.now()) }
      const reply = await this.#sync(token, { steps: [total] })
      this.syncs.push({ ...reply, answeredAt: performance.now(), residentId, date, steps })
      await sleep(PAUSE_MS)
    }
  }

  /** The syncs that are answered while `work` runs. */
  async during(work: () => Promise<unknown>) {
    const earlier = this.syncs.length
    await work()
    return this.syncs.slice(earlier)
  }

  async stop() {
    this.#stopped = true
    await Promise.all(this.#walks)
    await this.#caller.terminate()
  }

  /** The syncs that were acknowledged and that the database does not hold, oldest first. */
  async lost(query: Query) {
    const rows = await query(`select resident_id || ' ' || date as day, steps from step_days`)
    const stored = new Map(rows.map(row => [row.day, row.steps]))
    const isStored = (sync: Sync) => stored.get(`${sync.residentId} ${sync.date}`) >= sync.steps
    return this.syncs.filter(sync => sync.status === 200 && !isStored(sync))
  }
}
