import { kanji2number } from '@geolonia/japanese-numeral'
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

const NUMERAL = /[\d〇一二三四五六七八九十百千]+/g
const DIGIT_BY_DIGIT = /^[〇一二三四五六七八九]{1,8}$/
// The library gives a number for any jumble, such as 十十, so it is shown only well-formed numerals.
const WITH_PLACES = /^(?:[一二三四五六七八九]?千)?(?:[一二三四五六七八九]?百)?(?:[一二三四五六七八九]?十)?[一二三四五六七八九]?$/

/** Turns `二十九` and `二九` into `29`. An ill-formed numeral stays as it is, for the caller's pattern to refuse. */
export function inDigits(text: string): string {
  return text.replace(NUMERAL, (numeral) => {
    if (DIGIT_BY_DIGIT.test(numeral))
      return Array.from(numeral, kanji2number).join('')
    return WITH_PLACES.test(numeral) ? String(kanji2number(numeral)) : numeral
  })
}

function withoutUnit(text: string, units: readonly string[]): string {
  const unit = units.find(candidate => text.toLowerCase().endsWith(candidate.toLowerCase()))
  return unit ? text.slice(0, -unit.length).trimEnd() : text
}

const DECIMAL = /^(\d+)(?:[.,。、・·点](\d*))?$/

/**
 * A measurement: `36.5`, `36,5`, `36。5` or `36・5`, with one of its own units or none.
 * `ownForm` is a further way of writing it, which captures the whole part and the fraction.
 */
export function typedDecimal(units: readonly string[] = [], ownForm?: RegExp): Typed<number> {
  return typedAs((typed, context) => {
    const text = inDigits(typed)
    const [, whole, fraction] = ownForm?.exec(text) ?? DECIMAL.exec(withoutUnit(text, units)) ?? []
    return whole ? Number(`${whole}.${fraction ?? ''}`) : refuse(context, NOT_A_NUMBER)
  })
}

const WHOLE_NUMBER = /^(?:\d+|\d{1,3}(?:[,、]\d{3})+)$/

/** A count: `1000` or `1,000`, with one of its own units or none. */
export function typedWholeNumber(units: readonly string[] = []): Typed<number> {
  return typedAs((text, context) => {
    const digits = withoutUnit(inDigits(text), units)
    return WHOLE_NUMBER.test(digits) ? Number(digits.replace(/\D/g, '')) : refuse(context, NOT_A_WHOLE_NUMBER)
  })
}

export const typedPoints = typedWholeNumber(['円', 'ポイント', 'points', 'pt', 'yen'])

/** Words that make a time a 12-hour one, with the hours that each can mean. */
const HOUR_WORDS = [
  { word: /^(?:午前|朝|am)|a\.?m\.?$/i, first: 0, last: 11 },
  { word: /^(?:午後|pm)|p\.?m\.?$/i, first: 12, last: 23 },
  { word: /^(?:夕方|夜|晩)/, first: 16, last: 23 },
]
// `7:5` could be 7:05 or 7:50, but `7時5分` is plain.
const CLOCK_FORM = /^(\d{1,2}?)(?:[:.,。、・]?(\d\d)分?)?$/
const SPOKEN_FORM = /^(\d{1,2}) ?時(?: ?(\d\d|\d(?= ?分))(?: ?分)?)?$/

/** A time of day: `7:30`, `730`, `7。30`, `7時半` or `午後7時30分`. Gives `HH:mm`. */
export const typedTime = typedAs((typed, context) => {
  const { word, first = 0, last = 23 } = HOUR_WORDS.find(candidate => candidate.word.test(typed)) ?? {}
  const text = inDigits(typed).replace(word ?? '', '').replace(/時 ?半/, '時30').trim()
  const [, typedHour, minute = '0'] = CLOCK_FORM.exec(text) ?? SPOKEN_FORM.exec(text) ?? []
  const said = Number(typedHour)
  const meanings = word && said <= 12 ? [said % 12, said % 12 + 12] : [said]
  const hour = meanings.find(meaning => meaning >= first && meaning <= last)
  if (hour === undefined || Number(minute) >= 60)
    return refuse(context, NOT_A_TIME)
  return `${String(hour).padStart(2, '0')}:${minute.padStart(2, '0')}`
})
