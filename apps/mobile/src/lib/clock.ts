import type { Sql } from './storage/connection'
import { HOUR_MS, MINUTE_MS } from '@health-points/rules/days'
import { z } from 'zod'
import { defineSetting } from './storage/settings'

/** A reply may be this old when it is read. A longer trip means that the app slept, or the clock was set, meanwhile. */
const CLOCK_SLACK_MS = MINUTE_MS

interface PhoneClocks {
  /** The time that the phone shows, which its owner can set. */
  wall: () => number
  /** Cannot be set, but starts anew with the app and stands still while the phone sleeps. */
  ticks: () => number
}

export interface Clock {
  /** The service's time, as near as the phone can tell. */
  now: () => number
  /** Call it as a request leaves, and what it returns with the time in the reply. */
  startTrip: () => (serviceMs: number) => void
  /** Takes up the correction that an earlier run saved, and saves each new one. */
  keepIn: (database: Sql) => Promise<void>
  subscribe: (onCorrected: () => void) => () => void
}

/** One moment by the service's clock and by the phone's. */
const correctionSchema = z.object({ serviceMs: z.number(), wallMs: z.number() })
type Correction = z.infer<typeof correctionSchema> & { ticksMs: number }

export function createClock({ wall, ticks }: PhoneClocks): Clock {
  const listeners = new Set<() => void>()
  let inUse: Correction | null = null
  let save = (_correction: Correction): void => {}

  function correctTo(serviceMs: number): number {
    inUse = { serviceMs, wallMs: wall(), ticksMs: ticks() }
    save(inUse)
    return serviceMs
  }

  function now(): number {
    const wallMs = wall()
    if (!inUse)
      return wallMs
    const correctedMs = inUse.serviceMs + wallMs - inUse.wallMs
    const earliestMs = inUse.serviceMs + Math.floor(ticks() - inUse.ticksMs)
    const isPossible = (atMs: number): boolean => atMs > earliestMs - CLOCK_SLACK_MS
    // The phone's clock has been set back, so the correction no longer applies.
    if (!isPossible(correctedMs))
      return correctTo(Math.max(wallMs, earliestMs))
    // Setting it forward looks like sleep. If it was far behind, that is the safer guess: the other gives future dates.
    return correctedMs - wallMs > HOUR_MS && isPossible(wallMs) ? wallMs : correctedMs
  }

  return {
    now,
    startTrip() {
      const leftAt = wall()
      return (serviceMs) => {
        if (Math.abs(wall() - leftAt) > CLOCK_SLACK_MS)
          return
        correctTo(serviceMs)
        listeners.forEach(listener => listener())
      }
    },
    async keepIn(database) {
      const setting = defineSetting(database, 'install', 'clock-correction', correctionSchema)
      const saved = await setting.read()
      inUse ??= saved ? { ...saved, ticksMs: ticks() } : null
      // One that cannot be saved still serves this run.
      save = ({ serviceMs, wallMs }) => void setting.write({ serviceMs, wallMs }).catch(() => {})
    },
    subscribe(onCorrected) {
      listeners.add(onCorrected)
      return () => listeners.delete(onCorrected)
    },
  }
}

/** The app's one source of the time. */
export const clock = createClock({ wall: () => Date.now(), ticks: () => performance.now() })
