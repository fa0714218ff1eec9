import type { HealthConnect } from '../../../src/lib/steps/health-connect'
import type { HealthKit } from '../../../src/lib/steps/health-kit'
import type { Pedometer } from '../../../src/lib/steps/pedometer'
import type { RecordingApi } from '../../../src/lib/steps/step-recording'
import { DAY_MS, HOUR_MS } from '@health-points/rules/days'

export interface Sample {
  start: number
  end: number
  count: number
  /** The phone when left out. */
  from?: 'watch' | 'typed'
}

function overlapping(samples: Sample[], start: number, end: number): Sample[] {
  return samples.filter(sample => Math.max(sample.start, start) < Math.min(sample.end, end))
}

/** As the platforms add up: a sample is shared out by overlap, and the phone wins over others for the same time. */
function merged(samples: Sample[], start: number, end: number): number {
  const phone = samples.filter(sample => !sample.from)
  const overlapOf = (sample: Sample) => Math.min(end, sample.end) - Math.max(start, sample.start)
  return overlapping(samples, start, end)
    .filter(sample => !sample.from || overlapping(phone, sample.start, sample.end).length === 0)
    .reduce((sum, sample) => sum + sample.count * (overlapOf(sample) / (sample.end - sample.start)), 0)
}

abstract class FakePlatform {
  samples: Sample[] = []
  willAllow = true
  prompts = 0
  /** How many more totals it gives before it fails. */
  readsLeft = Infinity
  /** A total to give in place of the merged one. */
  forcedTotal?: number

  protected spendRead(message: string) {
    if (this.readsLeft-- <= 0)
      throw new Error(message)
  }

  protected totalOf(samples: Sample[], start: number, end: number) {
    const total = merged(samples, start, end)
    return total && (this.forcedTotal ?? total)
  }
}

function rangeOf(filter: object) {
  const { startTime, endTime } = filter as Record<'startTime' | 'endTime', string>
  if (!startTime.endsWith('Z') || !endTime.endsWith('Z'))
    throw new Error('DateTimeParseException')
  return [Date.parse(startTime), Date.parse(endTime)] as const
}

/** One app writes them all, so only the device tells the watch from the phone. */
function recordOf({ start, end, count, from }: Sample) {
  const metadata = {
    dataOrigin: 'example.fitness',
    device: from === 'typed' ? null : { type: from === 'watch' ? 1 : 2, manufacturer: null, model: null },
    recordingMethod: from === 'typed' ? 3 : 2,
  }
  return { startTime: new Date(start).toISOString(), endTime: new Date(end).toISOString(), count, metadata }
}

export const SDK_STATUS = { unavailable: 1, needsInstall: 2, available: 3 }

/** react-native-health-connect 4.1 */
export class FakeHealthConnect extends FakePlatform {
  sdkStatus = SDK_STATUS.available
  granted = false
  hasBadRecord = false
  settingsOpened = 0
  private prompting = false

  private grants() {
    return this.granted ? [{ accessType: 'read', recordType: 'Steps' } as const] : []
  }

  /** The library as a new process sees it. */
  library(): HealthConnect {
    let initialized = false
    const check = (needsGrant: boolean) => {
      if (!initialized || (needsGrant && !this.granted))
        throw new Error(initialized ? 'PERMISSION_ERROR' : 'CLIENT_NOT_INITIALIZED')
    }
    return {
      getSdkStatus: async () => this.sdkStatus,
      initialize: async () => initialized = true,
      openHealthConnectSettings: () => void this.settingsOpened++,
      getGrantedPermissions: async () => {
        check(false)
        return this.grants()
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
        this.granted = this.willAllow && wanted.some(({ accessType }) => accessType === 'read')
        return this.grants()
      },
      aggregateRecord: async ({ timeRangeFilter }) => {
        check(true)
        this.spendRead('API call quota exceeded')
        return { COUNT_TOTAL: this.totalOf(this.samples, ...rangeOf(timeRangeFilter)), dataOrigins: [] } as never
      },
      readRecords: async (_type, { timeRangeFilter, pageToken = '0' }) => {
        check(true)
        if (this.hasBadRecord)
          throw new Error('count must not be less than 1')
        const found = overlapping(this.samples, ...rangeOf(timeRangeFilter))
        const next = Number(pageToken) + 1000
        const records = found.slice(Number(pageToken), next).map(recordOf)
        return { records, pageToken: next < found.length ? String(next) : null } as never
      },
    }
  }
}

type Query = Parameters<HealthKit['queryStatisticsCollectionForQuantity']>

