import type { SurveyBody } from '@health-points/rules/api/surveys'
import { surveyBodySchema } from '@health-points/rules/api/surveys'
import { typedItemPoints } from '@health-points/rules/items'
import { typedQuestion } from '@health-points/rules/surveys'
import { z } from 'zod'
import { i18n } from '@/i18n/i18n'
import { formatInstant } from '@/lib/format'

export const surveyDraftSchema = surveyBodySchema.extend({ points: typedItemPoints, questions: z.array(typedQuestion) })

/** A survey as it stands in the editor's boxes. */
export type SurveyDraft = z.input<typeof surveyDraftSchema>

type QuestionDraft = SurveyDraft['questions'][number]

/** Once the questions are locked, whatever their boxes hold is neither checked nor sent. */
export const lockedDraftSchema = surveyDraftSchema.extend({
  questions: z.custom<QuestionDraft[]>().transform(() => undefined),
})

export const BLANK_QUESTION: QuestionDraft = { kind: 'single', text: '', required: true, options: '' }

export function draftOf(survey?: SurveyBody): SurveyDraft {
  if (!survey)
    return { title: '', points: '', closesAt: '', questions: [BLANK_QUESTION] }
  const { title, points, closesAt, questions } = survey
  return {
    title,
    closesAt,
    points: String(points),
    questions: questions.map(question => ({
      ...question,
      options: question.kind === 'text' ? '' : question.options.join('\n'),
    })),
  }
}

function describeQuestion(question: QuestionDraft): string {
  const rules = [i18n.t(`surveys.kinds.${question.kind}`), ...question.required ? [i18n.t('surveys.required')] : []]
  const options = question.kind === 'text' ? [] : [question.options]
  return [`${question.text} (${rules.join(', ')})`, ...options].join('\n')
}

export function describeDraft({ title, closesAt, points, questions }: SurveyDraft): Record<string, string> {
  const numbered = questions.map((question, index) => [
    i18n.t('surveys.question', { number: index + 1 }),
    describeQuestion(question),
  ])
  return {
    [i18n.t('surveys.name')]: title,
    [i18n.t('surveys.closesAt')]: closesAt && formatInstant(closesAt),
    [i18n.t('surveys.points')]: points,
    ...Object.fromEntries(numbered),
  }
}
