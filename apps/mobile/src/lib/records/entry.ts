import type { Day } from '@health-points/rules/days'
import type { Meal, MealSlot } from '@health-points/rules/meals'
import type { StepDay, StepTotal } from '@health-points/rules/steps'
import type { VitalReading } from '@health-points/rules/vitals'
import { startOfDay } from '@health-points/rules/days'

export interface StepEntry {
  kind: 'steps'
  item: StepDay
  /** Read by a phone that the account was on before. */
  fromEarlierPhone?: boolean
}

export interface VitalEntry {
  kind: 'vitals'
  item: VitalReading
  /** A deletion keeps the values until it is sent, so that it can be described. */
  deleted?: boolean
}

export interface MealEntry {
  kind: 'meals'
  item: Meal
}

/** Anything the queue carries. `kind` is its list in the body of `POST /sync`. */
export type Entry = StepEntry | VitalEntry | MealEntry

/** The day's one free note is kept on this meal. */
export const NOTE_SLOT: MealSlot = 'breakfast'

export const stepKey = (day: Day): string => `steps/${day}`
export const mealKey = (day: Day, slot: MealSlot): string => `meals/${day}/${slot}`
export const vitalKey = (id: string): string => `vitals/${id}`

export function keyOf({ kind, item }: Entry): string {
  if (kind === 'vitals')
    return vitalKey(item.id)
  return kind === 'steps' ? stepKey(item.date) : mealKey(item.date, item.slot)
}

/** What the entry is listed under; a deleted one is listed nowhere. */
export function topicOf(entry: Entry): string | null {
  if (entry.kind !== 'vitals')
    return entry.kind
  return entry.deleted ? null : entry.item.type
}

export function timeOfEntry({ kind, item }: Entry): number {
  return kind === 'vitals' ? Date.parse(item.measuredAt) : startOfDay(item.date)
}

export function stampOf({ kind, item }: Entry): number {
  return Date.parse(kind === 'steps' ? item.readAt : item.updatedAt)
}

/** Now, or just after the entry's last change if the clock has gone back since. */
export function nextStamp(last: Entry | undefined, nowMs: number): string {
  return new Date(last ? Math.max(nowMs, stampOf(last) + 1) : nowMs).toISOString()
}

export function totalOf(entry: StepEntry): StepTotal {
  return { ...entry.item, readAtMs: stampOf(entry), phone: entry.fromEarlierPhone ? 'earlier' : 'this' }
}
