import type { Day } from '@health-points/rules/days'
import type { StoreApi } from 'zustand/vanilla'
import type { RecordStore } from '../records/record-store'
import type { StepRead } from '../records/record-writes'
import type { Access, StepCounter, StepCounters } from './step-counter'
import type { StepState } from './step-state'
import { addDays, dayOf, daysBetween, REVISION_DAYS } from '@health-points/rules/days'
import { standingSource } from '@health-points/rules/steps'
import { z } from 'zod'
import { createStore } from 'zustand/vanilla'
import { within } from '../device/within'
import { oneAtATime } from '../one-at-a-time'
import { saveStepReads } from '../records/record-writes'
import { defineSetting } from '../storage/settings'
import { CATCH_UP_DAYS } from './step-counter'
import { stepStateOf } from './step-state'

/** A platform that never answers must not hold up the queue. */
const PATIENCE_MS = 10_000

export interface StepStatus {
  state: StepState
  platform: Access
  sensor: Access
  lastReadAt: number | null
}

/** Every read also takes the days of an absence, and those that an earlier read missed. A failure replaces nothing. */
export interface StepReader {
  status: StoreApi<StepStatus>
  /** Reads today and the 7 days before into the queue. */
  readWeek: () => Promise<void>
  readToday: () => Promise<void>
  /** Asks for each permission that is missing, one dialog at a time. */
  request: () => Promise<void>
  openSettings: (source: keyof StepCounters) => Promise<void>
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
  /** A source that is not allowed misses every day, and so catches up once it is. */
  missed: Day[]
}

const lastReadSchema = z.object({
  at: z.number().nullable(),
  platformHasSteps: z.boolean(),
  platformMissed: z.array(z.string()).default([]),
  sensorMissed: z.array(z.string()).default([]),
})
type LastRead = z.infer<typeof lastReadSchema>

const NEVER_READ: LastRead = { at: null, platformHasSteps: false, platformMissed: [], sensorMissed: [] }
const UNKNOWN: StepStatus = { state: 'checking', platform: 'unavailable', sensor: 'unavailable', lastReadAt: null }

function daysSince(first: Day, today: Day): Day[] {
  const oldest = addDays(today, -CATCH_UP_DAYS)
  return daysBetween(first > oldest ? first : oldest, today)
}

/** Missed days go first, so that a quota that always runs out cannot starve the same ones. */
function daysToRead(missed: Day[], wanted: Day[], today: Day): Day[] {
  const oldest = addDays(today, -CATCH_UP_DAYS)
  return [...new Set([...missed.filter(day => day >= oldest && day <= today), ...wanted])]
}

async function readCounter(counter: StepCounter | undefined, days: Day[]): Promise<Reading> {
  const found: Omit<Reading, 'missed'> = { totals: new Map() }
  await within(PATIENCE_MS, async () => {
    found.access = await counter?.access() ?? 'unavailable'
    // Querying HealthKit before asking can crash.
    if (found.access === 'granted')
      await counter?.read(days, (day, steps) => found.totals.set(day, Math.max(0, Math.floor(steps))))
  })
  const totals = new Map(found.totals)
  const missed = days.filter(day => !totals.has(day))
  return { access: found.access, totals, missed }
}

function standingReads(platform: Reading, sensor: Reading): StepRead[] {
  const days = new Set([...platform.totals.keys(), ...sensor.totals.keys()])
  const reads = [...days].map((date) => {
    const counts = { platform: platform.totals.get(date) ?? 0, sensor: sensor.totals.get(date) ?? 0 }
    const source = standingSource(counts)
    return { date, source, steps: counts[source] }
  })
  return reads.filter(({ steps }) => steps > 0)
}

function lastReadAfter(before: LastRead, platform: Reading, sensor: Reading, nowMs: number): LastRead {
  const gaveSteps = [...platform.totals.values()].some(Boolean)
  const gaveWholeWeek = platform.totals.size > REVISION_DAYS
  return {
    at: platform.totals.size + sensor.totals.size > 0 ? nowMs : before.at,
    platformHasSteps: gaveSteps || (before.platformHasSteps && !gaveWholeWeek),
    platformMissed: platform.missed,
    sensorMissed: sensor.missed,
  }
}

async function requestIfMissing(counter: StepCounter | undefined): Promise<void> {
  if (await counter?.access() === 'notGranted')
    await counter?.request()
}

export function createStepReader({ counters, store, now, onQueued }: ReaderOptions): StepReader {
  const status = createStore<StepStatus>(() => UNKNOWN)
  const lastRead = defineSetting(store.database, 'account', 'last-step-read', lastReadSchema)
  let wantsWeek = false

  const read = oneAtATime(async () => {
    const account = store.account()
    const before = await lastRead.read() ?? NEVER_READ
    const today = dayOf(now())
    const week = wantsWeek ? daysBetween(addDays(today, -REVISION_DAYS), today) : []
    wantsWeek = false
    // A reinstalled app, or one on a new phone, does not know when the account's steps were last read.
    const absence = daysSince(before.at === null ? account.registeredOn : dayOf(before.at), today)
    const wanted = [today, ...week, ...absence]

    const [platform, sensor] = await Promise.all([
      readCounter(counters.platform, daysToRead(before.platformMissed, wanted, today)),
      readCounter(counters.sensor, daysToRead(before.sensorMissed, wanted, today)),
    ])
    if (await saveStepReads(store, account, standingReads(platform, sensor), now()))
      onQueued()

    const after = lastReadAfter(before, platform, sensor, now())
    await store.write(account, sql => lastRead.write(after, sql).then(() => false))
    showStatus(platform.access, sensor.access, after)
  })

  function showStatus(platformAccess: Access | undefined, sensorAccess: Access | undefined, last: LastRead): void {
    const { platformHasSteps } = last
    const platform = platformAccess ?? (platformHasSteps ? 'granted' : 'notGranted')
    const sensor = sensorAccess ?? status.getState().sensor
    const sensorOnlyWhileOpen = counters.sensor?.countsOnlyWhileOpen?.() ?? false
    const state = stepStateOf({ platform, sensor, platformHasSteps, sensorOnlyWhileOpen })
    status.setState({ state, platform, sensor, lastReadAt: last.at })
  }

  return {
    status,
    readWeek() {
      wantsWeek = true
      return read()
    },
    readToday: read,
    request: oneAtATime(async () => {
      // A prompt that fails leaves the state as it was, and the screen goes on offering it.
      for (const counter of [counters.sensor, counters.platform])
        await requestIfMissing(counter).catch(() => {})
    }),
    openSettings: async source => counters[source]?.openSettings(),
    reset: () => status.setState(UNKNOWN),
  }
}
