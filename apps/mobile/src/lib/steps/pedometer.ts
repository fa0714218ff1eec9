import type { Pedometer as Library } from 'expo-sensors'
import type { Database } from '../storage/database'
import type { StepCounter } from './step-counter'
import { DAY_MS, dayOf, endOfDay, startOfDay } from '@health-points/rules/days'
import { defineSetting } from '../storage/settings'
import { dayCountsSchema, withCount } from './step-counter'

export type Pedometer = Pick<typeof Library, 'isAvailableAsync' | 'getPermissionsAsync' | 'requestPermissionsAsync' | 'getStepCountAsync' | 'watchStepCount'>

interface PedometerOptions {
  library: Pedometer
  now: () => number
  openSettings: () => Promise<void>
}

const IOS_MEMORY_MS = 7 * DAY_MS

function permissionsOf({ library, openSettings }: PedometerOptions): Pick<StepCounter, 'access' | 'request' | 'openSettings'> {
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
  return {
    ...permissionsOf(options),
    async read(days, report) {
      for (const day of days) {
        // iOS silently cuts off an older start, and part of a day must not pass for its total.
        const whole = startOfDay(day) >= now() - IOS_MEMORY_MS
        report(day, whole ? (await library.getStepCountAsync(new Date(startOfDay(day)), new Date(endOfDay(day)))).steps : 0)
      }
    },
    watch(onSteps) {
      const subscription = library.watchStepCount(onSteps)
      return () => subscription.remove()
    },
  }
}

/** Android gives only a running count that dies with the process, so each rise is added to a tally in SQLite. */
export function createAndroidPedometer(options: PedometerOptions, database: Database): StepCounter {
  const { library, now } = options
  const tally = defineSetting(database, 'account', 'pedometer-tally', dayCountsSchema)
  return {
    ...permissionsOf(options),
    countsOnlyWhileOpen: true,
    async read(days, report) {
      const counts = await tally.read()
      for (const day of days)
        report(day, counts?.[day] ?? 0)
    },
    watch(onSteps) {
      // The first event of a subscription says 1 before any step is taken.
      let counted = 1
      let lastHeardOn = dayOf(now())
      const subscription = library.watchStepCount(({ steps }) => {
        const [day, rise] = [dayOf(now()), steps - counted]
        // The count runs on in the background, so a rise across midnight may hold the steps of any day since the last event.
        const spansDays = day !== lastHeardOn
        lastHeardOn = day
        counted = Math.max(counted, steps)
        if (rise <= 0 || spansDays)
          return
        database.transaction(async (sql) => {
          const counts = await tally.read(sql)
          await tally.write(withCount(counts, day, (counts?.[day] ?? 0) + rise), sql)
        }).then(onSteps, () => {
          // Not saved, so the next event brings these steps again.
          counted -= rise
        })
      })
      return () => subscription.remove()
    },
  }
}
