import type { Day } from '@health-points/rules/days'
import type { Account, Session } from '../session'
import type { Sql } from '../storage/connection'
import type { Database } from '../storage/database'
import { z } from 'zod'
import { defineSetting } from '../storage/settings'

/** The signed-in account's share of the database, and word of every change to it. */
export interface RecordStore {
  database: Database
  /** The signed-in account; throws when there is none. */
  account: () => Account
  /**
   * Runs `work` in a transaction, unless `account` has been signed out meanwhile: then it throws, so that a late reply
   * cannot refill a wiped phone. `work` returns false when it changed nothing.
   */
  write: (account: Account, work: (sql: Sql) => Promise<boolean | void>) => Promise<boolean>
  subscribe: (onChange: () => void) => () => void
  /** Whether all that the service holds from that day on has been downloaded; with no day, the whole history. */
  hasArrived: (from?: Day, sql?: Sql) => Promise<boolean>
  /** Every later day has been downloaded; with null, every day. A repeated download takes none back. */
  markArrivedAfter: (day: Day | null, sql: Sql) => Promise<void>
}

export function createRecordStore(database: Database, session: Session): RecordStore {
  const listeners = new Set<() => void>()
  const arrivedAfter = defineSetting(database, 'account', 'history-arrived-after', z.string().nullable())

  async function hasArrived(from: Day = '', sql?: Sql): Promise<boolean> {
    const lastMissing = await arrivedAfter.read(sql)
    return lastMissing === null || (lastMissing !== undefined && from > lastMissing)
  }

  return {
    database,
    hasArrived,
    async markArrivedAfter(day, sql) {
      if (!await hasArrived(day ?? undefined, sql))
        await arrivedAfter.write(day, sql)
    },
    account: () => session.require(),
    async write(account, work) {
      const changed = await database.transaction((sql) => {
        session.require(account)
        return work(sql)
      }) ?? true
      if (changed)
        listeners.forEach(listener => listener())
      return changed
    },
    subscribe(onChange) {
      listeners.add(onChange)
      return () => listeners.delete(onChange)
    },
  }
}
