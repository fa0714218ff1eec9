import { z } from 'zod'
import { daySchema } from '../days'
import { saveStampSchema } from '../items'
import { textSchema } from '../text'
import { cityEventSchema } from './events'

export const MAX_NOTICE_LENGTH = 200

export const noticeBodySchema = saveStampSchema.extend({
  /** An empty text takes the notice down. */
  text: textSchema({ max: MAX_NOTICE_LENGTH, multiline: true, mayBeEmpty: true }),
  /** The last day on which it is shown. */
  endsOn: daySchema,
})
export type NoticeBody = z.infer<typeof noticeBodySchema>

const noticeSchema = z.object({ text: z.string(), endsOn: daySchema })

/** The city's one notice as an officer sees it. Until one has been written, it is empty and at version 0. */
export const managedNoticeSchema = noticeSchema.extend({ version: z.number() })
export type ManagedNotice = z.infer<typeof managedNoticeSchema>

/** What the city has to tell one resident on Home. */
export const noticesSchema = z.object({
  notice: noticeSchema.nullable(),
  /** Today's and later events that the resident had registered for. */
  cancelledEvents: z.array(cityEventSchema),
})
export type Notices = z.infer<typeof noticesSchema>

/** The phone asks too, because it may hold a notice for longer than it has a signal. */
export function isNoticeUp({ text, endsOn }: z.infer<typeof noticeSchema>, today: string): boolean {
  return text !== '' && today <= endsOn
}
