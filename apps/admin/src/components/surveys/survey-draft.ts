import type { SurveyBody } from '@health-points/rules/api/surveys'
import { surveyBodySchema } from '@health-points/rules/api/surveys'
import { typedItemPoints } from '@health-points/rules/items'
import { typedQuestion } from '@health-points/rules/surveys'
import { z } from 'zod'

export const surveyDraftSchema = surveyBodySchema.extend({ points: typedItemPoints, questions: z.array(typedQuestion) })

/** A survey as it stands in the editor's boxes. */
export type SurveyDraft = z.input<typeof surveyDraftSchema>

export const BLANK_QUESTION: SurveyDraft['questions'][number] = { kind: 'single', text: '', required: true, options: '' }

export function draftOf(survey?: SurveyBody): SurveyDraft {
  if (!survey)
    return { title: '', points: '', closesAt: '', questions: [BLANK_QUESTION] }
  const { title, points, closesAt, questions } = survey
  return {
    title,
    closesAt,
    points: String(points),
    questions: questions.map(question => ({ ...question, options: question.kind === 'text' ? '' : question.options.join('\n') })),
  }
}
