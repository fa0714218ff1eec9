import type { Day } from '@health-points/rules/days'
import type { Pedometer as Library } from 'expo-sensors'
import type { Database } from '../storage/database'
import type { StepCounter } from './step-counter'
import type { RecordingApi } from './step-recording'
import { DAY_MS, dayOf, endOfDay, startOfDay } from '@health-points/rules/days'
import { defineSetting } from '../storage/settings'
import { dayCountsSchema, withCount } from './step-counter'
import { createStepRecording } from './step-recording'

export type Pedometer = Pick<
  typeof Library,
  'isAvailableAsync' | 'getPermissionsAsync' | 'requestPermissionsAsync' | 'getStepCountAsync' | 'watchStepCount'
>

interface PedometerOptions {
  library: Pedometer
  now: () => number
  openSettings: () => Promise<void>
}

interface AndroidOptions extends PedometerOptions {
  library: Pedometer & RecordingApi
  database: Database
}

const IOS_MEMORY_MS = 7 * DAY_MS

function permissionsOf({ library, openSettings }: PedometerOptions): Omit<StepCounter, 'read'> {
  return {
    async access() {
      if (!await library.isAvailableAsync())
        return 'unavailable'
      return (await library.getPermissionsAsync()).granted ? 'granted' : 'notGranted'
    },
    request: async () => void await library.requestPermissionsAsync(),
    openSettings,
  }
}

export function createIosPedometer(options: PedometerOptions): StepCounter {
  const { library, now } = options

  async function stepsOn(day: Day): Promise<number> {
    // iOS silently cuts off an older start, and part of a day must not pass for its total.
    if (startOfDay(day) < now() - IOS_MEMORY_MS)
      return 0
    const { steps } = await library.getStepCountAsync(new Date(startOfDay(day)), new Date(endOfDay(day)))
    return steps
  }

  return {
    ...permissionsOf(options),
    async read(days, report) {
      for (const day of days)
        report(day, await stepsOn(day))
    },
    watch(onSteps) {
      const subscription = library.watchStepCount(onSteps)
      return () => subscription.remove()
    },
  }
}

/**
 * Android's sensor is counted twice: all day by Play services, and by the app's own tally while it is open.
 * Either may have gaps, so a day has the larger of the two.
 */
export function createAndroidPedometer(options: AndroidOptions): StepCounter {
  const { library, database, now } = options
  const recording = createStepRecording(options)
  const savedTally = defineSetting(database, 'account', 'pedometer-tally', dayCountsSchema)

  function addToTally(day: Day, steps: number): Promise<void> {
    return database.transaction(async (sql) => {
      const tally = await savedTally.read(sql)
      await savedTally.write(withCount(tally, day, (tally?.[day] ?? 0) + steps), sql)
    })
  }

  return {
    ...permissionsOf(options),
    countsOnlyWhileOpen: () => !recording.isOn(),
    async read(days, report) {
      const tally = await savedTally.read() ?? {}
      const isCurrent = await recording.update(days, tally).then(() => true, () => false)
      const recorded = await recording.counts()
      for (const day of days) {
        const steps = Math.max(tally[day] ?? 0, recorded[day] ?? 0)
        // After a failure, a day of which nothing is known stays unread, and so is asked for again.
        if (isCurrent || steps > 0)
          report(day, steps)
      }
    },
    watch(onSteps) {
      // The first event of a subscription says 1 before any step is taken.
      let counted = 1
      let lastHeardOn = dayOf(now())
      const subscription = library.watchStepCount(({ steps }) => {
        const day = dayOf(now())
        const rise = steps - counted
        // The count may run on in the background, so a rise across midnight can hold steps of any day since.
        const spansDays = day !== lastHeardOn
        lastHeardOn = day
        counted = Math.max(counted, steps)
        if (rise <= 0 || spansDays)
          return
        addToTally(day, rise).then(onSteps, () => {
          // Not saved, so the next event brings these steps again.
          counted -= rise
        })
      })
      return () => subscription.remove()
    },
  }
}
