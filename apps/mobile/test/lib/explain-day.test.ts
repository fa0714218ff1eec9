import type { Day } from '@health-points/rules/days'
import type { StepDay } from '@health-points/rules/steps'
import { addDays, DAY_MS, earningBar } from '@health-points/rules/days'
import { MEAL_SLOTS } from '@health-points/rules/meals'
import { describe, expect, it } from 'vitest'
import { explain, SHARES } from '../../src/lib/records/explain-day'
import {
  downloadedWeight,
  NO_HISTORY,
  noReply,
  ok,
  platformWith,
  scriptedPhone,
  signInReply,
  TODAY,
  weight,
} from './support/scripted-phone'

const UNCOUNTED = { fromEarlierPhone: false, counted: false }

async function walker(walked: Record<Day, number>, standing: object = {}) {
  const { script, handset } = await scriptedPhone(platformWith(walked))
  const reply = signInReply('ume')
  const user = { ...reply.user, ...standing }
  await handset.session.signIn({ ...reply, user })
  script.sync = async ({ body }) => {
    const barred = (body.steps as StepDay[]).filter(({ date }) => earningBar(date, user, script.nowMs))
    return ok({ balance: 0, refused: [], totals: barred.map(total => ({ ...total, ...UNCOUNTED })) })
  }
  const { records, refreshNow } = handset.phone
  return {
    script,
    records,
    refreshNow,
    serviceHolds(steps: number, fields: object = {}) {
      const readAt = `${TODAY}T00:00:00.000Z`
      const total = { date: TODAY, steps, source: 'platform', readAt, fromEarlierPhone: false, counted: true }
      const totals = [{ ...total, ...fields }]
      script.history = async () => ok({ ...NO_HISTORY, steps: totals })
      script.sync = async () => ok({ balance: 0, refused: [], totals })
    },
    async logEverything(day: Day) {
      await Promise.all(MEAL_SLOTS.map(slot => records.setMeal(day, slot, true)))
      return records.saveVital(weight(65, day))
    },
    /** One line for each of steps, readings and meals. */
    async why(day = TODAY) {
      const log = await records.dayLog(day)
      const explanations = SHARES.map(share => explain(share, log))
      return explanations.map(({ points, reason, figures }) => [points, reason, ...Object.values(figures ?? {})].join())
    },
  }
}

describe('a day’s steps', () => {
  it.each([
    [0, '0,noSteps'],
    [3850, '0,short,4000,150'],
    [8100, '3,reached,8000'],
    [30_000, '5,reached,12000'],
  ])('at %i are explained as %s', async (steps, line) => {
    const { refreshNow, why } = await walker({ [TODAY]: steps })
    await refreshNow()
    expect(await why()).toEqual([line, '0,noEntry', '0,noEntry'])
  })

  it('say that 12,000 came too late, while it waits and after the service has kept its 300', async () => {
    const walked = { [TODAY]: 300 }
    const { script, refreshNow, serviceHolds, why, records } = await walker(walked)
    serviceHolds(300)
    await refreshNow()
    walked[TODAY] = 12_000
    script.sync = noReply
    await refreshNow()
    expect((await why())[0]).toBe('5,reached,12000')
    script.nowMs += 8 * DAY_MS
    expect((await why())[0]).toBe('0,lateRise,12000,300')
    serviceHolds(300)
    await refreshNow()
    expect((await records.dayLog(TODAY)).steps?.unsent).toBe(false)
    expect([(await why())[0], await records.stepsOn(TODAY)]).toEqual(['0,lateRise,12000,300', 300])
  })

  it('say so too when the 12,000 is first read after a long absence', async () => {
    const walked = { [TODAY]: 4200 }
    const { script, refreshNow, why } = await walker(walked)
    await refreshNow()
    Object.assign(walked, { [TODAY]: 12_000, [addDays(TODAY, 1)]: 9000 })
    script.nowMs += 20 * DAY_MS
    await refreshNow()
    expect([(await why())[0], (await why(addDays(TODAY, 1)))[0]]).toEqual(['1,lateRise,12000,4200', '0,late'])
  })

  it('are not called late when only the reply to them was lost', async () => {
    const { script, refreshNow, serviceHolds, why } = await walker({ [TODAY]: 12_000 })
    script.sync = noReply
    await refreshNow()
    serviceHolds(12_000)
    script.nowMs += 8 * DAY_MS
    await refreshNow()
    expect((await why())[0]).toBe('5,reached,12000')
  })
})

