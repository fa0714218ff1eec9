import { z } from 'zod'
import { instantSchema } from '../days'
import { sexSchema } from '../profile'
import { pointReasonSchema } from './points'

const monthSchema = z.string().regex(/^[1-9]\d{3}-(?:0[1-9]|1[0-2])$/)

/** `month` is `YYYY-MM`, by default the latest. */
export const figuresQuerySchema = z.object({ month: monthSchema.optional() })

export const earningReasonSchema = pointReasonSchema.exclude(['transfer'])
export type EarningReason = z.infer<typeof earningReasonSchema>

/** What the city owed its residents, and what changed that during a month. */
const booksSchema = z.object({
  /** All that was earned before the month, less all that was claimed or forfeited. */
  opening: z.number(),
  earned: z.number(),
  earnedBy: z.partialRecord(earningReasonSchema, z.number()),
  claimed: z.number(),
  forfeited: z.number(),
  /** `balances` + `openCodes`. It is counted apart from the figures above, and so checks them. */
  closing: z.number(),
  balances: z.number(),
  openCodes: z.number(),
  /** These two move points between balances and codes, and leave what is owed alone. */
  issued: z.number(),
  returned: z.number(),
})
export type Books = z.infer<typeof booksSchema>

const cohortSchema = z.object({
  /** The youngest age of the band. */
  ageBand: z.number(),
  sex: sexSchema.nullable(),
  participants: z.number(),
  /** Those of them who have steps in the month. */
  walkers: z.number(),
  /** Per day that has a total. Null where the walkers are too few to stay anonymous. */
  averageSteps: z.number().nullable(),
})
export type Cohort = z.infer<typeof cohortSchema>

export const monthlyFiguresSchema = booksSchema.extend({
  month: monthSchema,
  countedAt: instantSchema,
  /** False while late entries can still change the month. */
  final: z.boolean(),
  cohorts: z.array(cohortSchema),
  /** Every month that has figures, newest first. */
  months: z.array(z.string()),
})
export type MonthlyFigures = z.infer<typeof monthlyFiguresSchema>
