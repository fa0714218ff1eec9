import type { SyncBody } from '@health-points/rules/api/sync'
import type { Api } from '../http'
import type { Entry, StepEntry } from '../records/entry'
import type { Revision, Versions } from '../records/entry-table'
import type { RecordStore } from '../records/record-store'
import type { Account, Session } from '../session'
import type { Sql } from '../storage/connection'
import { syncReplySchema } from '@health-points/rules/api/sync'
import { believedEntryTime, FUTURE_DATE } from '@health-points/rules/days'
import { replacesTotal } from '@health-points/rules/steps'
import { isRefusal } from '../http'
import { isDeletion, keyOf, stampOf, totalOf } from '../records/entry'
import { reviseEntries, selectEntries } from '../records/entry-table'
import { isFinalTotal } from '../records/record-writes'
import { historyCursor, stepEntry } from './history'

/** Well under the API's limit, so that a batch fits in the timeout on a weak signal. */
const BATCH_SIZE = 200

export interface SendOptions {
  api: Api
  session: Session
  store: RecordStore
  now: () => number
}

interface Outcome {
  entry: Entry
  refusal?: { code: string, message: string }
  /** The day's total on the service, when it is not simply the one that was sent. */
  stored?: StepEntry
}

/** Whose entries the service has answered for, and when. */
interface Receipt {
  account: Account
  atMs: number
}

async function nextBatch(sql: Sql, owner: string): Promise<Entry[]> {
  const clause = `unsent IS NOT NULL AND unsent ->> 'hold' IS NULL ORDER BY at LIMIT ${BATCH_SIZE}`
  return (await selectEntries(sql, owner, clause)).map(({ shown }) => shown)
}

function itemOf(entry: Entry): object {
  return isDeletion(entry) ? { id: entry.item.id, updatedAt: entry.item.updatedAt, deleted: true } : entry.item
}

function bodyOf(batch: Entry[]): SyncBody {
  const body: Required<SyncBody> = { steps: [], vitals: [], meals: [] }
  for (const entry of batch)
    body[entry.kind].push(itemOf(entry))
  return body
}

/** The total that the service kept in place of the sent one, which is remembered if it lost only by being late. */
function keptTotal(stored: StepEntry, sent: StepEntry, { account, atMs }: Receipt): StepEntry {
  const cameTooLate = isFinalTotal(stored, account, atMs) && replacesTotal(totalOf(stored), totalOf(sent))
  return cameTooLate ? { ...stored, laterSteps: sent.item.steps } : stored
}

function settled({ accepted, unsent }: Versions, { entry, refusal, stored }: Outcome, receipt: Receipt): Versions {
  // A change made while this one was in flight has a later stamp, and keeps its place in the queue.
  const waiting = unsent && stampOf(unsent) > stampOf(entry) ? unsent : undefined
  if (refusal)
    return { accepted, unsent: waiting }
  if (stored && entry.kind === 'steps')
    return { accepted: keptTotal(stored, entry, receipt), unsent: waiting }
  return { accepted: isDeletion(entry) ? undefined : entry, unsent: waiting }
}

/** After a change that was refused, or too old to be believed, only the service knows what it holds and counts. */
function leavesDoubt({ entry, refusal }: Outcome, { atMs }: Receipt): boolean {
  return entry.kind !== 'steps' && (refusal !== undefined || believedEntryTime(stampOf(entry), atMs) > stampOf(entry))
}

/** Steps that a fast clock put on tomorrow are no news to the resident: they are read again when it comes. */
function isWorthTelling({ entry, refusal }: Outcome): boolean {
  return refusal !== undefined && !(entry.kind === 'steps' && refusal.code === FUTURE_DATE.code)
}

async function recordRefusals(sql: Sql, owner: string, outcomes: Outcome[]): Promise<void> {
  const totals = outcomes.filter(({ entry }) => entry.kind === 'steps').map(({ entry }) => keyOf(entry))
  await sql.query(
    'DELETE FROM refusals WHERE owner = ? AND key IN (SELECT value FROM json_each(?))',
    owner,
    JSON.stringify(totals),
  )
  for (const { entry, refusal } of outcomes.filter(isWorthTelling)) {
    const row = [owner, keyOf(entry), JSON.stringify(entry), refusal!.message]
    await sql.query('REPLACE INTO refusals (owner, key, entry, message) VALUES (?, ?, ?, ?)', ...row)
  }
}

/** Empties the queue. It calls the service at least once, because every sync also settles the points that are due. */
export async function sendQueue({ api, session, store, now }: SendOptions, account: Account): Promise<void> {
  async function post(batch: Entry[]): Promise<Outcome[]> {
    // Checked in the same tick as the token is read: one account's entries never leave under another's name.
    session.require(account)
    const { refused, totals = [] } = await api.post('/sync', syncReplySchema, bodyOf(batch))
    const refusals = new Map(refused.map(refusal => [refusal.key, refusal]))
    const storedTotals = new Map(totals.map(total => [total.date, stepEntry(total)]))
    return batch.map((entry) => {
      const key = entry.kind === 'steps' ? entry.item.date : entry.item.id
      return { entry, refusal: refusals.get(key), stored: storedTotals.get(key) }
    })
  }

  async function settle(outcomes: Outcome[]): Promise<void> {
    const receipt = { account, atMs: now() }
    const revisions = outcomes.map((outcome): Revision<Entry> => {
      return [keyOf(outcome.entry), held => settled(held, outcome, receipt)]
    })
    await store.write(account, async (sql) => {
      await recordRefusals(sql, account.id, outcomes)
      if (outcomes.some(outcome => leavesDoubt(outcome, receipt)))
        await historyCursor(store.database).clear(sql)
      return reviseEntries(sql, account.id, revisions)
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
      await settle([{ entry: first, refusal: error }])
    }
  }

  let batch = await nextBatch(store.database, account.id)
  do {
    await send(batch)
    batch = await nextBatch(store.database, account.id)
  } while (batch.length)
}
