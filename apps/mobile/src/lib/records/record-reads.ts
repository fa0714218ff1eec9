import type { Period } from '@health-points/rules/api/common'
import type { Weighing } from '@health-points/rules/calories'
import type { Day } from '@health-points/rules/days'
import type { StepDay } from '@health-points/rules/steps'
import type { VitalReading, VitalType } from '@health-points/rules/vitals'
import type { Sql } from '../storage/connection'
import type { DayLog, DayMeals } from './day-log'
import type { Entry, MealEntry, StepEntry, VitalEntry } from './entry'
import type { EntryRow } from './entry-table'
import type { RecordStore } from './record-store'
import { dayOf, earningBar, endOfDay, startOfDay } from '@health-points/rules/days'
import { VITAL_TYPES } from '@health-points/rules/vitals'
import { toDayLog, toDayMeals } from './day-log'
import { keyOf } from './entry'
import { selectEntries } from './entry-table'

export interface Refusal {
  key: string
  entry: Entry
  /** The service's own words. */
  message: string
}

/** Lists are oldest first. */
export interface RecordReads {
  dayLog: (day: Day) => Promise<DayLog>
  stepsOn: (day: Day) => Promise<number | null>
  stepDays: (period: Period) => Promise<StepDay[]>
  vitals: (type: VitalType, period: Period) => Promise<VitalReading[]>
  /** The days that have a meal or a note. */
  mealDays: (period: Period) => Promise<(DayMeals & { date: Day })[]>
  /** Those of the period and the nearest on either side, which is all that `weightOn` needs. */
  weighings: (period: Period) => Promise<Weighing[]>
  refusals: () => Promise<Refusal[]>
}

const ALL_TOPICS = ['steps', 'meals', 'deletions', ...VITAL_TYPES]
/** Readings of one minute keep the order in which they were entered. */
const OLDEST_FIRST = `ORDER BY at, coalesce(unsent, accepted) ->> '$.item.createdAt'`

const bounds = ({ from, to }: Period): [number, number] => [startOfDay(from), endOfDay(to)]

async function readRefusals(sql: Sql, owner: string): Promise<Refusal[]> {
  const statement = 'SELECT key, entry, message FROM refusals WHERE owner = ? ORDER BY rowid'
  const rows = await sql.query<Record<keyof Refusal, string>>(statement, owner)
  return rows.map(row => ({ ...row, entry: JSON.parse(row.entry) as Entry }))
}

/** What a signed-out account typed that never reached the service. Steps are left out: they cannot be typed again. */
export async function readLeftBehind(sql: Sql, owner: string): Promise<Entry[]> {
  const refusals = await readRefusals(sql, owner)
  const waiting = await selectEntries(sql, owner, 'unsent IS NOT NULL ORDER BY at')
  const entries = [...refusals.map(({ entry }) => entry), ...waiting.map(({ shown }) => shown)]
  const latest = new Map(entries.map(entry => [keyOf(entry), entry]))
  return [...latest.values()].filter(entry => entry.kind !== 'steps')
}

export function createRecordReads({ database, account, hasArrived }: RecordStore, now: () => number): RecordReads {
  async function rowsDuring<Kind extends Entry>(sql: Sql, topics: string[], period: Period): Promise<EntryRow<Kind>[]> {
    const clause = `topic IN (SELECT value FROM json_each(?2)) AND at >= ?3 AND at < ?4 ${OLDEST_FIRST}`
    return selectEntries<Kind>(sql, account().id, clause, JSON.stringify(topics), ...bounds(period))
  }

  async function during<Kind extends Entry>(topic: string, period: Period): Promise<Kind['item'][]> {
    return (await rowsDuring<Kind>(database, [topic], period)).map(({ shown }) => shown.item)
  }

  return {
    async dayLog(day) {
      // Asked first: were a page saved between the two reads, the log would only be called incomplete once more.
      const complete = await hasArrived(day)
      const rows = await rowsDuring(database, ALL_TOPICS, { from: day, to: day })
      return toDayLog(rows, { complete, bar: earningBar(day, account(), now()) })
    },
    stepsOn: async day => (await during<StepEntry>('steps', { from: day, to: day }))[0]?.steps ?? null,
    stepDays: period => during<StepEntry>('steps', period),
    vitals: (type, period) => during<VitalEntry>(type, period),
    async mealDays(period) {
      const byDay = new Map<Day, EntryRow<MealEntry>[]>()
      for (const row of await rowsDuring<MealEntry>(database, ['meals'], period))
        byDay.set(row.shown.item.date, [...byDay.get(row.shown.item.date) ?? [], row])
      const days = [...byDay].map(([date, rows]) => ({ date, ...toDayMeals(rows) }))
      return days.filter(({ eaten, note }) => note !== '' || Object.values(eaten).includes(true))
    },
    async weighings(period) {
      const rows = await selectEntries<VitalEntry>(
        database,
        account().id,
        `topic = 'weight'
         AND at >= coalesce((SELECT max(at) FROM entries WHERE owner = ?1 AND topic = 'weight' AND at < ?2), ?2)
         AND at <= coalesce((SELECT min(at) FROM entries WHERE owner = ?1 AND topic = 'weight' AND at >= ?3), ?3)
         ${OLDEST_FIRST}`,
        ...bounds(period),
      )
      return rows.map(({ shown: { item } }) => ({ day: dayOf(Date.parse(item.measuredAt)), kg: item.value1 }))
    },
    refusals: async () => readRefusals(database, account().id),
  }
}
