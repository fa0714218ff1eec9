import type { Period } from './api/common'
import type { VitalField, VitalType, VitalValues } from './vitals'
import { addDays, dayOf } from './days'
import { VITALS } from './vitals'

/** What a resident enters of a reading. */
export interface Measurement extends VitalValues {
  type: VitalType
  value1: number
  measuredAt: string
}

/** A value that may be mistyped. It is confirmed, never refused. */
export interface Slip {
  /** The reading that it is far from. Without one, the value is simply large. */
  farFrom?: Measurement
}

const COMPARED_DAYS = 30

/** The days whose readings `likelySlip` compares this one with. */
export function comparedPeriod({ measuredAt }: Measurement): Period {
  const day = dayOf(Date.parse(measuredAt))
  return { from: addDays(day, -COMPARED_DAYS), to: addDays(day, COMPARED_DAYS) }
}

function isFar({ askAtPercent, decimals }: VitalField, value: number, other: number): boolean {
  // In whole numbers, since 59.4 − 54 is a hair under 5.4 in binary.
  const whole = (number: number): number => Math.round(number * 10 ** decimals)
  return askAtPercent !== undefined && Math.abs(whole(value) - whole(other)) * 100 >= whole(other) * askAtPercent
}

/**
 * `others` are the other readings of its kind in `comparedPeriod`, oldest first.
 * `saved` is the reading before an edit: a value that it already had is not asked about again.
 */
export function likelySlip(entered: Measurement, others: readonly Measurement[], saved?: VitalValues): Slip | null {
  const earlier = others.filter(other => Date.parse(other.measuredAt) <= Date.parse(entered.measuredAt))
  // A reading that is entered late may have only later ones beside it.
  const last = earlier.at(-1) ?? others[0]
  for (const field of VITALS[entered.type].fields) {
    const value = entered[field.key]
    const lastValue = last?.[field.key]
    if (!value || value === saved?.[field.key])
      continue
    if (value >= (field.askFrom ?? Infinity))
      return {}
    if (lastValue && isFar(field, value, lastValue))
      return { farFrom: last }
  }
  return null
}
