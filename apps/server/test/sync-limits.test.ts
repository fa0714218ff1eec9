import type { SyncBody, SyncReply } from '@health-points/rules/api/sync'
import type { TestPhone } from './support/phone'
import { randomUUID } from 'node:crypto'
import { PassThrough } from 'node:stream'
import { historyPageSchema } from '@health-points/rules/api/records'
import { eq, sql } from 'drizzle-orm'
import { describe, expect, it } from 'vitest'
import { vitals } from '../src/features/records/tables'
import { readHeld } from '../src/features/sync/held'
import { judgeItems } from '../src/features/sync/items'
import { hashSecret } from '../src/secrets'
import { stepTotal, threeMeals, weighing } from './support/entries'
import { registeredPhone } from './support/phone'
import { serviceForFile } from './support/service-for-file'

const city = serviceForFile()

function refusals({ refused }: SyncReply) {
  return refused.map(({ key, code }) => `${key} ${code}`)
}

function deletion(phone: TestPhone, id: string = randomUUID()) {
  return { id, deleted: true, updatedAt: phone.stamp() }
}

function vitalRows(phone: TestPhone) {
  return city.db.$count(vitals, eq(vitals.residentId, phone.id))
}

/** Readings from before there were ceilings, or deletion markers if there is no day. */
async function storeVitals(phone: TestPhone, count: number, day?: string) {
  const [type, measuredAt] = day ? ['temp', `${day}T06:00:00+09:00`] : [null, null]
  await city.context.patientDb.execute(sql`
    insert into vitals (resident_id, id, type, measured_at, updated_at, counted_on)
    select ${phone.id}, gen_random_uuid(), ${type}, ${measuredAt}, '2020-01-01', ${day ?? null}
    from generate_series(1, ${count})`)
}

describe('a day\'s readings', () => {
  it('stop at 50, and the rest are refused one by one', async () => {
    const phone = await registeredPhone(city)
    const sent = Array.from({ length: 52 }, () => weighing(phone, 0))
    const extra = sent.slice(50).map(({ id }) => `${id} too_many_readings`)
    expect(refusals(await phone.sync({ vitals: [...sent, weighing(phone, -1)] }))).toEqual(extra)
    expect(refusals(await phone.sync({ vitals: sent.slice(45) }))).toEqual(extra)
    expect([await vitalRows(phone), await phone.balance()]).toEqual([51, 2])
  })

  it('are counted from midnight to midnight, and can be edited and deleted but not joined when full', async () => {
    const phone = await registeredPhone(city)
    const at = (offset: number, time: string) => weighing(phone, 0, { measuredAt: `${city.day(offset)}T${time}+09:00` })
    const full = Array.from({ length: 50 }, (_, index) => at(-1, index % 2 ? '00:00:00' : '23:59:59.999'))
    const neighbours = [at(-2, '23:59:59.999'), at(0, '00:00:00')]
    const codesFor = async (...sent: object[]) => (await phone.sync({ vitals: sent })).refused.map(item => item.code)
    expect([await codesFor(...full), await codesFor(...neighbours)]).toEqual([[], []])

    expect(await codesFor(weighing(phone, -1, { id: full[0]!.id, value1: 70 }))).toEqual([])
    const moved = weighing(phone, -1, { id: neighbours[0]!.id })
    expect(await codesFor(moved)).toEqual(['too_many_readings'])
    expect(await codesFor(deletion(phone, full[1]!.id), moved)).toEqual([])
  })

  it('cost a sync no more, and all stay, when far more were stored before', async () => {
    const phone = await registeredPhone(city)
    await storeVitals(phone, 50_000, city.day())
    const sent = [weighing(phone, 0), weighing(phone, -1), weighing(phone, -41)]
    const reply = await phone.sync({ vitals: sent })
    expect(refusals(reply)).toEqual([`${sent[0]!.id} too_many_readings`, `${sent[2]!.id} too_many_records`])
    expect([reply.balance, await vitalRows(phone)]).toEqual([1, 50_001])

    const { items } = judgeItems({ vitals: sent }, city.nowMs)
    const [held] = await readHeld(city.db, [{ tokenHash: hashSecret(phone.token!), items, nowMs: city.nowMs }])
    expect(JSON.stringify(held).length).toBeLessThan(2000)
    expect(Math.max(...held!.tallies.map(tally => tally.readings))).toBeLessThan(1000)
  })
})

