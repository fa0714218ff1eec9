import type { AttendancePage, ManagedEvent, ManagedEventPage } from '@health-points/rules/api/events'
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query'
import type { PagedQuery } from '../use-paged-query'
import { useMutation, useQuery } from '@tanstack/react-query'
import { cancelEvent, fetchAttendance, fetchEvent, fetchEvents } from '@/api/events'
import { usePagedQuery } from '../use-paged-query'

export function useEvents(): PagedQuery<ManagedEventPage> {
  return usePagedQuery(['events'], fetchEvents)
}

export function useEvent(id: string): UseQueryResult<ManagedEvent> {
  return useQuery({ queryKey: ['event', id], queryFn: () => fetchEvent(id) })
}

export function useAttendance(id: string, search: string): PagedQuery<AttendancePage> {
  return usePagedQuery(['attendance', id, search], cursor => fetchAttendance(id, search, cursor))
}

export function useCancelEvent(id: string): UseMutationResult<ManagedEvent, Error, string> {
  return useMutation({ mutationFn: reason => cancelEvent(id, reason) })
}
