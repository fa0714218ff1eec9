import type { Api, Feature } from '../src/context'
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { sql } from 'drizzle-orm'
import fastify from 'fastify'
import { afterAll, describe, expect, it } from 'vitest'
import { FEATURES } from '../src/features'
import { guardRoutes } from '../src/http/callers'
import { CALLS_PER_TOKEN } from '../src/http/limits'
import { weighing } from './support/entries'
import { registeredPhone } from './support/phone'
import { serviceForFile } from './support/service-for-file'

const folder = mkdtempSync(join(tmpdir(), 'health-points-pages-'))
writeFileSync(join(folder, 'index.html'), '<p>page</p>')
afterAll(() => rmSync(folder, { recursive: true }))

const greeting: Feature = {
  pages: (app, { city }) => app.get('/greeting', (_request, reply) => reply.type('text/html').send(city?.name.en)),
}
const city = serviceForFile({
  pages: { console: folder, app: folder },
  features: [...FEATURES, greeting],
  city: { name: { en: 'Midori' } },
  minAppVersion: '1.10.0',
})
const JSON_TYPE = { 'content-type': 'application/json' }

describe('bad input', () => {
  it.each([
    ['broken JSON', '{"steps":', JSON_TYPE, 422],
    ['a prototype', '{"__proto__":{"a":1}}', JSON_TYPE, 422],
    ['deep nesting', '['.repeat(100_000) + ']'.repeat(100_000), JSON_TYPE, 422],
    ['another type', '<steps/>', { 'content-type': 'application/xml' }, 422],
    ['a huge body', JSON.stringify({ pad: 'x'.repeat(3_000_000) }), JSON_TYPE, 413],
  ])('refuses %s', async (_name, body, headers, status) => {
    const phone = await registeredPhone(city)
    const error = { message: expect.stringContaining('。') }
    expect(await phone.call('POST', '/sync', body, headers)).toMatchObject({ status, body: { error } })
  })

  it.each([
    ['/points?cursor=%00', 'cursor'],
    ['/history?cursor=WzEsMl0', 'cursor'],
    ['/steps?from=2028-02-30&to=2028-03-01', 'from'],
    ['/vitals?from=2028-02-02&to=2028-02-01', 'from'],
    ['/steps?from=2028-02-01', 'to'],
  ])('names the field of %s', async (path, field) => {
    const phone = await registeredPhone(city)
    expect(await phone.call('GET', path)).toMatchObject({ status: 422, body: { error: { field } } })
  })
})

it('slows one resident who calls too often, and not a neighbour at the same address', async () => {
  const [phone, neighbour] = [await registeredPhone(city), await registeredPhone(city)]
  await Promise.all(Array.from({ length: CALLS_PER_TOKEN }, () => phone.sync()))
  const slowed = { status: 429, headers: { 'retry-after': '60' }, body: { error: { code: 'too_fast' } } }
  for (const scheme of ['Bearer', 'bearer', 'BEARER'])
    expect(await phone.call('POST', '/sync', {}, { authorization: `${scheme} ${phone.token}` })).toMatchObject(slowed)
  expect((await city.call('GET', '/me', { token: neighbour.token, address: phone.address })).status).toBe(200)
  city.nowMs += 60_000
  expect((await phone.call('GET', '/me')).status).toBe(200)
})

describe('wrong guesses', () => {
  const guess = (address: string, headers = {}) =>
    city.call('POST', '/admin/sign-in', { address, headers, body: { name: 'nobody', password: 'wrong' } })
  const lockOut = (address: string, headers = {}) =>
    Promise.all(Array.from({ length: 10 }, () => guess(address, headers)))
  const from = (address: string) => ({ 'x-forwarded-for': address })

  it('lock the guesser out, and say for how long', async () => {
    await lockOut('192.0.2.1')
    expect((await guess('192.0.2.1')).body.error.message).toContain('15分後')
    city.nowMs += 14.5 * 60_000
    const { status, headers, body } = await guess('192.0.2.1', { 'accept-language': 'en' })
    expect([status, headers['retry-after'], body.error.code]).toEqual([429, '30', 'too_fast'])
    expect(body.error.message).toContain('in 1 minute.')
    city.nowMs += 30_000
    expect((await guess('192.0.2.1')).status).toBe(422)
  })

  it('are counted for each address behind a proxy on this machine', async () => {
    await lockOut('127.0.0.1', from('192.0.2.2'))
    expect((await guess('::1', from('192.0.2.3, 192.0.2.2'))).status).toBe(429)
    expect((await guess('127.0.0.1', from('192.0.2.3'))).status).toBe(422)
    expect(city.logged.join()).not.toContain('TRUST_PROXY')
  })

  it('are not escaped by a forwarded header from elsewhere, which is logged once', async () => {
    await lockOut('192.0.2.4', from('192.0.2.5'))
    expect((await guess('192.0.2.4', from('192.0.2.6'))).status).toBe(429)
    expect(city.logged.filter(line => line.includes('TRUST_PROXY'))).toEqual([expect.stringContaining('192.0.2.4')])
  })
})

