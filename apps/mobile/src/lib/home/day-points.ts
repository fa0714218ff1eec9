import type { PointRow } from '@health-points/rules/api/points'
import type { Day } from '@health-points/rules/days'
import type { DayLog } from '../records/day-log'
import { MEAL_SLOTS, mealPoints } from '@health-points/rules/meals'
import { MAX_STEP_POINTS } from '@health-points/rules/steps'
import { VITAL_POINTS } from '@health-points/rules/vitals'

type Earned = DayLog['points']

interface DayPoints extends Earned {
  programmes: number
  total: number
}

const PROGRAMMES: readonly PointRow['reason'][] = ['checkup', 'event', 'survey', 'course']

/** The phone's own records give their points at once, sent or not. Only the service knows of the others. */
export function dayPoints(
  day: Day,
  { steps, vitals, meals }: Earned,
  history: readonly Pick<PointRow, 'day' | 'reason' | 'amount'>[],
): DayPoints {
  const programmes = history
    .filter(row => row.day === day && PROGRAMMES.includes(row.reason))
    .reduce((sum, row) => sum + row.amount, 0)
  return { steps, vitals, meals, programmes, total: steps + vitals + meals + programmes }
}

/** What an open day can still earn. */
export function pointsLeft({ steps, vitals, meals }: Earned): Earned {
  return { steps: MAX_STEP_POINTS - steps, vitals: VITAL_POINTS - vitals, meals: mealPoints(MEAL_SLOTS) - meals }
}
