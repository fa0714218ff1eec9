import type { Period } from '@health-points/rules/api/common'
import type { StepsReply } from '@health-points/rules/api/records'
import type { Weighing } from '@health-points/rules/calories'
import type { Day } from '@health-points/rules/days'
import type { StepSource } from '@health-points/rules/steps'
import type { Db } from '../../db/database'
import type { SignedInResident } from '../residents/guard'
import { caloriesBurned, weightOn } from '@health-points/rules/calories'
import { dayOf, daySchema, endOfDay, startOfDay } from '@health-points/rules/days'
import { stepPoints } from '@health-points/rules/steps'
import { prepared } from '../../db/database'
import { pageOf, readCursor } from '../../http/paging'

const PAGE_SIZE = 2000

const selectDays = prepared<{ date: Day, steps: number, source: StepSource, counted: boolean, credited: number | null }>('step-days', `
  select date, steps, source, counted,
    (select amount from ledger where resident_id = $1 and day = s.date and reason = 'steps' and ref_id = '') as credited
  from step_days s where resident_id = $1 and date between $2 and $3 and date > $4 order by date limit ${PAGE_SIZE + 1}`)

const WEIGHINGS = `select measured_at, value1 from vitals where resident_id = $1 and type = 'weight'`
// Those of the period, and the nearest one on either side of it.
const selectWeighings = prepared<{ at: string, kg: number }>('weighings', `
  select to_json(measured_at) as at, value1 as kg from (
    (${WEIGHINGS} and measured_at < $2 order by measured_at desc limit 1)
    union all (${WEIGHINGS} and measured_at >= $2 and measured_at < $3)
    union all (${WEIGHINGS} and measured_at >= $3 order by measured_at limit 1)
  ) found order by measured_at`)

async function weighingsAround(db: Db, residentId: string, { from, to }: Period): Promise<Weighing[]> {
  const found = await selectWeighings(db, residentId, new Date(startOfDay(from)), new Date(endOfDay(to)))
  return found.map(({ at, kg }) => ({ day: dayOf(Date.parse(at)), kg }))
}

export async function stepsPage(db: Db, resident: SignedInResident, query: Period & { cursor?: string }): Promise<StepsReply & { next: string | null }> {
  const [found, weighings] = await Promise.all([
    selectDays(db, resident.id, query.from, query.to, readCursor(daySchema, query.cursor) ?? '0001-01-01'),
    weighingsAround(db, resident.id, query),
  ])
  const { rows, next } = pageOf(found, PAGE_SIZE, row => row.date)
  const days = rows.map(({ date, steps, source, counted, credited }) => {
    const weightKg = weightOn(date, weighings)
    const points = credited ?? (counted ? stepPoints(steps) : 0)
    return { date, steps, source, points, kcal: caloriesBurned(steps, resident.heightCm, weightKg), weightAssumed: weightKg === null }
  })
  return { days, next }
}
