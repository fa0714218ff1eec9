import type { AnswerBody, Survey } from '@health-points/rules/api/surveys'
import type { Payment } from '@health-points/rules/items'
import type { UseMutationResult } from '@tanstack/react-query'
import type { PagedList } from './paged-list'
import { useMutation } from '@tanstack/react-query'
import { answerSurvey, fetchSurveys } from '@/api/surveys'
import { cacheKeys } from '@/lib/cache-keys'
import { feelSuccess } from '@/lib/haptics'
import { amendItem, reload, usePagedList } from './paged-list'

export function useSurveys(): PagedList<Survey> {
  return usePagedList(cacheKeys.surveys, async (cursor) => {
    const { surveys, next } = await fetchSurveys(cursor)
    return { items: surveys, next }
  })
}

export function useAnswerSurvey(id: string): UseMutationResult<Payment, Error, AnswerBody> {
  return useMutation({
    mutationFn: body => answerSurvey(id, body),
    onSuccess: () => {
      feelSuccess()
      amendItem<Survey>(cacheKeys.surveys, { id, answered: true })
    },
    onSettled: () => reload(cacheKeys.surveys, cacheKeys.points),
  })
}
