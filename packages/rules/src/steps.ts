import type { Judged } from './problems'
import { z } from 'zod'
import { daySchema, FUTURE_DATE, instantSchema, isFuture } from './days'
import { judge, problem, refusing } from './problems'

export const STEP_GOAL = 4000
export const STEPS_PER_FURTHER_POINT = 2000
export const MAX_STEP_POINTS = 5
export const MAX_DAY_STEPS = 200_000

/** A platform that holds less than this share of the pedometer's count was linked late or switched off. */
const SMALLEST_PLATFORM_SHARE = 1 / 4

export function stepPoints(steps: number): number {
  if (steps < STEP_GOAL)
    return 0
  return Math.min(MAX_STEP_POINTS, 1 + Math.floor((steps - STEP_GOAL) / STEPS_PER_FURTHER_POINT))
}

/** The total that earns the next point, or null once the day's points are all earned. */
export function nextStepTarget(steps: number): number | null {
  const points = stepPoints(steps)
  return points === MAX_STEP_POINTS ? null : STEP_GOAL + points * STEPS_PER_FURTHER_POINT
}

export const stepSourceSchema = z.enum(['sensor', 'platform'])
export type StepSource = z.infer<typeof stepSourceSchema>

const IMPOSSIBLE_TOTAL = problem(
  'out_of_range',
  '歩数は0〜200,000の整数です。',
  'A step total is a whole number from 0 to 200,000.',
)

function isPossibleTotal(steps: number): boolean {
  return Number.isInteger(steps) && steps >= 0 && steps <= MAX_DAY_STEPS
}

/** A day's total, never an increment. */
export const stepDaySchema = z.object({
  date: daySchema,
  steps: z.number().refine(isPossibleTotal, refusing(IMPOSSIBLE_TOTAL)),
  source: stepSourceSchema,
  readAt: instantSchema,
})
export type StepDay = z.infer<typeof stepDaySchema>

export function judgeStepDay(input: unknown, nowMs: number): Judged<StepDay> {
  const judged = judge(stepDaySchema, input)
  return judged.ok && isFuture(judged.value.date, nowMs) ? { ok: false, problem: FUTURE_DATE, field: 'date' } : judged
}

interface PlatformDay {
  /** The platform's own total, merged from all its records. */
  total: number
  typed: number
  /** The sum of measured records from each app and device. */
  measured: number[]
}

/**
 * A platform's total without the steps that were typed into it. Merging may already have left those out, so
 * subtracting never goes below what one device measured.
 */
export function walkedSteps({ total, typed, measured }: PlatformDay): number {
  return Math.min(total, Math.max(0, total - typed, ...measured))
}

export interface StepTotal {
  steps: number
  source: StepSource
  readAtMs: number
  /** Any value that differs between the phones an account has been on. */
  phone: string | number
}

/** Which of one phone's two counts is the day's total: the platform's, even when lower, unless it is a fragment. */
export function standingSource({ sensor, platform }: Record<StepSource, number>): StepSource {
  return platform < sensor * SMALLEST_PLATFORM_SHARE ? 'sensor' : 'platform'
}

/** Whether a newly read total takes the place of the one held for the same day. Totals are never added. */
export function replacesTotal(held: StepTotal | undefined, read: StepTotal): boolean {
  if (read.steps === 0)
    return false
  if (!held)
    return true
  if (read.phone !== held.phone)
    return read.steps > held.steps
  if (read.source === held.source)
    return read.readAtMs > held.readAtMs
  const [sensor, platform] = read.source === 'sensor' ? [read, held] : [held, read]
  return standingSource({ sensor: sensor.steps, platform: platform.steps }) === read.source
}
