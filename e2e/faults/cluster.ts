import type { ServiceProcess } from '../support/service-process'
import { setTimeout as sleep } from 'node:timers/promises'
import { freePort } from '../../apps/server/test/support/postgres'
import { Caller } from '../support/api'
import { startNginx } from './nginx'
import { launch } from './setting'

const MAX_TRIES = 600
const WORTH_RETRYING = [429, 502, 503]

/** Two `serve` processes behind nginx, sharing a database and a clock. */
export class Cluster {
  url = ''
  /** How many tries met a dying process, or one without its database. */
  retries = 0
  #processes: ServiceProcess[] = []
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
    this.url = await startNginx(...await Promise.all([this.#launch(0), this.#launch(1)]))
  }

  #launch(index: number) {
    const args = ['serve', '--port', String(this.#ports[index])]
    this.#processes[index] = launch({ args, env: this.env, aheadMs: this.#aheadMs })
    return this.#processes[index].listening
  }

  async killAndRestart(index: number) {
    await this.#processes[index].stop('SIGKILL')
    await this.#launch(index)
  }

  async setClock(nowMs: number) {
    this.#aheadMs = nowMs - Date.now()
    await Promise.all(this.#processes.map(service => service.setClockAhead(this.#aheadMs)))
  }

  /** Repeats a call, as a phone would, until it is answered for good. */
  async insist(token: string, path: string, body: unknown) {
    for (let tries = 0; tries < MAX_TRIES; tries++) {
      const reply = await new Caller(this.url, token).call('POST', path, body).catch(() => undefined)
      if (reply && !WORTH_RETRYING.includes(reply.status))
        return reply
      this.retries++
      await sleep(100)
    }
    throw new Error(`${path} was never answered:\n${this.#processes.map(service => service.output).join('\n')}`)
  }

  /** Sends the same call twice at once. nginx takes the processes in turn, so they mostly get one each. */
  insistTwice(token: string, path: string, body: unknown) {
    return Promise.all([this.insist(token, path, body), this.insist(token, path, body)])
  }
}
