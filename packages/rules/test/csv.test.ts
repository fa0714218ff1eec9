import fc from 'fast-check'
import { expect, it } from 'vitest'
import { CODE_ALPHABET } from '../src/codes'
import { instantCell, textCell } from '../src/csv'

it.each([
  ['formulas', ['=1+1', '+81', '-5', '@SUM(A1)', '＝１＋１', ' =1', '\tx', '\rx']],
  ['numbers', ['007', '1,000', '１２', '.5', '1e5', '50%', '(5)', '￥500', '1'.repeat(40), 'TRUE']],
  ['dates', ['1-2', '１－２', '1−2', '1/2', '2027-01-02', '1月2日', '2027年1月', '令和元年5月1日', 'R9.1.2', '2-Jan', 'March 3']],
  ['times', ['7:30', '7:30 PM', '7時', '7時30分']],
])('keeps %s as text', (_kind, texts) => {
  expect(texts.map(textCell)).toEqual(texts.map(text => `'${text}`))
})

it('leaves other text as it was typed', () => {
  const texts = ['', 'うめ', '週1-2回', '1-2回', '30分', '60代', 'May', 'a=1', 'order-20271012-0042', '3 times a week']
  expect(texts.map(textCell)).toEqual(texts)
})

it('never marks a link code or an id, which programs read', () => {
  const rest = fc.string({ unit: fc.constantFrom(...CODE_ALPHABET.slice(0, 13)), minLength: 11, maxLength: 11 })
  const code = fc.tuple(fc.constantFrom('R', 'H', 'E', 'MAR', 'DEC'), rest).map(parts => parts.join('').slice(0, 12))
  const examples: [string][] = [['MAR234567892'], ['R23456789234'], ['12345678-1234-4123-8123-123456789012']]
  fc.assert(fc.property(fc.oneof(code, fc.uuid()), text => textCell(text) === text), { examples })
})

it('writes an instant in JST', () => {
  expect(instantCell(Date.parse('2027-03-31T15:05:00Z'))).toBe('2027/04/01 00:05:00')
})
