import type { Caller } from '../support/api'
import type { Query } from './setting'
import { Buffer } from 'node:buffer'
import { randomUUID } from 'node:crypto'
import { API_PREFIX } from '@health-points/rules/api/common'
import { addDays, DAY_MS, dayOf, HOUR_MS } from '@health-points/rules/days'
import { MAX_PHOTO_BYTES } from '@health-points/rules/photos'
import sharp from 'sharp'
import { expect } from 'vitest'
import { beginPost } from '../../apps/server/test/support/slow-post'
import { registerByApi } from '../support/api'
import { SHORT } from './setting'

/** The service under test. */
export interface Target {
  /** Through nginx. */
  url: string
  /** Past nginx, which holds back some of what the service must withstand by itself. */
  directUrl: string
  officer: Caller
  query: Query
  now: () => number
}

const PIECE = 256 * 1024

function times<Item>(count: number, make: (index: number) => Item) {
  return Array.from({ length: count }, (_, index) => make(index))
}

function weighing(atMs: number) {
  return { id: randomUUID(), type: 'weight', value1: 60, measuredAt: new Date(atMs), updatedAt: new Date(atMs) }
}

function checkup(nowMs: number, photo?: Buffer) {
  return { requestId: randomUUID(), date: dayOf(nowMs), venue: '保健センター', photo: photo?.toString('base64') }
}

/** Sends the start of a body, in pieces that leave this process free to time the crowd's syncs. */
async function post(url: string, token: string | undefined, body: Buffer, upTo = body.length) {
  const call = beginPost(url, { token, length: body.length, localAddress: '127.0.0.2' })
  for (let at = 0; at < upTo; at += PIECE) {
    if (await call.send(body.subarray(at, Math.min(at + PIECE, upTo))))
      break
  }
  return call
}

async function statusOf(url: string, token: string | undefined, body: Buffer) {
  const call = await post(url, token, body)
  return call.status.finally(call.hangUp)
}

/** Made ahead of the run, since making them takes seconds. */
export async function heavyBodies(nowMs: number) {
  const json = (value: unknown) => Buffer.from(JSON.stringify(value))
  const picture = (width: number, height: number) =>
    sharp({ create: { width, height, channels: 4, background: 'red' } })
  const padded = (file: Buffer, bytes: number) => json(checkup(nowMs, Buffer.concat([file], bytes)))
  const heaviestAllowed = await Promise.all([
    picture(3600, 3600).toColourspace('rgb16').png({ progressive: true, compressionLevel: 1 }).toBuffer(),
    picture(8000, 8000).jpeg({ optimiseCoding: false }).toBuffer(),
  ])
  return {
    heaviestPhotos: heaviestAllowed.map(file => padded(file, MAX_PHOTO_BYTES)),
    usualPhoto: padded(await picture(3024, 4032).jpeg().toBuffer(), 2_000_000),
    emptyValues: Buffer.from(`{"steps":[${'{},'.repeat(680_000)}{}]}`),
    moreEmptyValues: Buffer.from(`{"photo":[${'{},'.repeat(4_500_000)}{}]}`),
  }
}

export interface Round extends Target {
  bodies: Awaited<ReturnType<typeof heavyBodies>>
  number: number
}

/** Every other round goes past nginx. */
function addressOf({ url, directUrl, number }: Round, path: string) {
  return (number % 2 ? url : directUrl) + API_PREFIX + path
}

/** Sends full syncs of one kind of item, and returns how many items were not refused. */
async function countKept({ url }: Target, kind: string, count: number, make: (index: number) => object) {
  const phone = await registerByApi(url)
  let kept = 0
  for (let sent = 0; sent < count; sent += 500) {
    const { refused } = await phone.ok('POST', '/sync', { [kind]: times(500, index => make(sent + index)) })
    kept += 500 - refused.length
  }
  return kept
}

async function fillOneDay(target: Target) {
  const atMs = target.now()
  expect(await countKept(target, 'vitals', SHORT ? 1000 : 100_000, () => weighing(atMs))).toBe(50)
}

/** A day that was filled before there was a limit. */
async function syncOnOverfullDay({ directUrl, query, now }: Target) {
  const phone = await registerByApi(directUrl)
  const { id } = await phone.ok('GET', '/me')
  await query(`
    insert into vitals (resident_id, id, type, value1, measured_at, created_at, updated_at, counted_on)
    select '${id}', gen_random_uuid(), 'weight', 60, at, at, at, '${dayOf(now())}'
    from generate_series(1, 100000), to_timestamp(${now() / 1000}) as at`)
  const replies = await Promise.all(times(100, () => phone.ok('POST', '/sync', { vitals: [weighing(now())] })))
  expect(new Set(replies.map(reply => reply.refused[0]?.code))).toEqual(new Set(['too_many_readings']))
  expect(await query(`select count(*)::int from vitals where resident_id = '${id}'`)).toEqual([{ count: 100_000 }])
}

