import type { Job } from '../src/context'
import type { ThrowAwayPostgres } from './support/postgres'
import { randomUUID } from 'node:crypto'
import { setTimeout as sleep } from 'node:timers/promises'
import { afterAll, beforeAll, expect, it } from 'vitest'
import { openPostgres } from '../src/db/postgres'
import { expireCodes } from '../src/features/redemptions/expire'
import { lockResident } from '../src/features/residents/locks'
import { closeDays } from '../src/features/sync/close-days'
import { createScheduler } from '../src/jobs/scheduler'
import { ledgerLines, UNBALANCED } from './support/entries'
import { registeredPhone } from './support/phone'
import { startPostgres } from './support/postgres'
import { MIGRATIONS, OPERATOR_KEY, TestService } from './support/test-service'

// Two services with their own pools and clocks, on a server that this file may restart.
const [city, other] = [new TestService(), new TestService()]
let postgres: ThrowAwayPostgres

beforeAll(async () => {
  postgres = await startPostgres()
  await Promise.all([city, other].map(service => service.start({ databaseUrl: postgres.url })))
})

afterAll(async () => {
  await Promise.all([city.stop(), other.stop()]).finally(() => postgres.dispose())
})

function phones(count: number) {
  return Promise.all(Array.from({ length: count }, () => registeredPhone(city)))
}

it('pays exactly one of a claim and an expiry that race', async () => {
  for (const [round, phone] of (await phones(40)).entries()) {
    await phone.grant(100)
    const { linkCode, expiresAt } = await phone.ok('POST', '/redemptions', { requestId: randomUUID(), points: 100 })
    city.nowMs = Date.parse(expiresAt)
    other.nowMs = city.nowMs - 1
    const order = { token: OPERATOR_KEY, body: { linkCode, requestId: `order-${round}` } }
    const [claim] = await Promise.all([
      sleep(round % 8).then(() => other.call('POST', '/operator/claims', order)),
      expireCodes(city.context),
      phone.sync(),
    ])
    expect([[200, 0], [422, 100]]).toContainEqual([claim.status, await phone.balance()])
  }
})

it('credits the last total once when syncs race two day closes', async () => {
  const walkers = await phones(60)
  await Promise.all(walkers.map(phone => phone.walk(0, 4000)))
  city.goTo(1, '00:00')
  other.nowMs = city.nowMs
  await Promise.all([
    ...walkers.map((phone, index) => sleep(index % 10).then(() => phone.walk(-1, 8100))),
    closeDays(city.context),
    closeDays(other.context),
  ])
  expect(await Promise.all(walkers.map(ledgerLines))).toEqual(walkers.map(() => [`${city.day(-1)} steps 3`]))
  expect((await city.db.execute(UNBALANCED)).rows).toEqual([])
})

it('holds up only the locked resident, in syncs and in the day close', async () => {
  const [locked, neighbour, idle] = await phones(3)
  await Promise.all([locked!, idle!].map(phone => phone.walk(0, 6000)))
  city.goTo(1)
  const { waiting } = await other.db.transaction(async (tx) => {
    await lockResident(tx, locked!.id)
    const waiting = Promise.all([locked!.walk(0, 100), closeDays(city.context)])
    expect((await neighbour!.walk(-1, 4000)).balance).toBe(1)
    await expect.poll(() => ledgerLines(idle!), { timeout: 10_000 }).toHaveLength(1)
    return { waiting }
  })
  await waiting
  expect(await locked!.balance()).toBe(2)
})

it('lets a redemption and a downward revision that race make no debt', async () => {
  await Promise.all((await phones(30)).map(async (phone) => {
    await phone.grant(95)
    await phone.walk(-1, 12_000)
    const redeeming = phone.call('POST', '/redemptions', { requestId: randomUUID(), points: 100 })
    const [{ status }] = await Promise.all([redeeming, phone.walk(-1, 1000)])
    expect([[201, 0], [422, 95]]).toContainEqual([status, await phone.balance()])
  }))
  expect((await city.db.execute(UNBALANCED)).rows).toEqual([])
})

it('runs a job once a period across processes, and again after it fails', async () => {
  let runs = 0
  const job: Job = {
    name: 'counted',
    everyMs: 3_600_000,
    run: async () => {
      await sleep(30)
      if (++runs === 1)
        throw new Error('the first run fails')
    },
  }
  const databases = await Promise.all([1, 2].map(() => openPostgres(postgres.url, MIGRATIONS)))
  const context = { ...city.context, features: [{ jobs: [job] }] }
  const schedulers = databases.map(database => createScheduler(context, database))
  const runBoth = () => Promise.all(schedulers.map(scheduler => scheduler.runDue()))
  await expect(schedulers[0]!.runDue()).rejects.toThrow('the first run fails')
  await runBoth().then(runBoth)
  expect(runs).toBe(2)
  city.goTo(3)
  await runBoth().then(runBoth)
  expect(runs).toBe(3)
  await Promise.all(databases.map(database => database.close()))
})

it('answers 503 while PostgreSQL is down, and carries on by itself', async () => {
  const phone = await registeredPhone(city)
  await phone.grant(100)
  const redeem = () => phone.call('POST', '/redemptions', { requestId: phone.id, points: 100 })
  await postgres.stop('immediate')
  const replies = await Promise.all([phone.call('POST', '/sync', {}), redeem(), phone.register()])
  expect(replies.map(reply => reply.status)).toEqual([503, 503, 503])
  await postgres.start()
  expect([(await redeem()).status, await phone.balance()]).toEqual([201, 0])
})
