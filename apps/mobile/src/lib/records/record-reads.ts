import type { Period } from '@health-points/rules/api/common'
import type { Weighing } from '@health-points/rules/calories'
import type { Day } from '@health-points/rules/days'
import type { MealSlot } from '@health-points/rules/meals'
import type { StepDay } from '@health-points/rules/steps'
import type { VitalReading, VitalType } from '@health-points/rules/vitals'
import type { Sql, SqlValue } from '../storage/connection'
import type { Entry, StepEntry, VitalEntry } from './entry'
import type { RecordStore } from './record-store'
import { dayOf, endOfDay, startOfDay } from '@health-points/rules/days'
import { keyOf, NOTE_SLOT } from './entry'

export type Marked<Item> = Item & { unsent: boolean }

export interface DayLog {
  /** Oldest first. */
  vitals: Marked<VitalReading>[]
  meals: Marked<{ eaten: Record<MealSlot, boolean>, note: string }>
  steps: Marked<StepDay> | null
}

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
  /** Those of the period and the nearest on either side, which is all that `weightOn` needs. */
  weighings: (period: Period) => Promise<Weighing[]>
  refusals: () => Promise<Refusal[]>
}

const bounds = ({ from, to }: Period): [number, number] => [startOfDay(from), endOfDay(to)]

async function readRefusals(sql: Sql, owner: string): Promise<Refusal[]> {
  const rows = await sql.query<Record<keyof Refusal, string>>('SELECT key, entry, message FROM refusals WHERE owner = ? ORDER BY rowid', owner)
  return rows.map(row => ({ ...row, entry: JSON.parse(row.entry) as Entry }))
}

export async function readUnsent(sql: Sql, owner: string, limit = -1): Promise<Entry[]> {
  const rows = await sql.query<{ unsent: string }>('SELECT unsent FROM entries WHERE owner = ? AND unsent IS NOT NULL ORDER BY at LIMIT ?', owner, limit)
  return rows.map(row => JSON.parse(row.unsent) as Entry)
}

/** What a signed-out account typed that never reached the service. Steps are left out, since they cannot be typed again. */
export async function readLeftBehind(sql: Sql, owner: string): Promise<Entry[]> {
  const entries = [...(await readRefusals(sql, owner)).map(({ entry }) => entry), ...await readUnsent(sql, owner)]
  return [...new Map(entries.map(entry => [keyOf(entry), entry])).values()].filter(entry => entry.kind !== 'steps')
}

function toDayLog(entries: Marked<Entry>[]): DayLog {
  const log: DayLog = { vitals: [], meals: { eaten: { breakfast: false, lunch: false, dinner: false }, note: '', unsent: false }, steps: null }
  for (const { kind, item, unsent } of entries) {
    if (kind === 'vitals') {
      log.vitals.push({ ...item, unsent })
    }
    else if (kind === 'steps') {
      log.steps = { ...item, unsent }
    }
    else {
      log.meals.eaten[item.slot] = item.eaten
      log.meals.unsent ||= unsent
      if (item.slot === NOTE_SLOT)
        log.meals.note = item.note ?? ''
    }
  }
  return log
}

export function createRecordReads({ database, account }: RecordStore): RecordReads {
  /** In `condition`, `?1` is the owner. Readings of one minute keep the order in which they were entered. */
  async function shown<Kind extends Entry>(condition: string, ...values: SqlValue[]): Promise<Marked<Kind>[]> {
    const rows = await database.query<{ entry: string, waiting: number }>(
      `SELECT coalesce(unsent, accepted) AS entry, unsent IS NOT NULL AS waiting FROM entries
       WHERE owner = ?1 AND ${condition} ORDER BY at, entry ->> '$.item.createdAt'`,
      account().id,
      ...values,
    )
    return rows.map(row => Object.assign(JSON.parse(row.entry) as Kind, { unsent: row.waiting === 1 }))
  }

  async function during<Kind extends Entry>(topic: string, period: Period): Promise<Kind['item'][]> {
    return (await shown<Kind>('topic = ?2 AND at >= ?3 AND at < ?4', topic, ...bounds(period))).map(entry => entry.item)
  }

  return {
    dayLog: async day => toDayLog(await shown(`topic IN ('steps', 'meals', 'weight', 'bp', 'temp') AND at >= ?2 AND at < ?3`, ...bounds({ from: day, to: day }))),
    stepsOn: async day => (await during<StepEntry>('steps', { from: day, to: day }))[0]?.steps ?? null,
    stepDays: period => during<StepEntry>('steps', period),
    vitals: (type, period) => during<VitalEntry>(type, period),
    async weighings(period) {
      const entries = await shown<VitalEntry>(
        `topic = 'weight'
         AND at >= coalesce((SELECT max(at) FROM entries WHERE owner = ?1 AND topic = 'weight' AND at < ?2), ?2)
         AND at <= coalesce((SELECT min(at) FROM entries WHERE owner = ?1 AND topic = 'weight' AND at >= ?3), ?3)`,
        ...bounds(period),
      )
      return entries.map(({ item }) => ({ day: dayOf(Date.parse(item.measuredAt)), kg: item.value1 }))
    },
    refusals: async () => readRefusals(database, account().id),
  }
}
