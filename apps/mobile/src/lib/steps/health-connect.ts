import type { Day } from '@health-points/rules/days'
import type * as Library from 'react-native-health-connect'
import type { Access, DayCounts, StepCounter } from './step-counter'
import { endOfDay, startOfDay } from '@health-points/rules/days'
import { withCount } from './step-counter'

export type HealthConnect = Pick<typeof Library, 'getSdkStatus' | 'initialize' | 'getGrantedPermissions' | 'requestPermission' | 'aggregateRecord' | 'readRecords' | 'openHealthConnectSettings'>

const NEEDS_INSTALL = 2
const AVAILABLE = 3
const MANUAL_ENTRY = 3
const STORE_PAGE = 'market://details?id=com.google.android.apps.healthdata'

/** Today's range too ends at midnight: Samsung Health writes one record for the whole day, which is shared out by overlap. */
function rangeOf(day: Day): Library.ReadRecordsOptions['timeRangeFilter'] {
  return { operator: 'between', startTime: new Date(startOfDay(day)).toISOString(), endTime: new Date(endOfDay(day)).toISOString() }
}

function shareOn(day: Day, record: Library.RecordResult<'Steps'>): number {
  const [start, end] = [Date.parse(record.startTime), Date.parse(record.endTime)]
  const overlap = Math.min(end, endOfDay(day)) - Math.max(start, startOfDay(day))
  return end > start ? record.count * Math.max(0, overlap) / (end - start) : record.count
}

export function createHealthConnect(library: HealthConnect, typedSteps: DayCounts, openUrl: (url: string) => Promise<unknown>): StepCounter {
  async function access(): Promise<Access> {
    const status = await library.getSdkStatus()
    if (status !== AVAILABLE)
      return status === NEEDS_INSTALL ? 'needsInstall' : 'unavailable'
    // Needed once in every process, background ones too.
    await library.initialize()
    const granted = await library.getGrantedPermissions()
    return granted.some(({ accessType, recordType }) => accessType === 'read' && recordType === 'Steps') ? 'granted' : 'notGranted'
  }

  async function readTyped(day: Day): Promise<number> {
    let typed = 0
    let pageToken: string | undefined
    do {
      const page = await library.readRecords('Steps', { timeRangeFilter: rangeOf(day), ...(pageToken && { pageToken }) })
      for (const record of page.records)
        typed += record.metadata?.recordingMethod === MANUAL_ENTRY ? shareOn(day, record) : 0
      pageToken = page.pageToken
    } while (pageToken)
    return typed
  }

  /** One bad record fails the whole raw read, and then the day's last known deduction stands. */
  async function deduction(day: Day): Promise<number> {
    const known = await typedSteps.read()
    const before = known?.[day] ?? 0
    const typed = await readTyped(day).catch(() => before)
    if (typed !== before)
      await typedSteps.write(withCount(known, day, typed))
    return typed
  }

  return {
    access,
    async request() {
      if (await access() === 'needsInstall')
        return void await openUrl(STORE_PAGE)
      // Asked apart: older versions do not know background reading, and one unknown permission can cancel the whole dialog.
      const granted = await library.requestPermission([{ accessType: 'read', recordType: 'Steps' }])
      if (granted.length)
        await library.requestPermission([{ accessType: 'read', recordType: 'BackgroundAccessPermission' }])
    },
    openSettings: async () => library.openHealthConnectSettings(),
    async read(days, report) {
      // One aggregate a day: the grouping calls cut days by the phone's zone, and raw records count phone and watch twice.
      for (const day of days) {
        const { COUNT_TOTAL: total } = await library.aggregateRecord({ recordType: 'Steps', timeRangeFilter: rangeOf(day) })
        report(day, total && total - await deduction(day))
      }
    },
  }
}
