import type { Feature } from '../src/context'
import { Buffer } from 'node:buffer'
import { API_PREFIX } from '@health-points/rules/api/common'
import { MINUTE_MS } from '@health-points/rules/days'
import { PHOTO_BODY_LIMIT } from '@health-points/rules/photos'
import { beforeAll, expect, it, onTestFinished } from 'vitest'
import { z } from 'zod'
import { FEATURES } from '../src/features'
import { LARGE_BODIES_PER_MINUTE } from '../src/http/body-room'
import { registeredPhone } from './support/phone'
import { serviceForFile } from './support/service-for-file'
import { beginPost } from './support/slow-post'

/** Each lets one upload that asked to be held finish. */
const held: (() => void)[] = []
const uploads: Feature = {
  routes: api => api.post('/uploads', {
    config: { caller: 'resident' },
    bodyLimit: PHOTO_BODY_LIMIT,
    schema: { body: z.object({ hold: z.boolean() }) },
  }, async ({ body }) => {
    if (body.hold)
      await new Promise<void>(resolve => held.push(resolve))
    return {}
  }),
}
const downloads: Feature = {
  routes: api => api.get('/uploads', { config: { caller: 'resident' } }, async () => Buffer.alloc(15_000_000)),
}

const city = serviceForFile({ features: [...FEATURES, uploads, downloads] })
let url: string
beforeAll(async () => {
  const origin = await city.service.app.listen({ host: '127.0.0.1', port: 0 })
  url = `${origin}${API_PREFIX}/uploads`
})

function bodyOf(megabytes: number, hold = false) {
  return JSON.stringify({ hold, photo: 'A'.repeat(megabytes * 1024 * 1024) })
}

async function begin(token: string | undefined, sent: string, length?: number) {
  const post = beginPost(url, { token, length })
  onTestFinished(post.hangUp)
  await post.send(sent)
  return post
}

async function upload(token: string | undefined, body: string) {
  return (await begin(token, body, body.length)).status
}

async function newToken() {
  return (await registeredPhone(city)).token
}

it('gives idle uploads no room, and lets them finish later', async () => {
  const body = bodyOf(13)
  const idle = [await begin(await newToken(), '{', body.length), await begin(await newToken(), '{', body.length)]
  expect(await upload(await newToken(), body)).toBe(200)
  for (const post of idle) {
    await post.send(body.slice(1))
    expect(await post.status).toBe(200)
  }
})

it('turns away an upload that has stalled, of stated length or not, to make room for one that moves', async () => {
  const body = bodyOf(13)
  const first = await begin(await newToken(), body.slice(0, -1))
  await begin(await newToken(), body.slice(0, -1), body.length)
  expect([await upload(await newToken(), body), await first.status]).toEqual([200, 429])
})

it('lets a resident\'s second try take the place of their own stalled one', async () => {
  const [token, body] = [await newToken(), bodyOf(13)]
  const stalled = await begin(token, body.slice(0, -1), body.length)
  expect([await upload(token, body), await stalled.status]).toEqual([200, 429])
})

it('counts an upload against its sender until it has been dealt with, although they hang up', async () => {
  const [token, body] = [await newToken(), bodyOf(13, true)]
  const abandoned = await begin(token, body, body.length)
  await expect.poll(() => held, { timeout: 20_000 }).toHaveLength(1)
  abandoned.hangUp()
  expect([await upload(token, bodyOf(13)), await upload(await newToken(), bodyOf(13))]).toEqual([429, 200])
  held.pop()!()
  expect(await upload(token, bodyOf(13))).toBe(200)
})

it('leaves room for the largest photo beside one caller who presses with and without their token', async () => {
  const token = await newToken()
  const pressing: ReturnType<typeof beginPost>[] = []
  for (const address of [url, url.replace('/uploads', '/register')]) {
    for (let count = 0; count < 19; count++) {
      const post = beginPost(address, { token })
      onTestFinished(post.hangUp)
      pressing.push(post)
    }
  }
  const body = bodyOf(13)
  const neighbour = await begin(await newToken(), body.slice(0, -1), body.length)
  await Promise.all(pressing.map(post => post.send(','.repeat(17_500))))
  expect(await Promise.race([neighbour, ...pressing].map(post => post.status))).toBe(429)
  await neighbour.send(body.slice(-1))
  expect(await neighbour.status).toBe(200)
})

it('refuses millions of empty values before parsing them', async () => {
  expect(await upload(await newToken(), `{"hold":false,"photo":[${'{},'.repeat(4_000_000)}{}]}`)).toBe(413)
})

it('limits one resident\'s large bodies in a minute, and goes on taking their small ones', async () => {
  const [token, body] = [await newToken(), bodyOf(1.5)]
  for (let sent = 0; sent < LARGE_BODIES_PER_MINUTE; sent++)
    expect(await upload(token, body)).toBe(200)
  expect([await upload(token, body), await upload(token, bodyOf(0.5))]).toEqual([429, 200])
  city.nowMs += MINUTE_MS
  expect(await upload(token, body)).toBe(200)
})

it('hangs up on a resident\'s oldest unread reply when they ask for more, and on nobody else\'s', async () => {
  const ask = (token?: string) => fetch(url, { headers: { authorization: `Bearer ${token}` } })
  const token = await newToken()
  const replies = [await ask(await newToken()), await ask(token), await ask(token)]
  const reads = await Promise.allSettled(replies.map(reply => reply.arrayBuffer()))
  expect(reads.map(read => read.status)).toEqual(['fulfilled', 'rejected', 'fulfilled'])
})
