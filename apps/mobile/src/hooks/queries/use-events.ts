import type { CheckInBody, CheckInReply, CityEvent } from '@health-points/rules/api/events'
import type { UseMutationResult } from '@tanstack/react-query'
import type { PagedList } from './paged-list'
import { useMutation } from '@tanstack/react-query'
import { changeEntry, checkIn, fetchEvents } from '@/api/events'
import { cacheKeys } from '@/lib/cache-keys'
import { feelSuccess } from '@/lib/haptics'
import { amendItem, reload, usePagedList } from './paged-list'

export function useEvents(): PagedList<CityEvent> {
  return usePagedList(cacheKeys.events, async (cursor) => {
    const { events, next } = await fetchEvents(cursor)
    return { items: events, next }
  })
}

export function useChangeEntry(id: string): UseMutationResult<CityEvent, Error, 'register' | 'cancel'> {
  return useMutation({
    mutationFn: change => changeEntry(id, change),
    onSuccess: event => amendItem(cacheKeys.events, event),
    onSettled: () => reload(cacheKeys.events),
  })
}

export function useCheckIn(id: string): UseMutationResult<CheckInReply, Error, CheckInBody> {
  return useMutation({
    mutationFn: proof => checkIn(id, proof),
    onSuccess: ({ event }) => {
      feelSuccess()
      amendItem(cacheKeys.events, event)
    },
    onSettled: () => reload(cacheKeys.events, cacheKeys.points),
  })
}
