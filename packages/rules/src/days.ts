import { z } from 'zod'
import { MALFORMED, problem, refusing } from './problems'

/** A JST date, `YYYY-MM-DD`. Such strings sort by date. */
export type Day = string

export const MINUTE_MS = 60_000
export const HOUR_MS = 60 * MINUTE_MS
export const DAY_MS = 24 * HOUR_MS
const JST_OFFSET_MS = 9 * HOUR_MS

/** How many days after it closes a day can still be revised. */
export const REVISION_DAYS = 7
const BELIEVED_ENTRY_AGE_MS = 30 * DAY_MS

export const FUTURE_DATE = problem('future_date', '未来の日付は記録できません。', 'A future date cannot be recorded.')

const isStorable = (text: string): boolean => text >= '1900' && text < '9999'

export const daySchema = z.iso.date({ abort: true }).refine(isStorable, refusing(MALFORMED))
export const instantSchema = z.iso.datetime({ offset: true, abort: true }).refine(isStorable, refusing(MALFORMED))

/** The JST wall clock as `YYYY-MM-DDTHH:mm:ss`, by arithmetic so that no locale or calendar setting can move it. */
export function wallClock(atMs: number): string {
  return new Date(atMs + JST_OFFSET_MS).toISOString().slice(0, 19)
}

export function dayOf(atMs: number): Day {
  return wallClock(atMs).slice(0, 10)
}

/** The JST time of day, `HH:mm`. */
export function timeOf(atMs: number): string {
  return wallClock(atMs).slice(11, 16)
}

export function startOfDay(day: Day): number {
  return Date.parse(day) - JST_OFFSET_MS
}

/** The next JST midnight, which is the first instant outside the day. */
export function endOfDay(day: Day): number {
  return startOfDay(day) + DAY_MS
}

/** The instant of a JST time of day, `HH:mm`. */
export function instantAt(day: Day, time: string): number {
  return Date.parse(`${day}T${time}:00+09:00`)
}

export function addDays(day: Day, count: number): Day {
  return dayOf(startOfDay(day) + count * DAY_MS)
}

/** Every day from `first` to `last`, both included. */
export function daysBetween(first: Day, last: Day): Day[] {
  const length = (startOfDay(last) - startOfDay(first)) / DAY_MS + 1
  return Array.from({ length }, (_, index) => addDays(first, index))
}

/** The first day of the month that lies `offset` months from the day's own. */
export function firstOfMonth(day: Day, offset = 0): Day {
  return new Date(Date.UTC(yearOf(day), Number(day.slice(5, 7)) - 1 + offset)).toISOString().slice(0, 10)
}

export function yearOf(day: Day): number {
  return Number(day.slice(0, 4))
}

/** Fiscal years run from 1 April and are named after the year they start in. */
export function fiscalYearOf(day: Day): number {
  return yearOf(firstOfMonth(day, -3))
}

export function isFuture(day: Day, nowMs: number): boolean {
  return startOfDay(day) > nowMs
}

/** The instant from which a day earns nothing more: 1 October is final at 9 October 00:00. */
export function finalAt(day: Day): number {
  return endOfDay(day) + REVISION_DAYS * DAY_MS
}

/** What bounds the days on which a resident earns. */
export interface EarningBounds {
  registeredOn: Day
  /** The days up to this one were paid to another account on the resident's phone. */
  phonePaidThrough?: Day | null
}

export type EarningBar = 'beforeRegistration' | 'paidOnThisPhone' | 'tooLate'

/** Why data that is judged at `atMs` earns nothing for `day`, or null if it can earn. */
export function earningBar(day: Day, bounds: EarningBounds, atMs: number): EarningBar | null {
  if (day < bounds.registeredOn && addDays(day, 1) < bounds.registeredOn)
    return 'beforeRegistration'
  if (bounds.phonePaidThrough && day <= bounds.phonePaidThrough)
    return 'paidOnThisPhone'
  return atMs < finalAt(day) ? null : 'tooLate'
}

/** Whether `day` is within its time for points at `atMs`, whatever was paid on the phone. */
export function isOpenForPoints(day: Day, registeredOn: Day, atMs: number): boolean {
  return earningBar(day, { registeredOn }, atMs) === null
}

/** When an entry counts as made: the phone's word from 30 days ago up to now, otherwise its arrival. */
export function believedEntryTime(claimedMs: number, nowMs: number): number {
  return claimedMs >= nowMs - BELIEVED_ENTRY_AGE_MS && claimedMs <= nowMs ? claimedMs : nowMs
}
