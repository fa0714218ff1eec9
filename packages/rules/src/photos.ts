import { z } from 'zod'
import { problem, refusing } from './problems'

export const MAX_PHOTO_BYTES = 10 * 1024 * 1024
const MAX_PHOTO_BASE64_LENGTH = Math.ceil(MAX_PHOTO_BYTES / 3) * 4

/** The body limit of a call that carries one photo beside a few fields. */
export const PHOTO_BODY_LIMIT = MAX_PHOTO_BASE64_LENGTH + 64 * 1024

export const PHOTO_TOO_LARGE = problem('photo_too_large', '写真は10 MBまでです。', 'A photo can be up to 10 MB.')

function decodedLength(base64: string): number {
  const padding = base64.endsWith('==') ? 2 : Number(base64.endsWith('='))
  return Math.floor((base64.length - padding) * 3 / 4)
}

/** A JPEG or PNG file in base64. The service judges its content. */
export const photoSchema = z.base64()
  .min(1)
  .refine(base64 => decodedLength(base64) <= MAX_PHOTO_BYTES, refusing(PHOTO_TOO_LARGE))
