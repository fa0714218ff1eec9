import type { AxiosAdapter } from 'axios'
import { expect, it, vi } from 'vitest'
import { z } from 'zod'
import { createApi } from '../../src/lib/http'
import { HOTEL_PAGE, refusal } from './support/scripted-phone'

const balanceSchema = z.object({ balance: z.number() })

function apiAnswering(answer: () => { status: number, body: unknown }, token = () => 'secret') {
  const onSignedOut = vi.fn(async () => {})
  const adapter = vi.fn<AxiosAdapter>(async (config) => {
    const { status, body } = answer()
    return { status, data: body, statusText: '', headers: {}, config }
  })
  return { adapter, onSignedOut, api: createApi({ origin: 'https://city.example', token, language: () => 'ja', onSignedOut, adapter }) }
}

it('sends the token and the language, and waits 10 seconds', async () => {
  const { api, adapter } = apiAnswering(() => ({ status: 200, body: '{"balance":3}' }))
  expect(await api.get('/points', balanceSchema)).toEqual({ balance: 3 })
  expect(adapter.mock.lastCall?.[0]).toMatchObject({ baseURL: 'https://city.example/api/v1', timeout: 10_000, headers: { 'Authorization': 'Bearer secret', 'Accept-Language': 'ja' } })
})

it.each([
  ['refused', refusal(422, 'out_of_range')],
  ['refused', refusal(403, 'unsupported_device')],
  ['busy', refusal(408, 'timeout')],
  ['busy', refusal(429, 'too_fast')],
  ['busy', refusal(503, 'unavailable')],
  ['unreachable', { status: 200, body: HOTEL_PAGE }],
  ['unreachable', { status: 200, body: { loggedIn: false } }],
  ['unreachable', { status: 401, body: HOTEL_PAGE }],
  ['unreachable', refusal(401, 'hotel_login_required')],
  ['unreachable', { status: 404, body: HOTEL_PAGE }],
])('calls it %s, and stays signed in, on %j', async (kind, reply) => {
  const { api, onSignedOut } = apiAnswering(() => reply)
  await expect(api.get('/points', balanceSchema)).rejects.toMatchObject({ kind })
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

it('keeps the token and the body out of a failure', async () => {
  const { api, adapter } = apiAnswering(() => refusal(500, 'unused'))
  adapter.mockImplementation(config => Promise.reject(Object.assign(new Error('timeout'), { config })))
  const failure = await api.post('/sync', balanceSchema, { weight: 65.5 }).catch((error: unknown) => error)
  expect({ ...failure as object }).toEqual({ name: 'ApiFailure', kind: 'unreachable', code: 'unreachable', field: undefined })
  expect(failure).not.toHaveProperty('cause')
})
