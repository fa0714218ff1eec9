import type { Query } from './setting'
import { API_PREFIX } from '@health-points/rules/api/common'
import { instantAt } from '@health-points/rules/days'
import sharp from 'sharp'
import { expect, it } from 'vitest'
import { Caller } from '../support/api'
import { makeEveryWrite } from './every-write'
import { startNginx } from './nginx'
import { addOfficer, emptyDatabase, lacksPrograms, launch, SHORT } from './setting'
import { BAD_PARAMETERS, brokenImages, spoiled } from './spoil'

const START = instantAt('2028-06-30', '09:00')
const ANY_ID = '3f2c1a9e-1111-4111-8111-111111111111'
const UUID = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/
/** Counters, lock marks and derived tables, which change by themselves or with any call. */
const BOOKKEEPING = /^(?:wrong_guesses|job_runs|ranking|monthly_figures)/
/** Valid values for the parameters that some route requires. */
const REQUIRED_PARAMETERS = { from: '2028-06-01', to: '2028-06-30', kind: 'group' }

async function contentsOf(query: Query) {
  const tables = await query(`select tablename as name from pg_tables where schemaname = 'public'`)
  const digests = tables.filter(({ name }) => !BOOKKEEPING.test(name)).map(({ name }) => {
    const row = name === 'residents' ? `to_jsonb(t) - 'revision' - 'token_salt'` : 'to_jsonb(t)'
    return `(select md5(string_agg((${row})::text, '' order by t::text)) from ${name} t) as ${name}`
  })
  return query(`select ${digests}`)
}

/** A sync answers 200, and lists the items that it refused. */
function isRefusal({ status, text }) {
  return status === 200 ? JSON.parse(text).refused?.length : status < 500 && text && JSON.parse(text).error?.message
}

function withParameter(path: string, { name, in: place }, value: string) {
  if (place === 'path')
    return path.replace(`{${name}}`, value)
  const others = new URLSearchParams(REQUIRED_PARAMETERS)
  others.delete(name)
  return `${path.replace('{id}', ANY_ID)}?${others}&${name}=${value}`
}

/** nginx itself refuses a NUL in a path with 400, and a search for odd text simply finds nobody. */
function rightStatuses({ name, in: place }) {
  return [404, 422, ...place === 'path' ? [400] : [], ...name === 'search' ? [200] : []]
}

it.skipIf(lacksPrograms())('answers bad input on every route with no 5xx and no change to the data', async () => {
  const { query, env } = await emptyDatabase()
  const signIn = await addOfficer(env)
  let aheadMs = START - Date.now()
  const service = launch({ args: ['serve', '--port', '0'], env, aheadMs })
  const url = await startNginx(await service.listening)
  const noise = { type: 'gaussian', mean: 128, sigma: 30 } as const
  const picture = sharp({ create: { width: 400, height: 300, channels: 3, noise, background: 'white' } })
  const jpeg = await picture.jpeg().toBuffer()
  const tried = new Set<string>()
  const faults: string[] = []
  let calls = 0

  /** Waits out the rate limits, for as long as they say, so that every input reaches its route. */
  async function raw(token, method, path, body?) {
    calls++
    const headers = {
      ...(body && { 'content-type': 'application/json' }),
      ...(token && { authorization: `Bearer ${token}` }),
    }
    const reply = await fetch(url + API_PREFIX + path, { method, headers, body })
    const text = await reply.text()
    if (reply.status !== 429)
      return { status: reply.status, text }
    await service.setClockAhead(aheadMs += Number(reply.headers.get('retry-after')) * 1000)
    return raw(token, method, path, body)
  }

  async function refuseSpoiled(token, method, path, body) {
    const before = await contentsOf(query)
    const photos = body.photo ? brokenImages(jpeg) : []
    const withBrokenImages = photos.map(photo => ['with a broken image', JSON.stringify({ ...body, photo })])
    for (const [how, text] of [...spoiled(body, SHORT ? 1 : 25), ...withBrokenImages]) {
      const reply = await raw(token, method, path, text)
      if (!isRefusal(reply))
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
  }, { signIn, at: new Date(START).toISOString(), photo: jpeg.toString('base64') })

  async function refuseBadParameters(method, path, { parameters = [], requestBody, tags: [caller] }) {
    if (requestBody && !tried.has(`${method} ${path}`))
      faults.push(`${method} ${path} is missing from makeEveryWrite`)
    for (const parameter of parameters) {
      for (const spoiledPath of BAD_PARAMETERS.map(value => withParameter(path, parameter, value))) {
        const { status } = await raw(tokens[caller], method, spoiledPath)
        if (!rightStatuses(parameter).includes(status))
          faults.push(`${method} ${spoiledPath.slice(0, 120)}: ${status}`)
      }
    }
  }

  const before = await contentsOf(query)
  const { paths } = await new Caller(url).ok('GET', '/openapi.json')
  for (const [path, operations] of Object.entries(paths)) {
    for (const [verb, operation] of Object.entries(operations))
      await refuseBadParameters(verb.toUpperCase(), path.slice(API_PREFIX.length), operation)
  }
  expect(faults).toEqual([])
  expect(await contentsOf(query)).toEqual(before)
  console.warn(`${calls} calls to ${Object.keys(paths).length} paths`)
})
