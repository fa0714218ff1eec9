import type { Sql, SqlValue } from '../storage/connection'
import type { Entry } from './entry'
import { timeOfEntry, topicOf } from './entry'

/** What the service holds, and the change that waits for it. */
export interface Versions<Kind extends Entry = Entry> {
  accepted?: Kind
  unsent?: Kind
}

export interface EntryRow<Kind extends Entry = Entry> extends Versions<Kind> {
  key: string
  /** What the resident sees: the change, if there is one. */
  shown: Kind
}

/** Gives an entry's new versions, or nothing to leave it as it is. With neither version, the row goes. */
export type Revision<Kind extends Entry> = [key: string, revise: (held: Versions<Kind>) => Versions<Kind> | undefined]

/** `clause` is a condition with its order and limit, if any. Its parameters are numbered from 2. */
export async function selectEntries<Kind extends Entry>(
  sql: Sql,
  owner: string,
  clause: string,
  ...values: SqlValue[]
): Promise<EntryRow<Kind>[]> {
  const rows = await sql.query<{ key: string, accepted: string | null, unsent: string | null }>(
    `SELECT key, accepted, unsent FROM entries WHERE owner = ?1 AND ${clause}`,
    owner,
    ...values,
  )
  return rows.map((row) => {
    const [accepted, unsent] = [row.accepted, row.unsent].map(json => json ? JSON.parse(json) as Kind : undefined)
    return { key: row.key, accepted, unsent, shown: (unsent ?? accepted)! }
  })
}

/** The only writer of single entries: three statements at most, however many there are. Tells whether any changed. */
export async function reviseEntries<Kind extends Entry>(
  sql: Sql,
  owner: string,
  revisions: Revision<Kind>[],
): Promise<boolean> {
  const keys = JSON.stringify(revisions.map(([key]) => key))
  const rows = await selectEntries<Kind>(sql, owner, 'key IN (SELECT value FROM json_each(?2))', keys)
  const held = new Map(rows.map(row => [row.key, row]))
  const kept: unknown[][] = []
  const gone: string[] = []
  for (const [key, revise] of revisions) {
    const next = revise(held.get(key) ?? {})
    const shown = next?.unsent ?? next?.accepted
    if (next && shown)
      kept.push([key, topicOf(shown), timeOfEntry(shown), JSON.stringify(next.accepted), JSON.stringify(next.unsent)])
    else if (next)
      gone.push(key)
  }
  if (kept.length) {
    await sql.query(
      `REPLACE INTO entries (owner, key, topic, at, accepted, unsent)
       SELECT ?, value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4 FROM json_each(?)`,
      owner,
      JSON.stringify(kept),
    )
  }
  if (gone.length) {
    await sql.query(
      'DELETE FROM entries WHERE owner = ? AND key IN (SELECT value FROM json_each(?))',
      owner,
      JSON.stringify(gone),
    )
  }
  return kept.length + gone.length > 0
}
