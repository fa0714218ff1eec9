import type { Surroundings } from './support/native-modules'
import { expect, it } from '@jest/globals'
import { Platform } from 'react-native'
import { PHONE } from './support/hardware'
import { RESIDENT, startProcess } from './support/launch'

const FORMER_ID = '7d0c1c0e-5f0b-4c57-9d1e-3a8f2b6c4e90'

const refusal = (code: string) => ({ status: 422, data: { error: { code, message: code } } })
const anotherPhone = () => ({ androidId: 'fedcba9876543210', keychain: new Map<string, string>() })

/** Android empties an app's secure store when it is uninstalled, and iOS does not. */
function reinstalled({ androidId, keychain }: Surroundings) {
  return Platform.OS === 'ios' ? { keychain } : { androidId }
}

async function registerOn(setting: Parameters<typeof startProcess>[1] = {}) {
  const replies = { '/register': { status: 201, data: { token: 'secret-token', user: RESIDENT } } }
  const { around } = await startProcess(PHONE, { ...setting, replies })
  const { register } = require('@/api/sign-in') as typeof import('@/api/sign-in')
  await register({ nickname: 'Hana', birthYear: 1954 })
  const { device } = around.requests[0]!.body as { device: { id: string } }
  return { around, deviceId: device.id }
}

async function callsOfBackgroundSync(setting: Parameters<typeof startProcess>[1]) {
  const { around } = await startProcess(PHONE, setting)
  await around.tasks.get('background-sync')!()
  return around.requests
}

async function phoneOfFirstRelease() {
  const { around: { disk, keychain } } = await startProcess(PHONE)
  const { database } = require('@/lib/storage') as typeof import('@/lib/storage')
  const account = { id: RESIDENT.id, token: 'secret-token', registeredOn: RESIDENT.registeredOn }
  await database.query(`INSERT INTO settings VALUES ('session', 'account', ?)`, JSON.stringify(account))
  await database.query(`INSERT INTO settings VALUES ('device-id', 'install', ?)`, JSON.stringify(FORMER_ID))
  return { disk, keychain }
}

it('sends an id that outlives a reinstall, differs between phones and is in no backup', async () => {
  const { around, deviceId } = await registerOn()
  const { database } = require('@/lib/storage') as typeof import('@/lib/storage')
  expect(JSON.stringify(await database.query('SELECT * FROM settings'))).not.toContain(deviceId)
  expect(deviceId.length).toBeGreaterThanOrEqual(32)
  expect(deviceId).not.toContain(around.androidId)
  expect((await registerOn(reinstalled(around))).deviceId).toBe(deviceId)
  expect((await registerOn(anotherPhone())).deviceId).not.toBe(deviceId)
})

it('syncs nothing from a database that was restored to another phone', async () => {
  const { around: { disk, keychain } } = await registerOn()
  expect(await callsOfBackgroundSync({ disk, ...anotherPhone() })).toEqual([])
  expect(await callsOfBackgroundSync({ disk, keychain })).toMatchObject([{ url: '/sync' }])
})

it('after an update, gives the service the lasting id once, before it syncs', async () => {
  const phone = await phoneOfFirstRelease()
  const confirmation = { url: '/me/device', body: { formerId: FORMER_ID } }
  expect(await callsOfBackgroundSync(phone)).toMatchObject([confirmation])
  const replies = { '/me/device': { status: 204, data: '' } }
  expect(await callsOfBackgroundSync({ ...phone, replies })).toMatchObject([confirmation, { url: '/sync' }])
  expect(await callsOfBackgroundSync(phone)).toMatchObject([{ url: '/sync' }])
})

it('after an update, syncs nothing if the service knows the account on another phone', async () => {
  const phone = await phoneOfFirstRelease()
  const replies = { '/me/device': refusal('account_on_another_phone') }
  expect(await callsOfBackgroundSync({ ...phone, replies })).toMatchObject([{ url: '/me/device' }])
  expect(await callsOfBackgroundSync(phone)).toEqual([])
})
