import { useState } from 'react'
import { refreshNow } from '@/api/phone'

export interface Refresh {
  refreshing: boolean
  onRefresh: () => void
}

/** Runs a screen's own refresh and a sync. Spins only when the resident asked, never for one in the background. */
export function useRefresh(work: (() => Promise<unknown>) | undefined): Refresh | undefined {
  const [refreshing, setRefreshing] = useState(false)
  if (!work)
    return undefined
  const onRefresh = (): void => {
    setRefreshing(true)
    // A failure shows in the strip, and in the state of the screen's own data.
    void Promise.allSettled([work(), refreshNow()]).then(() => setRefreshing(false))
  }
  return { refreshing, onRefresh }
}
