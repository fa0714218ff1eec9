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
  /** The account of a database that came from another phone, in a backup or a copy. It is not signed in. */
  copied: Account | null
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
  /** Asks `holdsAccount` unless the database is known to be on its own phone. A no sets the account aside as copied. */
  confirmPhone: (holdsAccount: () => Promise<boolean>) => Promise<void>
  finishPermissions: () => Promise<void>
  /** Unsent entries stay, tagged with their owner, except for `account_deleted`, which wipes the database. */
  signOut: (reason: SignOutReason) => Promise<void>
  /** Discards what a signed-out or copied account left here, its unsent entries too. */
  dismissFarewell: () => Promise<void>
}

const SIGNED_OUT: SessionState = { account: null, copied: null, permissionsPending: false, farewell: null }
const ANOTHER_PHONE = 'another phone'

const WIPE_ACCOUNT_SETTINGS = `DELETE FROM settings WHERE scope = 'account'`
const WIPE_ENTRIES = ['DELETE FROM entries', 'DELETE FROM refusals']
const WIPE_ALL = ['DELETE FROM settings', ...WIPE_ENTRIES]
const WIPE_ALL_BUT_UNSENT = [
  WIPE_ACCOUNT_SETTINGS,
  'DELETE FROM entries WHERE unsent IS NULL',
  'UPDATE entries SET accepted = NULL',
]

async function runAll(sql: Sql, statements: string[]): Promise<void> {
  for (const statement of statements)
    await sql.query(statement)
}

/** The session as the database holds it. Each call is one transaction. */
function savedSession(database: Database) {
  const account = defineSetting(database, 'account', 'session', accountSchema)
  const phoneTag = defineSetting(database, 'account', 'phone-tag', z.string())
  const pending = defineSetting(database, 'account', 'permissions-pending', z.boolean())
  const farewell = defineSetting(database, 'install', 'farewell', farewellSchema)
  return {
    phoneTag,
    pending,
    read: (tagHere: string | undefined) => database.transaction(async (sql): Promise<SessionState> => {
      const saved = await account.read(sql) ?? null
      const savedTag = await phoneTag.read(sql)
      if (savedTag && tagHere && savedTag !== tagHere)
        return { ...SIGNED_OUT, copied: saved }
      const permissionsPending = await pending.read(sql) ?? false
      return { ...SIGNED_OUT, account: saved, permissionsPending, farewell: await farewell.read(sql) ?? null }
    }),
    begin: (arriving: Account, tagHere: string) => database.transaction(async (sql) => {
      await runAll(sql, WIPE_ALL_BUT_UNSENT)
      await sql.query('DELETE FROM entries WHERE owner <> ?', arriving.id)
      await sql.query('DELETE FROM refusals WHERE owner <> ?', arriving.id)
      await account.write(arriving, sql)
      await phoneTag.write(tagHere, sql)
      await pending.write(true, sql)
      await farewell.clear(sql)
    }),
    end: (leaving: Account, reason: SignOutReason) => database.transaction(async (sql) => {
      // In a swap, the next account may have been saved already.
      if ((await account.read(sql))?.token !== leaving.token)
        return
      await runAll(sql, reason === 'account_deleted' ? WIPE_ALL : WIPE_ALL_BUT_UNSENT)
      await farewell.write({ reason, owner: leaving.id }, sql)
    }),
    discard: () => database.transaction(async (sql) => {
      await runAll(sql, [WIPE_ACCOUNT_SETTINGS, ...WIPE_ENTRIES])
      await farewell.clear(sql)
    }),
  }
}

/** `readPhoneTag` tells this phone from any other. The tag is saved, so it must not give away the device id. */
export function createSession(database: Database, readPhoneTag = async () => 'this phone'): Session {
  const store = createStore<SessionState>(() => SIGNED_OUT)
  const saved = savedSession(database)
  let restored = false

  function requireAccount(expected?: Account): Account {
    const { account } = store.getState()
    if (!account || (expected && expected.token !== account.token))
      throw new ApiFailure('signedOut')
    return account
  }

  return {
    store,
    require: requireAccount,
    async restore() {
      // A tag that cannot be read must not keep the resident from their records. `confirmPhone` still holds back syncs.
      if (!restored)
        store.setState(await saved.read(await readPhoneTag().catch(() => undefined)))
      restored = true
    },
    async signIn({ token, user: { id, registeredOn, phonePaidThrough } }) {
      const account = { id, token, registeredOn, phonePaidThrough }
      await saved.begin(account, await readPhoneTag())
      store.setState({ ...SIGNED_OUT, account, permissionsPending: true })
    },
    async confirmPhone(holdsAccount) {
      const account = requireAccount()
      const tagHere = await readPhoneTag()
      if (await saved.phoneTag.read() === tagHere)
        return
      const isHere = await holdsAccount()
      requireAccount(account)
      await saved.phoneTag.write(isHere ? tagHere : ANOTHER_PHONE)
      if (!isHere)
        store.setState({ ...SIGNED_OUT, copied: account })
    },
    async finishPermissions() {
      await saved.pending.clear()
      store.setState({ permissionsPending: false })
    },
    async signOut(reason) {
      const { account } = store.getState()
      if (!account)
        return
      const wiped = saved.end(account, reason)
      // Set before the wipe has run, so that nothing queued behind it still writes for this account.
      store.setState({ ...SIGNED_OUT, farewell: { reason, owner: account.id } })
      await wiped
    },
    async dismissFarewell() {
      if (store.getState().account)
        return
      await saved.discard()
      store.setState(SIGNED_OUT)
    },
  }
}
