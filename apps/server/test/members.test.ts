import type { Member } from '@health-points/rules/api/members'
import type { TestPhone } from './support/phone'
import { randomUUID } from 'node:crypto'
import { beforeEach, describe, expect, it } from 'vitest'
import { listActs } from '../src/features/officer-log/log'
import { rebuildRankings } from '../src/features/rankings/rebuild'
import { residents } from '../src/features/residents/tables'
import { signedInOfficer } from './support/officer'
import { registeredPhone } from './support/phone'
import { serviceForFile } from './support/service-for-file'
import { OPERATOR_KEY } from './support/test-service'

const city = serviceForFile()
let officer: Awaited<ReturnType<typeof signedInOfficer>>

beforeEach(async () => {
  await city.db.delete(residents)
  officer = await signedInOfficer(city)
})

const pathOf = (phone: TestPhone) => `/admin/residents/${phone.id}`

function redeem(phone: TestPhone, points: number) {
  return phone.call('POST', '/redemptions', { requestId: randomUUID(), points })
}

async function namesFound(query: Record<string, string>) {
  const found = await officer.ok('GET', `/admin/residents?${new URLSearchParams(query)}`)
  return found.residents.map((member: Member) => member.nickname)
}

async function namesRanked(phone: TestPhone) {
  return (await phone.ok('GET', '/rankings')).rows.map((row: Member) => row.nickname)
}

async function logged() {
  return (await listActs(city.db, {})).acts.filter(act => act.officer === officer.name).reverse()
}

describe('finding a resident', () => {
  it('works by member number or part of a nickname, however it is typed', async () => {
    const phones = []
    for (const nickname of ['はなこ', 'ﾊﾅﾐｽﾞｷ', 'Ｔａｒｏ', '100%'])
      phones.push(await registeredPhone(city, { nickname }))
    const memberNumber = String((await phones[2]!.ok('GET', '/me')).memberNumber)

    expect(await namesFound({ search: 'ハナ' })).toEqual(['ﾊﾅﾐｽﾞｷ', 'はなこ'])
    expect(await namesFound({ search: ' taro　' })).toEqual(['Ｔａｒｏ'])
    expect(await namesFound({ search: `１${memberNumber.slice(1, 3)}ー${memberNumber.slice(3)}` })).toEqual(['Ｔａｒｏ'])
    expect(await namesFound({ search: '%' })).toEqual(['100%'])
    expect(await namesFound({ search: '_\\' })).toEqual([])
  })

  it('puts the most steps or the most points redeemed first, hidden residents too', async () => {
    const walker = await registeredPhone(city, { nickname: 'walker' })
    const spender = await registeredPhone(city, { nickname: 'spender' })
    await registeredPhone(city, { nickname: 'idle' })
    await walker.walk(0, 190_000)
    await spender.walk(0, 5000)
    await spender.grant(500)
    await redeem(spender, 300)
    await officer.ok('PATCH', pathOf(walker), { hidden: true })
    await rebuildRankings(city.context)

    expect(await namesFound({ order: 'monthSteps' })).toEqual(['walker', 'spender', 'idle'])
    expect(await namesFound({ order: 'redeemed' })).toEqual(['spender', 'idle', 'walker'])
    expect(await officer.ok('GET', pathOf(spender))).toMatchObject({ monthSteps: 5000, redeemed: 300, balance: 200 })
  })

  it('pages through equal figures without a gap or a repeat', async () => {
    await Promise.all(Array.from({ length: 60 }, () => registeredPhone(city)))
    const first = await officer.ok('GET', '/admin/residents?order=monthSteps')
    const second = await officer.ok('GET', `/admin/residents?order=monthSteps&cursor=${first.next}`)
    const ids = [...first.residents, ...second.residents].map(member => member.id)
    expect([ids.length, new Set(ids).size, second.next]).toEqual([60, 60, null])
  })

  it('shows their ledger, step days and codes, and nobody else\'s', async () => {
    const [phone, other] = [await registeredPhone(city), await registeredPhone(city)]
    for (const resident of [phone, other]) {
      await resident.walk(-1, 8100)
      await resident.walk(-20, 12_000)
      await resident.grant(100)
      await redeem(resident, 100)
    }
    const seen = (part: string) => officer.ok('GET', `${pathOf(phone)}/${part}`)
    expect(await seen('points')).toEqual(await phone.ok('GET', '/points'))
    expect((await seen('steps')).days).toMatchObject([
      { steps: 8100, counted: true },
      { steps: 12_000, counted: false },
    ])
    expect((await seen('redemptions')).redemptions).toMatchObject([{ points: 100, status: 'issued' }])
  })
})

