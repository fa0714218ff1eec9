import type { ManagedSurvey, ManagedSurveyPage } from '@health-points/rules/api/surveys'
import type { UseQueryResult } from '@tanstack/react-query'
import type { PagedQuery } from '../use-paged-query'
import { useQuery } from '@tanstack/react-query'
import { fetchSurvey, fetchSurveys } from '@/api/surveys'
import { usePagedQuery } from '../use-paged-query'

export function useSurveys(): PagedQuery<ManagedSurveyPage> {
  return usePagedQuery(['surveys'], fetchSurveys)
}

export function useSurvey(id: string): UseQueryResult<ManagedSurvey> {
  return useQuery({ queryKey: ['survey', id], queryFn: () => fetchSurvey(id) })
}
