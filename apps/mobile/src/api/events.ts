import type { CheckInBody, CheckInReply, CityEvent, CityEventPage } from '@health-points/rules/api/events'
import { checkInReplySchema, cityEventPageSchema, cityEventSchema } from '@health-points/rules/api/events'
import { untilAnswered } from '@/lib/lost-replies'
import { api } from './client'

export function fetchEvents(cursor: string | null): Promise<CityEventPage> {
  return api.get('/events', cityEventPageSchema, { cursor })
}

export function changeEntry(id: string, change: 'register' | 'cancel'): Promise<CityEvent> {
  const method = change === 'register' ? 'put' : 'delete'
  return untilAnswered(() => api[method](`/events/${id}/entry`, cityEventSchema))
}

export function checkIn(id: string, proof: CheckInBody): Promise<CheckInReply> {
  return untilAnswered(() => api.post(`/events/${id}/check-in`, checkInReplySchema, proof))
}
