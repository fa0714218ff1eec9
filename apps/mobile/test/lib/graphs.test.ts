import type { VitalReading } from '@health-points/rules/vitals'
import { addDays } from '@health-points/rules/days'
import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { calorieSamples, METRIC_SCALES, METRICS, stepSamples, vitalSamples } from '@/lib/graphs/metrics'
import { labelledSlots, plot, valueTicks } from '@/lib/graphs/plot'
import { dailyMeans, slotsOf, SPANS } from '@/lib/graphs/series'

const TODAY = '2028-03-02'
const FRAME = { left: 0, right: 60, top: 0, bottom: 100 }
const sample = (day: string, ...values: number[]) => ({ day, values })
const pressure = (measuredAt: string, value3?: number): VitalReading => ({ id: '', type: 'bp', value1: 130, value2: 80, value3, measuredAt, updatedAt: measuredAt })

describe('slots', () => {
  it.each([['week', 7, '2028-02-25', TODAY], ['month', 30, '2028-02-02', TODAY], ['year', 12, '2027-04-01', '2028-03-01']] as const)('a %s has %i, across a leap day', (span, count, first, last) => {
    const slots = slotsOf([], span, TODAY)
    expect([slots.length, slots[0]!.firstDay, slots.at(-1)!.firstDay]).toEqual([count, first, last])
  })

  it('leaves a missing day as a gap, and averages each line of a day', () => {
    const slots = slotsOf([sample('2028-02-24', 1, 1), sample('2028-02-29', 120, 80), sample('2028-02-29', 130, 70)], 'week', TODAY)
    expect(slots.map(({ means }) => means)).toEqual([null, null, null, null, [125, 75], null, null])
  })

  it('counts each recorded day once in a month', () => {
    const samples = [sample('2028-02-01', 60), sample('2028-02-01', 60), sample('2028-02-01', 60), sample('2028-02-29', 70), sample('2028-03-01', 90)]
    expect(slotsOf(samples, 'year', TODAY).slice(-3).map(({ means }) => means)).toEqual([null, [65], [90]])
    expect(dailyMeans([])).toBeNull()
  })
})

describe('samples', () => {
  it('puts a reading on its JST day, and takes a pulse only where there is one', () => {
    const readings = [pressure('2028-03-01T14:59:59Z', 70), pressure('2028-03-01T15:00:00Z')]
    expect(vitalSamples(readings, 'bp')).toMatchObject([sample('2028-03-01', 130, 80), sample('2028-03-02', 130, 80)])
    expect(vitalSamples(readings, 'pulse')).toMatchObject([sample('2028-03-01', 70)])
  })

  it('computes calories with the weight of each day', () => {
    const days = [{ date: '2028-02-28', steps: 10_000 }, { date: '2028-03-01', steps: 10_000 }]
    const weighings = [{ day: '2028-02-29', kg: 50 }, { day: '2028-03-01', kg: 70 }]
    expect(calorieSamples(days, 160, weighings).map(({ values }) => values)).toEqual([[360], [504]])
    expect(calorieSamples(days, null, [])[0]!.values).toEqual([420])
  })
})

describe('the plot', () => {
  it('breaks the line at a gap and still marks a lone day', () => {
    const slots = slotsOf([sample('2028-02-25', 0), sample('2028-02-26', 50), sample('2028-03-01', 100)], 'week', TODAY)
    const [line] = plot(slots, [0, 100], FRAME).lines
    expect(line!.path.match(/[ML]/g)).toEqual(['M', 'L', 'M'])
    expect(line!.marks).toEqual([{ x: 0, y: 100 }, { x: 10, y: 50 }, { x: 50, y: 0 }])
  })

  it('shows zero and the goal however few the steps', () => {
    const ticks = valueTicks(slotsOf(stepSamples([{ date: TODAY, steps: 12 }]), 'week', TODAY), METRIC_SCALES.steps)
    expect(ticks[0]).toBe(0)
    expect(ticks).toContain(4000)
  })

  it('keeps every mark inside the frame, on an axis whose labels all differ', () => {
    const samples = fc.array(fc.tuple(fc.nat(6), fc.integer({ min: 200, max: 2600 })), { minLength: 1 })
    fc.assert(fc.property(fc.constantFrom(...METRICS), fc.constantFrom(...SPANS), samples, (metric, span, rows) => {
      const slots = slotsOf(rows.map(([ago, tenths]) => sample(addDays(TODAY, -ago), tenths / 10)), span, TODAY)
      const ticks = valueTicks(slots, METRIC_SCALES[metric])
      expect(new Set(ticks.map(tick => tick.toFixed(1))).size).toBe(ticks.length)
      for (const { y } of plot(slots, ticks, FRAME).lines[0]!.marks)
        expect(Math.abs(y - 50)).toBeLessThanOrEqual(50.001)
    }), { seed: 1, numRuns: 500 })
  })

  it('labels the newest slot and as many others as fit', () => {
    expect(labelledSlots(7, 240, 40)).toEqual([0, 1, 2, 3, 4, 5, 6])
    expect(labelledSlots(30, 145, 50)).toEqual([9, 19, 29])
  })
})
