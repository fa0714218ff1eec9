import type { AttendancePage, EventBody, ManagedEvent, ManagedEventPage } from '@health-points/rules/api/events'
import type { Payment } from '@health-points/rules/items'
import { attendancePageSchema, managedEventPageSchema, managedEventSchema } from '@health-points/rules/api/events'
import { paymentSchema } from '@health-points/rules/items'
import { request } from './client'
import { deleteItem, saveItem } from './items'

export function fetchEvents(cursor?: string): Promise<ManagedEventPage> {
  return request(managedEventPageSchema, { url: '/events', params: { cursor } })
}

export function fetchEvent(id: string): Promise<ManagedEvent> {
  return request(managedEventSchema, { url: `/events/${id}` })
}

export function fetchAttendance(id: string, search: string, cursor?: string): Promise<AttendancePage> {
  return request(attendancePageSchema, { url: `/events/${id}/entries`, params: { search, cursor } })
}

export function saveEvent(id: string | undefined, data: EventBody): Promise<ManagedEvent> {
  return saveItem(managedEventSchema, '/events', id, data)
}

export function deleteEvent(id: string): Promise<void> {
  return deleteItem('/events', id)
}

export function cancelEvent(id: string, reason: string): Promise<ManagedEvent> {
  return request(managedEventSchema, { method: 'POST', url: `/events/${id}/cancellation`, data: { reason } })
}

export function markAttended(id: string, residentId: string): Promise<Payment> {
  return request(paymentSchema, { method: 'POST', url: `/events/${id}/attendance`, data: { residentId } })
}
