import type { z } from 'zod'
import type { Sqlite } from './connection'
import type { Setting } from './settings'
import { randomUUID } from 'expo-crypto'
import { openDatabaseAsync } from 'expo-sqlite'
import { createDatabase, SecondTabError } from './database'
import { createSendOnce } from './send-once'
import { defineSetting } from './settings'

async function connect(): Promise<Sqlite> {
  try {
    return await openDatabaseAsync('health-points.db')
  }
  catch (error) {
    // The browser's lock error reaches us as text. Later tries in that tab fail on the half-started file system.
    throw /NoModificationAllowedError|Invalid VFS state/.test(String(error)) ? new SecondTabError('The app is open in another tab') : error
  }
}

export const database = createDatabase(connect)

export const sendOnce = createSendOnce(database, randomUUID)

export function installSetting<Value>(name: string, schema: z.ZodType<Value>): Setting<Value> {
  return defineSetting(database, 'install', name, schema)
}

export function accountSetting<Value>(name: string, schema: z.ZodType<Value>): Setting<Value> {
  return defineSetting(database, 'account', name, schema)
}
