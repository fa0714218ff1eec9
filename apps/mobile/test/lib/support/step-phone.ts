import type { Day } from '@health-points/rules/days'
import type { StepCounters } from '../../../src/lib/steps/step-counter'
import type { Database } from '../../../src/lib/storage/database'
import type { Sample } from './fake-step-libraries'
import { addDays, HOUR_MS, instantAt } from '@health-points/rules/days'
import { createHealthConnect } from '../../../src/lib/steps/health-connect'
import { createHealthKit } from '../../../src/lib/steps/health-kit'
import { createAndroidPedometer, createIosPedometer } from '../../../src/lib/steps/pedometer'
import { FakeHealthConnect, FakeHealthKit, FakePedometer } from './fake-step-libraries'
import { scriptedPhone, TODAY } from './scripted-phone'

type Os = 'ios' | 'android'

export const BOTH_SYSTEMS: Os[] = ['android', 'ios']
export const day = (offset: number) => addDays(TODAY, offset)

/** An hour's steps. */
export function walk(on: Day, count: number, { at = '08:00', from }: { at?: string, from?: Sample['from'] } = {}) {
  return { start: instantAt(on, at), end: instantAt(on, at) + HOUR_MS, count, from }
}

/** Fake libraries, and the app's real adapters over them. */
export function stepSources(os: Os) {
  const healthConnect = new FakeHealthConnect()
  const healthKit = new FakeHealthKit()
  const pedometer = new FakePedometer()
  const links = { openUrl: async () => {}, openSettings: async () => {} }

  function counters(database: Database, now: () => number, phoneClock = now): StepCounters {
    const sensor = { ...links, library: pedometer.library(os, phoneClock), database, now }
    const platform = os === 'ios'
      ? createHealthKit({ ...links, library: healthKit.library() })
      : createHealthConnect({ ...links, library: healthConnect.library(), database })
    return { platform, sensor: os === 'ios' ? createIosPedometer(sensor) : createAndroidPedometer(sensor) }
  }

  return { healthConnect, healthKit, pedometer, platform: os === 'ios' ? healthKit : healthConnect, counters }
}

/** A signed-in phone at 11:47 on TODAY. */
export async function stepPhone(os: Os, { link = true, sensor = false, clockFastMs = 0 } = {}) {
  const sources = stepSources(os)
  sources.pedometer.available = sensor
  let counters: StepCounters
  const { script, handset, sent } = await scriptedPhone((database, now) => {
    counters = sources.counters(database, now, () => now() + clockFastMs)
    return counters
  })
  if (link)
    await handset.phone.linkSteps()

  /** Syncs, and gives the phone's totals by day. */
  async function totals() {
    await handset.phone.flushQueue()
    const stepDays = await handset.phone.records.stepDays({ from: day(-60), to: day(60) })
    return Object.fromEntries(stepDays.map(({ date, steps }) => [date, steps]))
  }

  return {
    ...sources,
    script,
    handset,
    sent,
    totals,
    listen: () => counters.sensor!.watch!(() => {}),
    /** Starts the app afresh at a later time, and gives its totals. */
    async reopen(on: Day, time = '11:47') {
      script.nowMs = instantAt(on, time)
      await handset.launch()
      return totals()
    },
    async state() {
      await handset.phone.steps.readWeek()
      return handset.phone.steps.status.getState().state
    },
  }
}
