import { randomUUID } from 'node:crypto'
import { TRANSFER_CODE_LIFE_MS } from '@health-points/rules/api/transfer'
import { groupCode } from '@health-points/rules/codes'
import { describe, expect, it } from 'vitest'
import { residents } from '../src/features/residents/tables'
import { MAX_WRONG_TRANSFER_CODES } from '../src/features/transfer'
import { spareCodes, transferCodes } from '../src/features/transfer/tables'
import { registeredPhone, TABLET, TestPhone } from './support/phone'
import { outcomeOf } from './support/programmes'
import { serviceForFile } from './support/service-for-file'
import { claim, spareCodeOf, transferCodeOf } from './support/transfer'

const UNUSABLE = 'unusable_transfer_code'
const UNSUPPORTED = { status: 403, body: { error: { code: 'unsupported_device' } } }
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
    const fullWidth = (letter: string) => String.fromCharCode(letter.charCodeAt(0) + 0xFEE0)
    const typed = groupCode(code).toLowerCase().replace(/\w/g, fullWidth)
    expect((await claim(fresh, typed)).body.user).toMatchObject({ id: old.id, nickname: 'うめ' })
    expect(await fresh.balance()).toBe(30)
    const refused = await old.call('POST', '/transfer-codes')
    expect(refused).toMatchObject({ status: 401, body: { error: { code: 'moved_to_new_phone' } } })
    const again = await claim(new TestPhone(city), code)
    expect(again).toMatchObject({ status: 422, body: { error: { code: UNUSABLE, field: 'code' } } })
  })

  it.each([
    [TRANSFER_CODE_LIFE_MS - 1, 200],
    [TRANSFER_CODE_LIFE_MS, UNUSABLE],
  ])('after %i ms gives %s', async (elapsedMs, outcome) => {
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
    const spare = await spareCodeOf(fresh)
    const stored = await Promise.all([transferCodes, spareCodes, residents].map(table => city.db.select().from(table)))
    expect(JSON.stringify([stored, city.logged])).not.toMatch(new RegExp(`${code}|${spare}|${requestId}`))
  })

  it('refuses a tablet before anything else, and stays usable', async () => {
    const { old, fresh, code } = await moving()
    for (const typed of [code, WRONG_CODE, ''])
      expect(await claim(new TestPhone(city, TABLET), typed)).toMatchObject(UNSUPPORTED)
    expect(await seenBy(old)).toBe(200)
    expect((await claim(fresh, code)).status).toBe(200)
  })

  it('is refused to an address that keeps guessing, for a quarter of an hour', async () => {
    const { fresh, code } = await moving()
    const guesses = Array.from({ length: MAX_WRONG_TRANSFER_CODES + 5 }, () => claim(fresh, WRONG_CODE))
    const outcomes = (await Promise.all(guesses)).map(outcomeOf)
    expect(outcomes.filter(outcome => outcome === UNUSABLE)).toHaveLength(MAX_WRONG_TRANSFER_CODES)
    expect((await claim(fresh, code)).status).toBe(429)
    expect(outcomeOf(await claim(new TestPhone(city), WRONG_CODE))).toBe(UNUSABLE)
    city.nowMs += 15 * 60_000
    expect((await claim(fresh, code)).status).toBe(200)
  })
})

describe('a spare code', () => {
  it('moves the account a year later, once, and voids the lost phone\'s transfer code', async () => {
    const [lost, fresh] = [await registeredPhone(city), new TestPhone(city)]
    const spare = await spareCodeOf(lost)
    expect(Date.parse((await lost.ok('GET', '/me')).spareCodeIssuedAt)).toBe(city.nowMs)
    city.goTo(365)
    await city.runDueJobs()
    const findersCode = await transferCodeOf(lost)

    expect((await claim(fresh, spare)).body.user).toMatchObject({ id: lost.id, spareCodeIssuedAt: null })
    expect(await seenBy(lost)).toBe('moved_to_new_phone')
    for (const code of [spare, findersCode])
      expect(outcomeOf(await claim(new TestPhone(city), code))).toBe(UNUSABLE)
  })

  it('outlasts transfer codes that are issued, cancelled and used', async () => {
    const { old, fresh } = await moving()
    const spare = await spareCodeOf(old)
    await old.ok('DELETE', '/transfer-codes')
    expect((await claim(fresh, await transferCodeOf(old))).status).toBe(200)
    expect((await claim(new TestPhone(city), spare)).status).toBe(200)
  })

  it.each(['POST /spare-codes', 'DELETE /me'])('is void after %s', async (call) => {
    const phone = await registeredPhone(city)
    const spare = await spareCodeOf(phone)
    await phone.ok(...call.split(' ') as [string, string])
    expect(outcomeOf(await claim(new TestPhone(city), spare))).toBe(UNUSABLE)
  })
})

