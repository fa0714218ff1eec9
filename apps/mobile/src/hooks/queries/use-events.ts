import type { CheckInBody, CheckInReply, CityEvent } from '@health-points/rules/api/events'
import type { UseMutationResult } from '@tanstack/react-query'
import type { PagedList } from './paged-list'
import { checkInReplySchema, cityEventPageSchema, cityEventSchema } from '@health-points/rules/api/events'
import { useMutation } from '@tanstack/react-query'
import { api } from '@/api/client'
import { cacheKeys } from '@/lib/cache-keys'
import { feelSuccess } from '@/lib/haptics'
import { untilAnswered } from '@/lib/lost-replies'
import { amendItem, reload, usePagedList } from './paged-list'

export function useEvents(): PagedList<CityEvent> {
  return usePagedList(cacheKeys.events, async (cursor) => {
    const { events, next } = await api.get('/events', cityEventPageSchema, { cursor })
    return { items: events, next }
  })
}

export function useChangeEntry(id: string): UseMutationResult<CityEvent, Error, 'register' | 'cancel'> {
  return useMutation({
    mutationFn(change) {
      const method = change === 'register' ? 'put' : 'delete'
      return untilAnswered(() => api[method](`/events/${id}/entry`, cityEventSchema))
    },
    onSuccess: event => amendItem(cacheKeys.events, event),
    onSettled: () => reload(cacheKeys.events),
  })
}

export function useCheckIn(id: string): UseMutationResult<CheckInReply, Error, CheckInBody> {
  return useMutation({
    mutationFn: proof => untilAnswered(() => api.post(`/events/${id}/check-in`, checkInReplySchema, proof)),
    onSuccess: ({ event }) => {
      feelSuccess()
      amendItem(cacheKeys.events, event)
    },
    onSettled: () => reload(cacheKeys.events, cacheKeys.points),
  })
}
