import type { AnswerBody, Survey } from '@health-points/rules/api/surveys'
import type { Payment } from '@health-points/rules/items'
import type { UseMutationResult } from '@tanstack/react-query'
import type { PagedList } from './paged-list'
import { surveyPageSchema } from '@health-points/rules/api/surveys'
import { paymentSchema } from '@health-points/rules/items'
import { useMutation } from '@tanstack/react-query'
import { api } from '@/api/client'
import { cacheKeys } from '@/lib/cache-keys'
import { feelSuccess } from '@/lib/haptics'
import { untilAnswered } from '@/lib/lost-replies'
import { amendItem, reload, usePagedList } from './paged-list'

export function useSurveys(): PagedList<Survey> {
  return usePagedList(cacheKeys.surveys, async (cursor) => {
    const { surveys, next } = await api.get('/surveys', surveyPageSchema, { cursor })
    return { items: surveys, next }
  })
}

export function useAnswerSurvey(id: string): UseMutationResult<Payment, Error, AnswerBody> {
  return useMutation({
    mutationFn: body => untilAnswered(() => api.post(`/surveys/${id}/answers`, paymentSchema, body)),
    onSuccess: () => {
      feelSuccess()
      amendItem<Survey>(cacheKeys.surveys, { id, answered: true })
    },
    onSettled: () => reload(cacheKeys.surveys, cacheKeys.points),
  })
}
