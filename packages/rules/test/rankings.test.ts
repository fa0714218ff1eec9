import { describe, expect, it } from 'vitest'
import { ageBandOf, comparedPeriods } from '../src/rankings'

describe('the days compared with last month', () => {
  it.each([
    ['2027-10-12', '2027-10-01', '2027-10-11', '2027-09-01', '2027-09-11'],
    ['2027-01-02', '2027-01-01', '2027-01-01', '2026-12-01', '2026-12-01'],
    ['2027-03-31', '2027-03-01', '2027-03-28', '2027-02-01', '2027-02-28'],
    ['2028-03-31', '2028-03-01', '2028-03-29', '2028-02-01', '2028-02-29'],
    ['2027-03-01', '2027-02-01', '2027-02-28', '2027-01-01', '2027-01-28'],
    ['2027-09-20', '2027-08-01', '2027-08-31', '2027-07-01', '2027-07-31'],
  ])('on %s are the closed days that both months have', (today, ...[from, to, lastFrom, lastTo]) => {
    const lastMonth = { from: lastFrom, to: lastTo }
    expect(comparedPeriods(from, today)).toEqual({ thisMonth: { from, to }, lastMonth })
  })

  it('do not exist on the 1st', () => {
    expect(comparedPeriods('2027-10-01', '2027-10-01')).toBeNull()
  })
})

it('bands ages by the year of the month', () => {
  expect([1958, 1959, 2028, 2029].map(birthYear => ageBandOf(birthYear, '2028-01-01'))).toEqual([70, 60, 0, 0])
})
