import type { Day } from '@health-points/rules/days'
import type { MealSlot } from '@health-points/rules/meals'
import type { Language } from '@health-points/rules/problems'
import type { Measurement } from '@health-points/rules/slips'
import { instantCell, textCell } from '@health-points/rules/csv'
import { dayOf, startOfDay } from '@health-points/rules/days'
import { MEAL_SLOTS } from '@health-points/rules/meals'
import { DAYPART_NAMES, daypartOf, VITAL_TYPES, VITALS } from '@health-points/rules/vitals'
import Papa from 'papaparse'
import { readings as texts } from '@/i18n/texts/readings'

interface DayOfMeals {
  date: Day
  eaten: Record<MealSlot, boolean>
  note: string
}

interface AllRecords {
  steps: readonly { date: Day, steps: number }[]
  meals: readonly DayOfMeals[]
  readings: readonly Measurement[]
}

/** A day's steps and meals, or one reading. */
interface Row {
  day: Day
  steps?: number
  meals?: DayOfMeals
  reading?: Measurement & { atMs: number }
}

type Column = [heading: string, cell: (row: Row) => string | number | undefined]

function rowsOf({ steps, meals, readings }: AllRecords): Row[] {
  const days = new Map<Day, Row>(steps.map(total => [total.date, { day: total.date, steps: total.steps }]))
  for (const logged of meals) {
    if (logged.note || MEAL_SLOTS.some(slot => logged.eaten[slot]))
      days.set(logged.date, { ...days.get(logged.date), day: logged.date, meals: logged })
  }
  const measured = readings.map((reading): Row => {
    const atMs = Date.parse(reading.measuredAt)
    return { day: dayOf(atMs), reading: { ...reading, atMs } }
  })
  const instantOf = (row: Row): number => row.reading?.atMs ?? startOfDay(row.day)
  return [...days.values(), ...measured].sort((one, other) => instantOf(one) - instantOf(other))
}

function columnsIn(language: Language): Column[] {
  const { columns: headings, eaten } = texts[language].file
  const values = VITAL_TYPES.flatMap(type => VITALS[type].fields.map(({ key, name, unitIn, decimals }): Column => [
    `${name[language]} (${unitIn[language]})`,
    ({ reading }) => reading?.type === type ? reading[key]?.toFixed(decimals) : undefined,
  ]))
  return [
    [headings.day, ({ day }) => day.replaceAll('-', '/')],
    [headings.measuredAt, ({ reading }) => reading && instantCell(reading.atMs)],
    [headings.daypart, ({ reading }) => reading && DAYPART_NAMES[daypartOf(reading.atMs)][language]],
    ...values,
    [headings.steps, ({ steps }) => steps],
    ...MEAL_SLOTS.map((slot): Column => [headings[slot], ({ meals }) => meals?.eaten[slot] ? eaten : undefined]),
    [headings.note, ({ meals }) => meals && textCell(meals.note)],
  ]
}

/** The records as one table for Japanese Excel, oldest first, or null when there are none. */
export function recordsCsv(records: AllRecords, language: Language): string | null {
  const columns = columnsIn(language)
  const data = rowsOf(records).map(row => columns.map(([, cell]) => cell(row)))
  if (data.length === 0)
    return null
  const table = Papa.unparse({ fields: columns.map(([heading]) => heading), data }, { newline: '\r\n' })
  return `${Papa.BYTE_ORDER_MARK}${table}\r\n`
}
