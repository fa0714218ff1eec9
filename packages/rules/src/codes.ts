import { z } from 'zod'
import { problem, refusing } from './problems'
import { normalise } from './typed-input'

/** Without 0, O, 1, I and L, which are misread. */
export const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ'
export const JOIN_CODE_LENGTH = 8
const MAX_TYPED_LENGTH = 100

const MISREAD = problem(
  'misread_code',
  'コードに 0・O・1・I・L や記号は使われていません。もう一度お確かめください。',
  'Codes have no 0, O, 1, I, L or symbols. Please check it again.',
)

/** Undoes lower case, full width, spaces and dashes between groups. */
export function normaliseCode(typed: string): string {
  return normalise(typed).toUpperCase().replace(/[\s\-\u2010-\u2015\u2212\u30FC]/g, '')
}

/** A code as typed or pasted. */
export function codeSchema(length: number): z.ZodString {
  const wrongLength = problem('code_length', `コードは${length}文字です。`, `The code has ${length} characters.`)
  return z.string()
    .refine(typed => typed.length <= MAX_TYPED_LENGTH, refusing(wrongLength))
    .overwrite(normaliseCode)
    .refine(code => code.length === length, refusing(wrongLength))
    .refine(code => [...code].every(character => CODE_ALPHABET.includes(character)), refusing(MISREAD))
}

export const joinCodeSchema = codeSchema(JOIN_CODE_LENGTH)

/** `ABCDEFGH` as `ABCD-EFGH`, for reading aloud. */
export function groupCode(code: string): string {
  return code.replace(/.{4}(?=.)/g, '$&-')
}
