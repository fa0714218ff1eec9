import type { Day } from '@health-points/rules/days'
import type { MealChange } from '@health-points/rules/meals'
import type { Rescore } from '../ledger/daily-points'
import type { MealRow } from '../ledger/save-days'
import type { Held, SyncCall } from './held'
import type { Room } from './room'
import { earningBar } from '@health-points/rules/days'
import { mealPoints } from '@health-points/rules/meals'
import { enteredAt, isLater, storable } from './held'

function keyOf({ date, slot }: MealChange | MealRow): string {
  return `${date} ${slot}`
}

function scoreOf(day: Day, meals: Iterable<MealRow>): number {
  const counted = [...meals].filter(meal => meal.date === day && meal.counted)
  return mealPoints(counted.map(meal => meal.slot))
}

function blankRow({ id, date, slot, createdAt, updatedAt }: MealChange): MealRow {
  const unset = { eaten: false, eatenSetAt: null, counted: false, noteSetAt: null }
  return { id, date, slot, createdAt: storable(createdAt ?? updatedAt), ...unset }
}

/** The toggle and the note each take the change only if it is their latest. Undefined if neither does. */
function changedRow(row: MealRow, { id, eaten, note, updatedAt }: MealChange, earns: boolean): MealRow | undefined {
  const setAt = storable(updatedAt)
  const setsEaten = eaten !== undefined && isLater(setAt, row.eatenSetAt)
  const setsNote = note !== undefined && isLater(setAt, row.noteSetAt)
  if (!setsEaten && !setsNote)
    return undefined
  return {
    ...row,
    id,
    ...(setsEaten && { eaten, eatenSetAt: setAt, counted: earns ? eaten : row.counted }),
    ...(setsNote && { note, noteSetAt: setAt }),
  }
}

export function mergeMeals(held: Held, call: SyncCall, room: Room): { rows: MealRow[], rescores: Rescore[] } {
  const current = new Map(held.meals.map(meal => [keyOf(meal), meal]))
  const changed = new Map<string, MealRow>()
  for (const change of call.items.meals) {
    const key = keyOf(change)
    const earlier = current.get(key)
    // A note may have made the row, and the toggle still be new.
    const isNew = !earlier?.eatenSetAt
    const earns = !earningBar(change.date, held, enteredAt(change, isNew, call.nowMs))
    const row = changedRow(earlier ?? blankRow(change), change, earns)
    if (row && (earlier || room.admits(change.id, 'meals', change.date))) {
      current.set(key, row)
      changed.set(key, row)
    }
  }

  const rows = [...changed.values()]
  const days = new Set(rows.map(row => row.date))
  const rescores = [...days].map((day): Rescore => (
    { day, reason: 'meal', before: scoreOf(day, held.meals), after: scoreOf(day, current.values()) }
  ))
  return { rows, rescores }
}
