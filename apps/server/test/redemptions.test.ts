import type { TestPhone } from './support/phone'
import { randomUUID } from 'node:crypto'
import { and, eq } from 'drizzle-orm'
import { describe, expect, it } from 'vitest'
import { payOnce } from '../src/features/ledger/ledger'
import { ledger } from '../src/features/ledger/tables'
import { redemptions } from '../src/features/redemptions/tables'
import { residents } from '../src/features/residents/tables'
import { ledgerLines } from './support/entries'
import { registeredPhone } from './support/phone'
import { serviceForFile } from './support/service-for-file'
import { OPERATOR_KEY } from './support/test-service'

const city = serviceForFile()

async function phoneWith(points: number) {
  const phone = await registeredPhone(city)
  await phone.grant(points)
  return phone
}

function redeem(phone: TestPhone, points: number, requestId = randomUUID()) {
  return phone.call('POST', '/redemptions', { requestId, points })
}

function claim(linkCode: string, requestId = 'order-1', token = OPERATOR_KEY) {
  return city.call('POST', '/operator/claims', { token, body: { linkCode, requestId } })
}

describe('redeeming', () => {
  it('of 250 points refuses 300 and odd amounts, and leaves 50 after 200', async () => {
    const phone = await phoneWith(250)
    for (const points of [300, 150, 0, -100, 100.5, 1e300])
      expect(await redeem(phone, points)).toMatchObject({ status: 422, body: { error: { field: 'points' } } })
    const { status, body } = await redeem(phone, 200)
    expect([status, await phone.balance()]).toEqual([201, 50])
    expect(body).toEqual({ linkCode: expect.stringMatching(/^[A-Z][2-9A-Z]{11}$/), points: 200, expiresAt: `${city.day(7)}T01:00:00.000Z` })
    expect(await phone.ok('GET', '/redemptions')).toEqual({ redemptions: [body] })
  })

  it('gives retries the first code, and refuses the same id for another amount', async () => {
    const [phone, requestId] = [await phoneWith(500), randomUUID()]
    const replies = await Promise.all(Array.from({ length: 5 }, () => redeem(phone, 100, requestId)))
    expect(new Set(replies.map(reply => reply.body.linkCode)).size).toBe(1)
    expect((await redeem(phone, 200, requestId)).body.error.code).toBe('request_used')
    expect(await phone.balance()).toBe(400)
  })

  it('never overdraws', async () => {
    const phone = await phoneWith(300)
    const replies = await Promise.all(Array.from({ length: 10 }, () => redeem(phone, 100)))
    expect([replies.filter(reply => reply.status === 201).length, await phone.balance()]).toEqual([3, 0])
  })
})

describe('expiry', () => {
  it('returns the points once after 168 hours, by a sync or by the job', async () => {
    const [bySync, byJob] = [await phoneWith(100), await phoneWith(100)]
    await Promise.all([redeem(bySync, 100), redeem(byJob, 100)])
    city.goTo(7)
    city.nowMs -= 1
    await city.runDueJobs()
    expect(await bySync.balance()).toBe(0)
    city.nowMs += 1
    expect(await bySync.balance()).toBe(100)
    await city.runDueJobs()
    for (const phone of [bySync, byJob]) {
      expect(await ledgerLines(phone)).toEqual([`${city.day()} transfer 100`, `${city.day(-7)} transfer -100`, `${city.day(-7)} event 100`])
      expect(await phone.ok('GET', '/redemptions')).toEqual({ redemptions: [] })
    }
  })

  it('leaves a deleted account\'s codes claimable, and then returns nothing', async () => {
    const phone = await phoneWith(800)
    const [{ body }, { body: left }] = [await redeem(phone, 100), await redeem(phone, 700)]
    await city.db.update(residents).set({ deletedAt: new Date(city.nowMs) }).where(eq(residents.id, phone.id))
    expect((await claim(body.linkCode)).status).toBe(200)
    city.goTo(7)
    await city.runDueJobs()
    expect(await city.db.select().from(redemptions).where(eq(redemptions.linkCode, left.linkCode))).toMatchObject([{ status: 'expired' }])
    expect(await city.db.$count(ledger, and(eq(ledger.reason, 'transfer'), eq(ledger.amount, 700)))).toBe(0)
  })
})

describe('the operator\'s claim', () => {
  it('answers a retry as before, even after the expiry, and refuses a second use', async () => {
    const phone = await phoneWith(100)
    const { linkCode } = (await redeem(phone, 100)).body
    const first = await claim(linkCode.toLowerCase())
    expect(first).toMatchObject({ status: 200, body: { linkCode, points: 100 } })
    city.goTo(8)
    await city.runDueJobs()
    expect((await claim(linkCode)).body).toEqual(first.body)
    expect((await claim(linkCode, 'order-2')).body.error.code).toBe('link_code_claimed')
    expect(await phone.balance()).toBe(0)
  })

  it('refuses an unknown code, an expired one and another key', async () => {
    const phone = await phoneWith(100)
    const { linkCode } = (await redeem(phone, 100)).body
    expect((await claim('ZZZZZZZZZZZZ')).body.error.code).toBe('unknown_link_code')
    expect((await claim(linkCode, 'order-1', phone.token)).status).toBe(401)
    city.goTo(7)
    expect((await claim(linkCode)).body.error.code).toBe('link_code_expired')
  })

  it('is off while no key is set', async () => {
    city.context.operatorKey = undefined
    const replies = [await claim('ZZZZZZZZZZZZ', 'order-1', ''), await claim('ZZZZZZZZZZZZ', 'order-1', 'undefined')]
    city.context.operatorKey = OPERATOR_KEY
    expect(replies.map(reply => reply.status)).toEqual([401, 401])
  })
})

it('pays for an item once, on whatever day and however many ask at once', async () => {
  const phone = await registeredPhone(city)
  const pay = (offset: number) => city.db.transaction(tx => payOnce(tx, { residentId: phone.id, reason: 'survey', refId: 'one', day: city.day(offset), amount: 30 }))
  expect((await Promise.all([0, -1, -2, -3].map(pay))).sort()).toEqual([0, 0, 0, 30])
  expect(await phone.balance()).toBe(30)
})
