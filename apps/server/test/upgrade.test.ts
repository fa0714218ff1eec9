import { randomUUID } from 'node:crypto'
import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { instantAt } from '@health-points/rules/days'
import { afterAll, beforeAll, expect, inject, it } from 'vitest'
import { openEmbedded } from '../src/db/embedded'
import { openPostgres } from '../src/db/postgres'
import { residents } from '../src/features/residents/tables'
import { createService } from '../src/service'
import released from './released/format-1-replies.json'
import { TestPhone } from './support/phone'
import { createDatabase } from './support/postgres'
import { restoreReleasedCity } from './support/released'
import { MIGRATIONS, OPERATOR_KEY, TestService } from './support/test-service'

// The walker has open codes and half-walked courses, the twins share a device id, and the leaver awaits the purge.
// The tests run in order, as the days after the upgrade.

const city = new TestService()
const folder = mkdtempSync(join(tmpdir(), 'health-points-upgrade-'))

function caller(name: keyof typeof released.callers) {
  return Object.assign(new TestPhone(city), { token: released.callers[name].token })
}

beforeAll(async () => {
  const serverUrl = inject('postgresUrl')
  const url = serverUrl && await createDatabase(serverUrl)
  const open = (migrations: string) => url ? openPostgres(url, migrations) : openEmbedded(folder, migrations)
  await restoreReleasedCity(open)
  city.nowMs = instantAt('2027-10-12', '10:00')
  const database = await open(MIGRATIONS)
  city.service = await createService({ database, mode: 'serve', now: () => city.nowMs, operatorKey: OPERATOR_KEY })
})

afterAll(async () => {
  await city.stop()
  rmSync(folder, { recursive: true })
})

it('tells every caller what the first release told them', async () => {
  for (const [name, { token, replies }] of Object.entries(released.callers)) {
    for (const [path, reply] of Object.entries(replies))
      expect.soft((await city.call('GET', path, { token })).body, `${name} ${path}`).toMatchObject(reply)
  }
})

it('no longer holds a device id as it was given', async () => {
  expect(JSON.stringify(await city.db.select().from(residents))).not.toContain(released.sharedDeviceId)
})

it('pays out the open link codes, a deleted account\'s too', async () => {
  const [{ linkCode }] = released.callers.walker.replies['/redemptions'].redemptions
  const paid = []
  for (const code of [linkCode, released.leaversCode]) {
    const body = { requestId: randomUUID(), linkCode: code }
    paid.push((await city.call('POST', '/operator/claims', { token: OPERATOR_KEY, body })).body.points)
  }
  expect(paid).toEqual([200, 100])
})

it('runs every job, and the month\'s books balance', async () => {
  await city.runDueJobs()
  expect(city.logged).toEqual([])
  expect((await caller('walker').ok('GET', '/rankings')).me).toMatchObject({ rank: 1, steps: 13_100 })
  const books = { opening: 0, earned: 454 + 3 * 305, claimed: 600, forfeited: 105, closing: 254 + 2 * 205 }
  expect(await caller('officer').ok('GET', '/admin/figures')).toMatchObject(books)
})

it('lets the half-walked courses be finished, at the stride that the route had', async () => {
  const walker = caller('walker')
  const [park] = released.callers.walker.replies['/courses'].courses
  const hits = park.stops.slice(1).map(({ id, lat, lng }) => ({ stopId: id, lat, lng, accuracyM: 5 }))
  await walker.ok('POST', `/courses/${park.id}/hits`, { hits })
  expect(await walker.balance()).toBe(254 + 20)
  // 9 km at 170 cm is 11,765 steps.
  await walker.walk(0, 11_765)
  expect((await walker.ok('GET', '/courses')).courses[1].progress).toMatchObject({ metersDone: 9000 })
})

it('keeps both accounts of the shared phone, and moves one by its open transfer code', async () => {
  const newPhone = new TestPhone(city)
  await newPhone.signIn('/transfer-codes/claim', { code: released.transferCode })
  expect([await newPhone.balance(), await caller('firstTwin').balance()]).toEqual([205, 205])
  city.goTo(2)
  expect((await caller('firstTwin').walk(-1, 8100)).balance).toBe(208)
})

it('lets no older change undo a stored meal, and no toggle erase its note', async () => {
  const walker = caller('walker')
  const meal = released.callers.walker.replies['/history'].meals.find(each => each.note)!
  await walker.sync({ meals: [{ ...meal, eaten: !meal.eaten, note: '', updatedAt: '2027-01-01T00:00:00Z' }] })
  expect((await walker.ok('GET', '/history')).meals).toContainEqual(expect.objectContaining(meal))
  const toggled = { ...meal, eaten: !meal.eaten, updatedAt: walker.stamp() }
  await walker.sync({ meals: [{ ...toggled, note: undefined }] })
  expect((await walker.ok('GET', '/history')).meals).toContainEqual(expect.objectContaining(toggled))
})
