import type { Day } from '@health-points/rules/days'
import type * as Library from 'react-native-health-connect'
import type { Database } from '../storage/database'
import type { Access, StepCounter } from './step-counter'
import { endOfDay, startOfDay } from '@health-points/rules/days'
import { walkedSteps } from '@health-points/rules/steps'
import { defineSetting } from '../storage/settings'
import { dayCountsSchema, withCount } from './step-counter'

export type HealthConnect = Pick<
  typeof Library,
  | 'getSdkStatus'
  | 'initialize'
  | 'getGrantedPermissions'
  | 'requestPermission'
  | 'aggregateRecord'
  | 'readRecords'
  | 'openHealthConnectSettings'
>

interface HealthConnectOptions {
  library: HealthConnect
  database: Database
  openUrl: (url: string) => Promise<unknown>
}

type StepRecord = Library.RecordResult<'Steps'>

const NEEDS_INSTALL = 2
const AVAILABLE = 3
const MANUAL_ENTRY = 3
const STORE_PAGE = 'https://play.google.com/store/apps/details?id=com.google.android.apps.healthdata'

/** Today too ends at midnight: Samsung Health writes one record for the whole day, which is shared out by overlap. */
function rangeOf(day: Day): Library.ReadRecordsOptions['timeRangeFilter'] {
  return {
    operator: 'between',
    startTime: new Date(startOfDay(day)).toISOString(),
    endTime: new Date(endOfDay(day)).toISOString(),
  }
}

async function recordsOn(day: Day, library: HealthConnect): Promise<StepRecord[]> {
  const records: StepRecord[] = []
  let pageToken: string | undefined
  do {
    const page = await library.readRecords('Steps', { timeRangeFilter: rangeOf(day), ...(pageToken && { pageToken }) })
    records.push(...page.records)
    pageToken = page.pageToken
  } while (pageToken)
  return records
}

function shareOn(day: Day, { startTime, endTime, count }: StepRecord): number {
  const [start, end] = [Date.parse(startTime), Date.parse(endTime)]
  const overlap = Math.min(end, endOfDay(day)) - Math.max(start, startOfDay(day))
  return end > start ? count * Math.max(0, overlap) / (end - start) : count
}

function walkedOn(day: Day, total: number, records: StepRecord[]): number {
  let typed = 0
  const measured = new Map<string, number>()
  for (const record of records) {
    const { recordingMethod, dataOrigin, device } = record.metadata ?? {}
    const recorder = [dataOrigin, device?.type, device?.manufacturer, device?.model].join()
    if (recordingMethod === MANUAL_ENTRY)
      typed += shareOn(day, record)
    else
      measured.set(recorder, (measured.get(recorder) ?? 0) + shareOn(day, record))
  }
  return walkedSteps({ total, typed, measured: [...measured.values()] })
}

export function createHealthConnect({ library, database, openUrl }: HealthConnectOptions): StepCounter {
  const deductions = defineSetting(database, 'account', 'typed-steps', dayCountsSchema)

  async function access(): Promise<Access> {
    const status = await library.getSdkStatus()
    if (status !== AVAILABLE)
      return status === NEEDS_INSTALL ? 'needsInstall' : 'unavailable'
    // Needed once in every process, background ones too.
    await library.initialize()
    const grants = await library.getGrantedPermissions()
    const mayRead = grants.some(({ accessType, recordType }) => accessType === 'read' && recordType === 'Steps')
    return mayRead ? 'granted' : 'notGranted'
  }

  /** One bad record fails the whole raw read, and then the day's last known deduction stands. */
  async function deductionOn(day: Day, total: number): Promise<number> {
    const known = await deductions.read()
    const before = known?.[day] ?? 0
    const records = await recordsOn(day, library).catch(() => undefined)
    const deduction = records ? total - walkedOn(day, total, records) : before
    if (deduction !== before)
      await deductions.write(withCount(known, day, deduction))
    return deduction
  }

  return {
    access,
    async request() {
      // Asked apart: older versions do not know background reading, and that can cancel the whole dialog.
      const granted = await library.requestPermission([{ accessType: 'read', recordType: 'Steps' }])
      if (granted.length)
        await library.requestPermission([{ accessType: 'read', recordType: 'BackgroundAccessPermission' }])
    },
    async openSettings() {
      if (await library.getSdkStatus() === NEEDS_INSTALL)
        await openUrl(STORE_PAGE)
      else
        library.openHealthConnectSettings()
    },
    async read(days, report) {
      // The grouping calls cut days by the phone's zone, and raw records count phone and watch twice.
      for (const day of days) {
        const aggregate = await library.aggregateRecord({ recordType: 'Steps', timeRangeFilter: rangeOf(day) })
        const total = aggregate.COUNT_TOTAL
        report(day, total && total - await deductionOn(day, total))
      }
    },
  }
}
