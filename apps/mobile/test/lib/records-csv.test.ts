import Papa from 'papaparse'
import { expect, it } from 'vitest'
import { recordsCsv } from '@/lib/readings/records-csv'

const NOTHING = { steps: [], meals: [], readings: [] }
const NONE_EATEN = { breakfast: false, lunch: false, dinner: false }
const noted = (note: string) => ({ date: '2027-04-01', eaten: NONE_EATEN, note })

it('lists days and readings oldest first, with a BOM, CRLF and JST times', () => {
  const csv = recordsCsv({
    steps: [{ date: '2027-03-31', steps: 12_000 }, { date: '2027-04-01', steps: 8100 }],
    meals: [{ ...noted('そば'), eaten: { ...NONE_EATEN, lunch: true } }],
    readings: [
      { type: 'bp', value1: 128, value2: 82, value3: 70, measuredAt: '2027-04-01T00:05:00.000Z' },
      { type: 'bp', value1: 120, value2: 75, value3: null, measuredAt: '2027-04-01T21:00:00+09:00' },
      { type: 'weight', value1: 54, measuredAt: '2027-03-31T15:00:00.000Z' },
      { type: 'temp', value1: 36.5, measuredAt: '2027-03-31T14:59:59.000Z' },
    ],
  }, 'ja')
  expect(csv!.split('\r\n')).toEqual([
    '\uFEFF日付,測定日時,朝・晩,上の血圧 (mmHg),下の血圧 (mmHg),脈拍 (回/分),体重 (kg),体温 (°C),歩数,朝食,昼食,夕食,食事のメモ',
    '2027/03/31,,,,,,,,12000,,,,',
    '2027/03/31,2027/03/31 23:59:59,晩,,,,,36.5,,,,,',
    '2027/04/01,,,,,,,,8100,,食べた,,そば',
    '2027/04/01,2027/04/01 00:00:00,晩,,,,54.0,,,,,,',
    '2027/04/01,2027/04/01 09:05:00,朝,128,82,70,,,,,,,',
    '2027/04/01,2027/04/01 21:00:00,晩,120,75,,,,,,,,',
    '',
  ])
})

it.each([
  ['=HYPERLINK("x")\nごはん', '\'=HYPERLINK("x")\nごはん'],
  ['1-2', '\'1-2'],
  ['パン, "大"\nみそ汁 🍙', 'パン, "大"\nみそ汁 🍙'],
])('keeps the note %j as text in one cell', (note, cell) => {
  const csv = recordsCsv({ ...NOTHING, meals: [noted(note)] }, 'en')!
  const { data } = Papa.parse(csv, { header: true, skipEmptyLines: true })
  expect(data).toMatchObject([{ 'Date': '2027/04/01', 'Note on meals': cell }])
})

it('makes no file of nothing, nor of meals that were turned off again', () => {
  expect(recordsCsv({ ...NOTHING, meals: [noted('')] }, 'ja')).toBeNull()
})
