import type { AxiosAdapter } from 'axios'
import type { Reply } from './support/handset'
import { pointsReplySchema } from '@health-points/rules/api/points'
import { expect, it, vi } from 'vitest'
import { z } from 'zod'
import { createApi, troubleOf } from '../../src/lib/http'
import { HOTEL_PAGE, ok, refusal, sentAt } from './support/scripted-phone'

const balanceSchema = z.object({ balance: z.number() })
const NOON = Date.parse('2027-03-16T03:00:00.250Z')

function apiAnswering(answer: () => Reply, token = () => 'secret') {
  const onSignedOut = vi.fn(async () => {})
  const adapter = vi.fn<AxiosAdapter>(async (config) => {
    const { status, body, headers = {} } = answer()
    return { status, data: body, statusText: '', headers, config }
  })
  const hearTime = vi.fn()
  const build = { origin: 'https://city.example', version: '1.2.3', language: () => 'ja' as const }
  const api = createApi({ ...build, clock: { startTrip: () => hearTime }, token, onSignedOut, adapter })
  return { adapter, onSignedOut, hearTime, api }
}

it('sends the token, the language and the version, and waits 10 seconds', async () => {
  const { api, adapter } = apiAnswering(() => ({ status: 200, body: '{"balance":3}' }))
  expect(await api.get('/points', balanceSchema)).toEqual({ balance: 3 })
  expect(adapter.mock.lastCall?.[0]).toMatchObject({
    baseURL: 'https://city.example/api/v1',
    timeout: 10_000,
    headers: { 'Authorization': 'Bearer secret', 'Accept-Language': 'ja', 'app-version': '1.2.3' },
  })
})

it('gives the clock the time of every reply of the API’s, and of no other', async () => {
  const replies = [sentAt(NOON, ok({ balance: 3 })), sentAt(NOON + 1, refusal(503, 'unavailable')), ok(HOTEL_PAGE)]
  const { api, hearTime } = apiAnswering(() => replies.shift()!)
  while (replies.length)
    await api.get('/points', balanceSchema).catch(() => {})
  expect(hearTime.mock.calls).toEqual([[NOON], [NOON + 1]])
})

it('keeps the balance and every row when the history has a reason that it does not know', async () => {
  const row = { id: '1', day: '2027-03-16', reason: 'lottery', amount: 30, steps: null, title: null, prize: 'gold' }
  const { api } = apiAnswering(() => ok({ balance: 30, history: [row], next: null }))
  const reply = await api.get('/points', pointsReplySchema)
  expect(reply).toMatchObject({ balance: 30, history: [{ reason: 'unknown', amount: 30 }] })
})

it.each([
  ['refused', refusal(422, 'out_of_range')],
  ['refused', refusal(403, 'unsupported_device')],
  ['busy', refusal(408, 'timeout')],
  ['busy', refusal(429, 'too_fast')],
  ['busy', refusal(503, 'unavailable')],
  ['tooOld', refusal(426, 'app_too_old')],
  ['broken', { status: 502, body: '<h1>Bad Gateway</h1>' }],
  ['broken', { status: 504, body: '' }],
  ['broken', sentAt(NOON, ok({ balance: 'three' }))],
  ['unreachable', { status: 511, body: HOTEL_PAGE }],
  ['unreachable', { status: 426, body: HOTEL_PAGE }],
  ['unreachable', { status: 200, body: HOTEL_PAGE }],
  ['unreachable', { status: 200, body: { loggedIn: false } }],
  ['unreachable', { status: 401, body: HOTEL_PAGE }],
  ['unreachable', refusal(401, 'hotel_login_required')],
  ['unreachable', { status: 404, body: HOTEL_PAGE }],
])('calls it %s, and stays signed in, on %j', async (kind, reply) => {
  const { api, onSignedOut } = apiAnswering(() => reply)
  const failure = await api.get('/points', balanceSchema).catch((error: unknown) => error)
  expect(failure).toMatchObject({ kind })
  expect(troubleOf(failure)).toBe(kind === 'unreachable' ? 'connection' : 'service')
  expect(api.tooOld.getState()).toBe(kind === 'tooOld')
  expect(onSignedOut).not.toHaveBeenCalled()
})

it('does not take a hotel page for an empty reply', async () => {
  const replies = [{ status: 200, body: HOTEL_PAGE }, { status: 204, body: '' }]
  const { api } = apiAnswering(() => replies.shift()!)
  await expect(api.delete('/me', z.undefined())).rejects.toMatchObject({ kind: 'unreachable' })
  await expect(api.delete('/me', z.undefined())).resolves.toBeUndefined()
})

it('signs out on the service\'s own 401, unless another account has signed in since', async () => {
  let token = 'old'
  const { api, onSignedOut } = apiAnswering(() => {
    token = 'new'
    return refusal(401, 'moved_to_new_phone')
  }, () => token)
  await expect(api.get('/me', balanceSchema)).rejects.toMatchObject({ kind: 'signedOut' })
  expect(onSignedOut).not.toHaveBeenCalled()
  await api.get('/me', balanceSchema).catch(() => {})
  expect(onSignedOut).toHaveBeenCalledExactlyOnceWith('moved_to_new_phone')
})

it('signs out for a reason that it does not know, when the API gave it', async () => {
  const { api, onSignedOut } = apiAnswering(() => sentAt(NOON, refusal(401, 'moved_out_of_town')))
  await expect(api.get('/me', balanceSchema)).rejects.toMatchObject({ kind: 'signedOut' })
  expect(onSignedOut).toHaveBeenCalledExactlyOnceWith('signed_out')
})

it('keeps the token and the body out of a failure', async () => {
  const { api, adapter } = apiAnswering(() => refusal(500, 'unused'))
  adapter.mockImplementation(config => Promise.reject(Object.assign(new Error('timeout'), { config })))
  const failure = await api.post('/sync', balanceSchema, { weight: 65.5 }).catch((error: unknown) => error)
  expect({ ...failure as object }).toEqual({ name: 'ApiFailure', kind: 'unreachable', code: 'unreachable' })
  expect(failure).not.toHaveProperty('cause')
})
