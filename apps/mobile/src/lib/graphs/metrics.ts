import type { Weighing } from '@health-points/rules/calories'
import type { Day } from '@health-points/rules/days'
import type { VitalReading } from '@health-points/rules/vitals'
import type { ValueAxis } from './plot'
import type { Sample } from './series'
import { caloriesBurned, weightOn } from '@health-points/rules/calories'
import { dayOf } from '@health-points/rules/days'
import { SYSTOLIC, TEMPERATURE, WEIGHT } from '@health-points/rules/measures'
import { STEP_GOAL } from '@health-points/rules/steps'

export const METRICS = ['steps', 'calories', 'weight', 'bp', 'pulse', 'temp'] as const
export type Metric = typeof METRICS[number]
export type VitalMetric = Exclude<Metric, 'steps' | 'calories'>

export const METRIC_SCALES: Record<Metric, ValueAxis & { decimals: number }> = {
  steps: { decimals: 0, leastRange: 5000, fromZero: true, goal: STEP_GOAL },
  calories: { decimals: 0, leastRange: 100, fromZero: true },
  weight: { decimals: WEIGHT.decimals, leastRange: 3 },
  bp: { decimals: SYSTOLIC.decimals, leastRange: 60 },
  pulse: { decimals: 0, leastRange: 20 },
  temp: { decimals: TEMPERATURE.decimals, leastRange: 1.5 },
}

interface StepCount {
  date: Day
  steps: number
}

export function stepSamples(days: readonly StepCount[]): Sample[] {
  return days.map(({ date, steps }) => ({ day: date, values: [steps] }))
}

export function calorieSamples(days: readonly StepCount[], heightCm: number | null, weighings: readonly Weighing[]): Sample[] {
  return days.map(({ date, steps }) => ({ day: date, values: [caloriesBurned(steps, heightCm, weightOn(date, weighings))] }))
}

function valuesOf(reading: VitalReading, metric: VitalMetric): number[] {
  if (reading.type !== 'bp')
    return [reading.value1]
  if (metric === 'bp')
    return [reading.value1, reading.value2]
  return reading.value3 ? [reading.value3] : []
}

/** A blood pressure without a pulse gives no sample of the pulse. */
export function vitalSamples(readings: readonly VitalReading[], metric: VitalMetric): Sample[] {
  return readings
    .map((reading) => {
      const atMs = Date.parse(reading.measuredAt)
      return { day: dayOf(atMs), atMs, values: valuesOf(reading, metric) }
    })
    .filter(({ values }) => values.length > 0)
}
