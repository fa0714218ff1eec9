import type { Clock } from './clock'
import type { RecordReads } from './records/record-reads'
import type { RecordStore } from './records/record-store'
import type { RecordWrites } from './records/record-writes'
import type { ReminderOptions, Reminders } from './reminders/reminders'
import type { StepCounters } from './steps/step-counter'
import type { StepReader } from './steps/step-reader'
import type { SyncEngine, SyncOptions } from './sync/sync-engine'
import { createRecordReads } from './records/record-reads'
import { createRecordStore } from './records/record-store'
import { createRecordWrites } from './records/record-writes'
import { createReminders } from './reminders/reminders'
import { createStepReader } from './steps/step-reader'
import { createSyncEngine } from './sync/sync-engine'

/** Lets the screen show a saved entry first, and gathers quick taps and keystrokes into one call. */
const SEND_AFTER_SAVE_MS = 1000
/** While the resident walks with the app open, the total is sent no more often than this. */
const SEND_AFTER_STEPS_MS = 60_000

export interface PhoneOptions extends Omit<SyncOptions & ReminderOptions, 'store' | 'now'> {
  clock: Clock
  counters: StepCounters
  newId: () => string
}

export interface Phone {
  records: RecordReads & RecordWrites & Pick<RecordStore, 'subscribe' | 'hasArrived'>
  sync: SyncEngine
  steps: StepReader
  reminders: Reminders
  /** Restores the session and what belongs to it. Starts no sensor and calls no service. */
  open: () => Promise<void>
  /** Reads steps and sends everything. Rejects if anything is left unsent. */
  flushQueue: () => Promise<void>
  /** The same, but never rejects: a failure shows in the status, and is retried. */
  refreshNow: () => Promise<void>
  /** Asks for the step permissions and reads the steps, without waiting for the network. */
  linkSteps: () => Promise<void>
}

/** Everything under the screens, with the outside world passed in. Nothing runs until it is called. */
export function createPhone({ clock, ...outside }: PhoneOptions): Phone {
  const options = { ...outside, now: clock.now }
  const { database, session } = options
  const store = createRecordStore(database, session)
  const sync = createSyncEngine({ ...options, store })
  const steps = createStepReader({ ...options, store, onQueued: () => sync.runEventually(SEND_AFTER_STEPS_MS) })
  const reads = createRecordReads(store, clock.now)
  const writes = createRecordWrites({ ...options, store, onQueued: () => sync.runSoon(SEND_AFTER_SAVE_MS) })
  const reminders = createReminders(options, () => sync.status.getState().lastSyncedAt)
  // A reminder that cannot be scheduled is tried again at the next refresh, and must not fail a sync.
  const updateReminders = (): Promise<void> => reminders.update().catch(() => {})
  let opened: Promise<void> | undefined

  async function followAccount(): Promise<void> {
    steps.reset()
    await sync.reset()
    void updateReminders()
  }

  async function open(): Promise<void> {
    await clock.keepIn(database)
    await session.restore()
    await followAccount()
    session.store.subscribe((state, before) => {
      void (state.account === before.account ? updateReminders() : followAccount())
    })
    sync.status.subscribe((status, before) => status.lastSyncedAt !== before.lastSyncedAt && void updateReminders())
  }

  async function flushQueue(): Promise<void> {
    await steps.readWeek()
    await sync.run()
  }

  return {
    records: { ...reads, ...writes, subscribe: store.subscribe, hasArrived: store.hasArrived },
    sync,
    steps,
    reminders,
    open: () => opened ??= open().catch((error: unknown) => {
      opened = undefined
      throw error
    }),
    flushQueue,
    refreshNow: () => flushQueue().catch(() => {}).then(updateReminders),
    async linkSteps() {
      await steps.request()
      await steps.readWeek()
      sync.runSoon(0)
    },
  }
}
