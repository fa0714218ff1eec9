import { z } from 'zod'
import { storedTotalSchema } from './records'

export const MAX_SYNC_ITEMS = 500

/** The items are left open here and judged one at a time, so that a bad one costs no other. */
export const syncBodySchema = z.object({
  steps: z.array(z.unknown()).optional(),
  vitals: z.array(z.unknown()).optional(),
  meals: z.array(z.unknown()).optional(),
})
export type SyncBody = z.infer<typeof syncBodySchema>

export const syncReplySchema = z.object({
  balance: z.number(),
  /** `key` is the item's id, or its date for steps. */
  refused: z.array(z.object({ key: z.string(), code: z.string(), message: z.string() })),
  /** What stands for each day sent, where that is not the total sent or does not count. Left out if there is none. */
  totals: z.array(storedTotalSchema).optional(),
})
export type SyncReply = z.infer<typeof syncReplySchema>
