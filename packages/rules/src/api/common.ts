import { z } from 'zod'
import { daySchema } from '../days'
import { problem, refusing } from '../problems'

export const API_PREFIX = '/api/v1'

// In lower case, which is how Node and axios give the headers that they receive.
/** On every reply: the service's clock, as an ISO instant with milliseconds. */
export const SERVICE_TIME_HEADER = 'service-time'
/** On every call from the phone app: its version, such as `1.4.0`. */
export const APP_VERSION_HEADER = 'app-version'

export const errorReplySchema = z.object({
  error: z.object({ code: z.string(), message: z.string(), field: z.string().optional() }),
})
export type ErrorReply = z.infer<typeof errorReplySchema>

/** The `code` of a resident's 401. */
export const signOutReasonSchema = z.enum(['signed_out', 'moved_to_new_phone', 'account_deleted'])
export type SignOutReason = z.infer<typeof signOutReasonSchema>

/** A paged reply carries `next`; passing it back as `cursor` gives the following page. */
export const pageQuerySchema = z.object({ cursor: z.string().max(200).optional() })
export const nextCursorSchema = z.string().nullable()

export const BACKWARDS = problem(
  'backwards_period',
  '開始日は終了日以前にしてください。',
  'The first day must not be after the last.',
)

/** Both days are included. */
export const periodSchema = z.object({ from: daySchema, to: daySchema })
  .refine(({ from, to }) => from <= to, refusing(BACKWARDS, 'from'))
export type Period = z.infer<typeof periodSchema>
