import type { Account, Session } from '../session'
import type { Sql } from '../storage/connection'
import type { Database } from '../storage/database'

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
}

export function createRecordStore(database: Database, session: Session): RecordStore {
  const listeners = new Set<() => void>()
  return {
    database,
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
