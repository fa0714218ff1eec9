import { expect, it } from 'vitest'
import { comparedPeriod, likelySlip } from '../src/slips'

const on = day => `2027-10-${day}T07:00:00+09:00`
const weight = (value1, day = 12) => ({ type: 'weight', value1, measuredAt: on(day) })

it.each([
  [{ type: 'bp', value1: 220, value2: 130 }, true],
  [{ type: 'bp', value1: 180, value2: 90 }, true],
  [{ type: 'bp', value1: 170, value2: 120 }, true],
  [{ type: 'bp', value1: 179, value2: 119, value3: 220 }, false],
  [{ type: 'temp', value1: 39 }, true],
  [{ type: 'temp', value1: 38.9 }, false],
  [{ type: 'weight', value1: 154 }, false],
])('%o by itself is a likely slip: %s', (values, isSlip) => {
  expect(likelySlip({ ...values, measuredAt: on(12) }, [])).toEqual(isSlip ? {} : null)
})

it.each([[154, true], [59.4, true], [59.3, false], [48.7, false], [48.6, true]])('%d kg after 54: %s', (kg, isSlip) => {
  expect(likelySlip(weight(kg), [weight(54, 11)])).toEqual(isSlip ? { farFrom: weight(54, 11) } : null)
})

it('compares a weight with the last one before it, else with the first after it', () => {
  expect(likelySlip(weight(54), [weight(70, 10), weight(54, 11), weight(70, 13)])).toBeNull()
  expect(likelySlip(weight(154), [weight(54, 13), weight(154, 14)])).toEqual({ farFrom: weight(54, 13) })
  expect(comparedPeriod(weight(54))).toEqual({ from: '2027-09-12', to: '2027-11-11' })
})

it('asks about an edit only if it changes the doubtful value', () => {
  const saved = { type: 'bp', value1: 190, value2: 100, measuredAt: on(12) }
  expect(likelySlip({ ...saved, value3: 70 }, [], saved)).toBeNull()
  expect(likelySlip({ ...saved, value1: 195 }, [], saved)).toEqual({})
})
