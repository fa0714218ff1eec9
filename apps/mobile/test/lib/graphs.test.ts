import type { Measurement } from '@health-points/rules/slips'
import type { Metric } from '@/lib/graphs/metrics'
import { addDays } from '@health-points/rules/days'
import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { calorieSamples, METRICS, STEPS, stepSamples, VITAL_METRICS, vitalSamples } from '@/lib/graphs/metrics'
import { labelledSlots, linesOf, scalesOf, valueTicks } from '@/lib/graphs/plot'
import { seriesByDaypart, seriesOf, SPANS } from '@/lib/graphs/series'

const TODAY = '2028-03-02'
const FRAME = { left: 0, right: 60, top: 0, bottom: 100 }
const named = (name: string) => VITAL_METRICS.find(metric => metric.name.en === name)!
const sample = (day: string, ...values: number[]) => ({ day, values })

function pressure(dayAndTime: string, value1 = 130, value3?: number): Measurement {
  return { type: 'bp', value1, value2: 80, value3, measuredAt: `${dayAndTime}+09:00` }
}

describe('a series', () => {
  it.each([
    ['week', 7, '2028-02-25', TODAY],
    ['month', 30, '2028-02-02', TODAY],
    ['year', 12, '2027-04-01', '2028-03-01'],
  ] as const)('of a %s has %i slots, across a leap day', (span, count, first, last) => {
    const { slots, average } = seriesOf([], span, TODAY)
    expect([slots.length, slots[0]!.firstDay, slots.at(-1)!.firstDay, average]).toEqual([count, first, last, null])
  })

  it('leaves a missing day as a gap, and averages each line of a day', () => {
    const samples = [sample('2028-02-24', 1, 1), sample('2028-02-29', 120, 80), sample('2028-02-29', 130, 70)]
    const { slots, average } = seriesOf(samples, 'week', TODAY)
    expect(slots.map(({ means }) => means)).toEqual([null, null, null, null, [125, 75], null, null])
    expect(average).toEqual([125, 75])
  })

  it('counts each recorded day once in a month', () => {
    const thrice = [60, 60, 60].map(kg => sample('2028-02-01', kg))
    const { slots } = seriesOf([...thrice, sample('2028-02-29', 70), sample('2028-03-01', 90)], 'year', TODAY)
    expect(slots.slice(-3).map(({ means }) => means)).toEqual([null, [65], [90]])
  })

  it.each(SPANS)('keeps mornings of 150 and evenings of 120 apart over a %s', (span) => {
    const readings = ['2028-03-01', TODAY]
      .flatMap(day => [pressure(`${day}T07:00`, 150), pressure(`${day}T21:00`, 120)])
    const series = seriesByDaypart(vitalSamples(readings, named('Blood pressure')), span, TODAY)
    expect(series.map(({ daypart, average, slots }) => [daypart, average, slots.at(-1)!.means])).toEqual([
      ['morning', [150, 80], [150, 80]],
      ['evening', [120, 80], [120, 80]],
    ])
  })
})

describe('samples', () => {
  it('puts a reading on its JST day, and takes a pulse only where there is one', () => {
    const readings = [pressure('2028-03-01T23:59:59', 130, 70), pressure('2028-03-02T00:00')]
    expect(vitalSamples(readings, named('Blood pressure')))
      .toMatchObject([sample('2028-03-01', 130, 80), sample('2028-03-02', 130, 80)])
    expect(vitalSamples(readings, named('Pulse'))).toMatchObject([sample('2028-03-01', 70)])
  })

  it('computes calories with the weight of each day, else the checkup’s, else 60 kg', () => {
    const days = [{ date: '2028-02-28', steps: 10_000 }, { date: '2028-03-01', steps: 10_000 }]
    const weighings = [{ day: '2028-02-29', kg: 50 }, { day: '2028-03-01', kg: 70 }]
    const kcal = (body: Parameters<typeof calorieSamples>[1]) => calorieSamples(days, body).flatMap(day => day.values)
    expect(kcal({ heightCm: 160, checkupWeightKg: 80, weighings })).toEqual([360, 504])
    expect(kcal({ heightCm: 160, checkupWeightKg: 80, weighings: [] })).toEqual([576, 576])
    expect(kcal({ heightCm: null, checkupWeightKg: null, weighings: [] })).toEqual([420, 420])
  })
})

describe('the plot', () => {
  it('joins weights across days without one, and breaks the line of steps there', () => {
    const samples = [sample('2028-02-25', 0), sample('2028-02-26', 50), sample('2028-03-01', 100)]
    const { slots } = seriesOf(samples, 'week', TODAY)
    const lineOf = ({ joined }: Metric) => linesOf(slots, scalesOf(7, [0, 100], FRAME), joined)[0]!
    expect(lineOf(named('Weight')).path).toBe('M0,100L10,50L50,0')
    expect(lineOf(STEPS).path.match(/[ML]/g)).toEqual(['M', 'L', 'M'])
    expect(lineOf(STEPS).marks).toEqual([{ x: 0, y: 100 }, { x: 10, y: 50 }, { x: 50, y: 0 }])
  })

  it('shows zero and the goal however few the steps', () => {
    const ticks = valueTicks(seriesOf(stepSamples([{ date: TODAY, steps: 12 }]), 'week', TODAY).slots, STEPS)
    expect(ticks[0]).toBe(0)
    expect(ticks).toContain(4000)
  })

  it('keeps every mark inside the frame, on an axis whose labels all differ', () => {
    const samples = fc.array(fc.tuple(fc.nat(6), fc.integer({ min: 200, max: 2600 })), { minLength: 1 })
    fc.assert(fc.property(fc.constantFrom(...METRICS), fc.constantFrom(...SPANS), samples, (metric, span, rows) => {
      const { slots } = seriesOf(rows.map(([ago, tenths]) => sample(addDays(TODAY, -ago), tenths / 10)), span, TODAY)
      const ticks = valueTicks(slots, metric)
      expect(new Set(ticks.map(tick => tick.toFixed(1))).size).toBe(ticks.length)
      for (const { y } of linesOf(slots, scalesOf(slots.length, ticks, FRAME))[0]!.marks)
        expect(Math.abs(y - 50)).toBeLessThanOrEqual(50.001)
    }), { seed: 1, numRuns: 500 })
  })

  it('labels the newest slot and as many others as fit', () => {
    expect(labelledSlots(7, 240, 40)).toEqual([0, 1, 2, 3, 4, 5, 6])
    expect(labelledSlots(30, 145, 50)).toEqual([9, 19, 29])
  })
})
