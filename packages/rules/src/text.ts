import { countGraphemes } from 'unicode-segmenter/grapheme'
import { z } from 'zod'
import { problem, refusing, REQUIRED } from './problems'

const UNUSABLE = problem('unusable_character', '使えない文字が含まれています。', 'This contains a character that cannot be used.')

// Control characters, half surrogate pairs, and the marks that reverse the text around them.
const UNUSABLE_CHARACTER = /[\p{Cc}\p{Cs}\u2028\u2029\u202A-\u202E\u2066-\u2069]/u
const VISIBLE_CHARACTER = /[^\s\p{Default_Ignorable_Code_Point}\u2800]/u
const LAYOUT_CHARACTERS = /[\t\n\r]/g
// They would be drawn over the lines above and below. No script stacks more than four, and joiners hide none.
const PILED_MARKS = /(?:[\p{Mn}\p{Me}]\p{Cf}*){5}/u
// Bounds the work and the storage of one character, however many others are joined to it.
const MAX_UNITS_PER_CHARACTER = 16

export interface TextLimits {
  /** In characters as a person counts them: 👨‍👩‍👧 is one. */
  max: number
  multiline?: boolean
  mayBeEmpty?: boolean
}

function fitsIn(text: string, max: number): boolean {
  return text.length <= max || (text.length <= max * MAX_UNITS_PER_CHARACTER && countGraphemes(text) <= max)
}

function isUsable(text: string): boolean {
  return !UNUSABLE_CHARACTER.test(text) && !PILED_MARKS.test(text)
}

/** Free text, stored as typed but trimmed. */
export function textSchema({ max, multiline = false, mayBeEmpty = false }: TextLimits): z.ZodString {
  const tooLong = problem('too_long', `${max}文字以内で入力してください。`, `Use at most ${max} characters.`)
  return z.string()
    .trim()
    .refine(text => fitsIn(text, max), refusing(tooLong))
    .refine(text => isUsable(multiline ? text.replace(LAYOUT_CHARACTERS, ' ') : text), refusing(UNUSABLE))
    .refine(text => mayBeEmpty || VISIBLE_CHARACTER.test(text), refusing(REQUIRED))
}

/** The id of a record or request. Lower-cased, because iOS writes UUIDs in capitals. */
export const idSchema = z.guid().toLowerCase()
