import type { Day } from '@health-points/rules/days'
import type { VitalChange } from '@health-points/rules/vitals'
import type { Rescore } from '../ledger/daily-points'
import type { VitalRow } from '../ledger/save-days'
import type { DayTally, Held, SyncCall } from './held'
import type { Room } from './room'
import { DAY_READINGS } from '@health-points/rules/ceilings'
import { dayOf, earningBar } from '@health-points/rules/days'
import { VITAL_POINTS } from '@health-points/rules/vitals'
import { enteredAt, isLater, storable } from './held'

type Tallies = Map<Day, DayTally>

interface MergedVitals {
  rows: VitalRow[]
  rescores: Rescore[]
  /** The ids of deleted readings whose markers found no room. A resident can always delete what they stored. */
  unmarked: string[]
}

/** Undefined for a deletion's marker. */
function measuredOn(row: VitalRow | undefined): Day | undefined {
  return row?.measuredAt ? dayOf(Date.parse(row.measuredAt)) : undefined
}

function rowOf(change: VitalChange, earlier: VitalRow | undefined, earns: (day: Day) => boolean): VitalRow {
  const updatedAt = storable(change.updatedAt)
  if (change.deleted)
    return { id: change.id, updatedAt, countedOn: null }
  const day = dayOf(Date.parse(change.measuredAt))
  // A change that comes too late to re-score its day leaves the reading counting there.
  const countedOn = earns(day) || day === earlier?.countedOn ? day : null
  const createdAt = change.createdAt ? storable(change.createdAt) : updatedAt
  return { ...change, measuredAt: storable(change.measuredAt), createdAt, updatedAt, countedOn }
}

/** Only a marker for an unknown id, or a reading that is new to its day, needs room. */
function findsRoom(row: VitalRow, earlier: VitalRow | undefined, tallies: Tallies, room: Room): boolean {
  const day = measuredOn(row)
  if (!day)
    return Boolean(earlier) || room.admits(row.id, 'markers')
  if (day === measuredOn(earlier))
    return true
  if (tallies.get(day)!.readings >= DAY_READINGS.most)
    return room.refuse(row.id, DAY_READINGS.problem)
  return room.admits(row.id, 'readings', day)
}

function addToTally(tallies: Tallies, row: VitalRow | undefined, change: 1 | -1): void {
  const day = measuredOn(row)
  const tally = day && tallies.get(day)
  if (!tally)
    return
  tally.readings += change
  tally.counted += row?.countedOn ? change : 0
}

function scoreOf({ counted }: DayTally): number {
  return counted > 0 ? VITAL_POINTS : 0
}

function rescoreOf(before: DayTally, after: DayTally): Rescore {
  return { day: before.day, reason: 'vital', before: scoreOf(before), after: scoreOf(after) }
}

export function mergeVitals(held: Held, { items, nowMs }: SyncCall, room: Room): MergedVitals {
  const stored = new Map(held.vitals.map(vital => [vital.id, vital]))
  const tallies: Tallies = new Map(held.tallies.map(tally => [tally.day, { ...tally }]))
  const changed = new Map<string, VitalRow>()
  const daysToRescore = new Set<Day>()
  for (const change of items.vitals) {
    const earlier = changed.get(change.id) ?? stored.get(change.id)
    const earns = (day: Day): boolean => !earningBar(day, held, enteredAt(change, !earlier, nowMs))
    const row = rowOf(change, earlier, earns)
    if (!isLater(row.updatedAt, earlier?.updatedAt) || !findsRoom(row, earlier, tallies, room))
      continue
    changed.set(row.id, row)
    addToTally(tallies, earlier, -1)
    addToTally(tallies, row, 1)
    for (const day of [earlier?.countedOn, row.countedOn]) {
      if (day && earns(day))
        daysToRescore.add(day)
    }
  }

  const rows = [...changed.values()]
  const rescores = [...daysToRescore].map(day => (
    rescoreOf(held.tallies.find(tally => tally.day === day)!, tallies.get(day)!)
  ))
  const isMarker = (row: VitalRow | undefined): boolean => row !== undefined && !row.measuredAt
  const newMarkers = rows.filter(row => isMarker(row) && !isMarker(stored.get(row.id)))
  return { rows, rescores, unmarked: newMarkers.slice(room.markersLeft).map(row => row.id) }
}
