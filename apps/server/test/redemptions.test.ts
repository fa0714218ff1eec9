import type { TestPhone } from './support/phone'
import { randomUUID } from 'node:crypto'
import { and, eq } from 'drizzle-orm'
import { describe, expect, it } from 'vitest'
import { payOnce } from '../src/features/ledger/ledger'
import { ledger } from '../src/features/ledger/tables'
import { returnOpenCodesOf } from '../src/features/redemptions/expire'
import { redemptions } from '../src/features/redemptions/tables'
import { lockResident } from '../src/features/residents/locks'
import { residents } from '../src/features/residents/tables'
import { ledgerLines } from './support/entries'
import { claim, linkCodeFor, phoneWith, redeem } from './support/link-codes'
import { signedInOfficer } from './support/officer'
import { registeredPhone } from './support/phone'
import { outcomeOf } from './support/programmes'
import { serviceForFile } from './support/service-for-file'
import { OPERATOR_KEY } from './support/test-service'

const city = serviceForFile()

function returnOpenCodes(phone: TestPhone) {
  return city.db.transaction(async tx => returnOpenCodesOf(tx, (await lockResident(tx, phone.id))!, city.nowMs))
}

describe('redeeming', () => {
  it('of 250 points refuses 300 and odd amounts, and leaves 50 after 200', async () => {
    const phone = await phoneWith(city, 250)
    for (const points of [300, 150, 0, -100, 100.5, 1e300])
      expect(await redeem(phone, points)).toMatchObject({ status: 422, body: { error: { field: 'points' } } })
    const { status, body } = await redeem(phone, 200)
    expect([status, await phone.balance()]).toEqual([201, 50])
    expect(body).toMatchObject({ points: 200, status: 'issued', expiresAt: `${city.day(7)}T01:00:00.000Z` })
    expect(body.linkCode).toMatch(/^[A-Z][2-9A-Z]{11}$/)
    expect(await phone.ok('GET', '/redemptions')).toEqual({ redemptions: [body] })
  })

  it('gives retries the first code as it now stands, and refuses the same id for another amount', async () => {
    const [phone, requestId] = [await phoneWith(city, 500), randomUUID()]
    const replies = await Promise.all(Array.from({ length: 5 }, () => redeem(phone, 100, requestId)))
    expect(new Set(replies.map(reply => reply.body.linkCode)).size).toBe(1)
    expect(outcomeOf(await redeem(phone, 200, requestId))).toBe('request_used')
    await claim(city, replies[0].body.linkCode)
    expect((await redeem(phone, 100, requestId)).body).toMatchObject({ requestId, status: 'claimed' })
    expect(await phone.balance()).toBe(400)
  })

  it('never overdraws', async () => {
    const phone = await phoneWith(city, 300)
    const replies = await Promise.all(Array.from({ length: 10 }, () => redeem(phone, 100)))
    expect([replies.filter(reply => reply.status === 201).length, await phone.balance()]).toEqual([3, 0])
  })

  it('tells a suspended resident why they cannot', async () => {
    const phone = await phoneWith(city, 100)
    await city.db.update(residents).set({ suspended: true }).where(eq(residents.id, phone.id))
    expect(await redeem(phone, 100)).toMatchObject({ status: 403, body: { error: { code: 'account_suspended' } } })
    expect(await phone.balance()).toBe(100)
  })

  it('shows each code as waiting, received or returned, in the recent list and in the history', async () => {
    const phone = await phoneWith(city, 600)
    await linkCodeFor(phone, 100)
    city.goTo(1)
    const { claimedAt } = (await claim(city, await linkCodeFor(phone, 200))).body
    city.goTo(6)
    await linkCodeFor(phone, 300)
    const [waiting, received, returned] = [
      { points: 300, status: 'issued', claimedAt: null },
      { points: 200, status: 'claimed' },
      { points: 100, status: 'expired', claimedAt: null },
    ]
    const recent = async () => (await phone.ok('GET', '/redemptions/recent')).redemptions
    expect(await recent()).toMatchObject([waiting, { ...received, claimedAt }, returned])
    const { history } = await phone.ok('GET', '/points')
    expect(history).toMatchObject([
      { amount: -300, code: waiting },
      { amount: 100, code: returned },
      { amount: -200, code: received },
      { amount: -100, code: returned },
      { amount: 600, code: null },
    ])
    expect(new Date(history[2].code.claimedAt).toISOString()).toBe(claimedAt)
    city.goTo(29)
    expect(await recent()).toMatchObject([{ points: 300 }])
  })
})

