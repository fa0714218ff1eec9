import type { Day } from '@health-points/rules/days'
import type { StepDay } from '@health-points/rules/steps'

const DAY_MS = 86_400_000
const STEP_MARKS = [4000, 6000, 8000, 10_000, 12_000]

/** The diary does its own arithmetic, so that a mistake in the rules is not made twice. */
const daysFrom = (earlier: Day, later: Day) => (Date.parse(later) - Date.parse(earlier)) / DAY_MS

interface Values {
  type: string
  value1: number
  value2?: number | null
  value3?: number | null
  measuredAt: string
}

interface Reading {
  text: string
  /** Every day it has been on; the last is its day now. */
  days: Day[]
  earns: boolean
}

interface Meals {
  eaten: Set<string>
  note: string
  /** Typed on a phone that had yet to download `note`. */
  addition: string
}

type Total = Omit<StepDay, 'date'>
type HeldTotal = Total & { phone: number, earns: boolean }

export function readingText(id: string, { type, value1, value2, value3, measuredAt }: Values) {
  return [id, type, value1, value2, value3, Date.parse(measuredAt)].join(' ')
}

export const mealText = (eaten: Iterable<string>, note: string) => `${[...eaten].sort().join()} ${note}`

const wholeNote = ({ note, addition }: Meals) => [...new Set([note, addition])].filter(Boolean).join('\n')

/** What the resident did, kept apart from both phone and service, and the points that it should come to. */
export class Diary {
  readonly readings = new Map<string, Reading>()
  readonly meals = new Map<Day, Meals>()
  /** What the two sources on the resident's present phone say. */
  readonly counts = { platform: new Map<Day, number>(), sensor: new Map<Day, number>() }
  isPlatformLinked = true
  /** Steps earn by when they reach the service, so this follows the wire. */
  readonly delivered = new Map<Day, HeldTotal>()
  private phone = 1

  constructor(private readonly registeredOn: Day) {}

  private isOpen(day: Day, today: Day) {
    return daysFrom(day, this.registeredOn) <= 1 && daysFrom(day, today) <= 7
  }

  /** An entry is changed only well inside its window, where it makes no difference when the change is sent. */
  changeableReading(pick: number, today: Day) {
    const changeable = [...this.readings].filter(([, { days }]) => days.every(day => daysFrom(day, today) <= 6))
    return changeable.map(([id, { days }]) => ({ id, day: days.at(-1)! }))[pick % changeable.length]
  }

  writeReading(id: string, values: Values, day: Day, today: Day) {
    const days = [...this.readings.get(id)?.days ?? [], day]
    this.readings.set(id, { text: readingText(id, values), days, earns: this.isOpen(day, today) })
  }

  mealsOn(day: Day) {
    return this.meals.get(day) ?? this.meals.set(day, { eaten: new Set(), note: '', addition: '' }).get(day)!
  }

  /** What the day's page should show. */
  page(day: Day) {
    const meals = this.mealsOn(day)
    const readings = [...this.readings.values()].filter(({ days }) => days.at(-1) === day)
    return { readings: readings.map(({ text }) => text).sort(), meals: mealText(meals.eaten, wholeNote(meals)) }
  }

  walk(day: Day, steps: number) {
    const { platform, sensor } = this.counts
    for (const counts of this.isPlatformLinked ? [platform, sensor] : [sensor])
      counts.set(day, (counts.get(day) ?? 0) + steps)
  }

  changePhones() {
    this.phone++
    this.counts.platform.clear()
    this.counts.sensor.clear()
    for (const meals of this.meals.values())
      Object.assign(meals, { note: wholeNote(meals), addition: '' })
  }

  private beats(total: Total, held: HeldTotal) {
    if (held.phone !== this.phone)
      return total.steps > held.steps
    if (total.source === held.source)
      return total.readAt > held.readAt
    return total.source === 'platform' ? 4 * total.steps >= held.steps : total.steps > 4 * held.steps
  }

  deliver({ date, ...total }: StepDay, today: Day) {
    const held = this.delivered.get(date)
    const earns = this.isOpen(date, today)
    if (!held || (earns && this.beats(total, held)))
      this.delivered.set(date, { ...total, earns, phone: this.phone })
  }

  private countOn(day: Day): Total {
    const platform = this.isPlatformLinked ? this.counts.platform.get(day) ?? 0 : 0
    const sensor = this.counts.sensor.get(day) ?? 0
    const source = sensor > 4 * platform ? 'sensor' : 'platform'
    return { source, steps: { platform, sensor }[source], readAt: '9999' }
  }

  /** The open days on which the phone has a count that should stand, and that has not reached the service. */
  undeliveredDays(today: Day) {
    const days = [...this.counts.platform.keys(), ...this.counts.sensor.keys()].filter(day => this.isOpen(day, today))
    return days.filter((day) => {
      const [count, held] = [this.countOn(day), this.delivered.get(day)]
      return count.steps > 0 && count.steps !== held?.steps && (!held || this.beats(count, held))
    })
  }

  /** Today's steps are not credited yet. */
  pointsOn(day: Day, today: Day) {
    const total = this.delivered.get(day)
    const forSteps = total?.earns && day < today ? STEP_MARKS.filter(mark => total.steps >= mark).length : 0
    const hasReading = [...this.readings.values()].some(({ earns, days }) => earns && days.at(-1) === day)
    const hasMeals = this.mealsOn(day).eaten.size === 3 && daysFrom(day, this.registeredOn) <= 1
    return forSteps + Number(hasReading) + Number(hasMeals)
  }

  /** Every day that has, or has had, a record. */
  days() {
    const readingDays = [...this.readings.values()].flatMap(({ days }) => days)
    return [...new Set([...readingDays, ...this.meals.keys(), ...this.delivered.keys()])]
  }
}
