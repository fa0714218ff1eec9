import type { HealthConnect } from '../../../src/lib/steps/health-connect'
import type { HealthKit } from '../../../src/lib/steps/health-kit'
import type { Pedometer } from '../../../src/lib/steps/pedometer'
import { DAY_MS, HOUR_MS } from '@health-points/rules/days'

export interface Sample {
  start: number
  end: number
  count: number
  /** The phone when left out. */
  from?: 'watch' | 'typed'
}

function overlapping(samples: Sample[], start: number, end: number): Sample[] {
  return samples.filter(sample => sample.start < end && sample.end > start)
}

/** As the platforms add up: a sample is shared out by overlap, and the phone wins over a watch that counted the same time. */
function merged(samples: Sample[], start: number, end: number): number {
  const phone = samples.filter(sample => !sample.from)
  return overlapping(samples, start, end)
    .filter(sample => sample.from !== 'watch' || overlapping(phone, sample.start, sample.end).length === 0)
    .reduce((sum, sample) => sum + sample.count * ((Math.min(end, sample.end) - Math.max(start, sample.start)) / (sample.end - sample.start)), 0)
}

abstract class FakePlatform {
  samples: Sample[] = []
  willAllow = true
  prompts = 0
  /** How many more totals it gives before it fails. */
  readsLeft = Infinity
  /** The total it gives when typed steps were outranked by other samples, and so are not all in it. */
  forcedTotal?: number

  protected spendRead(message: string) {
    if (this.readsLeft-- <= 0)
      throw new Error(message)
  }
}

/** react-native-health-connect 4.1 */
export class FakeHealthConnect extends FakePlatform {
  sdkStatus = 3
  granted = false
  hasBadRecord = false
  private prompting = false

  /** The library as a new process sees it. */
  library(): HealthConnect {
    let initialized = false
    const check = (needsGrant: boolean) => {
      if (!initialized || (needsGrant && !this.granted))
        throw new Error(initialized ? 'PERMISSION_ERROR' : 'CLIENT_NOT_INITIALIZED')
    }
    const grants = () => this.granted ? [{ accessType: 'read', recordType: 'Steps' } as const] : []
    const range = (filter: object) => {
      const { startTime, endTime } = filter as Record<'startTime' | 'endTime', string>
      if (!startTime.endsWith('Z') || !endTime.endsWith('Z'))
        throw new Error('DateTimeParseException')
      return [Date.parse(startTime), Date.parse(endTime)] as const
    }
    return {
      getSdkStatus: async () => this.sdkStatus,
      initialize: async () => initialized = true,
      openHealthConnectSettings: () => {},
      getGrantedPermissions: async () => {
        check(false)
        return grants()
      },
      requestPermission: async (wanted) => {
        check(false)
        if (this.prompting)
          throw new Error('one request at a time')
        // As on a version that does not know background reading.
        if (wanted.some(({ recordType }) => recordType !== 'Steps'))
          return []
        this.prompting = true
        this.prompts++
        await new Promise(resolve => setTimeout(resolve))
        this.prompting = false
        this.granted = this.willAllow && wanted.some(({ accessType, recordType }) => accessType === 'read' && recordType === 'Steps')
        return grants()
      },
      aggregateRecord: async ({ timeRangeFilter }) => {
        check(true)
        this.spendRead('API call quota exceeded')
        return { COUNT_TOTAL: this.forcedTotal ?? merged(this.samples, ...range(timeRangeFilter)), dataOrigins: [] } as never
      },
      readRecords: async (_type, { timeRangeFilter, pageToken = '0' }) => {
        check(true)
        if (this.hasBadRecord)
          throw new Error('count must not be less than 1')
        const found = overlapping(this.samples, ...range(timeRangeFilter))
        const next = Number(pageToken) + 1000
        const records = found.slice(Number(pageToken), next).map(({ start, end, count, from }) =>
          ({ startTime: new Date(start).toISOString(), endTime: new Date(end).toISOString(), count, metadata: { recordingMethod: from === 'typed' ? 3 : 2 } }))
        return { records, pageToken: next < found.length ? String(next) : null } as never
      },
    }
  }
}

/** The HealthKit library, version 16. */
export class FakeHealthKit extends FakePlatform {
  queriedBeforeAsking = false

  library(): HealthKit {
    return {
      isHealthDataAvailable: () => true,
      getRequestStatusForAuthorization: async () => this.prompts ? 2 : 1,
      // True on denial too.
      requestAuthorization: async () => ++this.prompts > 0,
      queryStatisticsCollectionForQuantity: async (...[, statistics, anchor, interval, options]) => {
        this.queriedBeforeAsking ||= this.prompts === 0
        this.spendRead('Protected health data is inaccessible')
        const { date, metadata, NOT } = options!.filter!
        if (!statistics.includes('cumulativeSum') || options!.unit !== 'count' || !date?.startDate || !date.endDate || NOT)
          throw new Error('unsupported query')
        const typedOnly = metadata?.withMetadataKey === 'HKWasUserEntered' && metadata.value === true
        const matching = overlapping(this.willAllow ? this.samples : [], +date.startDate, +date.endDate).filter(({ from }) => !typedOnly || from === 'typed')
        // A step of whole days follows the phone's calendar. Buckets begin before the range, for samples that reach into it.
        const edge = (index: number) => interval.hour ? +anchor + index * interval.hour * HOUR_MS : new Date(anchor).setDate(anchor.getDate() + index * interval.day!)
        return Array.from({ length: 12 }, (_, index) => [edge(index - 2), edge(index - 1)] as const)
          .filter(([start, end]) => overlapping(matching, start, end).length)
          .map(([start, end]) => ({
            startDate: new Date(start),
            endDate: new Date(end),
            sources: [],
            sumQuantity: { unit: 'count', quantity: (typedOnly ? undefined : this.forcedTotal) ?? merged(matching, start, end) },
          }))
      },
    }
  }
}

/** expo-sensors 57 */
export class FakePedometer {
  samples: Sample[] = []
  available = true
  granted = true
  listeners = new Set<(event: { steps: number }) => void>()

  emit(steps: number) {
    this.listeners.forEach(listener => listener({ steps }))
  }

  library(os: 'ios' | 'android', now: () => number): Pedometer {
    return {
      isAvailableAsync: async () => this.available,
      getPermissionsAsync: async () => ({ granted: this.granted }) as never,
      requestPermissionsAsync: async () => ({ granted: this.granted = true }) as never,
      getStepCountAsync: async (start, end) => {
        if (os === 'android')
          throw new Error('Getting step count for date range is not supported on Android yet')
        return { steps: merged(this.samples, Math.max(+start, now() - 7 * DAY_MS), +end) }
      },
      watchStepCount: (listener) => {
        this.listeners.add(listener)
        return { remove: () => void this.listeners.delete(listener) }
      },
    }
  }
}
