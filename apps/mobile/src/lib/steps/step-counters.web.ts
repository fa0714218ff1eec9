import type { Day } from '@health-points/rules/days'
import type { StepCounters } from './step-counter'
import { accountSetting } from '../storage'
import { dayCountsSchema, withCount } from './step-counter'

/** Unset until the resident allows step counting or sets a total. */
const simulated = accountSetting('simulated-pedometer', dayCountsSchema)

async function switchOn(): Promise<void> {
  await simulated.write(await simulated.read() ?? {})
}

export async function simulateSteps(day: Day, steps: number): Promise<void> {
  await simulated.write(withCount(await simulated.read(), day, steps))
}

/** A browser has no sensor, so the browser build has a simulated one. */
export const stepCounters: StepCounters = {
  sensor: {
    access: async () => await simulated.read() ? 'granted' : 'notGranted',
    request: switchOn,
    openSettings: switchOn,
    async read(days, report) {
      const counts = await simulated.read()
      days.forEach(day => report(day, counts?.[day] ?? 0))
    },
  },
}
