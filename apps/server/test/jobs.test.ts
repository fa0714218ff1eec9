import type { Feature } from '../src/context'
import type { TestPhone } from './support/phone'
import { randomUUID } from 'node:crypto'
import { DAY_MS, MINUTE_MS } from '@health-points/rules/days'
import { inArray, sql } from 'drizzle-orm'
import { beforeEach, expect, it } from 'vitest'
import { FEATURES } from '../src/features'
import { residents } from '../src/features/residents/tables'
import { forEachBatch, forEachItem } from '../src/jobs/carry-on'
import { registeredPhone } from './support/phone'
import { serviceForFile } from './support/service-for-file'

let batches: string[][] = []
let counted: string[] = []
/** The database fails any batch with an item that is not a whole number. */
const counting: Feature = {
  jobs: [{
    name: 'count',
    everyMs: DAY_MS,
    run: context => forEachBatch(context, batches, async (batch) => {
      await context.db.execute(sql`select ${`{${batch}}`}::text::int[]`)
      counted.push(...batch)
    }),
  }],
}

const city = serviceForFile({ features: [counting, ...FEATURES] })

async function monitored() {
  const reply = await city.service.app.inject('/healthz/jobs')
  return [reply.statusCode, reply.json().overdue]
}

beforeEach(async () => {
  batches = []
  counted = []
  city.logged.length = 0
  await city.runDueJobs()
})

it('carries on past items that fail, logs no values, and shows as failing until they pass', async () => {
  batches = [['1', '61.5 kg', '2'], ['3'], ['36.6 度', '4']]
  city.goTo(1, '00:00')
  await expect(city.runDueJobs()).rejects.toThrow('2 of the job\'s items failed')
  expect(counted).toEqual(['1', '2', '3', '4'])
  const itemFailure = { msg: 'job item failed', job: 'count', error: { code: '22P02' } }
  expect(city.logged.map(line => JSON.parse(line))).toMatchObject([itemFailure, itemFailure, { msg: 'job failed' }])
  expect(city.logged.join()).not.toMatch(/61\.5|36\.6/)
  expect(await monitored()).toEqual([503, ['count']])
  expect((await city.service.app.inject('/healthz')).statusCode).toBe(200)

  batches = [['5']]
  await city.runDueJobs()
  expect(await monitored()).toEqual([200, undefined])
})

it('shows a day close that no process has run, 15 minutes after midnight', async () => {
  city.goTo(0, '23:59')
  await city.runDueJobs()
  city.goTo(1, '00:14')
  expect(await monitored()).toEqual([200, undefined])
  city.nowMs += MINUTE_MS
  expect(await monitored()).toEqual([503, expect.arrayContaining(['close-days', 'purge-deleted-accounts'])])
  await city.runDueJobs()
  expect(await monitored()).toEqual([200, undefined])
})

it('does not wait out an outage once for every item', async () => {
  const tried: number[] = []
  const run = forEachItem(city.context, [1, 2, 3], async (item) => {
    tried.push(item)
    throw Object.assign(new Error('refused'), { code: 'ECONNREFUSED' })
  })
  await expect(run).rejects.toThrow('refused')
  expect(tried).toEqual([1])
})

async function redeemAll(phone: TestPhone) {
  await phone.grant(100)
  await phone.ok('POST', '/redemptions', { requestId: randomUUID(), points: 100 })
}

it.each<[string, (phone: TestPhone) => Promise<unknown>, number | 'gone']>([
  ['purge-deleted-accounts', phone => phone.ok('DELETE', '/me'), 'gone'],
  ['close-days', phone => phone.walk(0, 8100), 3],
  ['expire-link-codes', redeemAll, 100],
])('%s serves every resident but the one whose row cannot be written', async (job, act, balance) => {
  const phones = [await registeredPhone(city), await registeredPhone(city), await registeredPhone(city)]
  for (const phone of phones)
    await act(phone)
  async function balances() {
    const ids = phones.map(phone => phone.id)
    const rows = await city.db.select().from(residents).where(inArray(residents.id, ids))
    return ids.map(id => rows.find(row => row.id === id)?.balance ?? 'gone')
  }
  await city.db.execute(sql`
    create function jam() returns trigger language plpgsql as 'begin raise data_corrupted; end'`)
  await city.db.execute(sql.raw(`
    create trigger jam before update or delete on residents
    for each row when (old.id = '${phones[0]!.id}') execute function jam()`))

  city.goTo(8)
  await expect(city.runDueJobs()).rejects.toThrow('1 of the job\'s items failed')
  expect(await balances()).toEqual([0, balance, balance])
  expect(JSON.parse(city.logged[0]!)).toMatchObject({ msg: 'job item failed', job })
  expect(await monitored()).toEqual([503, [job]])

  await city.db.execute(sql`drop function jam cascade`)
  await city.runDueJobs()
  expect(await balances()).toEqual([balance, balance, balance])
})
