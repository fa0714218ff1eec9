import type { Day } from '@health-points/rules/days'
import { dayOf } from '@health-points/rules/days'
import { useSyncExternalStore } from 'react'
import { clock } from '@/lib/clock'
import { watchDay } from '@/lib/watch-day'

/** The JST day. It changes at midnight, and on resuming after one. */
export function useToday(): Day {
  return useSyncExternalStore(watchDay, () => dayOf(clock.now()))
}
