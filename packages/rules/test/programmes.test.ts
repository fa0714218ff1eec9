import type { z } from 'zod'
import type { Question } from '../src/surveys'
import { describe, expect, it } from 'vitest'
import { checkupDateObstacle, payingYearOf, typedCheckupResults } from '../src/checkups'
import { checkInObstacle, typedCapacity } from '../src/events'
import { typedItemPoints } from '../src/items'
import { MAX_PHOTO_BYTES, photoSchema } from '../src/photos'
import { judge } from '../src/problems'
import { answerSheetSchema, carryAnswers, typedQuestion } from '../src/surveys'

/** The parsed value, or `field: code` of the refusal. */
function outcome(schema: z.ZodType, input: unknown): unknown {
  const judged = judge(schema, input)
  return judged.ok ? judged.value : [judged.field, judged.problem.code].filter(Boolean).join(': ')
}

describe('checkup results as typed', () => {
  const blank = { heightCm: '', weightKg: '', systolic: '', diastolic: '', hba1c: '', ldl: '' }

  it.each([
    [{}, {}],
    [
      { heightCm: '１６２．４ｃｍ', weightKg: '58,2', hba1c: '５．６％', ldl: '118 mg/dl' },
      { heightCm: 162.4, weightKg: 58.2, hba1c: 5.6, ldl: 118 },
    ],
    [
      { heightCm: '100', hba1c: '20.0', ldl: '500', systolic: '91', diastolic: '90' },
      { heightCm: 100, hba1c: 20, ldl: 500, systolic: 91, diastolic: 90 },
    ],
    [{ heightCm: '1.62' }, 'heightCm: out_of_range'],
    [{ heightCm: '220.04' }, 'heightCm: out_of_range'],
    [{ hba1c: '56' }, 'hba1c: out_of_range'],
    [{ ldl: '19' }, 'ldl: out_of_range'],
    [{ systolic: '80', diastolic: '90' }, 'systolic: pressure_order'],
    [{ systolic: '120' }, 'diastolic: pressure_incomplete'],
    [{ diastolic: '80' }, 'systolic: pressure_incomplete'],
  ])('%j gives %j', (typed, expected) => {
    expect(outcome(typedCheckupResults, { ...blank, ...typed })).toEqual(expected)
  })
})

it.each([
  ['1926-06-01', '2027-10-12', 'checkup_too_old'],
  ['2022-10-11', '2027-10-12', 'checkup_too_old'],
  ['2022-10-12', '2027-10-12', undefined],
  ['2027-10-12', '2027-10-12', undefined],
  ['2027-10-13', '2027-10-12', 'future_date'],
  ['2023-02-28', '2028-02-29', 'checkup_too_old'],
  ['2023-03-01', '2028-02-29', undefined],
])('a checkup of %s, submitted on %s, meets %s', (date, today, code) => {
  expect(checkupDateObstacle(date, today)?.code).toBe(code)
})

it('a checkup pays for its own fiscal year, from the year of registration on', () => {
  const dates = ['2026-03-31', '2026-04-01', '2027-03-31', '2027-04-01']
  expect(dates.map(date => payingYearOf(date, '2027-01-06'))).toEqual([null, 2026, 2026, 2027])
})

it.each([
  ['2027-05-01T10:00', '2027-05-01T08:59:59.999', 'check_in_not_open'],
  ['2027-05-01T10:00', '2027-05-01T09:00', undefined],
  ['2027-05-01T10:00', '2027-05-01T23:59:59.999', undefined],
  ['2027-05-01T10:00', '2027-05-02T00:00', 'event_over'],
  ['2027-05-01T00:30', '2027-04-30T23:30', undefined],
])('check-in for an event at %s JST, tried at %s, meets %s', (startsAt, now, code) => {
  expect(checkInObstacle(Date.parse(`${startsAt}+09:00`), Date.parse(`${now}+09:00`))?.code).toBe(code)
})

it('reads points and capacity as officers type them', () => {
  const points = ['１，０００円', '0', '10001', '1.5', ''].map(typed => outcome(typedItemPoints, typed))
  expect(points).toEqual([1000, 0, 'out_of_range', 'not_a_whole_number', 'required'])
  expect(['３０名', '0'].map(typed => outcome(typedCapacity, typed))).toEqual([30, 'out_of_range'])
})

it('measures a photo by its bytes, not by its base64', () => {
  const base64Of = (bytes: number) => 'AAAA'.repeat(Math.floor(bytes / 3)) + ['', 'AA==', 'AAA='][bytes % 3]
  expect(photoSchema.safeParse(base64Of(MAX_PHOTO_BYTES)).success).toBe(true)
  expect(outcome(photoSchema, base64Of(MAX_PHOTO_BYTES + 1))).toBe('photo_too_large')
  expect(outcome(photoSchema, 'AAAA\0')).toBe('invalid_input')
})

describe('surveys', () => {
  const questions: Question[] = [
    { kind: 'single', text: 'How often?', required: true, options: ['Daily', 'Weekly'] },
    { kind: 'multiple', text: 'Where?', required: false, options: ['Park', 'River', 'Hills'] },
    { kind: 'text', text: 'Anything else?', required: false },
  ]

  it.each([
    [[[1], [2, 0, 2], ' More benches\nplease '], { answers: [[1], [0, 2], 'More benches\nplease'] }],
    [[[0], [], ''], { answers: [[0], [], ''] }],
    [[[], [], ''], 'answers.0: required'],
    [[[0, 1], [], ''], 'answers.0: one_choice_only'],
    [[[0], [3], ''], 'answers.1: no_such_option'],
    [[[0], [0.5], ''], 'answers.1: no_such_option'],
    [[[0], 'Park', ''], 'answers.1: invalid_input'],
    [[[0], [], 'a\0'], 'answers.2: unusable_character'],
    [[[0], [], '', 'extra'], 'answers: too_many'],
  ])('the answers %j give %j', (answers, expected) => {
    expect(outcome(answerSheetSchema(questions), { answers })).toEqual(expected)
  })

  it('carries answers over to the questions that an edit left unchanged', () => {
    const edited: Question[] = [
      questions[2]!,
      { kind: 'single', text: 'How often?', required: true, options: ['Weekly', 'Daily'] },
      questions[1]!,
    ]
    expect(carryAnswers(questions, [[1], [0, 2], 'Benches'], edited)).toEqual(['Benches', [], [0, 2]])
  })

  it('reads options one to a line, and needs two different ones', () => {
    const asking = (options: string) => outcome(typedQuestion, {
      kind: 'single',
      text: 'Which?',
      required: true,
      options,
    })
    expect(asking('はい\t\r\n\u3000\r\n いいえ\r\n')).toMatchObject({ options: ['はい', 'いいえ'] })
    expect([asking('Yes'), asking('Yes\n Yes ')]).toEqual(['options: too_few', 'options: repeated_option'])
  })
})
