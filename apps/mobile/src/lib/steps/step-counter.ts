import type { Day } from '@health-points/rules/days'
import type { Setting } from '../storage/settings'
import { addDays, REVISION_DAYS } from '@health-points/rules/days'
import { z } from 'zod'

/** On iOS `granted` only means "asked": HealthKit hides a denial, which then looks like no data. */
export type Access = 'unavailable' | 'needsInstall' | 'notGranted' | 'granted'

/** A health platform or a pedometer. */
export interface StepCounter {
  /** Never prompts. */
  access: () => Promise<Access>
  /** Prompts, so only for the foreground. */
  request: () => Promise<void>
  /** Opens the place where a refusal can be undone. */
  openSettings: () => Promise<void>
  /** Reports each day's walked total as it is known, so that a failure halfway keeps the days before it. */
  read: (days: Day[], report: (day: Day, steps: number) => void) => Promise<void>
  /** Calls back while the resident walks. Returns the call that stops it. */
  watch?: (onSteps: () => void) => () => void
  countsOnlyWhileOpen?: boolean
}

export interface StepCounters {
  platform?: StepCounter
  sensor?: StepCounter
}

export const dayCountsSchema = z.record(z.string(), z.number())
export type DayCounts = Setting<Record<Day, number>>

/** Sets one day's count, and forgets the days that will never be read again. */
export function withCount(counts: Record<Day, number> | undefined, day: Day, count: number): Record<Day, number> {
  const oldest = addDays(day, -REVISION_DAYS)
  return Object.fromEntries(Object.entries({ ...counts, [day]: count }).filter(([kept]) => kept >= oldest))
}
