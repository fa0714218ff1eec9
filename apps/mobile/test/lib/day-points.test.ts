import type { PointReason } from '@health-points/rules/api/points'
import { expect, it } from 'vitest'
import { dayPoints, pointsLeft } from '@/lib/home/day-points'

const DAY = '2027-10-12'
const EARNED = { steps: 3, vitals: 1, meals: 0 }
const row = (reason: PointReason, amount: number, day = DAY) => ({ day, reason, amount })

it('adds the phone’s records to today’s programme points, and counts neither twice', () => {
  const history = [row('vital', 1), row('event', 20), row('transfer', 100), row('survey', 10, '2027-10-11')]
  expect(dayPoints(DAY, EARNED, history)).toEqual({ ...EARNED, programmes: 20, total: 24 })
})

it('tells what is left of the day’s 5, 1 and 1 points', () => {
  expect(pointsLeft(EARNED)).toEqual({ steps: 2, vitals: 0, meals: 1 })
})