describe('the daily ceiling', () => {
  const refusalOf = async (phone: TestPhone, points: number) => (await redeem(phone, points)).body.error

  it('lets 100,000 points through in a JST day, however many ask at once', async () => {
    city.goTo(1, '23:59')
    const phones = await Promise.all(Array.from({ length: 7 }, () => phoneWith(city, 25_000)))
    const outcomes = (await Promise.all(phones.map(phone => redeem(phone, 25_000)))).map(outcomeOf)
    const refused = phones.filter((_, index) => outcomes[index] === 'city_limit_reached')
    expect([outcomes.filter(outcome => outcome === 201).length, refused.length]).toEqual([4, 3])
    expect(await refused[0].balance()).toBe(25_000)
    city.goTo(1, '00:00')
    expect((await redeem(refused[0], 25_000)).status).toBe(201)
  })

  it('says what is left, answers a retry when nothing is, and is paused by 0', async () => {
    city.goTo(1)
    const [officer, phone, requestId] = [await signedInOfficer(city), await phoneWith(city, 2000), randomUUID()]
    await officer.ok('PUT', '/admin/ceiling', { points: 550 })
    const first = await redeem(phone, 300, requestId)
    expect((await refusalOf(phone, 300)).message).toContain('200ポイントまで')
    await linkCodeFor(phone, 200)
    expect((await refusalOf(phone, 100)).message).toContain('明日以降')
    expect((await redeem(phone, 300, requestId)).body).toEqual(first.body)
    expect(await officer.ok('PUT', '/admin/ceiling', { points: 0 })).toEqual({ points: 0, issuedToday: 500 })

    city.goTo(1)
    const paused = { code: 'city_limit_reached', message: expect.stringContaining('止めています') }
    expect(await refusalOf(phone, 100)).toEqual(paused)
    expect((await claim(city, first.body.linkCode)).status).toBe(200)
    await officer.signIn()
    await officer.ok('PUT', '/admin/ceiling', { points: 100_000 })
    await linkCodeFor(phone, 100)
    expect(await officer.ok('GET', '/admin/ceiling')).toEqual({ points: 100_000, issuedToday: 100 })
  })

  it('logs a change once, tells the second of two officers, and refuses what is no ceiling', async () => {
    const [first, second] = [await signedInOfficer(city), await signedInOfficer(city)]
    await first.ok('PUT', '/admin/ceiling', { points: 90_000 })
    const change = { points: 200_000, replaces: 90_000 }
    await Promise.all([first.ok('PUT', '/admin/ceiling', change), first.ok('PUT', '/admin/ceiling', change)])
    expect(outcomeOf(await second.call('PUT', '/admin/ceiling', { ...change, points: 0 }))).toBe('ceiling_changed')
    for (const points of [-1, 0.5, 100_000_001])
      expect((await second.call('PUT', '/admin/ceiling', { points })).body.error.field).toBe('points')
    expect((await first.ok('GET', '/admin/log')).acts.slice(0, 2)).toMatchObject([
      { kind: 'ceiling-changed', officer: first.name, before: 90_000, after: 200_000 },
      { kind: 'ceiling-changed', after: 90_000, actedAt: new Date(city.nowMs).toISOString() },
    ])
  })
})

