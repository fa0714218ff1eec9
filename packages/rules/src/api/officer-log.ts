import { z } from 'zod'
import { instantSchema } from '../days'
import { nextCursorSchema } from './common'
import { exportSubjectSchema } from './reports'

export const actKindSchema = z.enum([
  // `before` and `after` are the points that the item pays.
  'event-created',
  'event-repriced',
  'event-cancelled',
  'event-deleted',
  'survey-created',
  'survey-repriced',
  'survey-deleted',
  'course-created',
  'course-repriced',
  // They are the resident's balance.
  'checkup-approved',
  'attendance-marked',
  'points-adjusted',
  'resident-suspended',
  'resident-deleted',
  // They are the nickname, the ceiling, and the points left on the code.
  'nickname-reset',
  'ceiling-changed',
  'code-claimed',
  // The kind says all that changed.
  'checkup-rejected',
  'resident-reinstated',
  'resident-hidden',
  'resident-shown',
  'export',
])
export type ActKind = z.infer<typeof actKindSchema>

const valueSchema = z.union([z.number(), z.string()]).nullable()

export const loggedActSchema = z.object({
  id: z.number(),
  officer: z.string(),
  actedAt: instantSchema,
  kind: actKindSchema,
  /** The name of the event, survey or course, or the link code. */
  title: z.string().nullable(),
  /** The resident whom it concerned. */
  memberNumber: z.number().nullable(),
  before: valueSchema,
  after: valueSchema,
  /** The reason that the officer gave. */
  reason: z.string().nullable(),
  exported: exportSubjectSchema.nullable(),
})
export type LoggedAct = z.infer<typeof loggedActSchema>

export const officerLogSchema = z.object({ acts: z.array(loggedActSchema), next: nextCursorSchema })
export type OfficerLog = z.infer<typeof officerLogSchema>
