import type { PointsReply } from '@health-points/rules/api/points'
import type { HistoryPage } from '@health-points/rules/api/records'
import type { Day } from '@health-points/rules/days'
import { dayOf } from '@health-points/rules/days'
import fc from 'fast-check'
import { afterAll, beforeAll, expect, it } from 'vitest'
import { TestPhone } from '../apps/server/test/support/phone'
import { TestService } from '../apps/server/test/support/test-service'
import { mealText, readingText } from './simulation/diary'
import { histories } from './simulation/events'
import { pageOf, World } from './simulation/world'

const city = new TestService()
beforeAll(() => city.start())
afterAll(() => city.stop())

const sum = (numbers: number[]) => numbers.reduce((total, number) => total + number, 0)
const measuredOn = ({ measuredAt }: { measuredAt: string }) => dayOf(Date.parse(measuredAt))

function inDiary({ diary }: World, day: Day) {
  return { day, ...diary.page(day), steps: diary.delivered.get(day)?.steps, points: diary.pointsOn(day, city.day()) }
}

async function onPhone({ handset }: World, day: Day) {
  const log = await handset.phone.records.dayLog(day)
  const { steps, vitals, meals } = log.points
  return { day, ...pageOf(log), steps: log.steps?.steps, points: vitals + meals + (day < city.day() ? steps : 0) }
}

function onService(held: HistoryPage, ledger: PointsReply['history'], day: Day) {
  const readings = held.vitals.filter(reading => measuredOn(reading) === day)
  const meals = held.meals.filter(meal => meal.date === day)
  return {
    day,
    readings: readings.map(reading => readingText(reading.id, reading)).sort(),
    meals: mealText(meals.filter(meal => meal.eaten).map(meal => meal.slot), meals.map(meal => meal.note).join('')),
    steps: held.steps.find(total => total.date === day)?.steps,
    points: sum(ledger.filter(row => row.day === day).map(row => row.amount)),
  }
}

it('ends 200 random histories with phone and service agreeing, nothing lost or doubled, and the right points', async () => {
  await fc.assert(fc.asyncProperty(histories, async (history) => {
    city.goTo(1)
    const world = new World(city, (await new TestPhone(city).register()).body)
    await world.live(history)

    const { account: { token }, diary, handset } = world
    const held: HistoryPage = (await city.call('GET', '/history', { token })).body
    const points: PointsReply = (await city.call('GET', '/points', { token })).body
    const daysHeld = [...held.vitals.map(measuredOn), ...[...held.steps, ...held.meals].map(({ date }) => date)]
    const days = [...new Set([...diary.days(), ...daysHeld])].sort()
    const expected = days.map(day => inDiary(world, day))
    expect(days.map(day => onService(held, points.history, day)), 'the service').toEqual(expected)
    expect(points.balance, 'the balance').toBe(sum(expected.map(day => day.points)))
    expect(await Promise.all(days.map(day => onPhone(world, day))), 'the phone').toEqual(expected)
    expect(diary.undeliveredDays(city.day()), 'steps that were never sent').toEqual([])
    expect(await handset.database.query('SELECT key FROM entries WHERE unsent IS NOT NULL'), 'the queue').toEqual([])
    expect(await handset.phone.records.refusals(), 'refusals').toEqual([])

    const empty = new World(city, world.account)
    await empty.live([])
    expect(await Promise.all(days.map(day => onPhone(empty, day))), 'an empty phone').toEqual(expected)
  }), { seed: 4000, numRuns: 200, endOnFailure: true, includeErrorInReport: true })
})
