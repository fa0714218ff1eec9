import type { PersistedClient, PersistQueryClientOptions } from '@tanstack/react-query-persist-client'
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister'
import { QueryClient } from '@tanstack/react-query'
import { z } from 'zod'
import { accountSetting } from './storage'

/**
 * Raising it would throw away what residents need offline, such as open link codes. The cache is restored unparsed, so
 * a field added to a cached reply is optional, and a reply of another shape takes another key.
 */
const CACHE_VERSION = '1'

// With `always`, a call made offline fails at once and the screen can say so, instead of waiting for a connection.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', gcTime: Infinity, staleTime: 30_000, retry: false, refetchOnReconnect: true },
    mutations: { networkMode: 'always' },
  },
})

/** For reads of the phone's own records. They are in SQLite already, so this one is not persisted. */
export const recordsClient = new QueryClient({
  defaultOptions: { queries: { networkMode: 'always', staleTime: Infinity, retry: false } },
})

const savedCache = accountSetting('query-cache', z.string())

/** A query whose last refresh failed is saved as its last good reply. */
function serialize(client: PersistedClient): string {
  const queries = client.clientState.queries.map(query => ({
    ...query,
    state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
  }))
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } })
}

export const cachePersistence: Omit<PersistQueryClientOptions, 'queryClient'> = {
  persister: createAsyncStoragePersister({
    storage: {
      getItem: () => savedCache.read(),
      setItem: (_key, value) => savedCache.write(value),
      removeItem: () => savedCache.clear(),
    },
    throttleTime: 250,
    serialize,
  }),
  maxAge: Infinity,
  buster: CACHE_VERSION,
  dehydrateOptions: { shouldDehydrateQuery: query => query.state.data !== undefined },
}
