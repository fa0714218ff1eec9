import type { PropsWithChildren, ReactNode } from 'react'
import { QueryClientProvider } from '@tanstack/react-query'
import { persistQueryClientRestore, persistQueryClientSubscribe } from '@tanstack/react-query-persist-client'
import { useEffect, useState } from 'react'
import { phone } from '@/api/phone'
import { setBackgroundSync } from '@/lib/background-task'
import { watchConnectivity } from '@/lib/connectivity'
import { keepInSync } from '@/lib/keep-in-sync'
import { cachePersistence, queryClient, recordsClient } from '@/lib/query-client'
import { stepCounters } from '@/lib/steps/step-counters'
import { watchDay } from '@/lib/watch-day'
import { useSession } from '@/stores/session-store'

const persistence = { queryClient, ...cachePersistence }
const rereadRecords = (): void => void recordsClient.invalidateQueries()

async function restore(): Promise<void> {
  await phone.open()
  // An unreadable cache is thrown away by the library and refilled from the service.
  await persistQueryClientRestore(persistence).catch(() => {})
}

/** Mount it behind the device gate. Children render once the session and the cache have been read from SQLite. */
export function DataProvider({ children }: PropsWithChildren): ReactNode {
  const [opened, setOpened] = useState<boolean | Error>(false)
  const token = useSession(state => state.account?.token)

  useEffect(() => {
    restore().then(() => setOpened(true), setOpened)
  }, [])

  useEffect(() => {
    if (opened !== true)
      return
    const stops = [
      watchConnectivity(),
      persistQueryClientSubscribe(persistence),
      phone.records.subscribe(rereadRecords),
      // Each midnight ends one day's time for points.
      watchDay(rereadRecords),
    ]
    return () => stops.forEach(stop => stop())
  }, [opened])

  useEffect(() => {
    if (opened !== true)
      return
    setBackgroundSync(token !== undefined)
    return token ? keepInSync(phone, stepCounters.sensor) : undefined
  }, [opened, token])

  if (opened instanceof Error)
    throw opened
  return opened && <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
}
