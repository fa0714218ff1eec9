import { randomUUID } from 'node:crypto'
import { TRANSFER_CODE_LIFE_MS } from '@health-points/rules/api/transfer'
import { groupCode } from '@health-points/rules/codes'
import { describe, expect, it } from 'vitest'
import { MAX_WRONG_TRANSFER_CODES } from '../src/features/transfer'
import { transferCodes } from '../src/features/transfer/tables'
import { registeredPhone, TABLET, TestPhone } from './support/phone'
import { outcomeOf } from './support/programmes'
import { serviceForFile } from './support/service-for-file'
import { claim, transferCodeOf } from './support/transfer'

const UNUSABLE = 'unusable_transfer_code'
const WRONG_CODE = 'ZZZZZZZZZZZZ'
// These races bite on PostgreSQL only, and can be missed once.
const ROUNDS = { repeats: 4 }

const city = serviceForFile()

async function moving() {
  const old = await registeredPhone(city)
  return { old, fresh: new TestPhone(city), code: await transferCodeOf(old) }
}

const seenBy = async (phone: TestPhone) => outcomeOf(await phone.call('GET', '/me'))

describe('a transfer code', () => {
  it('moves the account once, however it is typed, and tells the old phone why', async () => {
    const { old, fresh, code } = await moving()
    await old.grant(30)
    const typed = groupCode(code).toLowerCase().replace(/\w/g, letter => String.fromCharCode(letter.charCodeAt(0) + 0xFEE0))
    expect((await claim(fresh, typed)).body.user).toMatchObject({ id: old.id, nickname: 'うめ' })
    expect(await fresh.balance()).toBe(30)
    expect(await old.call('POST', '/transfer-codes')).toMatchObject({ status: 401, body: { error: { code: 'moved_to_new_phone' } } })
    expect(await claim(new TestPhone(city), code)).toMatchObject({ status: 422, body: { error: { code: UNUSABLE, field: 'code' } } })
  })

  it.each([[TRANSFER_CODE_LIFE_MS - 1, 200], [TRANSFER_CODE_LIFE_MS, UNUSABLE]])('after %i ms gives %s', async (elapsedMs, outcome) => {
    const { fresh, code } = await moving()
    city.nowMs += elapsedMs
    expect(outcomeOf(await claim(fresh, code))).toBe(outcome)
  })

  it.each(['POST /transfer-codes', 'DELETE /transfer-codes', 'DELETE /me'])('is void after %s', async (call) => {
    const { old, fresh, code } = await moving()
    await old.ok(...call.split(' ') as [string, string])
    expect(outcomeOf(await claim(fresh, code))).toBe(UNUSABLE)
  })

  it('is neither stored nor logged, and nor is the request that used it', async () => {
    const [{ fresh, code }, requestId] = [await moving(), randomUUID()]
    expect((await claim(fresh, code, { requestId })).status).toBe(200)
    expect(JSON.stringify([await city.db.select().from(transferCodes), city.logged])).not.toMatch(new RegExp(`${code}|${requestId}`))
  })

  it('refuses a tablet before anything else, and stays usable', async () => {
    const { old, fresh, code } = await moving()
    for (const typed of [code, WRONG_CODE, ''])
      expect(await claim(new TestPhone(city, TABLET), typed)).toMatchObject({ status: 403, body: { error: { code: 'unsupported_device' } } })
    expect(await seenBy(old)).toBe(200)
    expect((await claim(fresh, code)).status).toBe(200)
  })

  it('is refused to an address that keeps guessing, for a quarter of an hour', async () => {
    const { fresh, code } = await moving()
    const outcomes = (await Promise.all(Array.from({ length: MAX_WRONG_TRANSFER_CODES + 5 }, () => claim(fresh, WRONG_CODE)))).map(outcomeOf)
    expect(outcomes.filter(outcome => outcome === UNUSABLE)).toHaveLength(MAX_WRONG_TRANSFER_CODES)
    expect((await claim(fresh, code)).status).toBe(429)
    expect(outcomeOf(await claim(new TestPhone(city), WRONG_CODE))).toBe(UNUSABLE)
    city.nowMs += 15 * 60_000
    expect((await claim(fresh, code)).status).toBe(200)
  })
})

describe('a repeated claim', () => {
  it('gives the same token to that phone only, until the token has been used', async () => {
    const [{ fresh, code }, requestId] = [await moving(), randomUUID()]
    const replies = await Promise.all(Array.from({ length: 5 }, () => claim(fresh, code, { requestId })))
    expect(new Set(replies.map(reply => reply.body.token))).toEqual(new Set([fresh.token]))
    expect(outcomeOf(await claim(new TestPhone(city), code, { requestId }))).toBe(UNUSABLE)
    expect(outcomeOf(await claim(fresh, code))).toBe(UNUSABLE)
    expect(await seenBy(fresh)).toBe(200)
    expect(outcomeOf(await claim(fresh, code, { requestId }))).toBe(UNUSABLE)
  })

  it('recovers the account days later, even with the code mistyped', async () => {
    const [{ fresh, code }, requestId] = [await moving(), randomUUID()]
    const lost = await claim(fresh, code, { requestId })
    city.goTo(3)
    await city.runDueJobs()
    expect((await claim(fresh, WRONG_CODE, { requestId })).body.token).toBe(lost.body.token)
    expect(await seenBy(fresh)).toBe(200)
  })

  it('gives nothing once the account has moved on', async () => {
    const [{ fresh, code }, requestId, third] = [await moving(), randomUUID(), new TestPhone(city)]
    await claim(fresh, code, { requestId })
    await claim(third, await transferCodeOf(fresh))
    expect(outcomeOf(await claim(fresh, code, { requestId }))).toBe(UNUSABLE)
    expect(await seenBy(third)).toBe(200)
  })
})

describe('racing for the account', () => {
  it('lets one of several phones have a code', ROUNDS, async () => {
    const { code } = await moving()
    const rivals = Array.from({ length: 6 }, () => new TestPhone(city))
    const outcomes = (await Promise.all(rivals.map(phone => claim(phone, code)))).map(outcomeOf)
    expect(outcomes.filter(outcome => outcome !== UNUSABLE)).toEqual([200])
    expect(await seenBy(rivals[outcomes.indexOf(200)]!)).toBe(200)
  })

  it.each(['POST /transfer-codes', 'DELETE /me'])('lets either a claim or the old phone\'s %s through, never both', ROUNDS, async (call) => {
    const { old, fresh, code } = await moving()
    const replies = await Promise.all([claim(fresh, code), old.call(...call.split(' ') as [string, string])])
    expect(replies.filter(reply => reply.status < 300)).toHaveLength(1)
  })
})
