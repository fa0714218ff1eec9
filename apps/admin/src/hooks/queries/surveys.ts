import type { ManagedSurvey, ManagedSurveyPage, SurveyBody } from '@health-points/rules/api/surveys'
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query'
import type { PagedQuery } from '../use-paged-query'
import { useMutation, useQuery } from '@tanstack/react-query'
import { fetchSurvey, fetchSurveys, saveSurvey } from '@/api/surveys'
import { usePagedQuery } from '../use-paged-query'

export function useSurveys(): PagedQuery<ManagedSurveyPage> {
  return usePagedQuery(['surveys'], fetchSurveys)
}

export function useSurvey(id: string): UseQueryResult<ManagedSurvey> {
  return useQuery({ queryKey: ['survey', id], queryFn: () => fetchSurvey(id) })
}

export function useSaveSurvey(id?: string): UseMutationResult<ManagedSurvey, Error, SurveyBody> {
  return useMutation({ mutationFn: survey => saveSurvey(id, survey) })
}
