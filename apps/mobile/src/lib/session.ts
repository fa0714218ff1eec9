import type { SignOutReason } from '@health-points/rules/api/common'
import type { SignInReply } from '@health-points/rules/api/register'
import type { StoreApi } from 'zustand/vanilla'
import type { Sql } from './storage/connection'
import type { Database } from './storage/database'
import { signOutReasonSchema } from '@health-points/rules/api/common'
import { z } from 'zod'
import { createStore } from 'zustand/vanilla'
import { ApiFailure } from './http'
import { defineSetting } from './storage/settings'

const accountSchema = z.object({
  id: z.string(),
  token: z.string(),
  registeredOn: z.string(),
  phonePaidThrough: z.string().nullish(),
})
export type Account = z.infer<typeof accountSchema>

const farewellSchema = z.object({ reason: signOutReasonSchema, owner: z.string() })

export interface SessionState {
  /** Null while signed out. */
  account: Account | null
  /** True from sign-in until the permissions step has been gone through. */
  permissionsPending: boolean
  /** Why the last account left this phone, until the notice is dismissed or someone signs in. */
  farewell: z.infer<typeof farewellSchema> | null
}

export interface Session {
  store: StoreApi<SessionState>
  restore: () => Promise<void>
  /** The signed-in account. Throws when there is none, or it is no longer the `expected` one. */
  require: (expected?: Account) => Account
  /** Unsent entries that this account left here rejoin its queue. Any other account's are erased. */
  signIn: (reply: SignInReply) => Promise<void>
  finishPermissions: () => Promise<void>
  /** Unsent entries stay, tagged with their owner, except for `account_deleted`, which wipes the phone entirely. */
  signOut: (reason: SignOutReason) => Promise<void>
  /** Also discards the unsent entries that the notice listed. */
  dismissFarewell: () => Promise<void>
}

const SIGNED_OUT: SessionState = { account: null, permissionsPending: false, farewell: null }

const WIPE_ALL = ['DELETE FROM settings', 'DELETE FROM entries', 'DELETE FROM refusals']
const WIPE_ALL_BUT_UNSENT = [
  `DELETE FROM settings WHERE scope = 'account'`,
  'DELETE FROM entries WHERE unsent IS NULL',
  'UPDATE entries SET accepted = NULL',
]

async function wipe(sql: Sql, reason: SignOutReason): Promise<void> {
  for (const statement of reason === 'account_deleted' ? WIPE_ALL : WIPE_ALL_BUT_UNSENT)
    await sql.query(statement)
}

export function createSession(database: Database): Session {
  const store = createStore<SessionState>(() => SIGNED_OUT)
  const savedAccount = defineSetting(database, 'account', 'session', accountSchema)
  const savedPending = defineSetting(database, 'account', 'permissions-pending', z.boolean())
  const savedFarewell = defineSetting(database, 'install', 'farewell', farewellSchema)
  let restored = false

  return {
    store,
    async restore() {
      if (restored)
        return
      store.setState(await database.transaction(async sql => ({
        account: await savedAccount.read(sql) ?? null,
        permissionsPending: await savedPending.read(sql) ?? false,
        farewell: await savedFarewell.read(sql) ?? null,
      })))
      restored = true
    },
    require(expected) {
      const { account } = store.getState()
      if (!account || (expected && expected.token !== account.token))
        throw new ApiFailure('signedOut')
      return account
    },
    async signIn({ token, user }) {
      const account = { id: user.id, token, registeredOn: user.registeredOn, phonePaidThrough: user.phonePaidThrough }
      await database.transaction(async (sql) => {
        await sql.query('DELETE FROM entries WHERE owner <> ?', account.id)
        await sql.query('DELETE FROM refusals WHERE owner <> ?', account.id)
        await savedAccount.write(account, sql)
        await savedPending.write(true, sql)
        await savedFarewell.clear(sql)
      })
      store.setState({ account, permissionsPending: true, farewell: null })
    },
    async finishPermissions() {
      await savedPending.clear()
      store.setState({ permissionsPending: false })
    },
    async signOut(reason) {
      const { account } = store.getState()
      if (!account)
        return
      const farewell = { reason, owner: account.id }
      const wiped = database.transaction(async (sql) => {
        await wipe(sql, reason)
        await savedFarewell.write(farewell, sql)
      })
      // Set before the wipe has run, so that nothing queued behind it still writes for this account.
      store.setState({ ...SIGNED_OUT, farewell })
      await wiped
    },
    async dismissFarewell() {
      const owner = store.getState().farewell?.owner ?? null
      await database.transaction(async (sql) => {
        await sql.query('DELETE FROM entries WHERE owner = ?', owner)
        await sql.query('DELETE FROM refusals WHERE owner = ?', owner)
        await savedFarewell.clear(sql)
      })
      store.setState({ farewell: null })
    },
  }
}
