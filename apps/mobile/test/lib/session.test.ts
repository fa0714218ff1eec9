import type { Database } from '@/lib/storage/database'
import { expect, it, vi } from 'vitest'
import { createSession } from '@/lib/session'
import { createDatabase } from '@/lib/storage/database'
import { signInReply } from './support/scripted-phone'
import { openSqlite } from './support/sql-js'

const UME = { id: 'ume', token: 'token-of-ume', registeredOn: '2027-01-01' }

async function startOn(phone: string | Error, database: Database) {
  const session = createSession(database, async () => phone instanceof Error ? Promise.reject(phone) : phone)
  await session.restore()
  return session
}

async function signedInOn(phone: string) {
  const database = createDatabase(openSqlite)
  await (await startOn(phone, database)).signIn(signInReply('ume'))
  return database
}

it('stays signed in on its own phone without asking, and is only a copy on another', async () => {
  const [database, ask] = [await signedInOn('old'), vi.fn()]
  const atHome = await startOn('old', database)
  await atHome.confirmPhone(ask)
  expect(atHome.require()).toEqual(UME)
  expect(ask).not.toHaveBeenCalled()

  const copy = await startOn('new', database)
  expect(copy.store.getState()).toMatchObject({ account: null, copied: UME })
  await copy.dismissFarewell()
  expect((await startOn('new', database)).store.getState()).toMatchObject({ account: null, copied: null })
})

it('opens when the phone cannot be identified, but is not confirmed', async () => {
  const session = await startOn(new Error('locked'), await signedInOn('old'))
  expect(session.require()).toEqual(UME)
  await expect(session.confirmPhone(async () => true)).rejects.toThrow('locked')
})

it.each([
  [true, { account: UME, copied: null }],
  [false, { account: null, copied: UME }],
])('asks about a session of the first release until it is told %s, and remembers', async (answer, state) => {
  const database = createDatabase(openSqlite)
  await database.query(`INSERT INTO settings VALUES ('session', 'account', ?)`, JSON.stringify(UME))
  const session = await startOn('phone', database)
  await expect(session.confirmPhone(() => Promise.reject(new Error('offline')))).rejects.toThrow('offline')
  expect(session.require()).toEqual(UME)

  await session.confirmPhone(async () => answer)
  expect(session.store.getState()).toMatchObject(state)
  expect((await startOn('phone', database)).store.getState()).toMatchObject(state)
  expect((await startOn('third', database)).store.getState().account).toBeNull()
})

it('keeps the account that a swap brought when the deleted one\'s 401 arrives in the same moment', async () => {
  const database = await signedInOn('phone')
  const session = await startOn('phone', database)
  const transaction = vi.spyOn(database, 'transaction')
  const swapping = session.signIn(signInReply('take'))
  while (transaction.mock.calls.length === 0)
    await Promise.resolve()
  await Promise.all([swapping, session.signOut('account_deleted')])
  expect([session.require().id, (await startOn('phone', database)).require().id]).toEqual(['take', 'take'])
})
