import type { StoreApi } from 'zustand/vanilla'
import type { Trouble } from '../http'
import type { Account } from '../session'
import type { SendOptions } from './send-queue'
import { MINUTE_MS } from '@health-points/rules/days'
import { z } from 'zod'
import { createStore } from 'zustand/vanilla'
import { troubleOf } from '../http'
import { oneAtATime } from '../one-at-a-time'
import { defineSetting } from '../storage/settings'
import { downloadHistory } from './history'
import { sendQueue } from './send-queue'

const FIRST_RETRY_MS = 2000
const LONGEST_RETRY_MS = 5 * MINUTE_MS

export interface SyncStatus {
  /** When the queue was last emptied. */
  lastSyncedAt: number | null
  /** What stopped the last try. */
  trouble: Trouble | null
}

export interface SyncEngine {
  status: StoreApi<SyncStatus>
  /** Sends the queue, then fetches any missing history. A failure rejects, and is also retried with backoff. */
  run: () => Promise<void>
  /** Plans a run in place of any that was planned. */
  runSoon: (delayMs: number) => void
  /** Plans a run, unless one is planned already. */
  runEventually: (delayMs: number) => void
  /** Drops any planned run and reads the status of the account that is signed in now. */
  reset: () => Promise<void>
}

/** Calls `work` after `delayMs`, unless the function it returns is called first. */
type After = (delayMs: number, work: () => void) => () => void

export interface SyncOptions extends SendOptions {
  after: After
  /** Rejects unless this phone may sync. Its failure counts as the sync's. */
  beforeSync?: () => Promise<void>
  /** Other features' unsent work. One that throws is retried with the queue. */
  extraSenders: ReadonlyArray<() => Promise<void>>
  onSynced: () => void
}

const IDLE: SyncStatus = { lastSyncedAt: null, trouble: null }

/** Doubles each time. The random part keeps a whole city from coming back in the same second after an outage. */
function retryDelay(failures: number): number {
  return Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** (failures - 1)) * (0.75 + Math.random() / 4)
}

export function createSyncEngine(options: SyncOptions): SyncEngine {
  const { api, session, store, now, after, beforeSync, extraSenders, onSynced } = options
  const status = createStore<SyncStatus>(() => IDLE)
  const savedSyncTime = defineSetting(store.database, 'account', 'last-synced-at', z.number())
  let failures = 0
  let cancelPlan: (() => void) | undefined

  function dropPlan(): void {
    cancelPlan?.()
    cancelPlan = undefined
  }

  async function exchange(account: Account): Promise<void> {
    await beforeSync?.()
    await sendQueue(options, account)
    const lastSyncedAt = now()
    await store.write(account, sql => savedSyncTime.write(lastSyncedAt, sql).then(() => false))
    status.setState({ lastSyncedAt, trouble: null })
    const extras = await Promise.allSettled(extraSenders.map(send => send()))
    onSynced()
    if (await downloadHistory(api, store, account))
      await sendQueue(options, account)
    const failed = extras.find(extra => extra.status === 'rejected')
    if (failed)
      throw failed.reason
  }

  const run = oneAtATime(async () => {
    dropPlan()
    const account = session.require()
    try {
      await exchange(account)
      failures = 0
    }
    catch (error) {
      if (session.store.getState().account === account) {
        status.setState({ trouble: troubleOf(error) })
        plan(retryDelay(++failures))
      }
      throw error
    }
  })

  function plan(delayMs: number): void {
    dropPlan()
    cancelPlan = after(delayMs, () => void run().catch(() => {}))
  }

  return {
    status,
    run,
    runSoon: plan,
    runEventually(delayMs) {
      if (!cancelPlan)
        plan(delayMs)
    },
    async reset() {
      dropPlan()
      failures = 0
      status.setState(IDLE)
      status.setState({ lastSyncedAt: await savedSyncTime.read() ?? null })
    },
  }
}