async function pileUpRecords(target: Target) {
  const at = new Date(target.now())
  const longAgoMs = target.now() - 100 * DAY_MS
  const date = (index: number) => addDays(dayOf(longAgoMs), -index)
  const total = (index: number) => ({ date: date(index), steps: 5000, source: 'sensor', readAt: at })
  const meal = (index: number) => {
    const slot = ['breakfast', 'lunch', 'dinner'][index % 3]
    return { id: randomUUID(), date: date(Math.floor(index / 3)), slot, eaten: true, updatedAt: at }
  }
  const marker = () => ({ id: randomUUID(), deleted: true, updatedAt: at })
  expect(await countKept(target, 'steps', 5500, total)).toBe(5000)
  expect(await countKept(target, 'vitals', 10_500, marker)).toBe(10_000)
  if (SHORT)
    return
  expect(await countKept(target, 'meals', 15_500, meal)).toBe(15_000)
  expect(await countKept(target, 'vitals', 50_500, index => weighing(longAgoMs - index * HOUR_MS))).toBe(50_000)
}

async function pileUpCheckups({ url, officer, now }: Target) {
  const phone = await registerByApi(url)
  for (let count = 0; count < 100; count++) {
    const { id } = await phone.ok('POST', '/checkups', checkup(now()))
    await officer.ok('POST', `/admin/checkups/${id}/decision`, { status: 'rejected', reason: '読めません' })
  }
  expect((await phone.call('POST', '/checkups', checkup(now()))).status).toBe(422)
}

async function respellBearer({ url }: Target) {
  const { token } = await registerByApi(url)
  const minutesServed: string[] = []
  let reply: Response
  do {
    const authorization = `${minutesServed.length % 2 ? 'bearer' : 'Bearer'} ${token}`
    reply = await fetch(`${url}${API_PREFIX}/me`, { headers: { authorization } })
    await reply.text()
  } while (reply.ok && minutesServed.push(reply.headers.get('service-time')!.slice(0, 16)) <= 1200)
  const inLastMinute = minutesServed.filter(minute => minute === minutesServed.at(-1))
  // One call may be counted in a minute and answered in the next.
  expect([reply.status, inLastMinute.length]).toEqual([429, expect.toBeOneOf([600, 601])])
}

/** With no TRUST_PROXY set. */
async function lockOutOneAddress({ url }: Target) {
  const body = JSON.stringify({ name: 'nobody', password: 'wrong' })
  async function guessFrom(localAddress: string) {
    const call = beginPost(`${url}${API_PREFIX}/admin/sign-in`, { length: body.length, localAddress })
    await call.send(body)
    return call.status.finally(call.hangUp)
  }
  for (let count = 0; count < 10; count++)
    await guessFrom('127.0.0.3')
  expect([await guessFrom('127.0.0.3'), await guessFrom('127.0.0.4')]).toEqual([429, 422])
}

async function pileMarksOnNickname({ url }: Target) {
  const nickname = `a${'\u0301\u0316'.repeat(155)}`
  await expect(registerByApi(url, { nickname })).rejects.toThrow('unusable_character')
  await expect((await registerByApi(url)).ok('PATCH', '/me', { nickname })).rejects.toThrow('unusable_character')
}

async function floodWithoutAccount(round: Round) {
  const send = () => statusOf(addressOf(round, '/sync'), randomUUID(), round.bodies.emptyValues)
  expect(new Set(await Promise.all(times(20, send)))).toEqual(new Set([401]))
}

async function floodWithEmptyValues(round: Round) {
  const { token } = await registerByApi(round.url)
  const statuses = await Promise.all([
    ...times(5, () => statusOf(addressOf(round, '/sync'), token, round.bodies.emptyValues)),
    statusOf(addressOf(round, '/checkups'), token, round.bodies.moreEmptyValues),
  ])
  expect(statuses.filter(status => status !== 413 && status !== 429)).toEqual([])
}

/** Two uploads idle, two stall just short of their end, and four are abandoned, while a neighbour submits a checkup. */
async function hogUploads(round: Round) {
  const address = addressOf(round, '/checkups')
  const { heaviestPhotos, usualPhoto } = round.bodies
  const body = heaviestPhotos[Math.floor(round.number / 2) % 2]
  const newToken = async () => (await registerByApi(round.url)).token
  const begin = async (upTo: number) => post(address, await newToken(), body, upTo)

  const unfinished = [await begin(1), await begin(1), await begin(body.length - 1), await begin(body.length - 1)]
  const quitter = await registerByApi(round.url)
  for (const upTo of [body.length >> 1, body.length, body.length, body.length])
    (await post(address, quitter.token, body, upTo)).hangUp()
  expect(await statusOf(address, await newToken(), usualPhoto)).toBe(201)
  unfinished.forEach(call => call.hangUp())
  expect(await statusOf(address, await newToken(), body)).toBe(201)
}

/** Each runs once, to its limit. */
export const LASTING_ABUSES = [
  fillOneDay,
  syncOnOverfullDay,
  pileUpRecords,
  pileUpCheckups,
  respellBearer,
  lockOutOneAddress,
]

/** Each runs in rounds, for as long as the run lasts. */
export const REPEATED_ABUSES = [pileMarksOnNickname, floodWithoutAccount, floodWithEmptyValues, hogUploads]
