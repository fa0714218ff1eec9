import { describe, expect, it } from 'vitest'
import { comparedPeriods } from '../src/rankings'

describe('the days compared with last month', () => {
  it.each([
    ['2027-10-12', '2027-10-01', '2027-10-11', '2027-09-01', '2027-09-11'],
    ['2027-01-02', '2027-01-01', '2027-01-01', '2026-12-01', '2026-12-01'],
    ['2027-03-31', '2027-03-01', '2027-03-28', '2027-02-01', '2027-02-28'],
    ['2028-03-31', '2028-03-01', '2028-03-29', '2028-02-01', '2028-02-29'],
  ])('on %s are the closed days that both months have', (today, ...[from, to, lastFrom, lastTo]) => {
    expect(comparedPeriods(today)).toEqual({ thisMonth: { from, to }, lastMonth: { from: lastFrom, to: lastTo } })
  })

  it('do not exist on the 1st', () => {
    expect(comparedPeriods('2027-10-01')).toBeNull()
  })
})
