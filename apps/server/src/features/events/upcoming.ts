import type { CityEvent, CityEventPage, EntryStatus } from '@health-points/rules/api/events'
import type { SQL } from 'drizzle-orm'
import type { Context } from '../../context'
import type { Db } from '../../db/database'
import type { EventRow } from './tables'
import { dayOf, startOfDay } from '@health-points/rules/days'
import { and, eq, gte } from 'drizzle-orm'
import { onlyRow } from '../../http/id-params'
import { pageOf } from '../../http/paging'
import { byTime } from '../../http/time-paging'
import { eventEntries, events } from './tables'

const PAGE_SIZE = 50

/** Names each field, so that the check-in secrets cannot ride along. */
export function describeEvent({ id, title, startsAt, place, capacity, seatsTaken, points }: EventRow, entry: EntryStatus | null): CityEvent {
  return { id, title, place, capacity, seatsTaken, points, entry, startsAt: startsAt.toISOString() }
}

async function selectEvents(db: Db, residentId: string, condition: SQL | undefined, order: SQL[] = []): Promise<CityEvent[]> {
  const rows = await db.select({ event: events, entry: eventEntries.status })
    .from(events)
    .leftJoin(eventEntries, and(eq(eventEntries.eventId, events.id), eq(eventEntries.residentId, residentId)))
    .where(condition)
    .orderBy(...order)
    .limit(PAGE_SIZE + 1)
  return rows.map(({ event, entry }) => describeEvent(event, entry))
}

export async function listUpcoming({ db, now }: Context, residentId: string, cursor?: string): Promise<CityEventPage> {
  const { order, afterCursor } = byTime([events.startsAt, events.id], 'asc', cursor)
  const fromToday = gte(events.startsAt, new Date(startOfDay(dayOf(now()))))
  const { rows, next } = pageOf(await selectEvents(db, residentId, and(fromToday, afterCursor), order), PAGE_SIZE, event => [event.startsAt, event.id])
  return { events: rows, next }
}

export async function showEvent(db: Db, residentId: string, id: string): Promise<CityEvent> {
  return onlyRow(await selectEvents(db, residentId, eq(events.id, id)))
}
