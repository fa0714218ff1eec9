import type { ManagedSurvey, ManagedSurveyPage, SurveyEdit } from '@health-points/rules/api/surveys'
import { managedSurveyPageSchema, managedSurveySchema } from '@health-points/rules/api/surveys'
import { request } from './client'
import { deleteItem, saveItem } from './items'

export function fetchSurveys(cursor?: string): Promise<ManagedSurveyPage> {
  return request(managedSurveyPageSchema, { url: '/surveys', params: { cursor } })
}

export function fetchSurvey(id: string): Promise<ManagedSurvey> {
  return request(managedSurveySchema, { url: `/surveys/${id}` })
}

export function saveSurvey(id: string | undefined, data: SurveyEdit): Promise<ManagedSurvey> {
  return saveItem(managedSurveySchema, '/surveys', id, data)
}

export function deleteSurvey(id: string): Promise<void> {
  return deleteItem('/surveys', id)
}
