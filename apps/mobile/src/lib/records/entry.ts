import type { Day } from '@health-points/rules/days'
import type { MealChange, MealSlot } from '@health-points/rules/meals'
import type { StepDay, StepTotal } from '@health-points/rules/steps'
import type { VitalReading } from '@health-points/rules/vitals'
import { startOfDay } from '@health-points/rules/days'

interface Countable {
  /** False when it earns nothing: by the service's word in the history, or by the same rule on the phone. */
  counted?: boolean
}

export interface StepEntry extends Countable {
  kind: 'steps'
  item: StepDay
  /** Read by a phone that the account was on before. */
  fromEarlierPhone?: boolean
  /** A total that came when this one could no longer change. Only the phone keeps it, to tell the resident. */
  laterSteps?: number
}

export interface VitalEntry extends Countable {
  kind: 'vitals'
  item: VitalReading
  /** A deletion keeps the values until it is sent, so that it can be described. */
  deleted?: boolean
}

/** One toggle or the day's note, never both: the phone sends only what the resident changed. */
export interface MealEntry extends Countable {
  kind: 'meals'
  item: MealChange
  /**
   * Why a note is kept out of the queue. It is `invalid` until the resident corrects it. It is `early` until the day's
   * stored note, to which it will be added, has been downloaded.
   */
  hold?: 'invalid' | 'early'
}

/** Anything the queue carries. `kind` is its list in the body of `POST /sync`. */
export type Entry = StepEntry | VitalEntry | MealEntry

/** The service keeps the day's one free note on this meal. */
export const NOTE_SLOT: MealSlot = 'breakfast'

export const stepKey = (day: Day): string => `steps/${day}`
export const mealKey = (day: Day, slot: MealSlot): string => `meals/${day}/${slot}`
export const noteKey = (day: Day): string => `notes/${day}`
export const vitalKey = (id: string): string => `vitals/${id}`

export function keyOf({ kind, item }: Entry): string {
  if (kind === 'vitals')
    return vitalKey(item.id)
  if (kind === 'steps')
    return stepKey(item.date)
  return item.eaten === undefined ? noteKey(item.date) : mealKey(item.date, item.slot)
}

export function isDeletion(entry: Entry): entry is VitalEntry & { deleted: true } {
  return entry.kind === 'vitals' && entry.deleted === true
}

/** What the entry is listed under. */
export function topicOf(entry: Entry): string {
  if (entry.kind !== 'vitals')
    return entry.kind
  return entry.deleted ? 'deletions' : entry.item.type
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
