import type { PointReason } from '@health-points/rules/api/points'
import type { DayLog } from '@/lib/records/record-reads'
import { expect, it } from 'vitest'
import { dayPoints } from '@/lib/home/day-points'

const DAY = '2027-10-12'
const row = (reason: PointReason, amount: number, day = DAY) => ({ id: reason, day, reason, amount, steps: null, title: null })

it('adds the phone’s records to today’s programme points, and counts neither twice', () => {
  const reading = { id: '', type: 'weight', value1: 60, measuredAt: '', updatedAt: '', unsent: false } as const
  const log: DayLog = {
    steps: { date: DAY, steps: 8100, source: 'sensor', readAt: '', unsent: false },
    vitals: [reading, reading],
    meals: { eaten: { breakfast: true, lunch: true, dinner: false }, note: '', unsent: false },
  }
  const history = [row('vital', 1), row('event', 20), row('transfer', 100), row('survey', 10, '2027-10-11')]
  expect(dayPoints(DAY, log, history)).toEqual({ steps: 3, vitals: 1, meals: 0, programmes: 20, total: 24 })
})
