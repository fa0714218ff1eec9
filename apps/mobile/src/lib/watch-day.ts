import { dayOf, endOfDay } from '@health-points/rules/days'
import { focusManager } from '@tanstack/react-query'
import { clock } from './clock'

/** Timers stand still while a phone sleeps and know nothing of a changed clock, so none is trusted for long. */
const LONGEST_WAIT_MS = 30_000

/**
 * Calls back when the JST day has changed: at midnight, on waking after it, or when the service corrects the clock.
 * Returns the call that stops it.
 */
export function watchDay(onNewDay: () => void): () => void {
  let day = dayOf(clock.now())
  let timer: ReturnType<typeof setTimeout> | undefined

  function check(): void {
    const [before, nowMs] = [day, clock.now()]
    day = dayOf(nowMs)
    clearTimeout(timer)
    timer = setTimeout(check, Math.min(LONGEST_WAIT_MS, endOfDay(day) - nowMs))
    if (day !== before)
      onNewDay()
  }

  check()
  const stopFocus = focusManager.subscribe(check)
  const stopCorrections = clock.subscribe(check)
  return () => {
    clearTimeout(timer)
    stopFocus()
    stopCorrections()
  }
}
