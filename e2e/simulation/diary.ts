import type { Day } from '@health-points/rules/days'

const DAY_MS = 86_400_000

/** Days from `earlier` to `later`. The diary does its own arithmetic, so that a mistake in the rules is not made twice. */
const daysFrom = (earlier: Day, later: Day) => (Date.parse(later) - Date.parse(earlier)) / DAY_MS

interface Reading {
  text: string
  /** Every day it has been on; the last is its day now. */
  days: Day[]
  earns: boolean
}

/** What the resident did, kept apart from both phone and service, and the points that it should come to. */
export class Diary {
  readonly readings = new Map<string, Reading>()
  readonly meals = new Map<Day, { eaten: Set<string>, note: string }>()
  /** What the health platform says. */
  readonly walked = new Map<Day, number>()
  /** Steps earn by when they reach the service, so this follows the wire. */
  readonly delivered = new Map<Day, { steps: number, readAt: string, earns: boolean }>()

  constructor(private readonly registeredOn: Day) {}

  isOpen(day: Day, today: Day) {
    return daysFrom(day, this.registeredOn) <= 1 && daysFrom(day, today) <= 7
  }

  /** An entry is changed only well inside its window, where it makes no difference when the change is sent. */
  changeableReading(pick: number, today: Day) {
    const ids = [...this.readings].filter(([, { days }]) => days.every(day => daysFrom(day, today) <= 6)).map(([id]) => id)
    return ids[pick % ids.length]
  }

  writeReading(id: string, text: string, day: Day, today: Day) {
    this.readings.set(id, { text, days: [...this.readings.get(id)?.days ?? [], day], earns: this.isOpen(day, today) })
  }

  mealsOn(day: Day) {
    return this.meals.get(day) ?? this.meals.set(day, { eaten: new Set(), note: '' }).get(day)!
  }

  deliver({ date, steps, readAt }: { date: Day, steps: number, readAt: string }, today: Day) {
    const held = this.delivered.get(date)
    const earns = this.isOpen(date, today)
    if (!held || (earns && readAt > held.readAt))
      this.delivered.set(date, { steps, readAt, earns })
  }

  balance(today: Day) {
    const closedTotals = [...this.delivered].filter(([day, { earns }]) => earns && day < today).map(([, { steps }]) => steps)
    const forSteps = closedTotals.flatMap(steps => [4000, 6000, 8000, 10_000, 12_000].filter(mark => steps >= mark)).length
    const forReadings = new Set([...this.readings.values()].filter(({ earns }) => earns).map(({ days }) => days.at(-1))).size
    const forMeals = [...this.meals].filter(([day, { eaten }]) => eaten.size === 3 && daysFrom(day, this.registeredOn) <= 1).length
    return forSteps + forReadings + forMeals
  }
}
