import type { z } from 'zod'
import type { SavedRequest } from '../lost-replies'
import type { Sqlite } from './connection'
import type { Setting } from './settings'
import { randomUUID } from 'expo-crypto'
import { openDatabaseAsync } from 'expo-sqlite'
import { defineRequest } from '../lost-replies'
import { createDatabase, SecondTabError } from './database'
import { defineSetting } from './settings'

async function connect(): Promise<Sqlite> {
  try {
    return await openDatabaseAsync('health-points.db')
  }
  catch (error) {
    // The browser's lock error reaches us as text. Later tries in that tab fail on the half-started file system.
    const isLocked = /NoModificationAllowedError|Invalid VFS state/.test(String(error))
    throw isLocked ? new SecondTabError('The app is open in another tab') : error
  }
}

export const database = createDatabase(connect)

export function installSetting<Value>(name: string, schema: z.ZodType<Value>): Setting<Value> {
  return defineSetting(database, 'install', name, schema)
}

export function accountSetting<Value>(name: string, schema: z.ZodType<Value>): Setting<Value> {
  return defineSetting(database, 'account', name, schema)
}

export function savedRequest<Content, Item = unknown>(name: string): SavedRequest<Content, Item> {
  return defineRequest(database, randomUUID, name)
}
