import type { Day } from '@health-points/rules/days'
import type { Language } from '@health-points/rules/problems'
import { dayOf, timeOf } from '@health-points/rules/days'

/** Epoch milliseconds or ISO 8601. */
type Instant = number | string

export interface Formats {
  /** `8,100`, or `36.0` with one decimal. */
  number: (value: number, decimals?: number) => string
  /** `128/82`. */
  numbers: (values: readonly number[], decimals: number) => string
  /** `+3`, `−200` or `0`. */
  signed: (value: number) => string
  /** `10月9日(金)` or `9 Oct`. */
  day: (day: Day) => string
  /** `2026年10月9日(金)` or `Fri 9 Oct 2026`. */
  fullDay: (day: Day) => string
  /** `10/9` or `9 Oct`. */
  shortDay: (day: Day) => string
  /** `10/9(金)` or `9 Oct`. */
  tableDay: (day: Day) => string
  /** `2026年10月` or `Oct 2026`. */
  month: (day: Day) => string
  /** `10月` or `Oct`. */
  shortMonth: (day: Day) => string
  /** `7:05`, in JST. */
  time: (at: Instant) => string
  /** `10月9日(金) 7:05` or `9 Oct 7:05`, in JST. */
  dayAndTime: (at: Instant) => string
}

// Dates are spelt out here because Intl on a phone follows its time zone and calendar settings.
const WEEKDAYS = { ja: [...'日月火水木金土'], en: ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'] }
const ENGLISH_MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec']

const LAYOUTS = {
  day: { ja: '{m}月{d}日({w})', en: '{d} {m}' },
  fullDay: { ja: '{y}年{m}月{d}日({w})', en: '{w} {d} {m} {y}' },
  shortDay: { ja: '{m}/{d}', en: '{d} {m}' },
  tableDay: { ja: '{m}/{d}({w})', en: '{d} {m}' },
  month: { ja: '{y}年{m}月', en: '{m} {y}' },
  shortMonth: { ja: '{m}月', en: '{m}' },
}

function spell(day: Day, language: Language, layout: keyof typeof LAYOUTS): string {
  const date = new Date(day)
  const parts: Record<string, string | number | undefined> = {
    y: date.getUTCFullYear(),
    m: language === 'ja' ? date.getUTCMonth() + 1 : ENGLISH_MONTHS[date.getUTCMonth()],
    d: date.getUTCDate(),
    w: WEEKDAYS[language][date.getUTCDay()],
  }
  return LAYOUTS[layout][language].replace(/\{(\w)\}/g, (_, part: string) => String(parts[part]))
}

function number(value: number, decimals = 0): string {
  return value.toFixed(decimals).replace(/\d+/, whole => whole.replace(/\B(?=(?:\d{3})+$)/g, ','))
}

function signed(value: number): string {
  return value < 0 ? `−${number(-value)}` : `${value > 0 ? '+' : ''}${number(value)}`
}

function time(at: Instant): string {
  return timeOf(new Date(at).getTime()).replace(/^0/, '')
}

function formatsIn(language: Language): Formats {
  return {
    number,
    numbers: (values, decimals) => values.map(value => number(value, decimals)).join('/'),
    signed,
    time,
    day: day => spell(day, language, 'day'),
    fullDay: day => spell(day, language, 'fullDay'),
    shortDay: day => spell(day, language, 'shortDay'),
    tableDay: day => spell(day, language, 'tableDay'),
    month: day => spell(day, language, 'month'),
    shortMonth: day => spell(day, language, 'shortMonth'),
    dayAndTime: at => `${spell(dayOf(new Date(at).getTime()), language, 'day')} ${time(at)}`,
  }
}

export const formats: Record<Language, Formats> = { ja: formatsIn('ja'), en: formatsIn('en') }
