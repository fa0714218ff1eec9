import type { EarningBar } from '@health-points/rules/days'
import type { MealSlot } from '@health-points/rules/meals'
import type { StepDay } from '@health-points/rules/steps'
import type { VitalReading } from '@health-points/rules/vitals'
import type { Entry, MealEntry, StepEntry, VitalEntry } from './entry'
import type { EntryRow } from './entry-table'
import { mealPoints } from '@health-points/rules/meals'
import { stepPoints } from '@health-points/rules/steps'
import { VITAL_POINTS } from '@health-points/rules/vitals'

export type Marked<Item> = Item & { unsent: boolean }

export interface DayMeals {
  eaten: Record<MealSlot, boolean>
  note: string
}

interface DaySteps extends StepDay {
  /** The total by which the day earns, or 0. */
  counted: number
  /** The total that the phone last read, whether or not it came in time. */
  walked: number
}

export interface DayLog {
  /** Oldest first. */
  vitals: Marked<VitalReading>[]
  /** Readings whose deletion has yet to be sent. */
  deletions: VitalReading[]
  meals: Marked<DayMeals>
  steps: Marked<DaySteps> | null
  /** What these records earn, sent or not. */
  points: Record<Entry['kind'], number>
  /** Why the day can earn nothing more. */
  bar: EarningBar | null
  /** False while the service may hold records of the day that the phone has yet to download. */
  complete: boolean
}

function ofKind<Kind extends Entry>(rows: EntryRow[], kind: Kind['kind']): EntryRow<Kind>[] {
  return rows.filter((row): row is EntryRow<Kind> => row.shown.kind === kind)
}

export function toDayMeals(rows: EntryRow<MealEntry>[]): DayMeals {
  const meals = { eaten: { breakfast: false, lunch: false, dinner: false }, note: '' }
  for (const { shown: { item } } of rows) {
    if (item.eaten === undefined)
      meals.note = item.note ?? ''
    else
      meals.eaten[item.slot] = item.eaten
  }
  return meals
}

function toDaySteps({ shown, accepted, unsent }: EntryRow<StepEntry>, bar: EarningBar | null): Marked<DaySteps> {
  // Steps earn by when they reach the service, so a total that is still waiting can miss its time.
  const earning = bar ? accepted : shown
  return {
    ...shown.item,
    unsent: unsent !== undefined,
    counted: earning && earning.counted !== false ? earning.item.steps : 0,
    walked: Math.max(shown.item.steps, accepted?.laterSteps ?? 0),
  }
}

export function toDayLog(rows: EntryRow[], { bar, complete }: Pick<DayLog, 'bar' | 'complete'>): DayLog {
  const [total] = ofKind<StepEntry>(rows, 'steps')
  const steps = total ? toDaySteps(total, bar) : null
  const vitals = ofKind<VitalEntry>(rows, 'vitals')
  const readings = vitals.filter(({ shown }) => !shown.deleted)
  const meals = ofKind<MealEntry>(rows, 'meals')
  const countedMeals = meals.filter(({ shown }) => shown.counted ?? shown.item.eaten)
  return {
    vitals: readings.map(({ shown, unsent }) => ({ ...shown.item, unsent: unsent !== undefined })),
    deletions: vitals.filter(({ shown }) => shown.deleted).map(({ shown }) => shown.item),
    meals: { ...toDayMeals(meals), unsent: meals.some(row => row.unsent) },
    steps,
    points: {
      steps: stepPoints(steps?.counted ?? 0),
      vitals: readings.some(({ shown }) => shown.counted !== false) ? VITAL_POINTS : 0,
      meals: mealPoints(countedMeals.map(({ shown }) => shown.item.slot)),
    },
    bar,
    complete,
  }
}