describe('a credit or debit', () => {
  const adjust = (phone: TestPhone, points: number, requestId = randomUUID()) => {
    return officer.call('POST', `${pathOf(phone)}/adjustments`, { requestId, points, reason: '窓口での訂正' })
  }

  it('is made and logged once however often it is sent, with a reason that the resident sees', async () => {
    const phone = await registeredPhone(city)
    const requestId = randomUUID()
    const replies = await Promise.all([1, 2, 3].map(() => adjust(phone, 120, requestId)))
    expect(replies.map(reply => reply.status)).toEqual([204, 204, 204])
    expect((await adjust(phone, 210, requestId)).body.error.code).toBe('request_used')

    const history = [{ reason: 'adjustment', amount: 120, title: '窓口での訂正' }]
    expect(await phone.ok('GET', '/points')).toMatchObject({ balance: 120, history })
    expect(await logged()).toMatchObject([{ kind: 'points-adjusted', before: 0, after: 120, reason: '窓口での訂正' }])
  })

  it('never leaves a debt, even against a redemption at the same moment', async () => {
    const phone = await registeredPhone(city)
    await phone.grant(150)
    const replies = await Promise.all([adjust(phone, -100), adjust(phone, -100), redeem(phone, 100)])
    expect(replies.filter(reply => reply.body.error?.code === 'over_balance')).toHaveLength(2)
    expect(await phone.balance()).toBe(50)
  })

  it('is refused for nothing, for a fortune, and for a deleted account', async () => {
    const phone = await registeredPhone(city)
    for (const points of [0, 0.5, 10_001])
      expect((await adjust(phone, points)).body.error.field).toBe('points')
    await phone.ok('DELETE', '/me')
    expect((await adjust(phone, 100)).body.error.code).toBe('account_deleted')
  })
})

describe('an officer', () => {
  async function rankedPair() {
    const cheat = await registeredPhone(city, { nickname: 'rude' })
    const other = await registeredPhone(city, { nickname: 'other' })
    await cheat.walk(0, 190_000)
    await other.walk(0, 5000)
    await rebuildRankings(city.context)
    return { cheat, other }
  }

  it('hides a resident from the rankings at once, until they are shown again', async () => {
    const { cheat, other } = await rankedPair()
    await officer.ok('PATCH', pathOf(cheat), { hidden: true })
    expect(await namesRanked(other)).toEqual(['other'])
    expect(await cheat.ok('GET', '/rankings')).toMatchObject({ me: null, myIndex: null })
    await rebuildRankings(city.context)
    expect(await other.ok('GET', '/rankings')).toMatchObject({ size: 1, me: { rank: 1 } })
    expect((await cheat.ok('GET', '/rankings')).me).toBeNull()

    await officer.ok('PATCH', pathOf(cheat), { hidden: false })
    await rebuildRankings(city.context)
    expect(await namesRanked(other)).toEqual(['rude', 'other'])
    expect(await logged()).toMatchObject([{ kind: 'resident-hidden' }, { kind: 'resident-shown' }])
  })

  it('resets a nickname, which nobody sees from that moment', async () => {
    const { cheat, other } = await rankedPair()
    await officer.ok('DELETE', `${pathOf(cheat)}/nickname`)
    await officer.ok('DELETE', `${pathOf(cheat)}/nickname`)
    expect(await namesRanked(other)).toEqual(['other'])
    await rebuildRankings(city.context)
    const after = `会員${(await cheat.ok('GET', '/me')).memberNumber}`
    expect(await namesRanked(other)).toEqual([after, 'other'])
    expect(await logged()).toMatchObject([{ kind: 'nickname-reset', before: 'rude', after }])
  })

  it('suspends a resident, who keeps their records but neither ranks nor redeems', async () => {
    const { cheat, other } = await rankedPair()
    await cheat.grant(500)
    const { linkCode } = (await redeem(cheat, 300)).body
    await Promise.all([1, 2].map(() => officer.ok('PATCH', pathOf(cheat), { suspended: true })))

    expect(await cheat.balance()).toBe(500)
    const body = { requestId: 'order-1', linkCode }
    const claim = await city.call('POST', '/operator/claims', { token: OPERATOR_KEY, body })
    expect([claim.status, (await redeem(cheat, 100)).status]).toEqual([422, 403])
    await rebuildRankings(city.context)
    expect(await namesRanked(other)).toEqual(['other'])
    expect((await cheat.walk(-1, 8100)).balance).toBe(503)

    await officer.ok('PATCH', pathOf(cheat), { suspended: false })
    expect((await redeem(cheat, 100)).status).toBe(201)
    expect(await logged()).toMatchObject([
      { kind: 'resident-suspended', before: 200, after: 500 },
      { kind: 'resident-reinstated' },
    ])
  })

  it('deletes an account on request, also when the first reply is lost', async () => {
    const { cheat: leaver, other } = await rankedPair()
    await leaver.grant(70)
    await officer.ok('DELETE', pathOf(leaver))
    await officer.ok('DELETE', pathOf(leaver))
    expect((await leaver.call('GET', '/me')).body.error.code).toBe('account_deleted')
    for (const part of ['', '/points', '/steps', '/redemptions'])
      expect((await officer.call('GET', pathOf(leaver) + part)).status).toBe(404)
    expect([await namesFound({}), await namesRanked(other)]).toEqual([['other'], ['other']])
    expect(await logged()).toMatchObject([{ kind: 'resident-deleted', before: 70, after: 0 }])
  })
})
