import { z } from 'zod'
import { problem, refuse, REQUIRED } from './problems'

/** A schema that takes what was typed into a box. */
export type Typed<Value> = z.ZodType<Value, string>

const NOT_A_NUMBER = problem('not_a_number', '数字で入力してください。', 'Enter a number, using digits only.')
const NOT_A_WHOLE_NUMBER = problem('not_a_whole_number', '整数で入力してください。', 'Enter a whole number, using digits only.')
const NOT_A_TIME = problem('not_a_time', '時刻は 7:30 のように入力してください。', 'Enter the time like 7:30.')

/** Folds full-width and other compatibility forms. Call it on save or blur, never during IME composition. */
export function normalise(typed: string): string {
  return typed.normalize('NFKC').trim()
}

/** Builds a schema from a reader that is given normalised, non-empty text. */
export function typedAs<Value>(read: (text: string, context: z.RefinementCtx) => Value): Typed<Value> {
  return z.string().transform((typed, context) => {
    const text = normalise(typed)
    return text ? read(text, context) : refuse(context, REQUIRED)
  })
}

/** Lets a box stay empty. */
export function optionalTyped<Value>(schema: Typed<Value>): Typed<Value | undefined> {
  return z.string().transform((typed): string | undefined => normalise(typed) || undefined).pipe(schema.optional())
}

function withoutUnit(text: string, units: readonly string[]): string {
  const unit = units.find(candidate => text.toLowerCase().endsWith(candidate.toLowerCase()))
  return unit ? text.slice(0, -unit.length).trimEnd() : text
}

/** A measurement: `36.5`, `36,5`, `36。5` or `36、5`, with one of its own units or none. */
export function typedDecimal(units: readonly string[] = []): Typed<number> {
  return typedAs((text, context) => {
    const [, whole, fraction] = /^(\d+)(?:[.,。、](\d*))?$/.exec(withoutUnit(text, units)) ?? []
    return whole ? Number(`${whole}.${fraction ?? ''}`) : refuse(context, NOT_A_NUMBER)
  })
}

/** A count: `1000` or `1,000`, with one of its own units or none. */
export function typedWholeNumber(units: readonly string[] = []): Typed<number> {
  return typedAs((text, context) => {
    const digits = withoutUnit(text, units)
    return /^(?:\d+|\d{1,3}(?:[,、]\d{3})+)$/.test(digits) ? Number(digits.replace(/\D/g, '')) : refuse(context, NOT_A_WHOLE_NUMBER)
  })
}

export const typedPoints = typedWholeNumber(['円', 'ポイント', 'points', 'pt', 'yen'])

/** A time of day: `7:30`, `0730`, `7.30` or `7時30分`. Gives `HH:mm`. */
export const typedTime = typedAs((text, context) => {
  const [, hour, minute = '00'] = /^(\d{1,2}?)(?:[:.時]?(\d\d)分?|時)?$/.exec(text) ?? []
  return hour && Number(hour) < 24 && Number(minute) < 60 ? `${hour.padStart(2, '0')}:${minute}` : refuse(context, NOT_A_TIME)
})
