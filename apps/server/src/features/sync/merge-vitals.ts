import type { Day } from '@health-points/rules/days'
import type { VitalChange, VitalReading } from '@health-points/rules/vitals'
import type { Rescore } from '../ledger/daily-points'
import { dayOf, isOpenForPoints } from '@health-points/rules/days'
import { VITAL_POINTS } from '@health-points/rules/vitals'
import { enteredAt } from './entry-time'

interface VitalState {
  id: string
  updatedAt: string
  countedOn: Day | null
}

export interface HeldVitals {
  registeredOn: Day
  /** The readings sent, and every reading that counts on a day that those touch. */
  vitals: VitalState[]
}

export function measuredOn({ measuredAt }: VitalReading): Day {
  return dayOf(Date.parse(measuredAt))
}

function scoreOf(day: Day, vitals: Iterable<VitalState>): number {
  return [...vitals].some(vital => vital.countedOn === day) ? VITAL_POINTS : 0
}

/** A change that comes too late to re-score its day leaves the reading counting there. */
function countedDay(change: VitalChange, earlier: VitalState | undefined, isOpen: (day: Day) => boolean): Day | null {
  const day = change.deleted ? null : measuredOn(change)
  return day && (isOpen(day) || day === earlier?.countedOn) ? day : null
}

export function mergeVitals(held: HeldVitals, sent: VitalChange[], nowMs: number): { rows: (VitalChange & VitalState)[], rescores: Rescore[] } {
  const current = new Map(held.vitals.map(vital => [vital.id, vital]))
  const changed = new Map<string, VitalChange & VitalState>()
  const touched = new Set<Day>()
  for (const change of sent) {
    const earlier = current.get(change.id)
    if (earlier && Date.parse(change.updatedAt) <= Date.parse(earlier.updatedAt))
      continue
    const isOpen = (day: Day): boolean => isOpenForPoints(day, held.registeredOn, enteredAt(change, !earlier, nowMs))
    const row = { ...change, countedOn: countedDay(change, earlier, isOpen) }
    for (const day of [earlier?.countedOn, row.countedOn]) {
      if (day && isOpen(day))
        touched.add(day)
    }
    current.set(row.id, row)
    changed.set(row.id, row)
  }
  return {
    rows: [...changed.values()],
    rescores: [...touched].map(day => ({ day, reason: 'vital', before: scoreOf(day, held.vitals), after: scoreOf(day, current.values()) })),
  }
}
