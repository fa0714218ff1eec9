import type { StoredTotal } from '@health-points/rules/api/records'
import type { Db } from '../../db/database'
import type { DayChanges } from '../ledger/save-days'
import type { SignedInResident } from '../residents/guard'
import type { Held, SyncCall } from './held'
import type { RefusedItem } from './items'
import { and, eq, inArray } from 'drizzle-orm'
import { coalesce } from '../../db/coalesce'
import { rescored } from '../ledger/daily-points'
import { saveDays } from '../ledger/save-days'
import { vitals } from '../records/tables'
import { expireCodesOf } from '../redemptions/expire'
import { residentFinder } from '../residents/guard'
import { lockCaller } from '../residents/locks'
import { readHeld } from './held'
import { countItems } from './items'
import { mergeMeals } from './merge-meals'
import { mergeSteps } from './merge-steps'
import { mergeVitals } from './merge-vitals'
import { mayMeetCeiling, measureRoom, Room } from './room'

/** A larger sync would hold up those that share its statements. */
const MAX_SHARING_ITEMS = 50

export interface Outcome {
  balance: number
  refused: RefusedItem[]
  corrections: StoredTotal[]
}

interface Plan extends Outcome {
  /** Undefined when the sync changes nothing. */
  changes?: DayChanges
  unmarked: string[]
}

/** Applies the rules, without touching the database. */
function planSync(held: Held, call: SyncCall, room: Room): Plan {
  const steps = mergeSteps(held, call, room)
  const readings = mergeVitals(held, call, room)
  const meals = mergeMeals(held, call, room)
  const purse = rescored(held, [...steps.rescores, ...readings.rescores, ...meals.rescores], steps.pendingDay)
  const changes = { purse, steps: steps.rows, vitals: readings.rows, meals: meals.rows }
  const isChanged = countItems(changes) > 0 || purse.pendingDay !== held.pendingDay
  return {
    balance: purse.balance,
    refused: room.refused,
    corrections: steps.corrections,
    changes: isChanged ? changes : undefined,
    unmarked: readings.unmarked,
  }
}

/** The way that suits every sync. */
function syncUnderLock(db: Db, caller: SignedInResident, call: SyncCall): Promise<Outcome> {
  return db.transaction(async (tx) => {
    const resident = await lockCaller(tx, caller)
    await expireCodesOf(tx, resident, call.nowMs)
    const [held] = await readHeld(tx, [call])
    const plan = planSync(held!, call, await measureRoom(tx, resident.id, call))
    if (plan.changes)
      await saveDays(tx, [plan.changes])
    if (plan.unmarked.length)
      await tx.delete(vitals).where(and(eq(vitals.residentId, resident.id), inArray(vitals.id, plan.unmarked)))
    return plan
  })
}

/**
 * Gives the function that saves a sync. The usual one takes a short cut: one read, and one write if anything changed,
 * both shared with other syncs. Whatever is unusual, or finds that another writer got in between, goes under the lock.
 */
export function syncer(db: Db): (call: SyncCall) => Promise<Outcome> {
  const findResident = residentFinder(db)
  const read = coalesce((calls: SyncCall[]) => readHeld(db, calls))
  const save = coalesce((changes: DayChanges[]) => saveDays(db, changes))

  async function tryShortCut(call: SyncCall): Promise<Outcome | undefined> {
    if (countItems(call.items) > MAX_SHARING_ITEMS || mayMeetCeiling(call))
      return undefined
    const held = await read(call)
    if (!held || held.hasMoreToSettle)
      return undefined
    const plan = planSync(held, call, new Room(call.nowMs))
    return !plan.changes || await save(plan.changes) ? plan : undefined
  }

  return async call => await tryShortCut(call) ?? syncUnderLock(db, await findResident(call.tokenHash), call)
}
