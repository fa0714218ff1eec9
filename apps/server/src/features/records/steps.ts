import type { Period } from '@health-points/rules/api/common'
import type { StepsReply } from '@health-points/rules/api/records'
import type { Weighing } from '@health-points/rules/calories'
import type { Day } from '@health-points/rules/days'
import type { StepSource } from '@health-points/rules/steps'
import type { Db } from '../../db/database'
import type { SignedInResident } from '../residents/guard'
import { caloriesBurned, weightOn } from '@health-points/rules/calories'
import { dayOf, daySchema, endOfDay } from '@health-points/rules/days'
import { stepPoints } from '@health-points/rules/steps'
import { prepared } from '../../db/database'
import { pageOf, readCursor } from '../../http/paging'

const PAGE_SIZE = 2000

interface DayRow {
  date: Day
  steps: number
  source: StepSource
  counted: boolean
  credited: number | null
}

const selectDays = prepared<DayRow>('step-days', `
  select date, steps, source, counted,
    (select amount from ledger where resident_id = $1 and day = s.date and reason = 'steps' and ref_id = '') as credited
  from step_days s
  where resident_id = $1 and date between $2 and $3 and date > $4
  order by date limit ${PAGE_SIZE + 1}`)

const WEIGHINGS = `select measured_at, value1 from vitals where resident_id = $1 and type = 'weight'`
// All that `weightOn` can pick, however many there are: the last before each day's end, and the very first.
const selectWeighings = prepared<{ at: string, kg: number }>('weighings', `
  select to_json(measured_at) as at, value1 as kg from (
    select latest.* from json_array_elements_text($2::text::json) as day_end,
      lateral (${WEIGHINGS} and measured_at < day_end::timestamptz order by measured_at desc limit 1) latest
    union (${WEIGHINGS} order by measured_at limit 1)
  ) found order by measured_at`)

async function weighingsFor(db: Db, residentId: string, days: readonly DayRow[]): Promise<Weighing[]> {
  const dayEnds = days.map(({ date }) => new Date(endOfDay(date)))
  const found = await selectWeighings(db, residentId, JSON.stringify(dayEnds))
  return found.map(({ at, kg }) => ({ day: dayOf(Date.parse(at)), kg }))
}

export async function stepsPage(
  db: Db,
  resident: SignedInResident,
  query: Period & { cursor?: string },
): Promise<StepsReply & { next: string | null }> {
  const { id, heightCm, checkupWeightKg } = resident
  const found = await selectDays(db, id, query.from, query.to, readCursor(daySchema, query.cursor) ?? '0001-01-01')
  const { rows, next } = pageOf(found, PAGE_SIZE, row => row.date)
  const weighings = await weighingsFor(db, id, rows)
  const days = rows.map(({ date, steps, source, counted, credited }) => {
    const points = credited ?? (counted ? stepPoints(steps) : 0)
    const weightKg = weightOn(date, weighings, checkupWeightKg)
    const kcal = caloriesBurned(steps, heightCm, weightKg)
    return { date, steps, source, points, kcal, weightAssumed: weightKg === null }
  })
  return { days, next }
}
