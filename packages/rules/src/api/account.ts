import { z } from 'zod'
import { MAX_GROUPS } from '../profile'
import { idSchema } from '../text'
import { registerBodySchema } from './register'

/**
 * The body of `PATCH /me`. What is left out stays as it is. A null `companyCode` leaves the company, and `groupCodes` are
 * joined besides the groups that are kept. Sending it twice changes nothing more.
 */
export const profileChangeSchema = registerBodySchema
  .pick({ nickname: true, birthYear: true, sex: true, companyCode: true, groupCodes: true })
  .extend({ leaveGroupIds: z.array(idSchema).max(MAX_GROUPS) })
  .partial()
export type ProfileChange = z.infer<typeof profileChangeSchema>
