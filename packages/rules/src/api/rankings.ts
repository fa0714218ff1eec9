import { z } from 'zod'
import { idSchema } from '../text'

export const RANKING_BOARDS = ['overall', 'age', 'company', 'group'] as const
export const RANKING_MONTHS = ['this', 'last'] as const
const MAX_PAGE = 1_000_000

export const rankingQuerySchema = z.object({
  /** `age` and `company` are the caller's own. */
  board: z.enum(RANKING_BOARDS).default('overall'),
  /** One of the caller's groups, for the `group` board. */
  groupId: idSchema.optional(),
  month: z.enum(RANKING_MONTHS).default('this'),
  page: z.coerce.number().int().min(0).max(MAX_PAGE).default(0),
})
export type RankingQuery = z.infer<typeof rankingQuerySchema>
export type RankingFilter = Omit<RankingQuery, 'page'>

const rankingRowSchema = z.object({ rank: z.number(), nickname: z.string(), steps: z.number() })
export type RankingRow = z.infer<typeof rankingRowSchema>

const periodTotalSchema = z.object({ from: z.string(), to: z.string(), steps: z.number() })

export const rankingReplySchema = z.object({
  /** When the totals were counted; null until the service has done so once. */
  rankedAt: z.string().nullable(),
  /** The first day of the month ranked. */
  month: z.string(),
  /** The youngest age of the caller's age band in that month's year. */
  ageBand: z.number(),
  /** How many residents the whole board has. */
  size: z.number(),
  rows: z.array(rankingRowSchema),
  /** Which of `rows` is the caller's. */
  myIndex: z.number().nullable(),
  /** The caller's row, whichever page it is on; null when they are not ranked on this board. */
  me: rankingRowSchema.nullable(),
  /** The caller's steps on the same days of the month ranked and the one before it; null on that month's 1st. */
  comparison: z.object({ thisMonth: periodTotalSchema, lastMonth: periodTotalSchema }).nullable(),
  nextPage: z.number().nullable(),
})
export type RankingReply = z.infer<typeof rankingReplySchema>
