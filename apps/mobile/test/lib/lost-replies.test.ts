import { randomUUID } from 'node:crypto'
import { MINUTE_MS } from '@health-points/rules/days'
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest'
import { ApiFailure } from '@/lib/http'
import { defineRequest, untilAnswered } from '@/lib/lost-replies'
import { createDatabase } from '@/lib/storage/database'
import { openSqlite } from './support/sql-js'

const LOST = new ApiFailure('unreachable')
const REFUSED = new ApiFailure('refused')
const SIGNED_OUT = new ApiFailure('signedOut')
const FAULT = new ApiFailure('busy', undefined, 500)
const TOO_FAST = new ApiFailure('busy', undefined, 429)

beforeEach(() => void vi.useFakeTimers().setTimerTickMode('nextTimerAsync'))
afterEach(() => void vi.useRealTimers())

describe('a change', () => {
  it.each([
    ['one lost reply', [LOST], 'done', 2],
    ['a fault and a lost reply', [FAULT, LOST], 'done', 3],
    ['three lost replies', [LOST, LOST, LOST], LOST, 3],
    ['a refusal', [REFUSED], REFUSED, 1],
    ['"too fast"', [TOO_FAST], TOO_FAST, 1],
    ['a lost reply and a 401', [LOST, SIGNED_OUT], SIGNED_OUT, 2],
    ['a lost reply and "too fast"', [LOST, TOO_FAST, TOO_FAST], LOST, 3],
  ])('that meets %s is repeated only while its outcome is unknown', async (_, failures, outcome, tries) => {
    const call = vi.fn(async () => 'done')
    failures.forEach(failure => call.mockRejectedValueOnce(failure))
    expect(await untilAnswered(call).catch((error: unknown) => error)).toBe(outcome)
    expect(call).toHaveBeenCalledTimes(tries)
  })

  it('is not repeated after a timeout, so the resident waits for it only once', async () => {
    const call = vi.fn(() => new Promise((_, reject) => setTimeout(reject, 10_000, LOST)))
    await expect(untilAnswered(call)).rejects.toBe(LOST)
    expect(call).toHaveBeenCalledOnce()
  })
})

describe('a saved request', () => {
  /** Each use is by a new process on the same disk. */
  function onOneDisk() {
    const database = createDatabase(openSqlite)
    const request = () => defineRequest<number, { requestId: string }>(database, randomUUID, 'redeem')
    /** Gives the id that was sent. */
    async function send(points: number, failure?: Error) {
      const call = vi.fn(async (_id: string) => failure && Promise.reject(failure))
      await request().send(points, call).catch(() => {})
      expect(new Set(call.mock.calls.flat()).size).toBe(1)
      return call.mock.lastCall![0]
    }
    return { database, request, send }
  }

  it.each([
    ['a lost reply', [LOST], true],
    ['a lost reply and then "too fast"', [LOST, TOO_FAST], true],
    ['a success', [LOST, undefined], false],
    ['a refusal', [LOST, REFUSED], false],
    ['"too fast" alone', [TOO_FAST], false],
  ])('after %s', async (_, failures, staysOpen) => {
    const { request, send } = onOneDisk()
    let id = ''
    for (const failure of failures)
      id = await send(300, failure)
    expect(await request().unanswered()).toBe(staysOpen ? 300 : undefined)
    expect(await send(300) === id).toBe(staysOpen)
  })

  it('is another request for other content', async () => {
    const { send } = onOneDisk()
    expect(await send(300, LOST)).not.toBe(await send(200))
  })

  it('is answered by a list that holds it, after which the same content is a new request', async () => {
    const { request, send } = onOneDisk()
    const requestId = await send(300, LOST)
    const [redeeming, heard] = [request(), vi.fn()]
    redeeming.onLateAnswer(heard)
    await redeeming.settle([{ requestId: 'another' }, { requestId }])
    expect(heard.mock.calls).toEqual([[{ requestId }]])
    expect(await send(300)).not.toBe(requestId)
  })

  it('lapses when a list lacks it, but not while it may be on its way', async () => {
    const { request, send } = onOneDisk()
    await send(300, LOST)
    await request().settle([])
    expect(await request().unanswered()).toBe(300)
    vi.setSystemTime(Date.now() + 11 * MINUTE_MS)
    await request().settle([])
    expect(await request().unanswered()).toBeUndefined()
  })

  it('carries on from what the first release saved', async () => {
    const { database, send } = onOneDisk()
    await database.query(`INSERT INTO settings VALUES ('request.redeem', 'account', '{"id":"old","content":"300"}')`)
    expect(await send(300)).toBe('old')
  })
})
