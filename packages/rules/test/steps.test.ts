import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { caloriesBurned, weightOn } from '../src/calories'
import { judgeStepDay, nextStepTarget, replacesTotal, stepPoints } from '../src/steps'

const total = fc.oneof(fc.nat(14_000), fc.nat(200_000))

describe('step points', () => {
  it.each([[3999, 0], [4000, 1], [5999, 1], [6000, 2], [8100, 3], [11_999, 4], [12_000, 5], [200_000, 5]])('%i steps earn %i', (steps, points) => {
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
  const read = fc.record({ steps: total, source: fc.constantFrom('sensor', 'platform'), readAtMs: fc.nat(), phone: fc.constant('a') })
  const settle = reads => reads.reduce((held, next) => replacesTotal(held, next) ? next : held, undefined)

  it('is the latest platform read, else the latest sensor read, in whatever order they arrive', () => {
    fc.assert(fc.property(fc.uniqueArray(read, { selector: ({ readAtMs }) => readAtMs }), (reads) => {
      const known = reads.filter(({ steps }) => steps > 0).sort((a, b) => b.readAtMs - a.readAtMs)
      expect(settle([...reads, ...reads])).toBe(known.find(({ source }) => source === 'platform') ?? known[0])
    }))
  })

  it('is replaced from a new phone only by a larger one', () => {
    fc.assert(fc.property(read, read, (held, next) => replacesTotal(held, { ...next, phone: 'b' }) === (next.steps > held.steps)))
  })

  it.each([
    [{ steps: 3999.6 }, 'out_of_range'],
    [{ steps: 200_001 }, 'out_of_range'],
    [{ date: '2027-10-02' }, 'future_date'],
    [{ source: 'manual' }, 'invalid_input'],
  ])('refuses %o', (change, code) => {
    const readAt = '2027-10-01T14:59:59Z'
    expect(judgeStepDay({ date: '2027-10-01', steps: 1, source: 'sensor', readAt, ...change }, Date.parse(readAt)).problem.code).toBe(code)
  })
})

describe('calories', () => {
  it('follow the formula, with 0.7 m and 60 kg assumed', () => {
    expect([caloriesBurned(8100, null, null), caloriesBurned(10_000, 160, 55)]).toEqual([340, 396])
  })

  it('round as exact arithmetic does', () => {
    fc.assert(fc.property(fc.nat(800).map(count => count * 25), fc.integer({ min: 20, max: 250 }), (steps, kg) =>
      caloriesBurned(steps, null, kg) === Math.floor((steps * 7 * kg + 5000) / 10_000)), { numRuns: 5000 })
  })

  it('use the latest weight up to the day, else the earliest after it', () => {
    const weighings = [{ day: '2027-10-02', kg: 61 }, { day: '2027-10-02', kg: 62 }, { day: '2027-10-05', kg: 63 }]
    expect(['2027-10-01', '2027-10-02', '2027-10-04', '2027-10-09'].map(day => weightOn(day, weighings))).toEqual([61, 62, 62, 63])
    expect(weightOn('2027-10-01', [])).toBeNull()
  })
})
