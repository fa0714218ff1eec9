import { randomUUID } from 'node:crypto'
import { setTimeout as sleep } from 'node:timers/promises'
import { addDays, dayOf, daysBetween, instantAt } from '@health-points/rules/days'
import fc from 'fast-check'
import { expect, it } from 'vitest'
import { registerByApi } from '../support/api'
import { Cluster } from './cluster'
import { emptyDatabase, lacksPrograms, OPERATOR_KEY, SHORT } from './setting'

const KILLS = SHORT ? 4 : 20
const RESIDENTS = SHORT ? 12 : 40
const WEEKS_SAVED = 30
/** As many as one day may hold. */
const MAX_READINGS = 50
const EVE = '2028-06-30'
const MORROW = addDays(EVE, 1)
const FIRST_DAY = addDays(EVE, -7 * WEEKS_SAVED)

// The count is kept apart from the product's own rules.
const pointsFor = steps => [4000, 6000, 8000, 10_000, 12_000].filter(threshold => steps >= threshold).length

/** A resident, and everything that the service has acknowledged to them. */
class Walker {
  steps = { [EVE]: 0, [MORROW]: 0 }
  /** The day of each reading, by id. */
  readings = new Map()
  /** Whether each link code was claimed. */
  codes = new Map()

  constructor(readonly cluster: Cluster, readonly token: string, readonly id: string) {}

  async sync(body, twice = true) {
    const replies = twice
      ? await this.cluster.insistTwice(this.token, '/sync', body)
      : [await this.cluster.insist(this.token, '/sync', body)]
    for (const reply of replies)
      expect(reply).toMatchObject({ status: 200, body: { refused: [] } })
  }

  total(date, steps) {
    return { date, steps, source: 'platform', readAt: new Date(this.cluster.now).toISOString() }
  }

  async walk(more, twice) {
    const days = [...new Set([EVE, dayOf(this.cluster.now)])]
    await this.sync({ steps: days.map(day => this.total(day, this.steps[day] + more)) }, twice)
    for (const day of days)
      this.steps[day] += more
  }

  async weigh(twice) {
    if (this.readings.size === MAX_READINGS)
      return
    const [id, at] = [randomUUID(), new Date(this.cluster.now)]
    await this.sync({ vitals: [{ id, type: 'weight', value1: 60, measuredAt: at, updatedAt: at }] }, twice)
    this.readings.set(id, dayOf(at.getTime()))
  }

  async redeem(claim) {
    const requestId = randomUUID()
    const replies = await this.cluster.insistTwice(this.token, '/redemptions', { requestId, points: 100 })
    expect(replies.filter(({ status }) => status !== 201 && status !== 422)).toEqual([])
    const [linkCode, ...others] = new Set(replies.flatMap(({ body }) => body.linkCode ?? []))
    expect(others).toEqual([])
    if (!linkCode)
      return
    this.codes.set(linkCode, claim)
    if (!claim)
      return
    const claims = await this.cluster.insistTwice(OPERATOR_KEY, '/operator/claims', { requestId, linkCode })
    expect(claims.map(({ status }) => status)).toEqual([200, 200])
  }

  /** Acts on seeded dice until told to stop. */
  async live(seed, shouldStop) {
    const dice = fc.tuple(fc.nat(49), fc.integer({ min: 1, max: 150 }), fc.constantFrom(false, false, true))
    for (const [die, more, twice] of fc.sample(dice, { seed, numRuns: 5000, unbiased: true })) {
      if (shouldStop())
        return
      if (die < 3)
        await this.redeem(die === 0)
      else
        await (die < 15 ? this.weigh(twice) : this.walk(more, twice))
      await sleep(more)
    }
  }

  /** What the database must hold, before or after the next week has passed. */
  expected(weekPassed) {
    const spent = [...this.codes.values()].filter(claimed => claimed || !weekPassed).length * 100
    const walked = WEEKS_SAVED * 35 + pointsFor(this.steps[EVE]) + (weekPassed ? pointsFor(this.steps[MORROW]) : 0)
    const daysWeighed = new Set(this.readings.values()).size
    const balance = walked + daysWeighed - spent
    return {
      id: this.id,
      balance,
      ledger: balance,
      eve: this.steps[EVE],
      morrow: this.steps[MORROW],
      readings: [...this.readings.keys()].sort(),
      codes: [...this.codes.keys()].sort(),
    }
  }
}

const HELD = `
  select id, balance, (select sum(amount)::int from ledger where resident_id = r.id) as ledger,
    coalesce((select steps from step_days where resident_id = r.id and date = '${EVE}'), 0) as eve,
    coalesce((select steps from step_days where resident_id = r.id and date = '${MORROW}'), 0) as morrow,
    array(select id::text from vitals where resident_id = r.id order by id) as readings,
    array(select link_code from redemptions where resident_id = r.id order by link_code) as codes
  from residents r order by id`

async function walkersWithSavings(cluster: Cluster) {
  const walkers = await Promise.all(Array.from({ length: RESIDENTS }, async () => {
    const caller = await registerByApi(cluster.url)
    return new Walker(cluster, caller.token, (await caller.ok('GET', '/me')).id)
  }))
  for (let week = 1; week <= WEEKS_SAVED; week++) {
    const today = addDays(FIRST_DAY, 7 * week)
    await cluster.setClock(instantAt(today, '10:00'))
    const days = daysBetween(addDays(today, -7), addDays(today, -1))
    await Promise.all(walkers.map(walker => walker.sync({ steps: days.map(day => walker.total(day, 12_000)) })))
  }
  return walkers.sort((a, b) => a.id < b.id ? -1 : 1)
}

const run = it.skipIf(lacksPrograms())

run(`loses nothing and pays nothing twice through ${KILLS} kills, two database restarts and a midnight`, async () => {
  const { postgres, query, env } = await emptyDatabase()
  const cluster = new Cluster(env)
  await cluster.start(instantAt(FIRST_DAY, '10:00'))
  const walkers = await walkersWithSavings(cluster)
  // One resident is never heard from again, so only the day close can pay them.
  await walkers[0].walk(8100, false)

  let over = false
  async function havoc() {
    for (let kill = 1; kill <= KILLS; kill++) {
      await sleep(300 + kill * 137 % 600)
      await cluster.killAndRestart(0)
      if (kill === KILLS / 4)
        await postgres.restart('fast')
      if (kill === KILLS / 2)
        await cluster.setClock(instantAt(MORROW, '00:00') - 500)
      if (kill === KILLS * 3 / 4)
        await postgres.restart('immediate')
    }
  }
  const lives = walkers.slice(1).map((walker, seed) => walker.live(seed, () => over))
  await Promise.all([havoc().finally(() => over = true), ...lives])

  const settled = { timeout: 60_000, interval: 500 }
  await expect.poll(() => query(HELD), settled).toEqual(walkers.map(walker => walker.expected(false)))
  await cluster.setClock(instantAt(addDays(MORROW, 8), '10:00'))
  await expect.poll(() => query(HELD), settled).toEqual(walkers.map(walker => walker.expected(true)))
  expect(await query('select id from residents where balance < 0')).toEqual([])

  const codes = walkers.flatMap(walker => [...walker.codes.values()])
  const readings = walkers.reduce((sum, walker) => sum + walker.readings.size, 0)
  expect(Math.min(cluster.retries, codes.length, readings)).toBeGreaterThan(0)
  const claimed = codes.filter(Boolean).length
  console.warn(`${readings} readings, ${codes.length} link codes (${claimed} claimed), ${cluster.retries} retries`)
})
