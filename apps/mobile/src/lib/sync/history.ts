import type { HistoryPage, StoredTotal } from '@health-points/rules/api/records'
import type { Day } from '@health-points/rules/days'
import type { Api } from '../http'
import type { Entry, MealEntry, StepEntry } from '../records/entry'
import type { Revision, Versions } from '../records/entry-table'
import type { RecordStore } from '../records/record-store'
import type { Account } from '../session'
import type { Sql } from '../storage/connection'
import type { Database } from '../storage/database'
import type { Setting } from '../storage/settings'
import { historyPageSchema } from '@health-points/rules/api/records'
import { dayOf } from '@health-points/rules/days'
import { replacesTotal } from '@health-points/rules/steps'
import { z } from 'zod'
import { isRefusal } from '../http'
import { keyOf, nextStamp, NOTE_SLOT, stampOf, totalOf } from '../records/entry'
import { reviseEntries, selectEntries } from '../records/entry-table'
import { addedToNote } from '../records/notes'
import { defineSetting } from '../storage/settings'

/** The next page to fetch, or null once all have come. Clearing it starts the download again. */
export function historyCursor(database: Database): Setting<string | null> {
  return defineSetting(database, 'account', 'history-cursor', z.string().nullable())
}

export function stepEntry({ fromEarlierPhone, counted, ...item }: StoredTotal): StepEntry {
  return { kind: 'steps', item, fromEarlierPhone, counted }
}

function toggleAndNote({ eaten, note, counted, ...meal }: HistoryPage['meals'][number]): MealEntry[] {
  const toggle: MealEntry = { kind: 'meals', item: { ...meal, eaten }, counted }
  return meal.slot === NOTE_SLOT ? [toggle, { kind: 'meals', item: { ...meal, note } }] : [toggle]
}

function entriesOf({ steps, vitals, meals }: HistoryPage): Entry[] {
  return [
    ...steps.map(stepEntry),
    ...vitals.map(({ counted, ...item }): Entry => ({ kind: 'vitals', item, counted })),
    ...meals.flatMap(toggleAndNote),
  ]
}

/** The latest day of which later pages may hold more. Each list runs newest first, at its own pace. */
function missingThrough({ steps, vitals, meals }: HistoryPage): Day | undefined {
  const reading = vitals.at(-1)
  const oldestDays = [steps.at(-1)?.date, reading && dayOf(Date.parse(reading.measuredAt)), meals.at(-1)?.date]
  return oldestDays.filter(day => day !== undefined).sort().at(-1)
}

/** The service's copy becomes the accepted one. A waiting total stays only if the service would take it. */
function merge({ accepted, unsent }: Versions, held: Entry): Versions {
  if (held.kind === 'steps') {
    const laterSteps = accepted?.kind === 'steps' ? accepted.laterSteps : undefined
    const stays = unsent?.kind === 'steps' && replacesTotal(totalOf(held), totalOf(unsent))
    return { accepted: { ...held, laterSteps }, unsent: stays ? unsent : undefined }
  }
  if (!unsent || unsent.kind === 'steps')
    return { accepted: held }
  // The queue was emptied before the download, so this change is the later one, whatever an earlier phone's clock said.
  unsent.item.updatedAt = nextStamp(held, stampOf(unsent))
  return { accepted: held, unsent }
}

/** Queues the notes that were waiting for their day to arrive. Tells whether there were any. */
async function releaseEarlyNotes(sql: Sql, store: RecordStore, owner: string): Promise<boolean> {
  const waiting = await selectEntries<MealEntry>(sql, owner, `unsent IS NOT NULL AND unsent ->> 'hold' = 'early'`)
  const revisions: Revision<MealEntry>[] = []
  for (const { key, shown: { item } } of waiting) {
    if (await store.hasArrived(item.date, sql))
      revisions.push([key, ({ accepted }) => ({ accepted, unsent: addedToNote(accepted, item) })])
  }
  return reviseEntries(sql, owner, revisions)
}

/**
 * Each page is saved together with the cursor, so a download that breaks off carries on where it stopped.
 * Tells whether it added to the queue.
 */
export async function downloadHistory(api: Api, store: RecordStore, account: Account): Promise<boolean> {
  const savedCursor = historyCursor(store.database)
  let cursor = await savedCursor.read()
  let hasQueued = false
  while (cursor !== null) {
    const page: HistoryPage = await api.get('/history', historyPageSchema, { cursor }).catch(async (error: unknown) => {
      if (isRefusal(error))
        await savedCursor.clear()
      throw error
    })
    const revisions = entriesOf(page).map((entry): Revision<Entry> => [keyOf(entry), held => merge(held, entry)])
    const stillMissing = page.next === null ? null : missingThrough(page)
    await store.write(account, async (sql) => {
      await reviseEntries(sql, account.id, revisions)
      await savedCursor.write(page.next, sql)
      if (stillMissing !== undefined)
        await store.markArrivedAfter(stillMissing, sql)
      hasQueued = await releaseEarlyNotes(sql, store, account.id) || hasQueued
    })
    cursor = page.next
  }
  return hasQueued
}
