import type { Leg, StepMark } from '../src/virtual-walk'
import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { courseBodySchema } from '../src/api/courses'
import { checkpointsLeft, checkpointsOpen, fitsOneSpot, passes } from '../src/checkpoints'
import { typedDistance } from '../src/courses'
import { addDays } from '../src/days'
import { judge } from '../src/problems'
import { legsSince, markToday, metresWalked, splitStops, stepsDuring } from '../src/virtual-walk'

describe('checkpoints', () => {
  const gate = { lat: 35, lng: 139 }
  const north = (metres: number, accuracyM: number) => ({ lat: 35 + metres / 111_195, lng: 139, accuracyM })

  it.each([
    [29.9, 5, true],
    [30.1, 5, false],
    [31, 50, false],
    [0, 50, true],
    [0, 50.1, false],
  ])('at %d m with an accuracy of %d m, passing is %s', (metres, accuracyM, passed) => {
    expect(passes(north(metres, accuracyM), gate)).toBe(passed)
  })

  const place = ([east = 0, up = 0]: number[]) => ({ lat: 35 + up / 111_195, lng: 139 + east / 91_086 })

  it.each([
    ['a line', [0, 500, 1000], [], [1, 2, 3]],
    ['a loop at its start', [0, 500, 1000, 0], [], [1, 2, 3]],
    ['a loop half way', [0, 500, 1000, 59], [1, 3], [2]],
    ['a loop on the way back', [0, 500, 1000, 59], [1, 2, 3], [4]],
    ['a goal just clear of the start', [0, 500, 61], [], [1, 2, 3]],
    ['two close neighbours', [0, 20, 500], [], [1, 2, 3]],
    ['there and back again', [0, 500, 1000, 500, 0], [1, 2, 3], [4]],
    ['two laps', [0, 500, 0, 500, 0], [1, 2], [3]],
  ])('that count on %s', (_name, metresEast, passedIds, openIds) => {
    const stops = metresEast.map((east, index) => ({ ...place([east]), id: index + 1 }))
    expect(checkpointsOpen(stops, passedIds).map(({ id }) => id)).toEqual(openIds)
  })

  it.each([
    ['11 m apart', [[0], [11]], true],
    ['59 m apart, from their middle', [[0], [59]], true],
    ['61 m apart', [[0], [61]], false],
    ['in a triangle of 50 m sides', [[0], [50], [25, 43.3]], true],
    ['in a triangle of 55 m sides', [[0], [55], [27.5, 47.6]], false],
    ['all in one place', [[0], [0], [0]], true],
    ['of a loop', [[0], [500], [0]], false],
  ])('%s: reach from one spot', (_name, offsets, fits) => {
    expect(fitsOneSpot(offsets.map(place))).toBe(fits)
  })

  it('go by id, whatever the order and whichever were removed', () => {
    const stops = [4, 1, 7].map(id => ({ ...gate, id }))
    expect(checkpointsLeft(stops, [7, 2, 4]).map(({ id }) => id)).toEqual([1])
  })
})

describe('a virtual walk', () => {
  const DAY = '2027-10-12'

  it('picked at 3,000 on a day that ends at 8,000 is 3,500 m', () => {
    const days = [{ date: addDays(DAY, -1), steps: 9000 }, { date: DAY, steps: 8000 }]
    const steps = stepsDuring([{ from: { date: DAY, steps: 3000 }, to: null }], days)
    expect(metresWalked(steps, null)).toBe(3500)
    expect(metresWalked(steps, 160)).toBe(3600)
  })

  it('counts nothing while the total is revised to below the mark', () => {
    expect(stepsDuring([{ from: { date: DAY, steps: 3000 }, to: null }], [{ date: DAY, steps: 2500 }])).toBe(0)
  })

  it('gives each step since the first pick to exactly one route, through switches, revisions and banking', () => {
    const moment = fc.record({ daysLater: fc.nat(1), total: fc.nat(20_000), route: fc.nat(2) })
    const moments = fc.array(moment, { minLength: 1, maxLength: 20 })
    fc.assert(fc.property(moments, fc.nat(20_000), (picks, lastTotal) => {
      const totals = new Map<string, number>()
      const legs: (Leg & { route: number })[] = []
      let today = DAY
      for (const { daysLater, total, route } of picks) {
        today = addDays(today, daysLater)
        totals.set(today, total)
        const mark = markToday(today, [{ date: today, steps: total }, ...legs.map(leg => leg.from)])
        for (const leg of legs)
          leg.to ??= mark
        legs.push({ route, from: mark, to: null })
      }
      totals.set(today, lastTotal)
      const days: StepMark[] = [...totals].map(([date, steps]) => ({ date, steps }))
      const shares = [0, 1, 2].map(route => stepsDuring(legs.filter(leg => leg.route === route), days))

      const everyStep = days.reduce((sum, day) => sum + day.steps, 0)
      expect(Math.min(...shares)).toBeGreaterThanOrEqual(0)
      expect(shares.reduce((sum, share) => sum + share)).toBe(everyStep - Math.min(days[0]!.steps, picks[0]!.total))

      for (const { date: cut } of days) {
        const banked = stepsDuring(legs, days.filter(({ date }) => date < cut))
        expect(banked + stepsDuring(legsSince(cut, legs), days)).toBe(stepsDuring(legs, days))
      }
    }))
  })

  it('measures whole strides exactly', () => {
    fc.assert(fc.property(fc.nat(50_000_000), (steps) => {
      expect(metresWalked(steps, null)).toBe(Math.floor(steps * 7 / 10))
    }))
  })

  it('reaches a stop on the metre', () => {
    expect(splitStops([{ atM: 0 }, { atM: 700 }, { atM: 701 }], 700)).toEqual({
      reached: [{ atM: 0 }, { atM: 700 }],
      ahead: [{ atM: 701 }],
    })
  })
})

describe('a course', () => {
  const stop = { id: null, name: '門', lat: 35, lng: 139, atM: 0, caption: '', photoKey: null }
  const course = { kind: 'real', name: '川の道', points: 20, listed: true, stops: [stop, { ...stop, atM: 900 }] }

  it.each([
    [{ stops: [stop] }, 'stops', 'too_few'],
    [{ stops: [stop, stop] }, 'stops.1.atM', 'stop_order'],
    [{ stops: [{ ...stop, id: 1 }, { ...stop, id: 1, atM: 5 }] }, 'stops.1.id', 'repeated_stop'],
    [{ stops: [{ ...stop, lat: 139, lng: 35 }, { ...stop, atM: 5 }] }, 'stops.0.lat', 'out_of_range'],
    [{ kind: 'virtual' }, 'stops.0.caption', 'required'],
    [
      { kind: 'virtual', stops: course.stops.map(each => ({ ...each, caption: '朝の門' })) },
      'stops.0.photoKey',
      'required',
    ],
  ])('is refused at the field that is wrong (%#)', (change, field, code) => {
    expect(judge(courseBodySchema, course).ok).toBe(true)
    expect(judge(courseBodySchema, { ...course, ...change })).toMatchObject({ field, problem: { code } })
  })

  it.each([
    ['0', 0],
    ['１．２ｋｍ', 1200],
    ['1,5', 1500],
    ['0,500', 500],
    ['2,100', 2_100_000],
    ['2,100.5 キロ', 2_100_500],
  ])('reads the distance %s', (typed, metres) => {
    expect(typedDistance.parse(typed)).toBe(metres)
  })

  it.each(['', '500m', '-1', '50001', '1e3'])('refuses the distance "%s"', (typed) => {
    expect(typedDistance.safeParse(typed).success).toBe(false)
  })
})
