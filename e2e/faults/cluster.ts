import { setTimeout as sleep } from 'node:timers/promises'
import { freePort } from '../../apps/server/test/support/postgres'
import { Caller } from '../support/api'
import { launch } from './setting'

const MAX_TRIES = 600

/** Two `serve` processes on one database, sharing a clock. */
export class Cluster {
  /** How many tries met a dead process, or one without its database. */
  retries = 0
  readonly processes = []
  #ports: number[] = []
  #aheadMs = 0

  constructor(readonly env: Record<string, string>) {}

  get now() {
    return Date.now() + this.#aheadMs
  }

  /** Both start, and so migrate, at once. */
  async start(nowMs: number) {
    this.#aheadMs = nowMs - Date.now()
    this.#ports = [await freePort(), await freePort()]
    await Promise.all([0, 1].map(index => this.#launch(index)))
  }

  #launch(index: number) {
    this.processes[index] = launch({ args: ['serve', '--port', String(this.#ports[index])], env: this.env, aheadMs: this.#aheadMs })
    return this.processes[index].listening
  }

  async killAndRestart(index: number) {
    await this.processes[index].stop('SIGKILL')
    await this.#launch(index)
  }

  async setClock(nowMs: number) {
    this.#aheadMs = nowMs - Date.now()
    await Promise.all(this.processes.map(service => service.setClockAhead(this.#aheadMs)))
  }

  url(index: number) {
    return `http://127.0.0.1:${this.#ports[index]}`
  }

  /** Repeats a call to one process, as a phone would, until the API itself answers. */
  async insist(index: number, token: string, path: string, body: unknown) {
    for (let tries = 0; tries < MAX_TRIES; tries++) {
      const reply = await new Caller(this.url(index), token).call('POST', path, body).catch(() => undefined)
      if (reply && reply.status !== 503 && reply.status !== 429)
        return reply
      this.retries++
      await sleep(100)
    }
    throw new Error(`Process ${index} never answered ${path} again:\n${this.processes[index].output}`)
  }

  /** Sends the same call to both processes at once. */
  insistOnBoth(token: string, path: string, body: unknown) {
    return Promise.all([0, 1].map(index => this.insist(index, token, path, body)))
  }
}
