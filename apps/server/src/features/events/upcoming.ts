import type { CityEvent, CityEventPage, EntryStatus } from '@health-points/rules/api/events'
import type { Context } from '../../context'
import type { EventRow } from './tables'
import { dayOf, startOfDay } from '@health-points/rules/days'
import { and, eq, gte } from 'drizzle-orm'
import { pageOf } from '../../http/paging'
import { byTime } from '../../http/time-paging'
import { eventEntries, events } from './tables'

const PAGE_SIZE = 50

/** Names each field, so that the check-in secrets cannot ride along. */
export function describeEvent({ id, title, startsAt, place, capacity, seatsTaken, points }: EventRow, entry: EntryStatus | null): CityEvent {
  return { id, title, place, capacity, seatsTaken, points, entry, startsAt: startsAt.toISOString() }
}

export async function listUpcoming({ db, now }: Context, residentId: string, cursor?: string): Promise<CityEventPage> {
  const { order, afterCursor } = byTime([events.startsAt, events.id], 'asc', cursor)
  const fetched = await db.select({ event: events, entry: eventEntries.status })
    .from(events)
    .leftJoin(eventEntries, and(eq(eventEntries.eventId, events.id), eq(eventEntries.residentId, residentId)))
    .where(and(gte(events.startsAt, new Date(startOfDay(dayOf(now())))), afterCursor))
    .orderBy(...order)
    .limit(PAGE_SIZE + 1)
  const { rows, next } = pageOf(fetched, PAGE_SIZE, ({ event }) => [event.startsAt, event.id])
  return { events: rows.map(({ event, entry }) => describeEvent(event, entry)), next }
}
