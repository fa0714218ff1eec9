import type { ManagedSurvey, ManagedSurveyPage, SurveyBody } from '@health-points/rules/api/surveys'
import { managedSurveyPageSchema, managedSurveySchema } from '@health-points/rules/api/surveys'
import { request, send } from './client'

export function fetchSurveys(cursor?: string): Promise<ManagedSurveyPage> {
  return request(managedSurveyPageSchema, { url: '/surveys', params: { cursor } })
}

export function fetchSurvey(id: string): Promise<ManagedSurvey> {
  return request(managedSurveySchema, { url: `/surveys/${id}` })
}

/** Creates the survey when there is no id. */
export function saveSurvey(id: string | undefined, data: SurveyBody): Promise<ManagedSurvey> {
  return request(managedSurveySchema, id ? { method: 'PUT', url: `/surveys/${id}`, data } : { method: 'POST', url: '/surveys', data })
}

export async function deleteSurvey(id: string): Promise<void> {
  await send({ method: 'DELETE', url: `/surveys/${id}` })
}
