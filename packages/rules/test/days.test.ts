import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import {
  addDays,
  believedEntryTime,
  DAY_MS,
  dayOf,
  daysBetween,
  daySchema,
  earningBar,
  endOfDay,
  firstOfMonth,
  fiscalYearOf,
  instantAt,
  isOpenForPoints,
  startOfDay,
  timeOf,
} from '../src/days'

const instant = fc.integer({ min: Date.UTC(1990, 0), max: Date.UTC(2090, 0) })

describe('days', () => {
  it('change at 15:00Z', () => {
    const instants = ['2027-10-01T14:59:59.999Z', '2027-10-01T15:00:00Z']
    expect(instants.map(at => dayOf(Date.parse(at)))).toEqual(['2027-10-01', '2027-10-02'])
  })

  it('agree with the time zone database', () => {
    const tokyo = new Intl.DateTimeFormat('sv-SE', { timeZone: 'Asia/Tokyo', dateStyle: 'short', timeStyle: 'short' })
    fc.assert(fc.property(instant, at => `${dayOf(at)} ${timeOf(at)}` === tokyo.format(at)))
  })

  it('hold every instant exactly once', () => {
    fc.assert(fc.property(instant, (at) => {
      const day = dayOf(at)
      return startOfDay(day) <= at && at < endOfDay(day) && endOfDay(day) === startOfDay(addDays(day, 1))
    }))
  })

  it('count across a leap day, a new year and a fiscal year', () => {
    expect(daysBetween('2028-02-28', '2028-03-01')).toEqual(['2028-02-28', '2028-02-29', '2028-03-01'])
    expect(firstOfMonth('2028-01-31', -1)).toBe('2027-12-01')
    expect(['2028-03-31', '2028-04-01'].map(fiscalYearOf)).toEqual([2027, 2028])
  })

  it.each(['2027-02-29', '2027-2-1', '0000-01-01'])('refuse %s', (text) => {
    expect(daySchema.safeParse(text).success).toBe(false)
  })
})

describe('a day is open for points', () => {
  it('until 7 days after it closes', () => {
    const final = instantAt('2027-10-09', '00:00')
    expect([final - 1, final].map(at => isOpenForPoints('2027-10-01', '2027-01-01', at))).toEqual([true, false])
  })

  it('from the day before registering', () => {
    const at = instantAt('2027-10-03', '10:00')
    expect(['2027-10-01', '2027-10-02'].map(day => isOpenForPoints(day, '2027-10-03', at))).toEqual([false, true])
  })
})

it.each([
  ['2027-09-29', null, 'beforeRegistration'],
  ['2027-10-12', null, 'tooLate'],
  ['2027-10-13', null, null],
  ['2027-10-18', '2027-10-18', 'paidOnThisPhone'],
  ['2027-10-19', '2027-10-18', null],
])('says what bars %s on a phone that was paid through %s: %s', (day, phonePaidThrough, bar) => {
  expect(earningBar(day, { registeredOn: '2027-10-01', phonePaidThrough }, instantAt('2027-10-20', '10:00'))).toBe(bar)
})

it('believes the phone about an entry\'s time from 30 days ago up to now', () => {
  const now = Date.UTC(2027, 9, 1)
  const oldest = now - 30 * DAY_MS
  const claims = [oldest - 1, oldest, now - 1, now + 1]
  expect(claims.map(claimed => believedEntryTime(claimed, now))).toEqual([now, oldest, now - 1, now])
})
