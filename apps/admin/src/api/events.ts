import type { AttendancePage, EventBody, ManagedEvent, ManagedEventPage } from '@health-points/rules/api/events'
import { attendancePageSchema, managedEventPageSchema, managedEventSchema } from '@health-points/rules/api/events'
import { request, send } from './client'

export function fetchEvents(cursor?: string): Promise<ManagedEventPage> {
  return request(managedEventPageSchema, { url: '/events', params: { cursor } })
}

export function fetchEvent(id: string): Promise<ManagedEvent> {
  return request(managedEventSchema, { url: `/events/${id}` })
}

export function fetchAttendance(id: string, cursor?: string): Promise<AttendancePage> {
  return request(attendancePageSchema, { url: `/events/${id}/entries`, params: { cursor } })
}

/** Creates the event when there is no id. */
export function saveEvent(id: string | undefined, data: EventBody): Promise<ManagedEvent> {
  return request(managedEventSchema, id ? { method: 'PUT', url: `/events/${id}`, data } : { method: 'POST', url: '/events', data })
}

export async function deleteEvent(id: string): Promise<void> {
  await send({ method: 'DELETE', url: `/events/${id}` })
}
