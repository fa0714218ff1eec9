import type { Judged } from './problems'
import { z } from 'zod'
import { dayOf, FUTURE_DATE, instantSchema, isFuture } from './days'
import { DIASTOLIC, PRESSURE_ORDER, PULSE, SYSTOLIC, TEMPERATURE, WEIGHT } from './measures'
import { judge, refusing } from './problems'
import { idSchema } from './text'

/** What any number of readings on one day earn together. */
export const VITAL_POINTS = 1

export const vitalTypeSchema = z.enum(['weight', 'bp', 'temp'])
export type VitalType = z.infer<typeof vitalTypeSchema>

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
  z.object({ ...entry, type: z.literal('bp'), value1: SYSTOLIC.schema, value2: DIASTOLIC.schema, value3: PULSE.schema.nullish() })
    .refine(({ value1, value2 }) => value1 > value2, refusing(PRESSURE_ORDER, 'value1')),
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
