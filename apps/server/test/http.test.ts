import type { Api } from '../src/context'
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { sql } from 'drizzle-orm'
import fastify from 'fastify'
import { afterAll, describe, expect, it } from 'vitest'
import { guardRoutes } from '../src/http/callers'
import { CALLS_PER_TOKEN } from '../src/http/limits'
import { weighing } from './support/entries'
import { registeredPhone } from './support/phone'
import { serviceForFile } from './support/service-for-file'

const folder = mkdtempSync(join(tmpdir(), 'health-points-pages-'))
writeFileSync(join(folder, 'index.html'), '<p>page</p>')
afterAll(() => rmSync(folder, { recursive: true }))

const city = serviceForFile({ pages: { console: folder, app: folder } })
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
    expect(await phone.call('POST', '/sync', body, headers)).toMatchObject({ status, body: { error: { message: expect.stringContaining('。') } } })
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
  expect(await phone.call('POST', '/sync', {})).toMatchObject({ status: 429, headers: { 'retry-after': expect.any(String) }, body: { error: { code: 'too_fast' } } })
  expect((await city.call('GET', '/me', { token: neighbour.token, address: phone.address })).status).toBe(200)
  city.nowMs += 60_000
  expect((await phone.call('GET', '/me')).status).toBe(200)
})

it('fails only the sync that the database rejects, and logs neither its values nor its token', async () => {
  const [phone, neighbour] = [await registeredPhone(city), await registeredPhone(city)]
  await Promise.all([phone.sync(), neighbour.sync()])
  await city.db.execute(sql`alter table vitals add constraint broken check (value1 <> 123.4)`)
  const [failed, saved] = await Promise.allSettled([phone.sync({ vitals: [weighing(phone, 0, { value1: 123.4 })] }), neighbour.walk(-1, 4000)])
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
  expect(paths['/api/v1/sync'].post.requestBody.content['application/json'].schema.properties.steps.items.required).toEqual(['date', 'steps', 'source', 'readAt'])
})

it('serves the page at an app\'s own addresses, but not for a missing file or API call', async () => {
  const urls = ['/', '/records', '/admin/', '/admin/events/1', '/admin', '/missing.js', '/api/v1/missing']
  const replies = await Promise.all(urls.map(url => city.service.app.inject(url)))
  expect(replies.map(reply => reply.body === '<p>page</p>' || reply.statusCode)).toEqual([true, true, true, true, 302, 404, 404])
  expect(replies[3]!.headers['content-security-policy']).toContain('default-src \'self\'')
})
