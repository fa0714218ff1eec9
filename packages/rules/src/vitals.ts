import type { Measure } from './measures'
import type { Judged, Wording } from './problems'
import { z } from 'zod'
import { dayOf, FUTURE_DATE, instantSchema, isFuture, MINUTE_MS, timeOf } from './days'
import { DIASTOLIC, PRESSURE_ORDER, PULSE, SYSTOLIC, TEMPERATURE, WEIGHT } from './measures'
import { judge, problem, refusing } from './problems'
import { idSchema } from './text'

/** What any number of readings on one day earn together. */
export const VITAL_POINTS = 1

export const vitalTypeSchema = z.enum(['weight', 'bp', 'temp'])
export type VitalType = z.infer<typeof vitalTypeSchema>

export type ValueKey = 'value1' | 'value2' | 'value3'
export type VitalValues = Partial<Record<ValueKey, number | null>>

export interface VitalField extends Measure {
  key: ValueKey
  /** It may be left out. A summary names it apart from the main figure, and it has a graph of its own. */
  optional?: boolean
  /** A value this large is a likely slip, which a form confirms. */
  askFrom?: number
  /** So is a value that differs by this many percent from the last one. */
  askAtPercent?: number
  /** The least height of its graph's axis, which keeps an everyday wobble from looking like a cliff. */
  graphRange: number
}

interface VitalKind {
  name: Wording
  fields: VitalField[]
  /** Its mornings and evenings are never averaged together. */
  byDaypart?: boolean
}

/** Every kind of reading, in the order shown. Forms, summaries, graphs and the records file follow from it. */
export const VITALS: Record<VitalType, VitalKind> = {
  bp: {
    name: { ja: '血圧', en: 'Blood pressure' },
    byDaypart: true,
    fields: [
      { ...SYSTOLIC, key: 'value1', askFrom: 180, graphRange: 60 },
      { ...DIASTOLIC, key: 'value2', askFrom: 120, graphRange: 60 },
      { ...PULSE, key: 'value3', optional: true, graphRange: 20 },
    ],
  },
  weight: {
    name: WEIGHT.name,
    fields: [{ ...WEIGHT, key: 'value1', askAtPercent: 10, graphRange: 3 }],
  },
  temp: {
    name: TEMPERATURE.name,
    fields: [{ ...TEMPERATURE, key: 'value1', askFrom: 39, graphRange: 1.5 }],
  },
}
export const VITAL_TYPES = Object.keys(VITALS) as VitalType[]

export const DAYPARTS = ['morning', 'evening'] as const
export type Daypart = typeof DAYPARTS[number]

export const DAYPART_NAMES: Record<Daypart, Wording> = {
  morning: { ja: '朝', en: 'Morning' },
  evening: { ja: '晩', en: 'Evening' },
}

export function daypartOf(atMs: number): Daypart {
  const time = timeOf(atMs)
  return time >= '03:00' && time < '12:00' ? 'morning' : 'evening'
}

/** Of two numbers, the first is the upper one. */
export function isInOrder({ value1, value2 }: VitalValues): boolean {
  return !value1 || !value2 || value1 > value2
}

export const FUTURE_TIME = problem('future_time', '今より後の時刻は記録できません。', 'This time has not come yet.')

/** A form's rule. The service refuses only a later day, so that a fast clock loses no reading. */
export function isTimeAhead(measuredAtMs: number, nowMs: number): boolean {
  return measuredAtMs > nowMs + 5 * MINUTE_MS
}

const entry = {
  id: idSchema,
  measuredAt: instantSchema,
  createdAt: instantSchema.nullish(),
  updatedAt: instantSchema,
  deleted: z.literal(false).nullish(),
}

export const vitalReadingSchema = z.discriminatedUnion('type', [
  z.object({ ...entry, type: z.literal('weight'), value1: WEIGHT.schema }),
  z.object({ ...entry, type: z.literal('temp'), value1: TEMPERATURE.schema }),
  z.object({
    ...entry,
    type: z.literal('bp'),
    value1: SYSTOLIC.schema,
    value2: DIASTOLIC.schema,
    value3: PULSE.schema.nullish(),
  }).refine(isInOrder, refusing(PRESSURE_ORDER, 'value1')),
])
export type VitalReading = z.infer<typeof vitalReadingSchema>

/** A deletion needs no values, and any that come with it are dropped. */
export const vitalDeletionSchema = z.object({ id: idSchema, updatedAt: instantSchema, deleted: z.literal(true) })
export type VitalChange = VitalReading | z.infer<typeof vitalDeletionSchema>

export function judgeVital(input: unknown, nowMs: number): Judged<VitalChange> {
  if ((input as { deleted?: unknown } | null | undefined)?.deleted === true)
    return judge(vitalDeletionSchema, input)
  const judged = judge(vitalReadingSchema, input)
  return judged.ok && isFuture(dayOf(Date.parse(judged.value.measuredAt)), nowMs)
    ? { ok: false, problem: FUTURE_DATE, field: 'measuredAt' }
    : judged
}
