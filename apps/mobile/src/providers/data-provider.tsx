import type { PropsWithChildren, ReactNode } from 'react'
import { dayOf } from '@health-points/rules/days'
import NetInfo from '@react-native-community/netinfo'
import { focusManager, onlineManager, QueryClientProvider } from '@tanstack/react-query'
import { persistQueryClientRestore, persistQueryClientSubscribe } from '@tanstack/react-query-persist-client'
import { useEffect, useState } from 'react'
import { AppState } from 'react-native'
import { phone } from '@/api/phone'
import { preloadDayLog } from '@/hooks/queries/use-records'
import { setBackgroundSync } from '@/lib/background-task'
import { clock } from '@/lib/clock'
import { keepInSync } from '@/lib/keep-in-sync'
import { cachePersistence, queryClient, recordsClient } from '@/lib/query-client'
import { stepCounters } from '@/lib/steps/step-counters'
import { watchDay } from '@/lib/watch-day'
import { session, useSession } from '@/stores/session-store'

const persistence = { queryClient, ...cachePersistence }
const rereadRecords = (): void => void recordsClient.invalidateQueries()

// NetInfo would otherwise poll a Google address. Configuring it drops every listener, so it must come before the first.
NetInfo.configure({ reachabilityShouldRun: () => false })

/** Feeds TanStack's two managers, which the rest of the app listens to. Returns the call that stops it. */
function watchConnectivity(): () => void {
  const stopNetwork = NetInfo.addEventListener(({ isConnected }) => onlineManager.setOnline(isConnected !== false))
  const appState = AppState.addEventListener('change', state => focusManager.setFocused(state === 'active'))
  return () => {
    stopNetwork()
    appState.remove()
  }
}

async function restore(): Promise<void> {
  // Before the first read, since a background sync may be under way.
  phone.records.subscribe(rereadRecords)
  await phone.open()
  // An unreadable cache is thrown away by the library and refilled from the service.
  await persistQueryClientRestore(persistence).catch(() => {})
  // So that Home is drawn once, with its cards.
  if (session.store.getState().account)
    await preloadDayLog(dayOf(clock.now()))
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
