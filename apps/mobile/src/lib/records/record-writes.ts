import type { Day } from '@health-points/rules/days'
import type { MealSlot } from '@health-points/rules/meals'
import type { Judged } from '@health-points/rules/problems'
import type { StepDay } from '@health-points/rules/steps'
import type { VitalReading, VitalType } from '@health-points/rules/vitals'
import type { Account } from '../session'
import type { Entry, MealEntry, StepEntry, VitalEntry } from './entry'
import type { Revision, Versions } from './entry-table'
import type { RecordStore } from './record-store'
import { dayOf, earningBar } from '@health-points/rules/days'
import { judgeMealChange } from '@health-points/rules/meals'
import { judgeStepDay, replacesTotal } from '@health-points/rules/steps'
import { isTotalSettled } from '@health-points/rules/stored-steps'
import { judgeVital } from '@health-points/rules/vitals'
import { mealKey, nextStamp, NOTE_SLOT, noteKey, stepKey, timeOfEntry, totalOf, vitalKey } from './entry'
import { reviseEntries } from './entry-table'
import { addedToNote, noteEntry } from './notes'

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
  /** `seen` is the day's log as the resident had it while typing: a note that it lacked is added to, not replaced. */
  setMealNote: (day: Day, note: string, seen: { complete: boolean }) => Promise<void>
  dismissRefusal: (key: string) => Promise<void>
}

interface WriteOptions {
  store: RecordStore
  now: () => number
  newId: () => string
  onQueued: () => void
}

type Change<Kind extends Entry> = (shown: Kind | undefined, updatedAt: string) => Kind | undefined

/** Forms say what is wrong before saving; this keeps out whatever gets past one. */
function valid<Value>(judged: Judged<Value>): Value {
  if (!judged.ok)
    throw new Error(`Invalid entry: ${judged.problem.code}`)
  return judged.value
}

export function createRecordWrites({ store, now, newId, onQueued }: WriteOptions): RecordWrites {
  const canEarn = (day: Day): boolean => earningBar(day, store.account(), now()) === null

  async function queue<Kind extends Entry>(key: string, change: Change<Kind>): Promise<void> {
    const account = store.account()
    const revision: Revision<Kind> = [key, ({ accepted, unsent }) => {
      const shown = unsent ?? accepted
      const next = change(shown, nextStamp(shown, now()))
      return next && { accepted, unsent: next }
    }]
    await store.write(account, sql => reviseEntries(sql, account.id, [revision]))
    onQueued()
  }

  return {
    async saveVital({ id = newId(), ...values }) {
      await queue<VitalEntry>(vitalKey(id), (shown, updatedAt) => {
        const createdAt = shown?.item.createdAt ?? updatedAt
        const item = valid(judgeVital({ ...values, id, createdAt, updatedAt }, now())) as VitalReading
        const day = dayOf(Date.parse(item.measuredAt))
        const countsAlready = shown !== undefined && shown.counted !== false && dayOf(timeOfEntry(shown)) === day
        return { kind: 'vitals', item, counted: countsAlready || canEarn(day) }
      })
      return id
    },
    // The marker is sent even for an entry that seems never to have left: its reply may have been lost.
    deleteVital: id => queue<VitalEntry>(vitalKey(id), (shown, updatedAt) => {
      return shown && { ...shown, item: { ...shown.item, updatedAt }, deleted: true }
    }),
    // The service knows a meal by its date and slot. The id only tells which change it refused.
    setMeal: (date, slot, eaten) => queue<MealEntry>(mealKey(date, slot), (shown, updatedAt) => {
      const createdAt = shown?.item.createdAt ?? updatedAt
      const item = valid(judgeMealChange({ id: newId(), date, slot, eaten, createdAt, updatedAt }, now()))
      const countsAlready = shown?.counted ?? shown?.item.eaten ?? false
      return { kind: 'meals', item, counted: canEarn(date) ? eaten : countsAlready }
    }),
    async setMealNote(date, note, seen) {
      const account = store.account()
      await store.write(account, async (sql) => {
        const hasArrived = await store.hasArrived(date, sql)
        return reviseEntries<MealEntry>(sql, account.id, [[noteKey(date), ({ accepted, unsent }) => {
          const item = { id: newId(), date, slot: NOTE_SLOT, note, updatedAt: nextStamp(unsent ?? accepted, now()) }
          if (!hasArrived)
            return { accepted, unsent: { kind: 'meals', item, hold: 'early' } }
          return { accepted, unsent: seen.complete ? noteEntry(item) : addedToNote(accepted, item) }
        }]])
      })
      onQueued()
    },
    async dismissRefusal(key) {
      const account = store.account()
      await store.write(account, async (sql) => {
        await sql.query('DELETE FROM refusals WHERE owner = ? AND key = ?', account.id, key)
      })
    },
  }
}

/** Whether the service would keep the total that it holds for the day, whatever it is sent at `nowMs`. */
export function isFinalTotal({ item, counted = true }: StepEntry, account: Account, nowMs: number): boolean {
  return isTotalSettled({ date: item.date, counted }, account, nowMs)
}

/** Queues the totals, one a day, that the service would take in place of what it holds. Tells whether any changed. */
export function saveStepReads(
  store: RecordStore,
  account: Account,
  reads: StepRead[],
  nowMs: number,
): Promise<boolean> {
  function withRead({ accepted, unsent }: Versions<StepEntry>, read: StepRead): Versions<StepEntry> | undefined {
    const shown = unsent ?? accepted
    const next: StepEntry = { kind: 'steps', item: { ...read, readAt: nextStamp(shown, nowMs) } }
    const unchanged = shown?.item.steps === read.steps && shown.item.source === read.source
    const wins = [accepted, unsent].every(held => replacesTotal(held && totalOf(held), totalOf(next)))
    if (unchanged || !wins || !judgeStepDay(next.item, nowMs).ok)
      return undefined
    if (!accepted || !isFinalTotal(accepted, account, nowMs))
      return { accepted, unsent: next }
    const isNews = read.steps > (accepted.laterSteps ?? accepted.item.steps)
    return isNews ? { accepted: { ...accepted, laterSteps: read.steps }, unsent } : undefined
  }

  const revisions = reads.map((read): Revision<StepEntry> => [stepKey(read.date), held => withRead(held, read)])
  return store.write(account, sql => reviseEntries(sql, account.id, revisions))
}
