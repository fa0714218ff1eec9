import { useState } from 'react'

/** Spins only for a refresh that the resident asked for, never for one in the background. */
export function useRefresh(work: (() => Promise<unknown>) | undefined): { refreshing: boolean, onRefresh: () => void } | undefined {
  const [refreshing, setRefreshing] = useState(false)
  if (!work)
    return undefined
  const stop = (): void => setRefreshing(false)
  const onRefresh = (): void => {
    setRefreshing(true)
    // The screen shows a failure from the state of its own data.
    work().then(stop, stop)
  }
  return { refreshing, onRefresh }
}
