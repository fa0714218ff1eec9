import type { Wording } from './problems'
import type { Typed } from './typed-input'
import { z } from 'zod'
import { problem, refusing } from './problems'
import { typedDecimal } from './typed-input'

interface MeasureRule {
  name: Wording
  min: number
  max: number
  decimals: 0 | 1
  unit: string
  /** Where Japanese does not use `unit`. */
  japaneseUnit?: string
  /** Other ways people write the unit. */
  typedUnits?: string[]
  /** Another way people write the number. It captures the whole part and the fraction. */
  typedForm?: RegExp
}

export interface Measure extends MeasureRule {
  unitIn: Wording
  /** Checks the inclusive range, then rounds. */
  schema: z.ZodNumber
  typed: Typed<number>
}

export function measure(rule: MeasureRule): Measure {
  const { name, min, max, decimals, unit, japaneseUnit = unit, typedUnits = [], typedForm } = rule
  const [low, high] = [min, max].map(limit => max < 100 ? limit.toFixed(decimals) : limit)
  const outOfRange = problem(
    'out_of_range',
    `${name.ja}は${low}〜${high} ${japaneseUnit}の範囲で入力してください。`,
    `${name.en} must be from ${low} to ${high} ${unit}.`,
  )
  const scale = 10 ** decimals
  const schema = z.number()
    .refine(value => value >= min && value <= max, refusing(outOfRange))
    .overwrite(value => Math.round(value * scale) / scale)
  const typed = typedDecimal([unit, japaneseUnit, ...typedUnits], typedForm).pipe(schema)
  return { ...rule, unitIn: { ja: japaneseUnit, en: unit }, schema, typed }
}

export const WEIGHT = measure({
  name: { ja: '体重', en: 'Weight' },
  min: 20,
  max: 250,
  decimals: 1,
  unit: 'kg',
  typedUnits: ['キログラム', 'キロ'],
})

export const SYSTOLIC = measure({
  name: { ja: '上の血圧', en: 'Upper number' },
  min: 60,
  max: 260,
  decimals: 0,
  unit: 'mmHg',
})

export const DIASTOLIC = measure({
  name: { ja: '下の血圧', en: 'Lower number' },
  min: 30,
  max: 160,
  decimals: 0,
  unit: 'mmHg',
})

export const PULSE = measure({
  name: { ja: '脈拍', en: 'Pulse' },
  min: 30,
  max: 220,
  decimals: 0,
  unit: 'bpm',
  japaneseUnit: '回/分',
  typedUnits: ['拍/分', '/分', '回', '拍'],
})

export const TEMPERATURE = measure({
  name: { ja: '体温', en: 'Temperature' },
  min: 34,
  max: 42,
  decimals: 1,
  unit: '°C',
  typedUnits: ['度', '°', 'C'],
  // 36度5分
  typedForm: /^(\d+) ?(?:度|°C?) ?(\d)(?: ?分)?$/,
})

/** The two numbers are never swapped for the resident: either may be the typing slip. */
export const PRESSURE_ORDER = problem(
  'pressure_order',
  '上の血圧は、下の血圧より大きい数を入力してください。',
  'The upper number must be larger than the lower number.',
)
