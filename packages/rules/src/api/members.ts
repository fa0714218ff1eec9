import { z } from 'zod'
import { daySchema, instantSchema } from '../days'
import { problem, refusing } from '../problems'
import { stepSourceSchema } from '../steps'
import { idSchema, textSchema } from '../text'
import { nextCursorSchema, pageQuerySchema } from './common'

// A member is a resident as officers see them: no readings, no meals and nothing that could move the account.

/** How far back `redeemed` looks. A lifetime's total would put the oldest accounts first, not the suspect ones. */
export const REDEEMED_DAYS = 30

/** Keeps a typing slip from costing the city a fortune. */
const MAX_CREDIT = 10_000

const NO_CHANGE = problem('out_of_range', '1ポイント以上を入力してください。', 'Enter 1 point or more.')
const CREDIT_TOO_LARGE = problem('out_of_range', '1回の付与は10,000ポイントまでです。', 'One credit is at most 10,000 points.')

/** Each puts the largest first. */
export const memberOrderSchema = z.enum(['memberNumber', 'monthSteps', 'redeemed'])

export const memberFilterSchema = z.object({
  /** A whole member number, or part of a nickname. */
  search: textSchema({ max: 40, mayBeEmpty: true }).default(''),
  order: memberOrderSchema.default('memberNumber'),
})
export type MemberFilter = z.infer<typeof memberFilterSchema>

export const membersQuerySchema = memberFilterSchema.extend(pageQuerySchema.shape)

export const memberSchema = z.object({
  id: z.string(),
  memberNumber: z.number(),
  nickname: z.string(),
  birthYear: z.number(),
  registeredOn: daySchema,
  balance: z.number(),
  /** This month's steps, as of the last ranking. */
  monthSteps: z.number(),
  /** The points of link codes issued in the last `REDEEMED_DAYS` and not returned. */
  redeemed: z.number(),
  hidden: z.boolean(),
  suspended: z.boolean(),
})
export type Member = z.infer<typeof memberSchema>

export const memberListSchema = z.object({ residents: z.array(memberSchema), next: nextCursorSchema })
export type MemberList = z.infer<typeof memberListSchema>

export const memberStepsSchema = z.object({
  days: z.array(z.object({
    date: daySchema,
    steps: z.number(),
    source: stepSourceSchema,
    receivedAt: instantSchema,
    /** False when it arrived too late, or for a day before registration. */
    counted: z.boolean(),
  })),
  next: nextCursorSchema,
})
export type MemberSteps = z.infer<typeof memberStepsSchema>

/** What is left out stays as it is. */
export const standingSchema = memberSchema.pick({ hidden: true, suspended: true }).partial()
export type Standing = z.infer<typeof standingSchema>

export const adjustmentSchema = z.object({
  requestId: idSchema,
  /** Negative for a debit. */
  points: z.int32()
    .refine(points => points !== 0, refusing(NO_CHANGE))
    .refine(points => points <= MAX_CREDIT, refusing(CREDIT_TOO_LARGE)),
  /** The resident sees it in their history. */
  reason: textSchema({ max: 60 }),
})
export type Adjustment = z.infer<typeof adjustmentSchema>
