import { z } from 'zod'
import { instantSchema } from '../days'
import { itemPointsSchema, itemTitleSchema } from '../items'
import { MAX_OPTIONS, MAX_QUESTIONS, questionsSchema } from '../surveys'
import { nextCursorSchema } from './common'

export const surveyBodySchema = z.object({
  title: itemTitleSchema,
  points: itemPointsSchema,
  closesAt: instantSchema,
  questions: questionsSchema,
})
export type SurveyBody = z.infer<typeof surveyBodySchema>

const storedSurveySchema = surveyBodySchema.extend({ id: z.string() })

const surveySchema = storedSurveySchema.extend({
  /** Rises when the questions are edited. An answer names the revision it was written for. */
  revision: z.number(),
  answered: z.boolean(),
})
export type Survey = z.infer<typeof surveySchema>

export const surveyPageSchema = z.object({ surveys: z.array(surveySchema), next: nextCursorSchema })
export type SurveyPage = z.infer<typeof surveyPageSchema>

export const answerBodySchema = z.object({
  revision: z.number(),
  answers: z.array(z.union([z.string(), z.array(z.number()).max(MAX_OPTIONS)])).max(MAX_QUESTIONS),
})
export type AnswerBody = z.infer<typeof answerBodySchema>

export const answerReplySchema = z.object({
  /** What this call paid: 0 for a second answer, which is not kept. */
  awarded: z.number(),
})
export type AnswerReply = z.infer<typeof answerReplySchema>

/** A survey as an officer sees it. */
export const managedSurveySchema = storedSurveySchema.extend({
  answerCount: z.number(),
  /** True from the first answer on. */
  questionsLocked: z.boolean(),
})
export type ManagedSurvey = z.infer<typeof managedSurveySchema>

export const managedSurveyPageSchema = z.object({ surveys: z.array(managedSurveySchema), next: nextCursorSchema })
export type ManagedSurveyPage = z.infer<typeof managedSurveyPageSchema>
