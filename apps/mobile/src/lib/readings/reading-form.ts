import type { Day } from '@health-points/rules/days'
import type { Measure } from '@health-points/rules/measures'
import type { VitalReading, VitalType } from '@health-points/rules/vitals'
import { dayOf, instantAt, MINUTE_MS, timeOf } from '@health-points/rules/days'
import { DIASTOLIC, PRESSURE_ORDER, PULSE, SYSTOLIC, TEMPERATURE, WEIGHT } from '@health-points/rules/measures'
import { refusing } from '@health-points/rules/problems'
import { optionalTyped, typedTime } from '@health-points/rules/typed-input'
import { z } from 'zod'

/** The boxes of a reading's form, as typed. */
export interface TypedReading {
  value1: string
  value2?: string
  value3?: string
  time: string
}

export interface ParsedReading {
  value1: number
  value2?: number
  value3?: number
  time: string
}

interface ReadingBox {
  name: 'value1' | 'value2' | 'value3'
  label: 'weight' | 'systolic' | 'diastolic' | 'pulse' | 'temp'
  measure: Measure
  optional?: boolean
}

interface ReadingForm {
  boxes: ReadingBox[]
  schema: z.ZodType<ParsedReading, TypedReading>
}

function singleValue(label: ReadingBox['label'], measure: Measure): ReadingForm {
  return { boxes: [{ name: 'value1', label, measure }], schema: z.object({ value1: measure.typed, time: typedTime }) }
}

export const READING_FORMS: Record<VitalType, ReadingForm> = {
  weight: singleValue('weight', WEIGHT),
  temp: singleValue('temp', TEMPERATURE),
  bp: {
    boxes: [
      { name: 'value1', label: 'systolic', measure: SYSTOLIC },
      { name: 'value2', label: 'diastolic', measure: DIASTOLIC },
      { name: 'value3', label: 'pulse', measure: PULSE, optional: true },
    ],
    schema: z.object({ value1: SYSTOLIC.typed, value2: DIASTOLIC.typed, value3: optionalTyped(PULSE.typed), time: typedTime })
      .refine(({ value1, value2 }) => value1 > value2, refusing(PRESSURE_ORDER, 'value1')),
  },
}

/** What a form opens on: a saved reading, or a new one at `atMs`. */
export interface ReadingDraft {
  type: VitalType
  atMs: number
  saved?: VitalReading
}

/** A new reading on any day starts at the present time of day. */
export function newDraft(type: VitalType, day: Day, nowMs: number): ReadingDraft {
  return { type, atMs: instantAt(day, timeOf(nowMs)) + nowMs % MINUTE_MS }
}

export function draftOf(saved: VitalReading): ReadingDraft {
  return { type: saved.type, atMs: Date.parse(saved.measuredAt), saved }
}

export function openingText({ type, atMs, saved }: ReadingDraft): TypedReading {
  const values: Partial<Record<ReadingBox['name'], number | null>> = saved ?? {}
  const texts = READING_FORMS[type].boxes.map(({ name, measure }) => [name, values[name]?.toFixed(measure.decimals) ?? ''])
  return { ...Object.fromEntries(texts), time: timeOf(atMs) }
}

/** An untouched time keeps its seconds, so that readings within one minute stay in the order they were entered. */
export function measuredAt({ atMs }: ReadingDraft, time: string): string {
  return new Date(time === timeOf(atMs) ? atMs : instantAt(dayOf(atMs), time)).toISOString()
}
