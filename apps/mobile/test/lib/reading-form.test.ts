import type { ReadingDraft } from '@/lib/readings/reading-form'
import { judge } from '@health-points/rules/problems'
import { VITALS } from '@health-points/rules/vitals'
import { describe, expect, it } from 'vitest'
import {
  afterTyping,
  afterWaiting,
  draftOf,
  isFullyTyped,
  newDraft,
  openingText,
  readingSchema,
} from '@/lib/readings/reading-form'
import { spellValues } from '@/lib/readings/summary'

const TODAY = '2027-10-12'
const TOMORROW = '2027-10-13'
const at = (time: string, day = TODAY) => Date.parse(`${day}T${time}+09:00`)
const NOW = at('11:59')

function read(draft: ReadingDraft, boxes: object, nowMs = NOW) {
  return judge(readingSchema(draft, () => nowMs), { ...openingText(draft), ...boxes })
}

it.each([
  ['temp', { value1: '３６。５℃', time: '７３０' }, { value1: 36.5, time: at('07:30') }],
  ['temp', { value1: '36度5分', time: '午前7時半' }, { value1: 36.5, time: at('07:30') }],
  ['weight', { value1: ' 93,5 ', time: '12:04' }, { value1: 93.5, time: at('12:04') }],
  ['bp', { value1: '１２８', value2: '82' }, { value1: 128, value2: 82, time: NOW }],
] as const)('reads a %s of %o', (type, boxes, value) => {
  expect(read(newDraft(type, TODAY, NOW), boxes)).toEqual({ ok: true, value })
})

it.each([
  ['bp', { value1: '90', value2: '90' }, 'value1', 'pressure_order'],
  ['bp', { value1: '120', value2: '' }, 'value2', 'required'],
  ['bp', { value1: '120', value2: '80', value3: '7' }, 'value3', 'out_of_range'],
  ['weight', { value1: '6.5.1' }, 'value1', 'not_a_number'],
  ['weight', { value1: '65', time: '2500' }, 'time', 'not_a_time'],
  ['weight', { value1: '65', time: '23:00' }, 'time', 'future_time'],
  ['bp', { value1: '120', value2: '80', time: '12:05' }, 'time', 'future_time'],
] as const)('at 11:59, refuses a %s of %o at %s', (type, boxes, field, code) => {
  expect(read(newDraft(type, TODAY, NOW), boxes)).toMatchObject({ ok: false, field, problem: { code } })
})

it('presets the JST time of day on the chosen day, and takes any time of a past day', () => {
  const draft = newDraft('weight', '2027-10-01', at('00:05:42'))
  expect(openingText(draft)).toEqual({ value1: '', time: '00:05' })
  expect(read(draft, { value1: '65' })).toMatchObject({ value: { time: at('00:05:42', '2027-10-01') } })
  expect(read(draft, { value1: '65', time: '2359' })).toMatchObject({ value: { time: at('23:59', '2027-10-01') } })
})

it('opens a saved reading with its values and its own time, which no wait or edit moves', () => {
  const measuredAt = '2027-10-11T22:10:05.000Z'
  const draft = draftOf({ id: '', type: 'temp', value1: 36, measuredAt, updatedAt: measuredAt })
  expect(openingText(draft)).toEqual({ value1: '36.0', time: '07:10' })
  const edited = afterTyping(afterWaiting(draft, NOW), 'value1', NOW)
  expect(read(edited, {})).toMatchObject({ value: { time: Date.parse(measuredAt) } })
  expect(read(edited, { time: '23:00' })).toMatchObject({ problem: { code: 'future_time' } })
})

describe('a form opened at 21:00', () => {
  const opened = newDraft('bp', TODAY, at('21:00'))
  const morning = at('07:00', TOMORROW)

  it('is of the next morning when it was left untouched until then', () => {
    expect(afterWaiting(opened, morning).atMs).toBe(morning)
    expect(afterTyping(opened, 'value1', morning).atMs).toBe(morning)
    const boxes = { value1: '120', value2: '80', time: '630' }
    expect(read(afterTyping(opened, 'time', morning), boxes, morning))
      .toMatchObject({ value: { time: at('06:30', TOMORROW) } })
  })

  it('keeps its day when it is typed across midnight, however late it is saved', () => {
    const begun = afterTyping(opened, 'value1', at('23:59'))
    const finished = afterTyping(begun, 'value2', at('00:01', TOMORROW))
    expect(afterWaiting(finished, morning).atMs).toBe(at('23:59'))
    expect(afterTyping(finished, 'time', morning).atMs).toBe(at('23:59'))
  })

  it('is of the next morning when last night’s digits are typed over then', () => {
    const abandoned = afterTyping(opened, 'value1', at('21:01'))
    expect(afterTyping(abandoned, 'value1', morning).atMs).toBe(morning)
  })

  it('keeps a time or a day that the resident chose', () => {
    const timed = afterTyping(opened, 'time', at('21:00'))
    expect(afterTyping(timed, 'value1', morning).atMs).toBe(at('21:00'))
    const dated = newDraft('bp', '2027-10-03', at('21:00'))
    expect(afterTyping(afterWaiting(dated, morning), 'value1', morning).atMs).toBe(at('21:00', '2027-10-03'))
  })
})

it('moves on from a pressure only once no digit could follow, so that every value in range can be typed', () => {
  for (const field of VITALS.bp.fields) {
    for (let value = field.min; value <= field.max; value++) {
      const digits = String(value)
      expect([digits.slice(0, -1), digits].map(text => isFullyTyped(field, text))).toEqual([false, true])
    }
  }
  expect(['１２８', '300', '45', ''].filter(text => isFullyTyped(VITALS.bp.fields[0]!, text))).toEqual([])
})

it('spells a reading with its decimals and units', () => {
  const pressure = { type: 'bp', value1: 128, value2: 82, measuredAt: '' } as const
  expect(spellValues({ ...pressure, value3: 70 }, 'ja')).toBe('128/82 mmHg・脈拍 70')
  expect(spellValues({ ...pressure, value3: 70 }, 'en')).toBe('128/82 mmHg, pulse 70')
  expect(spellValues({ ...pressure, value3: null }, 'en')).toBe('128/82 mmHg')
  expect(spellValues({ type: 'weight', value1: 65, measuredAt: '' }, 'ja')).toBe('65.0 kg')
})
