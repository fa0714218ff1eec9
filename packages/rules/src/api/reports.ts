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

/** `from` and `to` are days of issue, both included. */
export const redemptionFilterSchema = z.object({
  status: redemptionStatusSchema.optional(),
  from: daySchema.optional(),
  to: daySchema.optional(),
  linkCode: linkCodeSchema.optional(),
}).refine(({ from, to }) => !from || !to || from <= to, refusing(BACKWARDS, 'from'))
export type RedemptionFilter = z.infer<typeof redemptionFilterSchema>

export const listedRedemptionSchema = z.object({
  linkCode: z.string(),
  points: z.number(),
  status: redemptionStatusSchema,
  /** Null once the account has been deleted. */
  nickname: z.string().nullable(),
  issuedAt: z.string(),
  expiresAt: z.string(),
  claimedAt: z.string().nullable(),
  /** Null when the local point app claimed it. */
  claimedByOfficer: z.string().nullable(),
})
export type ListedRedemption = z.infer<typeof listedRedemptionSchema>

export const redemptionListSchema = z.object({ redemptions: z.array(listedRedemptionSchema), next: nextCursorSchema })
export type RedemptionList = z.infer<typeof redemptionListSchema>

export const exportSubjectSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('redemptions'), filter: z.object({ status: redemptionStatusSchema, from: z.string(), to: z.string(), linkCode: z.string() }).partial() }),
  z.object({ kind: z.literal('balances') }),
  z.object({ kind: z.literal('survey-answers'), title: z.string() }),
])
export type ExportSubject = z.infer<typeof exportSubjectSchema>

export const exportLogSchema = z.object({
  exports: z.array(z.object({ id: z.number(), officer: z.string(), exportedAt: z.string(), subject: exportSubjectSchema })),
  next: nextCursorSchema,
})
export type ExportLog = z.infer<typeof exportLogSchema>
