import type { Day } from '@health-points/rules/days'
import type { Meal, MealSlot } from '@health-points/rules/meals'
import type { Judged } from '@health-points/rules/problems'
import type { StepDay } from '@health-points/rules/steps'
import type { VitalReading, VitalType } from '@health-points/rules/vitals'
import type { Account } from '../session'
import type { Entry, MealEntry, StepEntry, VitalEntry } from './entry'
import type { Revision } from './entry-table'
import type { RecordStore } from './record-store'
import { isOpenForPoints } from '@health-points/rules/days'
import { judgeMeal } from '@health-points/rules/meals'
import { judgeStepDay, replacesTotal } from '@health-points/rules/steps'
import { judgeVital } from '@health-points/rules/vitals'
import { mealKey, nextStamp, NOTE_SLOT, stepKey, totalOf, vitalKey } from './entry'
import { reviseEntries } from './entry-table'

interface VitalInput {
  /** Given to edit an entry. */
  id?: string
  type: VitalType
  value1: number
  value2?: number | null
  value3?: number | null
  measuredAt: string
}

export type StepRead = Omit<StepDay, 'readAt'>

/** Each resolves once the change is in SQLite, without waiting for the network, and rejects if nothing was saved. */
export interface RecordWrites {
  /** Gives the entry's id. */
  saveVital: (input: VitalInput) => Promise<string>
  deleteVital: (id: string) => Promise<void>
  setMeal: (day: Day, slot: MealSlot, eaten: boolean) => Promise<void>
  setMealNote: (day: Day, note: string) => Promise<void>
  dismissRefusal: (key: string) => Promise<void>
}

interface WriteOptions {
  store: RecordStore
  now: () => number
  newId: () => string
  onQueued: () => void
}

/** Forms say what is wrong before saving; this keeps out whatever gets past one. */
function valid<Value>(judged: Judged<Value>): Value {
  if (!judged.ok)
    throw new Error(`Invalid entry: ${judged.problem.code}`)
  return judged.value
}

export function createRecordWrites({ store, now, newId, onQueued }: WriteOptions): RecordWrites {
  async function queue<Kind extends Entry>(key: string, change: (shown: Kind | undefined, stamp: string) => Kind | undefined): Promise<void> {
    const account = store.account()
    await store.write(account, sql => reviseEntries<Kind>(sql, account.id, [[key, ({ accepted, unsent }) => {
      const next = change(unsent ?? accepted, nextStamp(unsent ?? accepted, now()))
      return next && { accepted, unsent: next }
    }]]))
    onQueued()
  }

  function changeMeal(date: Day, slot: MealSlot, change: Pick<Partial<Meal>, 'eaten' | 'note'>): Promise<void> {
    return queue<MealEntry>(mealKey(date, slot), (shown, updatedAt) => {
      const before = shown?.item ?? { id: newId(), date, slot, eaten: false, createdAt: updatedAt }
      return { kind: 'meals', item: valid(judgeMeal({ ...before, ...change, updatedAt }, now())) }
    })
  }

  return {
    async saveVital({ id = newId(), ...values }) {
      await queue<VitalEntry>(vitalKey(id), (shown, updatedAt) => {
        const createdAt = shown?.item.createdAt ?? updatedAt
        return { kind: 'vitals', item: valid(judgeVital({ ...values, id, createdAt, updatedAt }, now())) as VitalReading }
      })
      return id
    },
    // The marker is sent even for an entry that seems never to have left: its reply may have been lost.
    deleteVital: id => queue<VitalEntry>(vitalKey(id), (shown, updatedAt) => shown && { kind: 'vitals', item: { ...shown.item, updatedAt }, deleted: true }),
    setMeal: (day, slot, eaten) => changeMeal(day, slot, { eaten }),
    setMealNote: (day, note) => changeMeal(day, NOTE_SLOT, { note }),
    async dismissRefusal(key) {
      const account = store.account()
      await store.write(account, async sql => void await sql.query('DELETE FROM refusals WHERE owner = ? AND key = ?', account.id, key))
    },
  }
}

/** Queues the totals, one a day, that the service would take in place of what it holds. Tells whether there were any. */
export function saveStepReads(store: RecordStore, account: Account, reads: StepRead[], nowMs: number): Promise<boolean> {
  const revisions = reads.map((read): Revision<StepEntry> => [stepKey(read.date), ({ accepted, unsent }) => {
    const shown = unsent ?? accepted
    const next: StepEntry = { kind: 'steps', item: { ...read, readAt: nextStamp(shown, nowMs) } }
    const unchanged = shown?.item.steps === read.steps && shown.item.source === read.source
    const settled = accepted && !isOpenForPoints(read.date, account.registeredOn, nowMs)
    const wins = [accepted, unsent].every(held => replacesTotal(held && totalOf(held), totalOf(next)))
    return wins && !unchanged && !settled && judgeStepDay(next.item, nowMs).ok ? { accepted, unsent: next } : undefined
  }])
  return store.write(account, sql => reviseEntries(sql, account.id, revisions))
}
