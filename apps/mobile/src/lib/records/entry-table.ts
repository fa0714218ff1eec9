import type { Sql } from '../storage/connection'
import type { Entry } from './entry'
import { timeOfEntry, topicOf } from './entry'

/** What the service holds, and the change that waits for it. The resident sees the change if there is one. */
export interface Versions<Kind extends Entry = Entry> {
  accepted?: Kind
  unsent?: Kind
}

/** Gives an entry's new versions, or nothing to leave it as it is. With neither version, the row goes. */
export type Revision<Kind extends Entry> = [key: string, revise: (held: Versions<Kind>) => Versions<Kind> | undefined]

const parse = <Kind extends Entry>(json: string | null | undefined): Kind | undefined => json ? JSON.parse(json) as Kind : undefined

/** The only writer of single entries. Takes three statements at most, however many there are. Tells whether any changed. */
export async function reviseEntries<Kind extends Entry>(sql: Sql, owner: string, revisions: Revision<Kind>[]): Promise<boolean> {
  const rows = await sql.query<{ key: string, accepted: string | null, unsent: string | null }>(
    'SELECT key, accepted, unsent FROM entries WHERE owner = ? AND key IN (SELECT value FROM json_each(?))',
    owner,
    JSON.stringify(revisions.map(([key]) => key)),
  )
  const held = new Map(rows.map(row => [row.key, row]))
  const kept: unknown[][] = []
  const gone: string[] = []
  for (const [key, revise] of revisions) {
    const next = revise({ accepted: parse(held.get(key)?.accepted), unsent: parse(held.get(key)?.unsent) })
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
  if (gone.length)
    await sql.query('DELETE FROM entries WHERE owner = ? AND key IN (SELECT value FROM json_each(?))', owner, JSON.stringify(gone))
  return kept.length + gone.length > 0
}
