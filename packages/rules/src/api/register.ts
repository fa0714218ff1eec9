import { z } from 'zod'
import { joinCodeSchema } from '../codes'
import { daySchema, instantSchema } from '../days'
import { deviceSchema } from '../device'
import { problem, refusing } from '../problems'
import { birthYearSchema, MAX_GROUPS, nicknameSchema, sexSchema } from '../profile'
import { idSchema, textSchema } from '../text'

const TERMS_NOT_ACCEPTED = problem('terms_required', '利用規約への同意が必要です。', 'Please agree to the terms first.')

export const registerBodySchema = z.object({
  requestId: idSchema,
  nickname: nicknameSchema,
  birthYear: birthYearSchema,
  termsAccepted: z.boolean().refine(accepted => accepted, refusing(TERMS_NOT_ACCEPTED)),
  /** Which terms were shown. */
  termsVersion: textSchema({ max: 40 }).optional(),
  device: deviceSchema,
  sex: sexSchema.nullish(),
  companyCode: joinCodeSchema.nullish(),
  groupCodes: z.array(joinCodeSchema).max(MAX_GROUPS).nullish(),
})
export type RegisterBody = z.infer<typeof registerBodySchema>

const teamSchema = z.object({ id: z.string(), name: z.string() })

/** The reply of `GET /me`. */
export const residentSchema = z.object({
  id: z.string(),
  nickname: z.string(),
  birthYear: z.number(),
  sex: sexSchema.nullable(),
  registeredOn: daySchema,
  /** From the latest checkup that was not rejected. */
  heightCm: z.number().nullable(),
  company: teamSchema.nullable(),
  groups: z.array(teamSchema),

  // The service always sends the rest, but a reply that a phone cached before its update lacks them.
  /** For reading out on the telephone. It is no credential. */
  memberNumber: z.number().optional(),
  /** From the latest checkup that has a weight and was not rejected. */
  checkupWeightKg: z.number().nullish(),
  /** Days up to this one earn nothing, because the phone was paid for them under another account. */
  phonePaidThrough: daySchema.nullish(),
  /** When the spare code that still works was made. */
  spareCodeIssuedAt: instantSchema.nullish(),
  /** A hidden resident does not rank. */
  hidden: z.boolean().optional(),
  /** A suspended resident neither ranks nor redeems. */
  suspended: z.boolean().optional(),
})
export type Resident = z.infer<typeof residentSchema>

/** The reply of every call that signs a phone in. */
export const signInReplySchema = z.object({ token: z.string(), user: residentSchema })
export type SignInReply = z.infer<typeof signInReplySchema>
