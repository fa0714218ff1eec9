import type { Day } from '@health-points/rules/days'
import type * as Library from '@kingstinct/react-native-healthkit'
import type { StepCounter } from './step-counter'
import { dayOf, endOfDay, startOfDay } from '@health-points/rules/days'
import { walkedSteps } from '@health-points/rules/steps'

export type HealthKit = Pick<
  typeof Library,
  | 'isHealthDataAvailable'
  | 'getRequestStatusForAuthorization'
  | 'requestAuthorization'
  | 'queryStatisticsCollectionForQuantity'
  | 'queryStatisticsCollectionForQuantitySeparateBySource'
>

interface HealthKitOptions {
  library: HealthKit
  openUrl: (url: string) => Promise<unknown>
}

const STEP_COUNT = 'HKQuantityTypeIdentifierStepCount'
const TYPED_IN = { metadata: { withMetadataKey: 'HKWasUserEntered', value: true } }
const ALREADY_ASKED = 2
const HEALTH_APP = 'x-apple-health://'

type Query = Parameters<typeof Library.queryStatisticsCollectionForQuantity<typeof STEP_COUNT>>
type Sum = Pick<Library.QueryStatisticsResponse, 'startDate' | 'sumQuantity'>
type SourceSum = Library.QueryStatisticsResponseFromSingleSource

function dailySums(days: Day[], filter: Library.FilterForSamples = {}): Query {
  const startDate = new Date(Math.min(...days.map(startOfDay)))
  const endDate = new Date(Math.max(...days.map(endOfDay)))
  const options = { unit: 'count', filter: { ...filter, date: { startDate, endDate } } } as const
  // 24 hours, not one day: a calendar day follows the phone's zone and its summer time.
  return [STEP_COUNT, ['cumulativeSum'], startDate, { hour: 24 }, options]
}

function stepsOn(day: Day, sums: readonly Sum[]): number {
  return sums
    .filter(({ startDate }) => startDate && dayOf(startDate.getTime()) === day)
    .reduce((steps, { sumQuantity }) => steps + (sumQuantity?.quantity ?? 0), 0)
}

/** The phone, each watch and each app is a source of its own. */
function measuredOn(day: Day, all: readonly SourceSum[], typed: readonly SourceSum[]): number[] {
  const sourceIds = new Set(all.map(({ source }) => source.bundleIdentifier))
  return [...sourceIds].map((id) => {
    const isOwn = ({ source }: SourceSum): boolean => source.bundleIdentifier === id
    return stepsOn(day, all.filter(isOwn)) - stepsOn(day, typed.filter(isOwn))
  })
}

export function createHealthKit({ library, openUrl }: HealthKitOptions): StepCounter {
  return {
    async access() {
      if (!library.isHealthDataAvailable())
        return 'unavailable'
      const status = await library.getRequestStatusForAuthorization({ toRead: [STEP_COUNT] })
      return status === ALREADY_ASKED ? 'granted' : 'notGranted'
    },
    request: async () => void await library.requestAuthorization({ toRead: [STEP_COUNT] }),
    openSettings: async () => void await openUrl(HEALTH_APP),
    async read(days, report) {
      // Filtering typed steps out of a query is reported to break the merging of phone and watch.
      const totals = await library.queryStatisticsCollectionForQuantity(...dailySums(days))
      const bySource = library.queryStatisticsCollectionForQuantitySeparateBySource
      const typed = await bySource(...dailySums(days, TYPED_IN))
      const all = typed.length ? await bySource(...dailySums(days)) : []
      for (const day of days) {
        const measured = measuredOn(day, all, typed)
        report(day, walkedSteps({ total: stepsOn(day, totals), typed: stepsOn(day, typed), measured }))
      }
    },
  }
}