describe('a copied token', () => {
  const move = (phone: TestPhone, token: string | undefined, fields = {}) => phone.signIn('/move', { token, ...fields })

  it('moves the account, and the copy\'s 40 steps leave the day\'s 8,100', async () => {
    const [old, copy] = [await registeredPhone(city), new TestPhone(city)]
    await old.walk(0, 8100)
    expect((await move(copy, old.token)).body.user.id).toBe(old.id)
    city.nowMs += 60_000
    await copy.walk(0, 40)
    expect((await copy.ok('GET', `/steps?from=${city.day()}&to=${city.day()}`)).days[0].steps).toBe(8100)
    expect(await seenBy(old)).toBe('moved_to_new_phone')
  })

  it('buys one move, which a retry gets again', async () => {
    const [old, copy, requestId] = [await registeredPhone(city), new TestPhone(city), randomUUID()]
    expect(await move(new TestPhone(city, TABLET), old.token)).toMatchObject(UNSUPPORTED)
    expect(outcomeOf(await move(await registeredPhone(city), old.token))).toBe('phone_has_account')
    const lost = await move(copy, old.token, { requestId })
    expect((await move(copy, old.token, { requestId })).body).toEqual(lost.body)
    expect(outcomeOf(await move(new TestPhone(city), old.token))).toBe('unusable_token')
  })
})

describe('a claim on a phone that has an account', () => {
  it('is refused, and leaves the code unused', async () => {
    const [{ fresh, code }, taken, other] = [await moving(), await registeredPhone(city), await registeredPhone(city)]
    expect(outcomeOf(await claim(taken, code))).toBe('phone_has_account')
    expect(outcomeOf(await claim(taken, code, { replaces: other.id }))).toBe('phone_has_account')
    expect((await claim(fresh, code, { replaces: other.id })).status).toBe(200)
    expect([await seenBy(taken), await seenBy(other)]).toEqual([200, 200])
  })

  it('replaces the mistaken account when asked, but only with another account\'s working code', async () => {
    const [{ old, code }, mistaken] = [await moving(), await registeredPhone(city)]
    const swap = { replaces: mistaken.id, requestId: randomUUID() }
    expect(outcomeOf(await claim(mistaken, WRONG_CODE, swap))).toBe(UNUSABLE)
    expect(outcomeOf(await claim(mistaken, await spareCodeOf(mistaken), swap))).toBe('own_transfer_code')
    expect(await seenBy(mistaken)).toBe(200)

    const lost = await claim(mistaken.reinstalled(), code, swap)
    expect(lost.body.user.id).toBe(old.id)
    expect(await seenBy(mistaken)).toBe('account_deleted')
    expect((await claim(mistaken, code, swap)).body).toEqual(lost.body)
  })
})

describe('a repeated claim', () => {
  it('gives the same token to that phone only, until the token has been used', async () => {
    const [{ fresh, code }, requestId] = [await moving(), randomUUID()]
    const replies = await Promise.all(Array.from({ length: 5 }, () => claim(fresh, code, { requestId })))
    expect(new Set(replies.map(reply => reply.body.token))).toEqual(new Set([fresh.token]))
    expect(outcomeOf(await claim(new TestPhone(city), code, { requestId }))).toBe(UNUSABLE)
    expect(outcomeOf(await claim(fresh, code))).toBe('phone_has_account')
    expect(await seenBy(fresh)).toBe(200)
    expect(outcomeOf(await claim(fresh, code, { requestId }))).toBe('phone_has_account')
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

  it.each([
    'POST /transfer-codes',
    'DELETE /me',
  ])('lets either a claim or the old phone\'s %s through, never both', ROUNDS, async (call) => {
    const { old, fresh, code } = await moving()
    const replies = await Promise.all([claim(fresh, code), old.call(...call.split(' ') as [string, string])])
    expect(replies.filter(reply => reply.status < 300)).toHaveLength(1)
  })
})
