import { registerTaskAsync, unregisterTaskAsync } from 'expo-background-task'

export const BACKGROUND_SYNC = 'background-sync'

const SHORTEST_GAP_MINUTES = 180

/** A bonus that nothing relies on: the system decides whether and when it runs, and may refuse it outright. */
export function setBackgroundSync(wanted: boolean): void {
  const done = wanted
    ? registerTaskAsync(BACKGROUND_SYNC, { minimumInterval: SHORTEST_GAP_MINUTES })
    : unregisterTaskAsync(BACKGROUND_SYNC)
  done.catch(() => {})
}
