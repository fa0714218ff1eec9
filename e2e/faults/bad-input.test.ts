import { API_PREFIX } from '@health-points/rules/api/common'
import { instantAt, MINUTE_MS } from '@health-points/rules/days'
import sharp from 'sharp'
import { expect, it } from 'vitest'
import { Caller } from '../support/api'
import { makeEveryWrite } from './every-write'
import { emptyDatabase, launch, NO_POSTGRES, SHORT } from './setting'
import { BAD_PARAMETERS, brokenImages, spoiled } from './spoil'

const START = instantAt('2028-06-30', '09:00')
const ANY_ID = '3f2c1a9e-1111-4111-8111-111111111111'
const UUID = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/
/** Counters, lock marks and derived tables, which change by themselves or with any call. */
const BOOKKEEPING = /^(?:wrong_guesses|job_runs|ranking)/

async function contentsOf(query) {
  const tables = (await query(`select tablename from pg_tables where schemaname = 'public'`)).map(row => row.tablename).filter(name => !BOOKKEEPING.test(name))
  const row = name => name === 'residents' ? `to_jsonb(t) - 'revision' - 'token_salt'` : 'to_jsonb(t)'
  return query(`select ${tables.map(name => `(select md5(string_agg((${row(name)})::text, '' order by t::text)) from ${name} t) as ${name}`)}`)
}

it.skipIf(NO_POSTGRES)('answers bad input on every route with no 5xx and no change to the data', async () => {
  const { query, env } = await emptyDatabase()
  const adding = launch({ args: ['admin', 'add', 'tester'], env })
  await adding.exited
  let aheadMs = START - Date.now()
  const service = launch({ args: ['serve', '--port', '0'], env, aheadMs })
  const url = await service.listening
  const jpeg = await sharp({ create: { width: 400, height: 300, channels: 3, noise: { type: 'gaussian', mean: 128, sigma: 30 }, background: 'white' } }).jpeg().toBuffer()
  const [tried, faults] = [new Set(), []]
  let calls = 0

  /** Waits out the rate limits, so that every input reaches its route. */
  async function raw(token, method, path, body?) {
    calls++
    const headers = { ...(body && { 'content-type': 'application/json' }), ...(token && { authorization: `Bearer ${token}` }) }
    const reply = await fetch(url + API_PREFIX + path, { method, headers, body })
    const text = await reply.text()
    if (reply.status !== 429)
      return { status: reply.status, text }
    await service.setClockAhead(aheadMs += Number(reply.headers.get('retry-after') ?? 16 * 60) * 1000 + MINUTE_MS / 60)
    return raw(token, method, path, body)
  }

  async function refuseSpoiled(token, method, path, body) {
    const before = await contentsOf(query)
    const images = body.photo ? brokenImages(jpeg).map(photo => ['with a broken image', JSON.stringify({ ...body, photo })]) : []
    for (const [how, text] of [...spoiled(body, SHORT ? 2 : 40), ...images]) {
      const reply = await raw(token, method, path, text)
      const refused = reply.status === 200 ? JSON.parse(reply.text).refused?.length : reply.status < 500 && JSON.parse(reply.text).error?.message
      if (!refused)
        faults.push(`${method} ${path} ${how}: ${reply.status}`)
    }
    expect.soft(await contentsOf(query), `${method} ${path}`).toEqual(before)
  }

  const tokens = await makeEveryWrite(async (token, route, body) => {
    const [method, path] = route.split(' ')
    tried.add(route.replace(UUID, '{id}'))
    if (body)
      await refuseSpoiled(token, method, path, body)
    const { status, text } = await raw(token, method, path, body && JSON.stringify(body))
    expect(status, `${route} ${text}`).toBeLessThan(300)
    return text && JSON.parse(text)
  }, { password: /password: +(\S+)/i.exec(adding.output)[1], at: new Date(START).toISOString(), photo: jpeg.toString('base64') })

  const before = await contentsOf(query)
  const { paths } = await new Caller(url).ok('GET', '/openapi.json')
  for (const [fullPath, operations] of Object.entries(paths)) {
    for (const [verb, { parameters = [], requestBody, tags: [caller] }] of Object.entries(operations)) {
      const [method, path] = [verb.toUpperCase(), fullPath.slice(API_PREFIX.length)]
      if (requestBody && !tried.has(`${method} ${path}`))
        faults.push(`${method} ${path} is missing from makeEveryWrite`)
      for (const [{ name, in: place }, bad] of parameters.flatMap(parameter => BAD_PARAMETERS.map(value => [parameter, value]))) {
        const others = new URLSearchParams(Object.entries({ from: '2028-06-01', to: '2028-06-30', kind: 'group' }).filter(([other]) => other !== name))
        const spoiledPath = place === 'path' ? path.replace(`{${name}}`, bad) : `${path.replace('{id}', ANY_ID)}?${others}&${name}=${bad}`
        const { status } = await raw(tokens[caller], method, spoiledPath)
        if (![404, 422].includes(status))
          faults.push(`${method} ${spoiledPath.slice(0, 120)}: ${status}`)
      }
    }
  }
  expect(faults).toEqual([])
  expect(await contentsOf(query)).toEqual(before)
  console.warn(`${calls} calls to ${Object.keys(paths).length} paths`)
})
