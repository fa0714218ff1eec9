import type { Day } from './days'
import type { Problem } from './problems'
import { z } from 'zod'
import { addDays, firstOfMonth, fiscalYearOf, FUTURE_DATE } from './days'
import { DIASTOLIC, measure, PRESSURE_ORDER, SYSTOLIC, WEIGHT } from './measures'
import { problem, refusing } from './problems'
import { textSchema } from './text'
import { optionalTyped } from './typed-input'

export const CHECKUP_POINTS = 50
const MAX_AGE_YEARS = 5

const HEIGHT = measure({
  name: { ja: '身長', en: 'Height' },
  min: 100,
  max: 220,
  decimals: 1,
  unit: 'cm',
  typedUnits: ['センチメートル', 'センチ'],
})
const HBA1C = measure({
  name: { ja: 'HbA1c', en: 'HbA1c' },
  min: 3,
  max: 20,
  decimals: 1,
  unit: '%',
  typedUnits: ['パーセント'],
})
const LDL = measure({
  name: { ja: 'LDLコレステロール', en: 'LDL cholesterol' },
  min: 20,
  max: 500,
  decimals: 0,
  unit: 'mg/dL',
})

/** The results of a checkup, in the order of the form. Each is optional. */
export const CHECKUP_MEASURES = {
  heightCm: HEIGHT,
  weightKg: WEIGHT,
  systolic: SYSTOLIC,
  diastolic: DIASTOLIC,
  hba1c: HBA1C,
  ldl: LDL,
}
export type CheckupMeasureName = keyof typeof CHECKUP_MEASURES
export const CHECKUP_MEASURE_NAMES = Object.keys(CHECKUP_MEASURES) as CheckupMeasureName[]

export function perMeasure<Value>(valueOf: (name: CheckupMeasureName) => Value): Record<CheckupMeasureName, Value> {
  const entries = CHECKUP_MEASURE_NAMES.map(name => [name, valueOf(name)])
  return Object.fromEntries(entries) as Record<CheckupMeasureName, Value>
}

const HALF_A_PRESSURE = problem('pressure_incomplete', '血圧は、上と下の両方を入力してください。', 'Enter both blood pressure numbers.')

export const checkupResultsSchema = z.object(perMeasure(name => CHECKUP_MEASURES[name].schema.optional()))
  .refine(({ systolic, diastolic }) => systolic || !diastolic, refusing(HALF_A_PRESSURE, 'systolic'))
  .refine(({ systolic, diastolic }) => diastolic || !systolic, refusing(HALF_A_PRESSURE, 'diastolic'))
  .refine(({ systolic = Infinity, diastolic = 0 }) => systolic > diastolic, refusing(PRESSURE_ORDER, 'systolic'))
export type CheckupResults = z.infer<typeof checkupResultsSchema>

export const typedCheckupResults = z.object(perMeasure(name => optionalTyped(CHECKUP_MEASURES[name].typed)))
  .transform((results): CheckupResults => results)
  .pipe(checkupResultsSchema)

export const venueSchema = textSchema({ max: 60 })
export const rejectionReasonSchema = textSchema({ max: 200, multiline: true })

const TOO_OLD = problem(
  'checkup_too_old',
  `登録できるのは、過去${MAX_AGE_YEARS}年以内の健診です。受診日の年をお確かめください。`,
  `Only a checkup of the last ${MAX_AGE_YEARS} years can be added. Please check the year.`,
)

/** Today's date five years ago, where 29 February becomes 1 March. */
export function earliestCheckupDay(today: Day): Day {
  const dayOfMonth = Number(today.slice(-2))
  return addDays(firstOfMonth(today, -12 * MAX_AGE_YEARS), dayOfMonth - 1)
}

export function checkupDateObstacle(date: Day, today: Day): Problem | null {
  if (date > today)
    return FUTURE_DATE
  return date < earliestCheckupDay(today) ? TOO_OLD : null
}

/** The fiscal year that an approved checkup pays for, or null for one that ended before the resident registered. */
export function payingYearOf(checkupDate: Day, registeredOn: Day): number | null {
  const year = fiscalYearOf(checkupDate)
  return year >= fiscalYearOf(registeredOn) ? year : null
}
