import type { Day } from '@health-points/rules/days'
import type * as Library from '@kingstinct/react-native-healthkit'
import type { StepCounter } from './step-counter'
import { dayOf, endOfDay, startOfDay } from '@health-points/rules/days'

export type HealthKit = Pick<typeof Library, 'isHealthDataAvailable' | 'getRequestStatusForAuthorization' | 'requestAuthorization' | 'queryStatisticsCollectionForQuantity'>

const STEP_COUNT = 'HKQuantityTypeIdentifierStepCount'
const ALREADY_ASKED = 2
const HEALTH_APP = 'x-apple-health://'

export function createHealthKit(library: HealthKit, openUrl: (url: string) => Promise<unknown>): StepCounter {
  async function sums(days: Day[], filter: Library.FilterForSamples = {}): Promise<Map<Day, number>> {
    const date = { startDate: new Date(Math.min(...days.map(startOfDay))), endDate: new Date(Math.max(...days.map(endOfDay))) }
    // 24 hours, not one day: a calendar day follows the phone's zone and its summer time.
    const buckets = await library.queryStatisticsCollectionForQuantity(STEP_COUNT, ['cumulativeSum'], date.startDate, { hour: 24 }, { unit: 'count', filter: { ...filter, date } })
    return new Map(buckets.flatMap(({ startDate, sumQuantity }) => startDate && sumQuantity ? [[dayOf(startDate.getTime()), sumQuantity.quantity]] : []))
  }

  return {
    async access() {
      if (!library.isHealthDataAvailable())
        return 'unavailable'
      return await library.getRequestStatusForAuthorization({ toRead: [STEP_COUNT] }) === ALREADY_ASKED ? 'granted' : 'notGranted'
    },
    request: async () => void await library.requestAuthorization({ toRead: [STEP_COUNT] }),
    openSettings: async () => void await openUrl(HEALTH_APP),
    async read(days, report) {
      // Filtering typed steps out of the total is reported to break the merging of phone and watch, so they are subtracted.
      const totals = await sums(days)
      const typed = await sums(days, { metadata: { withMetadataKey: 'HKWasUserEntered', value: true } })
      for (const day of days)
        report(day, (totals.get(day) ?? 0) - (typed.get(day) ?? 0))
    },
  }
}
