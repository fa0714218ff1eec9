import type { Day } from '../days'
import type { Wording } from '../problems'
import type { RedemptionStatus } from '../redemptions'
import { z } from 'zod'
import { daySchema } from '../days'
import { refusing } from '../problems'
import { linkCodeSchema, redemptionStatusSchema } from '../redemptions'
import { BACKWARDS, nextCursorSchema } from './common'

/** The same words in the console and in the CSV. */
export const STATUS_NAMES: Record<RedemptionStatus, Wording> = {
  issued: { ja: '未受け取り', en: 'Open' },
  claimed: { ja: '受け取り済み', en: 'Claimed' },
  expired: { ja: '期限切れ', en: 'Expired' },
}

/** `from` and `to` are days of issue, and the other pair days of the claim. Both ends are included. */
const filterFieldsSchema = z.object({
  status: redemptionStatusSchema,
  from: daySchema,
  to: daySchema,
  claimedFrom: daySchema,
  claimedTo: daySchema,
  linkCode: linkCodeSchema,
}).partial()

const isInOrder = (first?: Day, last?: Day): boolean => !first || !last || first <= last

export const redemptionFilterSchema = filterFieldsSchema
  .refine(filter => isInOrder(filter.from, filter.to), refusing(BACKWARDS, 'from'))
  .refine(filter => isInOrder(filter.claimedFrom, filter.claimedTo), refusing(BACKWARDS, 'claimedFrom'))
export type RedemptionFilter = z.infer<typeof redemptionFilterSchema>

export const listedRedemptionSchema = z.object({
  linkCode: z.string(),
  points: z.number(),
  status: redemptionStatusSchema,
  /** Null once the account has been deleted, as is the member number. */
  nickname: z.string().nullable(),
  memberNumber: z.number().nullish(),
  issuedAt: z.string(),
  expiresAt: z.string(),
  claimedAt: z.string().nullable(),
  /** Null when the local point app claimed it. */
  claimedByOfficer: z.string().nullable(),
  /** The `requestId` of the local point app's claim. */
  operatorRequestId: z.string().nullish(),
})
export type ListedRedemption = z.infer<typeof listedRedemptionSchema>

export const redemptionListSchema = z.object({ redemptions: z.array(listedRedemptionSchema), next: nextCursorSchema })
export type RedemptionList = z.infer<typeof redemptionListSchema>

export const exportSubjectSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('redemptions'), filter: filterFieldsSchema }),
  z.object({ kind: z.literal('balances') }),
  z.object({ kind: z.literal('figures'), month: z.string() }),
  z.object({ kind: z.literal('survey-answers'), title: z.string() }),
])
export type ExportSubject = z.infer<typeof exportSubjectSchema>

const loggedExportSchema = z.object({
  id: z.number(),
  officer: z.string(),
  exportedAt: z.string(),
  subject: exportSubjectSchema,
})

export const exportLogSchema = z.object({ exports: z.array(loggedExportSchema), next: nextCursorSchema })
export type ExportLog = z.infer<typeof exportLogSchema>
