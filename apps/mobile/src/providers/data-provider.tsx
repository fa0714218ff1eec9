import type { PropsWithChildren, ReactNode } from 'react'
import { QueryClientProvider } from '@tanstack/react-query'
import { persistQueryClientRestore, persistQueryClientSubscribe } from '@tanstack/react-query-persist-client'
import { useEffect, useState } from 'react'
import { watchConnectivity } from '@/lib/connectivity'
import { cachePersistence, queryClient } from '@/lib/query-client'
import { session } from '@/stores/session-store'

const persistence = { queryClient, ...cachePersistence }

async function restore(): Promise<void> {
  await session.restore()
  // An unreadable cache is thrown away by the library and refilled from the service.
  await persistQueryClientRestore(persistence).catch(() => {})
}

/** Mount it behind the device gate. Children render once the session and the cache have been read from SQLite. */
export function DataProvider({ children }: PropsWithChildren): ReactNode {
  const [opened, setOpened] = useState<boolean | Error>(false)

  useEffect(() => {
    restore().then(() => setOpened(true), setOpened)
  }, [])

  useEffect(() => {
    if (opened !== true)
      return
    const stops = [watchConnectivity(), persistQueryClientSubscribe(persistence)]
    return () => stops.forEach(stop => stop())
  }, [opened])

  if (opened instanceof Error)
    throw opened
  return opened && <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
}
