import type { HistoryPage } from '@health-points/rules/api/records'
import type { Phone } from '../apps/mobile/src/lib/create-phone'
import type { Diary } from './simulation/diary'
import { vitalTypeSchema } from '@health-points/rules/vitals'
import fc from 'fast-check'
import { afterAll, beforeAll, expect, it } from 'vitest'
import { readUnsent } from '../apps/mobile/src/lib/records/record-reads'
import { TestPhone } from '../apps/server/test/support/phone'
import { TestService } from '../apps/server/test/support/test-service'
import { histories } from './simulation/events'
import { readingText, World } from './simulation/world'

const ALL_TIME = { from: '2000-01-01', to: '2999-01-01' }

const city = new TestService()
beforeAll(() => city.start())
afterAll(() => city.stop())

const mealText = (eaten: Iterable<string>, note: string) => `${[...eaten].sort().join()} ${note}`

function inDiary({ readings, meals, delivered }: Diary) {
  return {
    readings: [...readings].map(([id, { text }]) => `${id} ${text}`).sort(),
    meals: Object.fromEntries([...meals].map(([day, { eaten, note }]) => [day, mealText(eaten, note)])),
    steps: Object.fromEntries([...delivered].map(([day, { steps }]) => [day, steps])),
  }
}

async function onPhone({ records }: Phone, mealDays: string[]) {
  const readings = await Promise.all(vitalTypeSchema.options.map(type => records.vitals(type, ALL_TIME)))
  const logs = await Promise.all(mealDays.map(records.dayLog))
  return {
    readings: readings.flat().map(reading => `${reading.id} ${readingText(reading)}`).sort(),
    meals: Object.fromEntries(logs.map(({ meals }, index) => [mealDays[index], mealText(Object.entries(meals.eaten).flatMap(([slot, eaten]) => eaten ? slot : []), meals.note)])),
    steps: Object.fromEntries((await records.stepDays(ALL_TIME)).map(({ date, steps }) => [date, steps])),
  }
}

function onService({ vitals, meals, steps }: HistoryPage) {
  return {
    readings: vitals.map(reading => `${reading.id} ${readingText(reading)}`).sort(),
    meals: Object.fromEntries(meals.map(({ date }) => {
      const ofDay = meals.filter(meal => meal.date === date)
      return [date, mealText(ofDay.filter(meal => meal.eaten).map(meal => meal.slot), ofDay.map(meal => meal.note).join(''))]
    })),
    steps: Object.fromEntries(steps.map(({ date, steps }) => [date, steps])),
  }
}

it('ends 200 random histories with phone and service agreeing, nothing lost or doubled, and the right balance', async () => {
  await fc.assert(fc.asyncProperty(histories, async (history) => {
    city.goTo(1)
    const resident = new TestPhone(city)
    const account = (await resident.register()).body
    const world = new World(city, account)
    const { diary, handset } = world
    await world.live(history)

    const expected = inDiary(diary)
    const mealDays = [...diary.meals.keys()]
    expect(onService(await resident.ok('GET', '/history')), 'the service').toEqual(expected)
    expect(await onPhone(handset.phone, mealDays), 'the phone').toEqual(expected)
    expect(expected.steps, 'the days still open').toMatchObject(Object.fromEntries([...diary.walked].filter(([day]) => diary.isOpen(day, city.day()))))
    expect([await readUnsent(handset.database, resident.id), await handset.phone.records.refusals()], 'what is left').toEqual([[], []])

    const { balance, history: ledger } = await resident.ok('GET', '/points')
    expect(balance, 'the balance').toBe(diary.balance(city.day()))
    expect(ledger.reduce((sum: number, row: { amount: number }) => sum + row.amount, 0), 'the ledger').toBe(balance)

    const empty = new World(city, account)
    await empty.live([])
    expect(await onPhone(empty.handset.phone, mealDays), 'an empty phone').toEqual(expected)
  }), { seed: 4000, numRuns: 200, endOnFailure: true, includeErrorInReport: true })
})
