import type { z } from 'zod'
import { Buffer } from 'node:buffer'
import { MALFORMED } from '@health-points/rules/problems'
import { Refusal } from './refusal'

interface Page<Row> {
  rows: Row[]
  next: string | null
}

/** A cursor holds the sort key of the last row sent, so a deep page costs what the first does. */
export function writeCursor(key: unknown): string {
  return Buffer.from(JSON.stringify(key)).toString('base64url')
}

/** The key inside a cursor, or undefined for the first page. */
export function readCursor<Key>(keySchema: z.ZodType<Key>, cursor: string | undefined): Key | undefined {
  if (!cursor)
    return undefined
  try {
    return keySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()))
  }
  catch {
    throw new Refusal(422, MALFORMED, 'cursor')
  }
}

/** Makes a page of rows that were fetched with a limit of `size + 1`. */
export function pageOf<Row>(fetched: Row[], size: number, keyOf: (row: Row) => unknown): Page<Row> {
  const rows = fetched.slice(0, size)
  return { rows, next: fetched.length > size ? writeCursor(keyOf(rows.at(-1)!)) : null }
}
