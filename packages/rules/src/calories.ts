import type { Day } from './days'

export const ASSUMED_WEIGHT_KG = 60
const ASSUMED_STRIDE_M = 0.7
const STRIDE_PER_HEIGHT = 0.45

export function strideMetres(heightCm: number | null): number {
  return heightCm === null ? ASSUMED_STRIDE_M : heightCm / 100 * STRIDE_PER_HEIGHT
}

/** `weightKg` is null when no weight is known; the result is then to be labelled as assumed. */
export function caloriesBurned(steps: number, heightCm: number | null, weightKg: number | null): number {
  const kcal = steps * strideMetres(heightCm) * (weightKg ?? ASSUMED_WEIGHT_KG) / 1000
  // An exact half can land a hair below .5 in binary.
  return Math.round(kcal + 1e-9)
}

export interface Weighing {
  day: Day
  kg: number
}

/** The latest weight up to that day, else the earliest after it, else the checkup's. `weighings` are oldest first. */
export function weightOn(day: Day, weighings: readonly Weighing[], checkupKg: number | null = null): number | null {
  let low = 0
  let high = weighings.length
  while (low < high) {
    const middle = (low + high) >> 1
    if (weighings[middle]!.day <= day)
      low = middle + 1
    else
      high = middle
  }
  return weighings[Math.max(low - 1, 0)]?.kg ?? checkupKg
}
