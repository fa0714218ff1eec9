import type { Weighing } from '@health-points/rules/calories'
import type { Day } from '@health-points/rules/days'
import type { Wording } from '@health-points/rules/problems'
import type { Measurement } from '@health-points/rules/slips'
import type { ValueKey, VitalField, VitalType } from '@health-points/rules/vitals'
import type { ValueAxis } from './plot'
import type { Sample } from './series'
import { caloriesBurned, weightOn } from '@health-points/rules/calories'
import { dayOf } from '@health-points/rules/days'
import { STEP_GOAL } from '@health-points/rules/steps'
import { daypartOf, VITAL_TYPES, VITALS } from '@health-points/rules/vitals'

/** What one graph shows. */
export interface Metric extends ValueAxis {
  name: Wording
  unit: Wording
  decimals: number
  /** Its line runs on across days without a record. */
  joined?: boolean
  byDaypart?: boolean
}

export interface VitalMetric extends Metric {
  type: VitalType
  /** A line is drawn for each. */
  keys: ValueKey[]
  /** The optional values of its kind, which its list shows too. Missing on the graph of such a value. */
  extras?: VitalMetric[]
}

export const STEPS: Metric = {
  name: { ja: '歩数', en: 'Steps' },
  unit: { ja: '歩', en: 'steps' },
  decimals: 0,
  leastRange: 5000,
  fromZero: true,
  goal: STEP_GOAL,
}

export const CALORIES: Metric = {
  name: { ja: 'カロリー', en: 'Calories' },
  unit: { ja: 'kcal', en: 'kcal' },
  decimals: 0,
  leastRange: 100,
  fromZero: true,
}

function metricsOf(type: VitalType): VitalMetric[] {
  const { name: kindName, fields, byDaypart } = VITALS[type]
  const metricOf = (name: Wording, drawn: VitalField[]): VitalMetric => {
    const { unitIn: unit, decimals, graphRange: leastRange } = drawn[0]!
    return { name, unit, decimals, leastRange, joined: true, byDaypart, type, keys: drawn.map(({ key }) => key) }
  }
  const extras = fields.filter(field => field.optional).map(field => metricOf(field.name, [field]))
  const main = metricOf(kindName, fields.filter(field => !field.optional))
  return [{ ...main, extras }, ...extras]
}

export const VITAL_METRICS = VITAL_TYPES.flatMap(metricsOf)
export const METRICS: (Metric | VitalMetric)[] = [STEPS, CALORIES, ...VITAL_METRICS]

interface StepCount {
  date: Day
  steps: number
}

export function stepSamples(days: readonly StepCount[]): Sample[] {
  return days.map(({ date, steps }) => ({ day: date, values: [steps] }))
}

interface Body {
  heightCm: number | null
  checkupWeightKg: number | null
  weighings: readonly Weighing[]
}

export function calorieSamples(days: readonly StepCount[], { heightCm, checkupWeightKg, weighings }: Body): Sample[] {
  return days.map(({ date, steps }) => {
    const weightKg = weightOn(date, weighings, checkupWeightKg)
    return { day: date, values: [caloriesBurned(steps, heightCm, weightKg)] }
  })
}

/** A blood pressure without a pulse gives no sample of the pulse. */
export function vitalSamples(readings: readonly Measurement[], { keys }: VitalMetric): Sample[] {
  return readings.flatMap((reading) => {
    const atMs = Date.parse(reading.measuredAt)
    const values = keys.flatMap(key => reading[key] ?? [])
    return values.length ? [{ day: dayOf(atMs), atMs, daypart: daypartOf(atMs), values }] : []
  })
}