describe('expiry', () => {
  it('returns the points once after 168 hours, by a sync or by the job', async () => {
    const [bySync, byJob] = [await phoneWith(city, 100), await phoneWith(city, 100)]
    await Promise.all([redeem(bySync, 100), redeem(byJob, 100)])
    city.goTo(7)
    city.nowMs -= 1
    await city.runDueJobs()
    expect(await bySync.balance()).toBe(0)
    city.nowMs += 1
    expect(await bySync.balance()).toBe(100)
    await city.runDueJobs()
    const lines = [`${city.day()} transfer 100`, `${city.day(-7)} transfer -100`, `${city.day(-7)} event 100`]
    for (const phone of [bySync, byJob]) {
      expect(await ledgerLines(phone)).toEqual(lines)
      expect(await phone.ok('GET', '/redemptions')).toEqual({ redemptions: [] })
    }
  })

  it('leaves a deleted account\'s codes claimable, and then returns nothing', async () => {
    const phone = await phoneWith(city, 800)
    const [used, left] = [await linkCodeFor(phone, 100), await linkCodeFor(phone, 700)]
    await phone.ok('DELETE', '/me')
    expect((await claim(city, used)).status).toBe(200)
    city.goTo(7)
    await city.runDueJobs()
    const [{ status }] = await city.db.select().from(redemptions).where(eq(redemptions.linkCode, left))
    expect(status).toBe('expired')
    expect(await city.db.$count(ledger, and(eq(ledger.reason, 'transfer'), eq(ledger.amount, 700)))).toBe(0)
  })

  it('can be brought forward to the very day of issue', async () => {
    const phone = await phoneWith(city, 300)
    await claim(city, await linkCodeFor(phone, 100))
    const open = await linkCodeFor(phone, 200)
    expect([await returnOpenCodes(phone), await returnOpenCodes(phone), await phone.balance()]).toEqual([200, 0, 200])
    expect(outcomeOf(await claim(city, open))).toBe('link_code_expired')
  })

  it('and a claim never both happen to a code', async () => {
    await Promise.all(Array.from({ length: 8 }, async () => {
      const phone = await phoneWith(city, 100)
      const linkCode = await linkCodeFor(phone, 100)
      const [returned, claimed] = await Promise.all([returnOpenCodes(phone), claim(city, linkCode)])
      expect([returned + (claimed.body.points ?? 0), await phone.balance()]).toEqual([100, returned])
    }))
  })
})

describe('the operator\'s claim', () => {
  it('answers a retry as before, even after the expiry, and refuses a second use', async () => {
    const phone = await phoneWith(city, 100)
    const linkCode = await linkCodeFor(phone, 100)
    const tries = await Promise.all([linkCode, linkCode.toLowerCase()].map(typed => claim(city, typed, 'order-1')))
    for (const reply of tries)
      expect(reply).toMatchObject({ status: 200, body: { linkCode, points: 100 } })
    city.goTo(8)
    await city.runDueJobs()
    expect((await claim(city, linkCode, 'order-1')).body).toEqual(tries[0].body)
    expect(outcomeOf(await claim(city, linkCode, 'order-2'))).toBe('link_code_claimed')
    expect(await phone.balance()).toBe(0)
  })

  it('gives one request id one code, even in a race, and leaves the others claimable', async () => {
    const phone = await phoneWith(city, 600)
    const codes = await Promise.all(Array.from({ length: 6 }, () => linkCodeFor(phone, 100)))
    const outcomes = (await Promise.all(codes.map(code => claim(city, code, 'order-3')))).map(outcomeOf)
    const refused = codes.filter((_, index) => outcomes[index] === 'request_used')
    expect([outcomes.filter(outcome => outcome === 200).length, refused.length]).toEqual([1, 5])
    for (const code of refused)
      expect((await claim(city, code)).status).toBe(200)
  })

  it('refuses an unknown code, an expired one and another key', async () => {
    const phone = await phoneWith(city, 100)
    const linkCode = await linkCodeFor(phone, 100)
    expect(outcomeOf(await claim(city, 'ZZZZZZZZZZZZ'))).toBe('unknown_link_code')
    expect((await claim(city, linkCode, 'order-4', phone.token)).status).toBe(401)
    city.goTo(7)
    expect(outcomeOf(await claim(city, linkCode))).toBe('link_code_expired')
  })

  it('is off while no key is set', async () => {
    city.context.operatorKey = undefined
    const replies = await Promise.all(['', 'undefined'].map(key => claim(city, 'ZZZZZZZZZZZZ', 'order-5', key)))
    city.context.operatorKey = OPERATOR_KEY
    expect(replies.map(reply => reply.status)).toEqual([401, 401])
  })
})

it('pays for an item once, on whatever day and however many ask at once', async () => {
  const phone = await registeredPhone(city)
  const entry = { residentId: phone.id, reason: 'survey', refId: 'one', amount: 30 } as const
  const pay = (offset: number) => city.db.transaction(tx => payOnce(tx, { ...entry, day: city.day(offset) }))
  expect((await Promise.all([0, -1, -2, -3].map(pay))).sort()).toEqual([0, 0, 0, 30])
  expect(await phone.balance()).toBe(30)
})
