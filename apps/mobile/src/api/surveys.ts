import type { AnswerBody, SurveyPage } from '@health-points/rules/api/surveys'
import type { Payment } from '@health-points/rules/items'
import { surveyPageSchema } from '@health-points/rules/api/surveys'
import { paymentSchema } from '@health-points/rules/items'
import { untilAnswered } from '@/lib/lost-replies'
import { api } from './client'

export function fetchSurveys(cursor: string | null): Promise<SurveyPage> {
  return api.get('/surveys', surveyPageSchema, { cursor })
}

export function answerSurvey(id: string, body: AnswerBody): Promise<Payment> {
  return untilAnswered(() => api.post(`/surveys/${id}/answers`, paymentSchema, body))
}
