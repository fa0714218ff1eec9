import type { Day } from '@health-points/rules/days'
import type { ValueKey, VitalField, VitalReading, VitalType, VitalValues } from '@health-points/rules/vitals'
import { dayOf, instantAt, MINUTE_MS, timeOf } from '@health-points/rules/days'
import { PRESSURE_ORDER } from '@health-points/rules/measures'
import { refusing } from '@health-points/rules/problems'
import { optionalTyped, typedTime } from '@health-points/rules/typed-input'
import { FUTURE_TIME, isInOrder, isTimeAhead, VITALS } from '@health-points/rules/vitals'
import { z } from 'zod'

/** The boxes of a reading's form, as typed. */
export type TypedReading = Partial<Record<ValueKey, string>> & { time: string }

/** `time` is the instant, on the draft's day. */
export type ParsedReading = VitalValues & { value1: number, time: number }

/** What a form stands on: a saved reading, or a new one at `atMs`. */
export interface ReadingDraft {
  type: VitalType
  atMs: number
  saved?: VitalReading
  /** The resident has chosen neither its day nor its time, so it is of the moment at which it is typed. */
  followsClock?: boolean
  lastTypedAtMs?: number
}

/** Typing that resumes after this long is of a new measurement. */
const LONG_PAUSE_MS = 30 * MINUTE_MS

/** A new reading on any day starts at the present time of day. */
export function newDraft(type: VitalType, day: Day, nowMs: number): ReadingDraft {
  const atMs = instantAt(day, timeOf(nowMs)) + nowMs % MINUTE_MS
  return { type, atMs, followsClock: day === dayOf(nowMs) }
}

export function draftOf(saved: VitalReading): ReadingDraft {
  return { type: saved.type, atMs: Date.parse(saved.measuredAt), saved }
}

/** A form that is left untouched moves on with the clock, into the next day too. */
export function afterWaiting(draft: ReadingDraft, nowMs: number): ReadingDraft {
  return draft.followsClock && draft.lastTypedAtMs === undefined ? { ...draft, atMs: nowMs } : draft
}

/** Typing stops the form's clock, so that what was typed before midnight and saved after it keeps its day. */
export function afterTyping(draft: ReadingDraft, box: string, nowMs: number): ReadingDraft {
  if (!draft.followsClock)
    return draft
  if (box === 'time')
    return { ...afterWaiting(draft, nowMs), followsClock: false }
  const isNewMeasurement = nowMs - (draft.lastTypedAtMs ?? -Infinity) > LONG_PAUSE_MS
  return { ...draft, atMs: isNewMeasurement ? nowMs : draft.atMs, lastTypedAtMs: nowMs }
}

export function openingText({ type, atMs, saved }: ReadingDraft): TypedReading {
  const values: VitalValues = saved ?? {}
  const texts = VITALS[type].fields.map(({ key, decimals }) => [key, values[key]?.toFixed(decimals) ?? ''])
  return { ...Object.fromEntries(texts), time: timeOf(atMs) }
}

export function readingSchema({ type, atMs }: ReadingDraft, now: () => number): z.ZodType<ParsedReading, TypedReading> {
  const boxes = VITALS[type].fields.map(({ key, typed, optional }) => [key, optional ? optionalTyped(typed) : typed])
  const time = typedTime
    // An untouched time keeps its seconds, so that readings within one minute stay in the order they were entered.
    .transform(typed => typed === timeOf(atMs) ? atMs : instantAt(dayOf(atMs), typed))
    .refine(instant => !isTimeAhead(instant, now()), refusing(FUTURE_TIME))
  const shape: Record<ValueKey, z.ZodType<number, string>> = Object.fromEntries(boxes)
  return z.object({ ...shape, time }).refine(isInOrder, refusing(PRESSURE_ORDER, 'value1'))
}

/** Whether no further digit could follow. Full-width digits never count, since an IME may still be composing them. */
export function isFullyTyped({ decimals, min, max }: VitalField, text: string): boolean {
  const value = /^\d+$/.test(text) ? Number(text) : Number.NaN
  return decimals === 0 && value >= min && value <= max && value * 10 > max
}
