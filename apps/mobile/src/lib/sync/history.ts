import type { HistoryPage } from '@health-points/rules/api/records'
import type { Api } from '../http'
import type { Entry } from '../records/entry'
import type { Versions } from '../records/entry-table'
import type { RecordStore } from '../records/record-store'
import type { Account } from '../session'
import type { Database } from '../storage/database'
import type { Setting } from '../storage/settings'
import { historyPageSchema } from '@health-points/rules/api/records'
import { replacesTotal } from '@health-points/rules/steps'
import { z } from 'zod'
import { isRefusal } from '../http'
import { keyOf, stampOf, totalOf } from '../records/entry'
import { reviseEntries } from '../records/entry-table'
import { defineSetting } from '../storage/settings'

/** The next page to fetch, or null once all have come. Clearing it starts the download again. */
export function historyCursor(database: Database): Setting<string | null> {
  return defineSetting(database, 'account', 'history-cursor', z.string().nullable())
}

function entriesOf(page: HistoryPage): Entry[] {
  return [
    ...page.steps.map(({ fromEarlierPhone, ...item }) => ({ kind: 'steps', item, fromEarlierPhone } as const)),
    ...page.vitals.map(item => ({ kind: 'vitals', item } as const)),
    ...page.meals.map(item => ({ kind: 'meals', item } as const)),
  ]
}

/** The service's copy becomes the accepted one, and a waiting change stays if the service would take it. */
function merge({ unsent }: Versions, held: Entry): Versions {
  const stays = unsent?.kind === 'steps' && held.kind === 'steps'
    ? replacesTotal(totalOf(held), totalOf(unsent))
    : unsent && stampOf(unsent) > stampOf(held)
  return { accepted: held, unsent: stays ? unsent : undefined }
}

/** Each page is saved together with the cursor, so a download that breaks off carries on where it stopped. */
export async function downloadHistory(api: Api, store: RecordStore, account: Account, onStart: () => void): Promise<void> {
  const savedCursor = historyCursor(store.database)
  let cursor = await savedCursor.read()
  if (cursor !== null)
    onStart()
  while (cursor !== null) {
    const page: HistoryPage = await api.get('/history', historyPageSchema, { cursor }).catch(async (error: unknown) => {
      if (isRefusal(error))
        await savedCursor.clear()
      throw error
    })
    await store.write(account, async (sql) => {
      await savedCursor.write(page.next, sql)
      return reviseEntries<Entry>(sql, account.id, entriesOf(page).map(entry => [keyOf(entry), held => merge(held, entry)]))
    })
    cursor = page.next
  }
}
