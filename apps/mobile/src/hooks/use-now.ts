import { useEffect, useState } from 'react'
import { clock } from '@/lib/clock'

const TICK_MS = 15_000

/** The time in milliseconds, a few seconds behind at most, for things that lapse while they are on screen. */
export function useNow(): number {
  const [now, setNow] = useState(clock.now)
  useEffect(() => {
    const timer = setInterval(() => setNow(clock.now()), TICK_MS)
    return () => clearInterval(timer)
  }, [])
  return now
}