it('gives its time on every reply', async () => {
  const phone = await registeredPhone(city)
  city.nowMs += 123
  const replies = await Promise.all([
    phone.call('POST', '/sync', {}),
    city.call('GET', '/me'),
    phone.call('GET', '/missing'),
    phone.call('GET', '/events/%ff'),
    phone.call('POST', '/sync', '{', JSON_TYPE),
    phone.call('GET', '/me', undefined, { 'app-version': '1.0.0' }),
  ])
  expect(replies.map(reply => reply.status)).toEqual([200, 401, 404, 422, 422, 426])
  const times = new Set(replies.map(reply => reply.headers['service-time']))
  expect([...times]).toEqual([new Date(city.nowMs).toISOString()])
})

it.each([
  ['0.99.99', 'app_too_old'],
  ['1.9.9', 'app_too_old'],
  ['1', 'app_too_old'],
  ['1.10', undefined],
  ['1.10.0', undefined],
  ['1.10.0 (57)', undefined],
  ['10.0.0', undefined],
  ['unknown', undefined],
])('answers an app of version %s with the error %s, when the oldest allowed is 1.10.0', async (version, code) => {
  const phone = await registeredPhone(city)
  const reply = await phone.call('POST', '/sync', { vitals: [weighing(phone, 0)] }, { 'app-version': version })
  expect([reply.body.error?.code, await phone.balance()]).toEqual([code, code ? 0 : 1])
})

it('fails only the sync that the database rejects, and logs neither its values nor its token', async () => {
  const [phone, neighbour] = [await registeredPhone(city), await registeredPhone(city)]
  await Promise.all([phone.sync(), neighbour.sync()])
  await city.db.execute(sql`alter table vitals add constraint broken check (value1 <> 123.4)`)
  const vitals = [weighing(phone, 0, { value1: 123.4 })]
  const [failed, saved] = await Promise.allSettled([phone.sync({ vitals }), neighbour.walk(-1, 4000)])
  expect([failed.status, saved]).toMatchObject(['rejected', { value: { balance: 1 } }])
  const log = city.logged.join('')
  expect(log).toContain('violates check constraint')
  expect(log).not.toMatch(new RegExp(`123\\.4|${phone.token}`))
})

it('does not start with a route that names no caller, or a resident\'s route among the officers\'', () => {
  const api: Api = fastify().withTypeProvider()
  guardRoutes(api, city.context, [])
  expect(() => api.get('/api/v1/open', () => '')).toThrow('does not declare its caller')
  expect(() => api.get('/api/v1/admin/open', { config: { caller: 'resident' } }, () => '')).toThrow('under /admin/')
})

it('describes every route, and the items of a sync, in OpenAPI', async () => {
  const { paths } = (await city.call('GET', '/openapi.json')).body
  const missing = city.service.routes
    .filter(({ method, url }) => method !== 'HEAD' && !url.endsWith('/openapi.json'))
    .filter(({ method, url }) => !paths[url.replace(/:(\w+)/g, '{$1}')]?.[method.toLowerCase()]?.summary)
  expect(missing).toEqual([])
  const { schema } = paths['/api/v1/sync'].post.requestBody.content['application/json']
  expect(schema.properties.steps.items.required).toEqual(['date', 'steps', 'source', 'readAt'])
})

it('serves the page at an app\'s own addresses, but not for a missing file or API call', async () => {
  const urls = ['/', '/records', '/admin/', '/admin/events/1', '/admin', '/missing.js', '/api/v1/missing']
  const replies = await Promise.all(urls.map(url => city.service.app.inject(url)))
  const outcomes = replies.map(reply => reply.body === '<p>page</p>' || reply.statusCode)
  expect(outcomes).toEqual([true, true, true, true, 302, 404, 404])
  expect(replies[3]!.headers['content-security-policy']).toContain('default-src \'self\'')
})

it('serves a feature\'s own page ahead of the app, with the same security headers', async () => {
  const { body, headers } = await city.service.app.inject('/greeting')
  expect(body).toBe('Midori')
  expect(headers['content-security-policy']).toContain('default-src \'self\'')
})
