import type { Day } from '@health-points/rules/days'
import { addDays } from '@health-points/rules/days'
import { z } from 'zod'

/** How far back steps are read after an absence. */
export const CATCH_UP_DAYS = 30

/** On iOS `granted` only means "asked": HealthKit hides a denial, which then looks like no data. */
export type Access = 'unavailable' | 'needsInstall' | 'notGranted' | 'granted'

/** A health platform or a pedometer. */
export interface StepCounter {
  /** Never prompts. */
  access: () => Promise<Access>
  /** Prompts, so only for the foreground. */
  request: () => Promise<void>
  /** Opens the place where a refusal can be undone, or the counter be installed. */
  openSettings: () => Promise<void>
  /** Reports each day's walked total as it is known, so that a failure halfway keeps the days before it. */
  read: (days: Day[], report: (day: Day, steps: number) => void) => Promise<void>
  /** Calls back while the resident walks. Returns the call that stops it. */
  watch?: (onSteps: () => void) => () => void
  /** As of the last read. */
  countsOnlyWhileOpen?: () => boolean
}

export interface StepCounters {
  platform?: StepCounter
  sensor?: StepCounter
}

export const dayCountsSchema = z.record(z.string(), z.number())
export type DayCounts = Record<Day, number>

/** Sets one day's count, and forgets the days that will never be read again. */
export function withCount(counts: DayCounts | undefined, day: Day, count: number): DayCounts {
  const oldest = addDays(day, -CATCH_UP_DAYS)
  return Object.fromEntries(Object.entries({ ...counts, [day]: count }).filter(([kept]) => kept >= oldest))
}
