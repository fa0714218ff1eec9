import { z } from 'zod'
import { problem, refusing, REQUIRED } from '../problems'
import { textSchema } from '../text'
import { normalise } from '../typed-input'
import { API_PREFIX } from './common'

export const ADMIN_PREFIX = `${API_PREFIX}/admin`

const UNUSABLE_NAME = problem(
  'officer_name',
  '職員名は、空白を含まない40文字以内の文字・数字と . _ @ - で入力してください。',
  'An officer\'s name has up to 40 letters, digits and . _ @ - with no spaces.',
)

/** Folded, so that full-width letters and capitals sign in to the same officer. */
export const officerNameSchema = z.string()
  .overwrite(typed => normalise(typed).toLowerCase())
  .refine(name => name !== '', refusing(REQUIRED))
  .refine(name => /^[\p{L}\p{N}._@-]{1,40}$/u.test(name), refusing(UNUSABLE_NAME))

export const officerSignInBodySchema = z.object({
  name: officerNameSchema,
  password: textSchema({ max: 200 }),
})
export type OfficerSignInBody = z.infer<typeof officerSignInBodySchema>

export const officerSignInReplySchema = z.object({ token: z.string(), name: z.string(), expiresAt: z.string() })
export type OfficerSignInReply = z.infer<typeof officerSignInReplySchema>
