import type { SyncBody } from '@health-points/rules/api/sync'
import type { Api } from '../http'
import type { Entry } from '../records/entry'
import type { Versions } from '../records/entry-table'
import type { RecordStore } from '../records/record-store'
import type { Account, Session } from '../session'
import { syncReplySchema } from '@health-points/rules/api/sync'
import { HOUR_MS, isOpenForPoints } from '@health-points/rules/days'
import { isRefusal } from '../http'
import { keyOf, stampOf, topicOf } from '../records/entry'
import { reviseEntries } from '../records/entry-table'
import { readUnsent } from '../records/record-reads'
import { historyCursor } from './history'

/** Well under the API's limit, so that a batch fits in the timeout on a weak signal. */
const BATCH_SIZE = 200
/** The service judges by its own clock, which may be this far ahead of the phone's. */
const CLOCK_ERROR_MS = HOUR_MS

export interface SendOptions {
  api: Api
  session: Session
  store: RecordStore
  now: () => number
}

interface Outcome {
  entry: Entry
  /** The service's message, if it refused the entry. */
  refusal?: string
}

function bodyOf(batch: Entry[]): SyncBody {
  const body: Required<SyncBody> = { steps: [], vitals: [], meals: [] }
  for (const entry of batch)
    body[entry.kind].push(entry.kind === 'vitals' && entry.deleted ? { id: entry.item.id, updatedAt: entry.item.updatedAt, deleted: true } : entry.item)
  return body
}

function settled({ accepted, unsent }: Versions, { entry, refusal }: Outcome): Versions {
  // A change made while this one was in flight has a later stamp, and keeps its place in the queue.
  const waiting = unsent && stampOf(unsent) > stampOf(entry) ? unsent : undefined
  if (refusal !== undefined)
    return { accepted, unsent: waiting }
  return { accepted: topicOf(entry) === null ? undefined : entry, unsent: waiting }
}

/** Empties the queue. It calls the service at least once, because every sync also settles the points that are due. */
export async function sendQueue({ api, session, store, now }: SendOptions, account: Account): Promise<void> {
  async function post(batch: Entry[]): Promise<Outcome[]> {
    // Checked in the same tick as the token is read: one account's entries never leave under another's name.
    session.require(account)
    const { refused } = await api.post('/sync', syncReplySchema, bodyOf(batch))
    const messages = new Map(refused.map(({ key, message }) => [key, message]))
    return batch.map(entry => ({ entry, refusal: messages.get(entry.kind === 'steps' ? entry.item.date : entry.item.id) }))
  }

  /** After a refused change, or a total that came too late, only the service knows which version it holds. */
  function leavesDoubt({ entry, refusal }: Outcome): boolean {
    return entry.kind === 'steps' ? !isOpenForPoints(entry.item.date, account.registeredOn, now() + CLOCK_ERROR_MS) : refusal !== undefined
  }

  async function settle(outcomes: Outcome[]): Promise<void> {
    await store.write(account, async (sql) => {
      const takenTotals = outcomes.filter(({ entry, refusal }) => entry.kind === 'steps' && refusal === undefined).map(({ entry }) => keyOf(entry))
      await sql.query('DELETE FROM refusals WHERE owner = ? AND key IN (SELECT value FROM json_each(?))', account.id, JSON.stringify(takenTotals))
      for (const { entry, refusal } of outcomes) {
        if (refusal !== undefined)
          await sql.query('REPLACE INTO refusals (owner, key, entry, message) VALUES (?, ?, ?, ?)', account.id, keyOf(entry), JSON.stringify(entry), refusal)
      }
      if (outcomes.some(leavesDoubt))
        await historyCursor(store.database).clear(sql)
      return reviseEntries<Entry>(sql, account.id, outcomes.map(outcome => [keyOf(outcome.entry), held => settled(held, outcome)]))
    })
  }

  /** A batch that is refused as a whole is halved until the entry at fault stands alone. */
  async function send(batch: Entry[]): Promise<void> {
    try {
      await settle(await post(batch))
    }
    catch (error) {
      const [first] = batch
      if (!isRefusal(error) || !first)
        throw error
      if (batch.length > 1) {
        await send(batch.slice(0, batch.length >> 1))
        return send(batch.slice(batch.length >> 1))
      }
      // If an empty call is refused too, the entry is not to blame, and this throws.
      await post([])
      await settle([{ entry: first, refusal: error.message }])
    }
  }

  let batch = await readUnsent(store.database, account.id, BATCH_SIZE)
  do {
    await send(batch)
    batch = await readUnsent(store.database, account.id, BATCH_SIZE)
  } while (batch.length)
}
