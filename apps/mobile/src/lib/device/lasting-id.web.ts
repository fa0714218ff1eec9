import { randomUUID } from 'expo-crypto'

const KEY = 'device-id'

/** Kept apart from the database, as on a phone. */
export async function lastingId(): Promise<string> {
  const id = localStorage.getItem(KEY) ?? randomUUID()
  localStorage.setItem(KEY, id)
  return id
}
