import type { PointReason, PointRow } from '@health-points/rules/api/points'
import type { DayLog } from './day-log'
import { MEAL_SLOTS } from '@health-points/rules/meals'
import { STEP_GOAL, stepPoints, STEPS_PER_FURTHER_POINT } from '@health-points/rules/steps'

export const SHARES = ['steps', 'vitals', 'meals'] as const
export type Share = typeof SHARES[number]

type StepsReason = 'noSteps' | 'short' | 'reached' | 'lateRise' | 'earlierPhoneOnly'
type EntryReason = 'noEntry' | 'measured' | 'someMeals' | 'allMeals'

export type FigureName = 'goal' | 'missing' | 'walked' | 'counted' | 'eaten'

interface Why {
  reason: StepsReason | EntryReason | 'late' | 'excluded' | 'settled' | 'downloading'
  /** The numbers in the reason's text. */
  figures?: Partial<Record<FigureName, number>>
}

export interface Explanation extends Why {
  /** Null while it is not known. */
  points: number | null
}

const LEDGER_REASONS: Record<Share, PointReason> = { steps: 'steps', vitals: 'vital', meals: 'meal' }

function whyNotCounted({ bar }: DayLog): Why {
  return { reason: bar === 'tooLate' ? 'late' : 'excluded' }
}

function whySteps(log: DayLog): Why {
  if (!log.steps)
    return { reason: 'noSteps' }
  const { walked, counted } = log.steps
  if (counted > 0 && walked > counted)
    return { reason: log.bar === 'tooLate' ? 'lateRise' : 'earlierPhoneOnly', figures: { walked, counted } }
  if (walked < STEP_GOAL)
    return { reason: 'short', figures: { goal: STEP_GOAL, missing: STEP_GOAL - walked } }
  if (counted === 0)
    return whyNotCounted(log)
  return { reason: 'reached', figures: { goal: STEP_GOAL + (stepPoints(counted) - 1) * STEPS_PER_FURTHER_POINT } }
}

function whyVitals(log: DayLog): Why {
  if (log.vitals.length === 0)
    return { reason: 'noEntry' }
  return log.points.vitals > 0 ? { reason: 'measured' } : whyNotCounted(log)
}

function whyMeals(log: DayLog): Why {
  const eaten = MEAL_SLOTS.filter(slot => log.meals.eaten[slot]).length
  const hasAll = eaten === MEAL_SLOTS.length
  if (log.points.meals > 0)
    return { reason: hasAll ? 'allMeals' : 'settled' }
  if (eaten === 0)
    return { reason: 'noEntry' }
  return hasAll ? whyNotCounted(log) : { reason: 'someMeals', figures: { eaten } }
}

const WHY: Record<Share, (log: DayLog) => Why> = { steps: whySteps, vitals: whyVitals, meals: whyMeals }

/** What one kind of record earned on a day, and why. `ledger` is whatever the phone has of that day's ledger rows. */
export function explain(share: Share, log: DayLog, ledger: Pick<PointRow, 'reason' | 'amount'>[] = []): Explanation {
  if (!log.complete)
    return { points: null, reason: 'downloading' }
  const points = log.points[share]
  const credited = ledger.find(row => row.reason === LEDGER_REASONS[share])?.amount ?? 0
  // A reading that is deleted after its day is final leaves its point behind.
  if (log.bar === 'tooLate' && credited > points)
    return { points: credited, reason: 'settled' }
  return { points, ...WHY[share](log) }
}
