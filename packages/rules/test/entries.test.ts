import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { judgeMealChange, mealPoints } from '../src/meals'
import { daypartOf, judgeVital } from '../src/vitals'

const id = '6f1c1c1e-58a7-4c0b-9d52-0a4f4f6b1a11'
const at = '2027-10-01T01:00:00Z'
const now = Date.parse(at)
const vital = fields => judgeVital({ id, measuredAt: at, updatedAt: at, ...fields }, now)

describe('a vital', () => {
  it('is a blood pressure exactly when each number is in range and the upper is larger', () => {
    const edges = fc.constantFrom(29, 30, 59, 60, 160, 161, 220, 221, 260, 261)
    const number = fc.oneof(fc.integer({ min: 0, max: 300 }), edges)
    fc.assert(fc.property(number, number, number, (upper, lower, pulse) => {
      const inRange = upper >= 60 && upper <= 260 && lower >= 30 && lower <= 160 && pulse >= 30 && pulse <= 220
      return vital({ type: 'bp', value1: upper, value2: lower, value3: pulse }).ok === (inRange && upper > lower)
    }), { numRuns: 2000 })
  })

  it.each([[80, 90], [90, 90], [90.4, 90.2]])('refuses %d over %d', (value1, value2) => {
    expect(vital({ type: 'bp', value1, value2 }))
      .toMatchObject({ ok: false, field: 'value1', problem: { code: 'pressure_order' } })
  })

  it('is checked before it is rounded', () => {
    expect(vital({ type: 'weight', value1: 19.99 }).ok).toBe(false)
    expect(vital({ type: 'weight', value1: 65.26 }).value.value1).toBe(65.3)
  })

  it('may be later today, but not tomorrow in JST', () => {
    const isTaken = measuredAt => vital({ type: 'temp', value1: 36.5, measuredAt }).ok
    expect(['2027-10-01T14:59:59Z', '2027-10-01T15:00:00Z'].map(isTaken)).toEqual([true, false])
  })

  it('is of the morning from 03:00 to 11:59 JST, and otherwise of the evening', () => {
    const times = ['02:59:59', '03:00:00', '11:59:59', '12:00:00']
    expect(times.map(time => daypartOf(Date.parse(`2027-10-01T${time}+09:00`))))
      .toEqual(['evening', 'morning', 'morning', 'evening'])
  })

  it('loses its values when deleted', () => {
    expect(vital({ type: 'weight', value1: 1, deleted: true, id: id.toUpperCase() }).value)
      .toEqual({ id, updatedAt: at, deleted: true })
  })

  it('is refused, never thrown on, whatever arrives', () => {
    fc.assert(fc.property(fc.jsonValue(), input => !judgeVital(input, now).ok && !judgeMealChange(input, now).ok))
  })
})

describe('meals', () => {
  it('earn a point only when all three are eaten', () => {
    expect([['breakfast', 'lunch', 'lunch'], ['dinner', 'lunch', 'breakfast']].map(mealPoints)).toEqual([0, 1])
  })

  it('keep a note\'s lines, and refuse NUL and tomorrow', () => {
    const lunch = { id, date: '2027-10-01', slot: 'lunch', eaten: true, updatedAt: at }
    const meal = fields => judgeMealChange({ ...lunch, ...fields }, now)
    expect(meal({ note: 'そば\nみかん' }).value.note).toBe('そば\nみかん')
    expect([meal({ note: '\0' }), meal({ date: '2027-10-02' })].map(judged => judged.problem.code))
      .toEqual(['unusable_character', 'future_date'])
  })
})
