import type { SyncBody } from '@health-points/rules/api/sync'
import type { Api } from '../http'
import type { Entry, StepEntry } from '../records/entry'
import type { Revision, Versions } from '../records/entry-table'
import type { RecordStore } from '../records/record-store'
import type { Account, Session } from '../session'
import type { Sql } from '../storage/connection'
import { syncReplySchema } from '@health-points/rules/api/sync'
import { believedEntryTime, earningBar, FUTURE_DATE, isOpenForPoints } from '@health-points/rules/days'
import { CLOCK_SLACK_MS } from '../clock'
import { isRefusal } from '../http'
import { isDeletion, keyOf, stampOf } from '../records/entry'
import { reviseEntries, selectEntries } from '../records/entry-table'
import { isFinalTotal } from '../records/record-writes'
import { historyCursor } from './history'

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

function totalAfter(accepted: Entry | undefined, sent: StepEntry, { account, atMs }: Receipt): StepEntry {
  if (!earningBar(sent.item.date, account, atMs))
    return sent
  if (accepted?.kind === 'steps' && isFinalTotal(accepted, account, atMs))
    return { ...accepted, laterSteps: Math.max(sent.item.steps, accepted.laterSteps ?? 0) }
  // The service may hold a final total that the phone has not heard of, so this one is remembered too.
  return { ...sent, counted: false, laterSteps: sent.item.steps }
}

function settled({ accepted, unsent }: Versions, { entry, refusal }: Outcome, receipt: Receipt): Versions {
  // A change made while this one was in flight has a later stamp, and keeps its place in the queue.
  const waiting = unsent && stampOf(unsent) > stampOf(entry) ? unsent : undefined
  if (refusal)
    return { accepted, unsent: waiting }
  if (isDeletion(entry))
    return { unsent: waiting }
  return { accepted: entry.kind === 'steps' ? totalAfter(accepted, entry, receipt) : entry, unsent: waiting }
}

/** After a refused change, or anything that came too late, only the service knows what it holds and counts. */
function leavesDoubt({ entry, refusal }: Outcome, { account, atMs }: Receipt): boolean {
  const latestMs = atMs + CLOCK_SLACK_MS
  if (entry.kind === 'steps')
    return !isOpenForPoints(entry.item.date, account.registeredOn, latestMs)
  return refusal !== undefined || believedEntryTime(stampOf(entry), latestMs) > stampOf(entry)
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
    const { refused } = await api.post('/sync', syncReplySchema, bodyOf(batch))
    const refusals = new Map(refused.map(refusal => [refusal.key, refusal]))
    return batch.map((entry) => {
      const key = entry.kind === 'steps' ? entry.item.date : entry.item.id
      return { entry, refusal: refusals.get(key) }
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
