import type { VitalType } from '@health-points/rules/vitals'
import { judge } from '@health-points/rules/problems'
import { expect, it } from 'vitest'
import { draftOf, measuredAt, newDraft, openingText, READING_FORMS } from '@/lib/readings/reading-form'

const read = (type: VitalType, boxes: object) => judge(READING_FORMS[type].schema, { time: '7:30', value3: '', ...boxes })

it.each([
  ['temp', { value1: '３６。５℃', time: '７３０' }, { value1: 36.5, time: '07:30' }],
  ['weight', { value1: ' 93,5 ' }, { value1: 93.5 }],
  ['bp', { value1: '１２８', value2: '82' }, { value1: 128, value2: 82, value3: undefined }],
] as const)('reads a %s as people type it', (type, boxes, value) => {
  expect(read(type, boxes)).toMatchObject({ ok: true, value })
})

it.each([
  ['bp', { value1: '90', value2: '90' }, 'value1', 'pressure_order'],
  ['bp', { value1: '120', value2: '' }, 'value2', 'required'],
  ['bp', { value1: '120', value2: '80', value3: '7' }, 'value3', 'out_of_range'],
  ['weight', { value1: '6.5.1' }, 'value1', 'not_a_number'],
  ['weight', { value1: '65', time: '2500' }, 'time', 'not_a_time'],
] as const)('refuses a %s of %o at %s', (type, boxes, field, code) => {
  expect(read(type, boxes)).toMatchObject({ ok: false, field, problem: { code } })
})

it('presets the JST time of day on the chosen day', () => {
  const draft = newDraft('bp', '2027-10-01', Date.parse('2027-10-11T15:05:42Z'))
  expect(openingText(draft)).toEqual({ value1: '', value2: '', value3: '', time: '00:05' })
  expect(measuredAt(draft, '00:05')).toBe('2027-09-30T15:05:42.000Z')
  expect(measuredAt(draft, '23:59')).toBe('2027-10-01T14:59:00.000Z')
})

it('opens a saved reading with its values and its own time', () => {
  const at = '2027-10-11T22:10:05.000Z'
  const draft = draftOf({ id: '', type: 'temp', value1: 36, measuredAt: at, updatedAt: at })
  expect(openingText(draft)).toEqual({ value1: '36.0', time: '07:10' })
  expect(measuredAt(draft, '07:10')).toBe(at)
})