/** The HealthKit library, version 16. */
export class FakeHealthKit extends FakePlatform {
  available = true
  queriedBeforeAsking = false

  private buckets(...[, statistics, anchor, interval, options]: Query) {
    this.queriedBeforeAsking ||= this.prompts === 0
    const { date, metadata, NOT } = options!.filter!
    if (!statistics.includes('cumulativeSum') || options!.unit !== 'count' || !date?.startDate || !date.endDate || NOT)
      throw new Error('unsupported query')
    const typedOnly = metadata?.withMetadataKey === 'HKWasUserEntered' && metadata.value === true
    const matching = overlapping(this.willAllow ? this.samples : [], +date.startDate, +date.endDate)
      .filter(({ from }) => !typedOnly || from === 'typed')
    // A step of whole days follows the phone's calendar.
    const edge = (index: number) => interval.hour
      ? +anchor + index * interval.hour * HOUR_MS
      : new Date(anchor).setDate(anchor.getDate() + index * interval.day!)
    // Buckets begin before the range, for samples that reach into it.
    return Array.from({ length: 40 }, (_, index) => ({ start: edge(index - 2), end: edge(index - 1) }))
      .map(({ start, end }) => ({ start, end, samples: overlapping(matching, start, end) }))
      .filter(({ samples }) => samples.length)
  }

  library(): HealthKit {
    const sumOf = (start: number, end: number, quantity: number) =>
      ({ startDate: new Date(start), endDate: new Date(end), sumQuantity: { unit: 'count', quantity } })
    return {
      isHealthDataAvailable: () => this.available,
      getRequestStatusForAuthorization: async () => this.prompts ? 2 : 1,
      // True on denial too.
      requestAuthorization: async () => ++this.prompts > 0,
      queryStatisticsCollectionForQuantity: async (...query) => {
        this.spendRead('Protected health data is inaccessible')
        return this.buckets(...query)
          .map(({ start, end, samples }) => ({ ...sumOf(start, end, this.totalOf(samples, start, end)), sources: [] }))
      },
      queryStatisticsCollectionForQuantitySeparateBySource: async (...query) => {
        return this.buckets(...query).flatMap(({ start, end, samples }) => {
          const names = new Set(samples.map(({ from = 'phone' }) => from))
          return [...names].map((name) => {
            const own = samples.filter(({ from = 'phone' }) => from === name)
            return { ...sumOf(start, end, merged(own, start, end)), source: { name, bundleIdentifier: name } }
          })
        })
      },
    }
  }
}

/** expo-sensors 57, and on Android the Recording API. */
export class FakePedometer {
  /** What the sensor feels, whether or not anything listens. */
  samples: Sample[] = []
  available = true
  granted = true
  willAllow = true
  prompts = 0
  playServices: 'working' | 'missing' | 'failing' = 'working'
  /** Android's docs leave this open. */
  subscribingRestartsHistory = false
  recordingSince = Infinity
  /** How many more calls fail although Play services is working. */
  failuresLeft = 0
  private listeners = new Set<(event: { steps: number }) => void>()

  emit(...counts: number[]) {
    for (const steps of counts)
      this.listeners.forEach(listener => listener({ steps }))
  }

  private callPlayServices() {
    if (this.playServices !== 'working' || !this.granted || this.failuresLeft-- > 0)
      throw new Error(this.granted ? 'API_UNAVAILABLE' : 'SecurityException')
  }

  library(os: string, now: () => number): Pedometer & RecordingApi {
    return {
      isAvailableAsync: async () => this.available,
      getPermissionsAsync: async () => ({ granted: this.granted }) as never,
      requestPermissionsAsync: async () => {
        this.prompts++
        this.granted = this.willAllow
        return { granted: this.granted } as never
      },
      isRecordingAvailableAsync: async () => this.playServices !== 'missing',
      subscribeRecordingAsync: async () => {
        this.callPlayServices()
        this.recordingSince = this.subscribingRestartsHistory ? now() : Math.min(this.recordingSince, now())
      },
      getStepCountAsync: async (start, end) => {
        if (os === 'android')
          this.callPlayServices()
        const oldest = os === 'android' ? Math.max(this.recordingSince, now() - 10 * DAY_MS) : now() - 7 * DAY_MS
        return { steps: merged(this.samples, Math.max(+start, oldest), Math.min(+end, now())) }
      },
      watchStepCount: (listener) => {
        this.listeners.add(listener)
        return { remove: () => void this.listeners.delete(listener) }
      },
    }
  }
}
