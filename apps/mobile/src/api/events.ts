import type { CheckInBody, CheckInReply, CityEvent, CityEventPage } from '@health-points/rules/api/events'
import { checkInReplySchema, cityEventPageSchema, cityEventSchema } from '@health-points/rules/api/events'
import { api } from './client'

export function fetchEvents(cursor: string | null): Promise<CityEventPage> {
  return api.get('/events', cityEventPageSchema, { cursor })
}

export function changeEntry(id: string, change: 'register' | 'cancel'): Promise<CityEvent> {
  return api[change === 'register' ? 'put' : 'delete'](`/events/${id}/entry`, cityEventSchema)
}

export function checkIn(id: string, proof: CheckInBody): Promise<CheckInReply> {
  return api.post(`/events/${id}/check-in`, checkInReplySchema, proof)
}