describe('the ceilings', () => {
  it('let a sync take 500 items, and refuse 501', async () => {
    const phone = await registeredPhone(city)
    const vitals = Array.from({ length: 498 }, (_, index) => weighing(phone, -index % 10))
    const tooMany = await phone.call('POST', '/sync', { vitals, meals: threeMeals(phone, 0) })
    expect(tooMany).toMatchObject({ status: 413, body: { error: { code: 'too_many_items' } } })
    const most = await phone.sync({ vitals: vitals.slice(1), meals: threeMeals(phone, 0) })
    expect(most).toEqual({ balance: 3, refused: [] })
  })

  it('refuse further old step days and meals, but never a recent day or an edit', async () => {
    const phone = await registeredPhone(city)
    await city.context.patientDb.execute(sql`
      with steps as (
        insert into step_days (resident_id, date, steps, source, read_at, synced_at)
        select ${phone.id}, date '2000-01-01' + n, 1, 'sensor', '2020-01-01', '2020-01-01'
        from generate_series(1, 4999) n
      )
      insert into meals (resident_id, date, slot, id, eaten, created_at, updated_at)
      select ${phone.id}, date '1970-01-01' + n, 'lunch', gen_random_uuid(), true, '2020-01-01', '2020-01-01'
      from generate_series(1, 14999) n`)
    const [lastMeal, extraMeal] = threeMeals(phone, -41)
    const reply = await phone.sync({
      steps: [-42, -41, -40, -1].map(offset => stepTotal(phone, offset, 4000)),
      meals: [lastMeal, extraMeal, ...threeMeals(phone, 0)],
    })
    expect(refusals(reply)).toEqual([`${city.day(-41)} too_many_records`, `${extraMeal!.id} too_many_records`])
    expect(reply.balance).toBe(2)
    const edited = { ...lastMeal, note: 'そば', updatedAt: phone.stamp() }
    expect(refusals(await phone.sync({ steps: [stepTotal(phone, -42, 4000)], meals: [edited] }))).toEqual([])
  })

  it('refuse further deletion markers, but still delete a stored reading', async () => {
    const phone = await registeredPhone(city)
    await storeVitals(phone, 9999)
    const [last, extra, reading] = [deletion(phone), deletion(phone), weighing(phone, 0)]
    expect(refusals(await phone.sync({ vitals: [last, extra, reading] }))).toEqual([`${extra.id} too_many_records`])
    expect([await phone.balance(), await vitalRows(phone)]).toEqual([1, 10_001])
    expect(await phone.sync({ vitals: [last, deletion(phone, reading.id)] })).toEqual({ balance: 0, refused: [] })
    expect(await vitalRows(phone)).toBe(10_000)
  })
})

describe('a large body from a caller with no account', () => {
  it.each([['content-length', '2000000'], ['transfer-encoding', 'chunked']])('is unread: %s', async (name, value) => {
    const headers = { 'content-type': 'application/json', [name]: value }
    const neverEnding = new PassThrough()
    expect((await city.call('POST', '/sync', { token: 'nobody', body: neverEnding, headers })).status).toBe(401)
  })
})

describe('paging', () => {
  async function pages(phone: TestPhone, path: string) {
    const found = [await phone.ok('GET', path)]
    while (found.at(-1).next)
      found.push(await phone.ok('GET', `${path}?cursor=${found.at(-1).next}`))
    return found
  }

  it('gives every record once, however unevenly the kinds run out', async () => {
    const phone = await registeredPhone(city)
    const offsets = (count: number) => Array.from({ length: count }, (_, index) => -index)
    const sent: Required<SyncBody> = {
      steps: offsets(1001).map(offset => stepTotal(phone, offset, 5000)),
      vitals: offsets(510).map(offset => weighing(phone, offset % 11)),
      meals: offsets(170).flatMap(offset => threeMeals(phone, offset, { note: '味噌汁' })),
    }
    for (const [kind, items] of Object.entries(sent)) {
      for (let start = 0; start < items.length; start += 500)
        await phone.sync({ [kind]: items.slice(start, start + 500) })
    }
    const history = (await pages(phone, '/history')).map(page => historyPageSchema.parse(page))
    const idsOf = (items: unknown[]) => items.map(item => (item as { id: string }).id).sort()
    expect(history.flatMap(page => page.steps)).toMatchObject(sent.steps)
    expect(idsOf(history.flatMap(page => page.vitals))).toEqual(idsOf(sent.vitals))
    expect(idsOf(history.flatMap(page => page.meals))).toEqual(idsOf(sent.meals))
  })

  it('gives every ledger row once, newest first', async () => {
    const phone = await registeredPhone(city)
    const amounts = Array.from({ length: 130 }, (_, index) => index + 1)
    for (const amount of amounts) {
      city.goTo(amount % 40 ? 0 : 1)
      await phone.grant(amount)
    }
    const found = await pages(phone, '/points')
    expect(found.length).toBeGreaterThan(1)
    expect(found.flatMap(page => page.history).map(row => row.amount)).toEqual(amounts.toReversed())
  })
})
