import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { caloriesBurned, weightOn } from '../src/calories'
import { judgeStepDay, nextStepTarget, replacesTotal, stepPoints } from '../src/steps'

const total = fc.oneof(fc.nat(14_000), fc.nat(200_000))

describe('step points', () => {
  it.each([
    [3999, 0],
    [4000, 1],
    [5999, 1],
    [6000, 2],
    [8100, 3],
    [11_999, 4],
    [12_000, 5],
    [200_000, 5],
  ])('%i steps earn %i', (steps, points) => {
    expect(stepPoints(steps)).toBe(points)
  })

  it('rise by one exactly at the next target', () => {
    fc.assert(fc.property(total, (steps) => {
      const target = nextStepTarget(steps)
      const points = stepPoints(steps)
      return target === null ? points === 5 : stepPoints(target - 1) === points && stepPoints(target) === points + 1
    }))
  })
})

describe('a day\'s total', () => {
  const sensor = (steps, phone = 'a') => ({ steps, source: 'sensor', phone })
  const platform = (steps, phone = 'a') => ({ steps, source: 'platform', phone })
  const settle = reads => reads.reduce((held, next) => replacesTotal(held, next) ? next : held, undefined)

  function readOf(steps) {
    const source = fc.constantFrom('sensor', 'platform')
    return fc.record({ steps, source, readAtMs: fc.nat(), phone: fc.constant('a') })
  }

  it.each([
    ['a platform linked in the evening', [sensor(8100), platform(20)], 8100],
    ['a platform switched off in the morning', [platform(1200), sensor(4800), sensor(9000)], 9000],
    ['a fragment that is read again', [platform(1200), sensor(9000), platform(1200)], 9000],
    ['a platform that catches up', [sensor(8100), platform(20), platform(4000)], 4000],
    ['a platform with exactly a quarter', [sensor(8000), platform(2000), sensor(8000)], 2000],
    ['a platform one step under a quarter', [sensor(8000), platform(1999)], 8000],
    ['a platform far ahead of the pedometer', [platform(8100), sensor(20)], 8100],
    ['a platform that corrects itself', [sensor(8100), platform(8200), platform(7900)], 7900],
    ['a new phone with less', [sensor(8100), platform(4000, 'b')], 8100],
    ['a new phone with more', [platform(4000), sensor(4001, 'b')], 4001],
    ['a fragment on a new phone that has counted more', [platform(4000), sensor(9000, 'b'), platform(20, 'b')], 9000],
  ])('is right after %s', (_, reads, steps) => {
    expect(settle(reads.map((read, readAtMs) => ({ ...read, readAtMs }))).steps).toBe(steps)
  })

  it('does not depend on which of two sources came first', () => {
    fc.assert(fc.property(readOf(total), readOf(total), (one, other) => {
      fc.pre(one.source !== other.source)
      expect(settle([one, other, one])).toBe(settle([other, one, other]))
    }))
  })

  it('is the latest platform read, else the latest sensor read, in any order, while the two roughly agree', () => {
    const roughly = fc.oneof(fc.constant(0), fc.integer({ min: 3000, max: 12_000 }))
    fc.assert(fc.property(fc.uniqueArray(readOf(roughly), { selector: ({ readAtMs }) => readAtMs }), (reads) => {
      const known = reads.filter(({ steps }) => steps > 0).sort((a, b) => b.readAtMs - a.readAtMs)
      expect(settle([...reads, ...reads])).toBe(known.find(({ source }) => source === 'platform') ?? known[0])
    }))
  })

  it('is replaced from a new phone only by a larger one', () => {
    fc.assert(fc.property(readOf(total), readOf(total), (held, next) => {
      expect(replacesTotal(held, { ...next, phone: 'b' })).toBe(next.steps > held.steps)
    }))
  })

  it.each([
    [{ steps: 3999.6 }, 'out_of_range'],
    [{ steps: 200_001 }, 'out_of_range'],
    [{ date: '2027-10-02' }, 'future_date'],
    [{ source: 'manual' }, 'invalid_input'],
  ])('refuses %o', (change, code) => {
    const readAt = '2027-10-01T14:59:59Z'
    const stepDay = { date: '2027-10-01', steps: 1, source: 'sensor', readAt, ...change }
    expect(judgeStepDay(stepDay, Date.parse(readAt)).problem.code).toBe(code)
  })
})

describe('calories', () => {
  it('follow the formula, with 0.7 m and 60 kg assumed', () => {
    expect([caloriesBurned(8100, null, null), caloriesBurned(10_000, 160, 55)]).toEqual([340, 396])
  })

  it('round as exact arithmetic does', () => {
    const stepCount = fc.nat(800).map(count => count * 25)
    fc.assert(fc.property(stepCount, fc.integer({ min: 20, max: 250 }), (steps, kg) => {
      return caloriesBurned(steps, null, kg) === Math.floor((steps * 7 * kg + 5000) / 10_000)
    }), { numRuns: 5000 })
  })

  it('use the latest weight up to the day, else the earliest after it', () => {
    const weighings = [{ day: '2027-10-02', kg: 61 }, { day: '2027-10-02', kg: 62 }, { day: '2027-10-05', kg: 63 }]
    const days = ['2027-10-01', '2027-10-02', '2027-10-04', '2027-10-09']
    expect(days.map(day => weightOn(day, weighings))).toEqual([61, 62, 62, 63])
    expect(weightOn('2027-10-01', [])).toBeNull()
  })
})
