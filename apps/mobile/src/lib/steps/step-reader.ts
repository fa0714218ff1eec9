import type { Day } from '@health-points/rules/days'
import type { StepSource } from '@health-points/rules/steps'
import type { StoreApi } from 'zustand/vanilla'
import type { RecordStore } from '../records/record-store'
import type { StepRead } from '../records/record-writes'
import type { Access, StepCounter, StepCounters } from './step-counter'
import type { StepState } from './step-state'
import { addDays, dayOf, daysBetween, REVISION_DAYS } from '@health-points/rules/days'
import { z } from 'zod'
import { createStore } from 'zustand/vanilla'
import { within } from '../device/within'
import { oneAtATime } from '../one-at-a-time'
import { saveStepReads } from '../records/record-writes'
import { defineSetting } from '../storage/settings'
import { stepStateOf } from './step-state'

/** A platform that never answers must not hold up the queue. */
const PATIENCE_MS = 10_000

export interface StepStatus {
  state: StepState
  platform: Access
  sensor: Access
  lastReadAt: number | null
}

export interface StepReader {
  status: StoreApi<StepStatus>
  /** Reads today and the 7 days before into the queue. A source that fails replaces nothing and is tried again next time. */
  readWeek: () => Promise<void>
  /** Reads today, and any day that an earlier read missed. */
  readToday: () => Promise<void>
  /** Asks for each permission that is missing, one dialog at a time. */
  request: () => Promise<void>
  openSettings: () => Promise<void>
  /** Asks for the pedometer alone, whatever the platform's state, and reads the steps. */
  requestSensor: () => Promise<void>
  openSensorSettings: () => Promise<void>
  reset: () => void
}

interface ReaderOptions {
  counters: StepCounters
  store: RecordStore
  now: () => number
  onQueued: () => void
}

interface Reading {
  /** Undefined when even that could not be learnt. */
  access?: Access
  totals: Map<Day, number>
}

const UNKNOWN: StepStatus = { state: 'checking', platform: 'unavailable', sensor: 'unavailable', lastReadAt: null }
const lastReadSchema = z.object({ at: z.number().nullable(), platformHasSteps: z.boolean() })

async function readCounter(counter: StepCounter | undefined, days: Day[]): Promise<Reading> {
  const reading: Reading = { totals: new Map() }
  await within(PATIENCE_MS, async () => {
    reading.access = await counter?.access() ?? 'unavailable'
    // Querying HealthKit before asking can crash.
    if (reading.access === 'granted')
      await counter?.read(days, (day, steps) => reading.totals.set(day, Math.max(0, Math.floor(steps))))
  })
  return { ...reading, totals: new Map(reading.totals) }
}

function bestReads(days: Day[], readings: Record<StepSource, Reading>): StepRead[] {
  return days.flatMap((date) => {
    const source = readings.platform.totals.get(date) ? 'platform' : 'sensor'
    const steps = readings[source].totals.get(date)
    return steps ? [{ date, steps, source } as const] : []
  })
}

function missedDays(days: Day[], readings: Reading[]): Day[] {
  return days.filter(day => readings.some(({ access = 'granted', totals }) => access === 'granted' && !totals.has(day)))
}

export function createStepReader({ counters, store, now, onQueued }: ReaderOptions): StepReader {
  const status = createStore<StepStatus>(() => UNKNOWN)
  const lastRead = defineSetting(store.database, 'account', 'last-step-read', lastReadSchema)
  let missed: Day[] = []
  let wantsWeek = false

  const read = oneAtATime(async () => {
    const account = store.account()
    const today = dayOf(now())
    const week = daysBetween(addDays(today, -REVISION_DAYS), today)
    // Missed days go first, so that a quota that always runs out cannot starve the same ones.
    const days = [...new Set([...missed.filter(day => week.includes(day)), today, ...(wantsWeek ? week : [])])]
    wantsWeek = false
    const [platform, sensor] = await Promise.all([readCounter(counters.platform, days), readCounter(counters.sensor, days)])
    missed = missedDays(days, [platform, sensor])
    if (await saveStepReads(store, account, bestReads(days, { platform, sensor }), now()))
      onQueued()

    const before = await lastRead.read() ?? { at: null, platformHasSteps: false }
    const at = platform.totals.size + sensor.totals.size ? now() : before.at
    const platformHasSteps = [...platform.totals.values()].some(Boolean) || (before.platformHasSteps && platform.totals.size < week.length)
    await store.write(account, sql => lastRead.write({ at, platformHasSteps }, sql).then(() => false))
    showStatus({ platform, sensor }, platformHasSteps, at)
  })

  function showStatus(readings: Record<StepSource, Reading>, platformHasSteps: boolean, lastReadAt: number | null): void {
    const platform = readings.platform.access ?? (platformHasSteps ? 'granted' : 'notGranted')
    const sensor = readings.sensor.access ?? status.getState().sensor
    const state = stepStateOf({ platform, sensor, platformHasSteps, sensorOnlyWhileOpen: counters.sensor?.countsOnlyWhileOpen ?? false })
    status.setState({ state, platform, sensor, lastReadAt })
  }

  function readWeek(): Promise<void> {
    wantsWeek = true
    return read()
  }

  return {
    status,
    readWeek,
    readToday: read,
    request: oneAtATime(async () => {
      for (const counter of [counters.sensor, counters.platform]) {
        // A prompt that fails leaves the state as it was, and the screen goes on offering it.
        await counter?.access().then(access => access === 'notGranted' || access === 'needsInstall' ? counter.request() : undefined).catch(() => {})
      }
    }),
    async openSettings() {
      const { platform } = status.getState()
      await (platform === 'granted' || platform === 'notGranted' ? counters.platform : counters.sensor)?.openSettings()
    },
    async requestSensor() {
      await counters.sensor?.request()
      await readWeek()
    },
    openSensorSettings: async () => counters.sensor?.openSettings(),
    reset() {
      missed = []
      status.setState(UNKNOWN)
    },
  }
}
