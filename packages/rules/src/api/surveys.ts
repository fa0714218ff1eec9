import { z } from 'zod'
import { instantSchema } from '../days'
import { itemPointsSchema, itemTitleSchema, saveStampSchema } from '../items'
import { MAX_OPTIONS, MAX_QUESTIONS, questionsSchema } from '../surveys'
import { nextCursorSchema } from './common'

const surveyContentSchema = z.object({
  title: itemTitleSchema,
  points: itemPointsSchema,
  closesAt: instantSchema,
  questions: questionsSchema,
})

export const surveyBodySchema = surveyContentSchema.extend(saveStampSchema.shape)
export type SurveyBody = z.infer<typeof surveyBodySchema>

/** An edit without questions leaves them as they are. */
export const surveyEditSchema = surveyBodySchema.partial({ questions: true })
export type SurveyEdit = z.infer<typeof surveyEditSchema>

const storedSurveySchema = surveyContentSchema.extend({ id: z.string() })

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

/** A survey as an officer sees it. */
export const managedSurveySchema = storedSurveySchema.extend({
  answerCount: z.number(),
  /** True from the first answer on. */
  questionsLocked: z.boolean(),
  version: z.number(),
})
export type ManagedSurvey = z.infer<typeof managedSurveySchema>

export const managedSurveyPageSchema = z.object({ surveys: z.array(managedSurveySchema), next: nextCursorSchema })
export type ManagedSurveyPage = z.infer<typeof managedSurveyPageSchema>