it('explains nothing about a day that has not been downloaded', async () => {
  const { why } = await walker({})
  expect(await why()).toEqual([',downloading', ',downloading', ',downloading'])
})

it('says how many meals a day has when it lacks one', async () => {
  const { refreshNow, logEverything, records, why } = await walker({})
  await logEverything(TODAY)
  await records.setMeal(TODAY, 'lunch', false)
  await refreshNow()
  expect((await why())[2]).toBe('0,someMeals,2')
})

it('tells entries made in time and sent late from those made late', async () => {
  const { script, refreshNow, logEverything, why, records } = await walker({})
  await logEverything(addDays(TODAY, -8))
  const id = await logEverything(TODAY)
  script.nowMs += 20 * DAY_MS
  await refreshNow()
  expect(await why(addDays(TODAY, -8))).toEqual(['0,noSteps', '0,late', '0,late'])
  expect(await why()).toEqual(['0,noSteps', '1,measured', '1,allMeals'])

  await records.saveVital({ ...weight(66), id })
  await records.setMeal(TODAY, 'lunch', false)
  expect(await why()).toEqual(['0,noSteps', '1,measured', '1,settled'])
  await records.deleteVital(id)
  const ledger = [{ reason: 'vital', amount: 1 } as const]
  expect(explain('vitals', await records.dayLog(TODAY), ledger)).toEqual({ points: 1, reason: 'settled' })
})

it('takes the service’s word for an entry that waited over 30 days', async () => {
  const { script, refreshNow, records, why } = await walker({})
  await refreshNow()
  const id = await records.saveVital(weight(65))
  script.nowMs += 31 * DAY_MS
  script.history = async () => ok({ ...NO_HISTORY, vitals: [{ ...downloadedWeight(65), id, counted: false }] })
  await refreshNow()
  expect((await why())[1]).toBe('0,late')
})

it.each([
  ['beforeRegistration', { registeredOn: TODAY }],
  ['paidOnThisPhone', { phonePaidThrough: addDays(TODAY, -2) }],
])('expects no points for a day that is barred as %s, and all of them for the next', async (bar, standing) => {
  const [barred, next] = [addDays(TODAY, -2), addDays(TODAY, -1)]
  const { refreshNow, logEverything, why, records } = await walker({ [barred]: 8100, [next]: 8100 }, standing)
  await Promise.all([barred, next].map(logEverything))
  await refreshNow()
  expect((await records.dayLog(barred)).bar).toBe(bar)
  expect(await why(barred)).toEqual(['0,excluded', '0,excluded', '0,excluded'])
  expect(await why(next)).toEqual(['3,reached,8000', '1,measured', '1,allMeals'])
})

describe('on a phone that another account left today', () => {
  it('steps go on rising although they earn nothing', async () => {
    const walked = { [TODAY]: 3000 }
    const { refreshNow, records, why } = await walker(walked, { phonePaidThrough: TODAY })
    await refreshNow()
    walked[TODAY] = 9000
    await refreshNow()
    expect([await records.stepsOn(TODAY), (await why())[0]]).toEqual([9000, '0,excluded'])
  })

  it('an arriving account keeps what its earlier phone earned', async () => {
    const { refreshNow, serviceHolds, why } = await walker({ [TODAY]: 9000 }, { phonePaidThrough: TODAY })
    serviceHolds(6000, { fromEarlierPhone: true })
    await refreshNow()
    expect((await why())[0]).toBe('2,earlierPhoneOnly,9000,6000')
  })
})
