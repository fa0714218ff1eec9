import { z } from 'zod'
import { deviceIdsSchema, deviceSchema } from '../device'
import { problem } from '../problems'
import { MAX_GROUPS } from '../profile'
import { idSchema } from '../text'
import { registerBodySchema } from './register'

/**
 * The body of `PATCH /me`. What is left out stays as it is. A null `companyCode` leaves the company, and `groupCodes`
 * are joined besides the groups that are kept. Sending it twice changes nothing more.
 */
export const profileChangeSchema = registerBodySchema
  .pick({ nickname: true, birthYear: true, sex: true, companyCode: true, groupCodes: true })
  .extend({ leaveGroupIds: z.array(idSchema).max(MAX_GROUPS) })
  .partial()
export type ProfileChange = z.infer<typeof profileChangeSchema>

export const resumeBodySchema = z.object({ requestId: idSchema, device: deviceSchema.extend(deviceIdsSchema.shape) })
export type ResumeBody = z.infer<typeof resumeBodySchema>

/** The reply of `POST /resume/preview`: the account that resuming would give. */
export const resumePreviewSchema = z.object({ account: z.object({ nickname: z.string() }).nullable() })
export type ResumePreview = z.infer<typeof resumePreviewSchema>

export const PHONE_HAS_ACCOUNT = problem(
  'phone_has_account',
  'このスマートフォンには、すでにアカウントがあります。1台で使えるアカウントは1つです。',
  'This phone already has an account. A phone can hold only one.',
)

export const ON_ANOTHER_PHONE = problem(
  'account_on_another_phone',
  'このアカウントは、別のスマートフォンで使われています。',
  'This account is in use on another phone.',
)
