import type { AnswerBody, AnswerReply, SurveyPage } from '@health-points/rules/api/surveys'
import { answerReplySchema, surveyPageSchema } from '@health-points/rules/api/surveys'
import { api } from './client'

export function fetchSurveys(cursor: string | null): Promise<SurveyPage> {
  return api.get('/surveys', surveyPageSchema, { cursor })
}

export function answerSurvey(id: string, body: AnswerBody): Promise<AnswerReply> {
  return api.post(`/surveys/${id}/answers`, answerReplySchema, body)
}
