import { expect, it } from 'vitest'
import { formats } from '@/i18n/formats'
import * as namespaces from '@/i18n/namespaces'

const { ja, en } = formats

it('writes days as each language does', () => {
  expect([ja.day, ja.fullDay, ja.shortDay, ja.month].map(write => write('2026-10-09')))
    .toEqual(['10月9日(金)', '2026年10月9日(金)', '10/9', '2026年10月'])
  expect([en.day, en.fullDay, en.shortMonth, en.month].map(write => write('2026-10-09')))
    .toEqual(['9 Oct', 'Fri 9 Oct 2026', 'Oct', 'Oct 2026'])
})

it('turns the day at midnight in Japan', () => {
  expect(ja.dayAndTime('2026-12-31T14:59:59Z')).toBe('12月31日(木) 23:59')
  expect(en.dayAndTime(Date.parse('2026-12-31T07:00:00-08:00'))).toBe('1 Jan 0:00')
})

it('groups thousands, keeps decimals and shows signs', () => {
  expect([ja.number(999), ja.number(1_234_567), ja.number(1036, 1), ja.signed(3), ja.signed(0), ja.signed(-1200)])
    .toEqual(['999', '1,234,567', '1,036.0', '+3', '0', '−1,200'])
})

/** Each key with the values that its text takes. A count may be spelt out, as in "one point". */
function placeholders(texts: object): unknown {
  return Object.fromEntries(Object.entries(texts).map(([key, text]) =>
    [key, typeof text === 'string' ? [...new Set(text.match(/\{\{(?!count\})\w+/g))].sort() : placeholders(text)]))
}

it.each(Object.entries(namespaces))('the %s texts take the same values in both languages', (_, texts) => {
  expect(placeholders(texts.en)).toEqual(placeholders(texts.ja))
})
