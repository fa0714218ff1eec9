import type { Day } from '@health-points/rules/days'
import type { meals, vitals } from '../records/tables'
import type { SampleTeams } from './crowd'
import type { Dice } from './dice'
import type { Person } from './person'
import { randomUUID } from 'node:crypto'
import { addDays, daysBetween, instantAt, startOfDay, yearOf } from '@health-points/rules/days'
import { MEAL_SLOTS, mealPoints } from '@health-points/rules/meals'
import { REDEMPTION_UNIT } from '@health-points/rules/redemptions'
import { VITAL_POINTS } from '@health-points/rules/vitals'
import { addRedemption, stepEntries, totalOf, walksAround } from './person'

export const SHOWCASE_ID = '5a3b1e00-0000-4000-8000-000000000001'
const BALANCE = 250
const DAYS = 365

type Vital = typeof vitals.$inferInsert
type Meal = typeof meals.$inferInsert

interface Showcase {
  person: Person
  vitals: Vital[]
  meals: Meal[]
}

function readingsOn(day: Day, index: number, roll: Dice): Vital[] {
  const at = new Date(instantAt(day, '07:10'))
  const progress = index / DAYS
  const upper = Math.round(138 - 10 * progress) + roll(-6, 6)
  const lower = Math.round(85 - 6 * progress) + roll(-4, 4)
  const readings: Partial<Vital>[] = [
    { type: 'bp', value1: upper, value2: lower, value3: roll(64, 76) },
    { type: 'weight', value1: (Math.round(645 - 30 * progress) + roll(-3, 3)) / 10 },
    { type: 'temp', value1: roll(361, 367) / 10 },
  ]
  const shared = { residentId: SHOWCASE_ID, measuredAt: at, createdAt: at, updatedAt: at, countedOn: day }
  return readings.map(reading => ({ ...shared, ...reading, id: randomUUID() }))
}

function mealsOn(date: Day, skipsLunch: boolean): Meal[] {
  const at = new Date(instantAt(date, '19:00'))
  const shared = { residentId: SHOWCASE_ID, date, eaten: true, counted: true, createdAt: at, updatedAt: at }
  return MEAL_SLOTS.filter(slot => !skipsLunch || slot !== 'lunch').map(slot => ({ ...shared, slot, id: randomUUID() }))
}

/** One resident with a year of records. Every point is earned by the rules, and all but 250 have been redeemed. */
export function makeShowcase(today: Day, { companyId, groupIds }: SampleTeams, roll: Dice): Showcase {
  const registeredOn = addDays(today, -DAYS)
  const days = daysBetween(registeredOn, addDays(today, -1))
  const walks = walksAround(7500, days, roll)
  const steps = stepEntries(SHOWCASE_ID, walks)
  // Redemptions come in hundreds, so the odd points are lost by skipping some lunches.
  const lunchesSkipped = (totalOf(steps) + DAYS * (VITAL_POINTS + mealPoints(MEAL_SLOTS)) - BALANCE) % REDEMPTION_UNIT
  const mealDays = days.map((day, index) => mealsOn(day, index % 3 === 0 && index / 3 < lunchesSkipped))
  const profile = { nickname: 'サンプルさん', birthYear: yearOf(today) - 72, companyId }
  const person: Person = {
    resident: { id: SHOWCASE_ID, ...profile, registeredOn, createdAt: new Date(startOfDay(registeredOn)) },
    groupIds: groupIds.slice(0, 2),
    walks,
    entries: [],
    redemptions: [],
  }
  for (const [index, day] of days.entries()) {
    const eaten = mealDays[index]!.map(meal => meal.slot)
    person.entries.push(
      steps[index]!,
      { residentId: SHOWCASE_ID, day, reason: 'vital', amount: VITAL_POINTS },
      { residentId: SHOWCASE_ID, day, reason: 'meal', amount: mealPoints(eaten) },
    )
    if (totalOf(person.entries) >= BALANCE + REDEMPTION_UNIT)
      addRedemption(person, day, 'claimed')
  }
  return { person, vitals: days.flatMap((day, index) => readingsOn(day, index, roll)), meals: mealDays.flat() }
}
