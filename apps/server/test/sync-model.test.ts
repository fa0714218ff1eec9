import type { TestPhone } from './support/phone'
import fc from 'fast-check'
import { expect, it } from 'vitest'
import { closeDays } from '../src/features/sync/close-days'
import { ledgerLines, stepTotal, threeMeals, UNBALANCED, weighing } from './support/entries'
import { registeredPhone } from './support/phone'
import { serviceForFile } from './support/service-for-file'

const city = serviceForFile()

const offset = fc.oneof(fc.integer({ min: -2, max: 0 }), fc.integer({ min: -9, max: -6 }))
const total = fc.constantFrom(0, 20, 3999, 4000, 5999, 8100, 12_000, 30_000)
const slots = fc.subarray([0, 1, 2], { minLength: 1 })
const action = fc.oneof(
  fc.record({ kind: fc.constant('steps'), offset, steps: total, source: fc.constantFrom('sensor', 'platform') }),
  fc.record({ kind: fc.constant('vital'), offset, number: fc.nat(2), deleted: fc.boolean() }),
  fc.record({ kind: fc.constant('meals'), offset, slots, eaten: fc.constantFrom(true, true, true, false, undefined) }),
)
const visit = fc.record({
  daysLater: fc.constantFrom(0, 0, 0, 1, 1, 6),
  jobRuns: fc.boolean(),
  actions: fc.array(action, { maxLength: 5 }),
  resend: fc.option(fc.nat()),
})
type Action = typeof action extends fc.Arbitrary<infer Value> ? Value : never

type Total = ReturnType<typeof stepTotal>

/** The rules in their plainest form, with days counted from registration and none of the service's code. */
class Tally {
  today = 0
  private steps = new Map<number, Total>()
  private readings = new Map<number, number>()
  private vitalDays = new Set<number>()
  private eaten = new Set<string>()

  private isOpen = (day: number) => day >= -1 && this.today - day <= 7

  apply(action: Action) {
    const day = this.today + action.offset
    if (action.kind === 'vital')
      return this.applyVital(action.number, action.deleted ? undefined : day)
    if (action.kind === 'meals' && action.eaten !== undefined && this.isOpen(day))
      action.slots.forEach(slot => this.eaten[action.eaten ? 'add' : 'delete'](`${day} ${slot}`))
  }

  /** A total that lost is not remembered, so one that is sent again is judged again. */
  applyTotal(read: Total) {
    const day = this.today + (Date.parse(read.date) - Date.parse(city.day())) / 86_400_000
    const held = this.steps.get(day) ?? read
    const [sensor, platform] = read.source === 'sensor' ? [read, held] : [held, read]
    const ofTwoSources = platform.steps * 4 < sensor.steps ? sensor : platform
    const ofOneSource = read.readAt > held.readAt ? read : held
    if (read.steps > 0 && this.isOpen(day))
      this.steps.set(day, held.source === read.source ? ofOneSource : ofTwoSources)
  }

  private applyVital(number: number, day: number | undefined) {
    const touched = [this.readings.get(number), day]
    this.readings.delete(number)
    if (day !== undefined)
      this.readings.set(number, day)
    for (const each of touched.filter(each => each !== undefined).filter(this.isOpen))
      this.vitalDays[[...this.readings.values()].includes(each) ? 'add' : 'delete'](each)
  }

  private pointsOn(day: number) {
    const closedSteps = day < this.today ? this.steps.get(day)?.steps ?? 0 : 0
    return {
      steps: [4000, 6000, 8000, 10_000, 12_000].filter(mark => closedSteps >= mark).length,
      vital: Number(this.vitalDays.has(day)),
      meal: Number([0, 1, 2].every(slot => this.eaten.has(`${day} ${slot}`))),
    }
  }

  lines() {
    const days = Array.from({ length: this.today + 2 }, (_, index) => index - 1)
    return days.flatMap(day => Object.entries(this.pointsOn(day))
      .filter(([, amount]) => amount)
      .map(([reason, amount]) => `${city.day(day - this.today)} ${reason} ${amount}`))
  }
}

function bodyOf(phone: TestPhone, actions: Action[]) {
  const body = { steps: [] as Total[], vitals: [] as object[], meals: [] as object[] }
  for (const action of actions) {
    if (action.kind === 'steps') {
      body.steps.push({ ...stepTotal(phone, action.offset, action.steps), source: action.source })
    }
    else if (action.kind === 'vital') {
      const id = `00000000-0000-4000-8000-00000000000${action.number}`
      body.vitals.push(weighing(phone, action.offset, { id, deleted: action.deleted }))
    }
    else {
      const meals = threeMeals(phone, action.offset, { eaten: action.eaten, note: 'ごはん' })
      body.meals.push(...meals.filter((_, slot) => action.slots.includes(slot)))
    }
  }
  return body
}

it('keeps the ledger equal to an independent count through any history', async () => {
  await fc.assert(fc.asyncProperty(fc.array(visit, { minLength: 6, maxLength: 14 }), async (visits) => {
    const [phone, tally] = [await registeredPhone(city), new Tally()]
    const sent: ReturnType<typeof bodyOf>[] = []
    for (const { daysLater, jobRuns, actions, resend } of visits) {
      city.goTo(daysLater)
      tally.today += daysLater
      if (jobRuns)
        await closeDays(city.context)
      sent.push(bodyOf(phone, actions))
      actions.forEach(each => tally.apply(each))
      expect((await phone.sync(sent.at(-1))).refused).toEqual([])
      const resent = resend === null ? undefined : sent[resend % sent.length]
      if (resent)
        await phone.sync(resent)
      for (const read of [...sent.at(-1)!.steps, ...resent?.steps ?? []])
        tally.applyTotal(read)
      expect((await ledgerLines(phone)).sort()).toEqual(tally.lines().sort())
    }
  }), { seed: 4000, numRuns: 30 })
  expect((await city.db.execute(UNBALANCED)).rows).toEqual([])
})
