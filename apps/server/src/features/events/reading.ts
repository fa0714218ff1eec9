import type { CityEvent, CityEventPage, EntryStatus } from '@health-points/rules/api/events'
import type { SQL } from 'drizzle-orm'
import type { Context } from '../../context'
import type { Db } from '../../db/database'
import type { EventRow } from './tables'
import { dayOf, startOfDay } from '@health-points/rules/days'
import { and, eq, gte, isNotNull, isNull, ne, or } from 'drizzle-orm'
import { onlyRow } from '../../http/id-params'
import { pageOf } from '../../http/paging'
import { byTime } from '../../http/time-paging'
import { eventEntries, events } from './tables'

const PAGE_SIZE = 50

export async function findEvent(db: Db, id: string): Promise<EventRow> {
  return onlyRow(await db.select().from(events).where(eq(events.id, id)))
}

/** Taken before any change to the event or its entries, and after the resident's lock. */
export async function lockEvent(tx: Db, id: string): Promise<EventRow> {
  return onlyRow(await tx.select().from(events).where(eq(events.id, id)).for('update'))
}

/** Names each field, so that the check-in secrets cannot ride along. */
export function describeEvent(event: EventRow, entry: EntryStatus | null): CityEvent {
  const { id, title, place, capacity, seatsTaken, points, cancellationReason: reason } = event
  const described = { id, title, place, capacity, seatsTaken, points, entry, startsAt: event.startsAt.toISOString() }
  if (reason === null)
    return described
  // The stored registration stays, as the record of whom to tell.
  return { ...described, cancellation: { reason }, entry: entry === 'registered' ? 'cancelled' : entry }
}

async function upcomingWhere(
  { db, now }: Context,
  residentId: string,
  condition: SQL | undefined,
  cursor?: string,
): Promise<CityEventPage> {
  const { order, afterCursor } = byTime([events.startsAt, events.id], 'asc', cursor)
  const todayOrLater = gte(events.startsAt, new Date(startOfDay(dayOf(now()))))
  const fetched = await db.select({ event: events, entry: eventEntries.status })
    .from(events)
    .leftJoin(eventEntries, and(eq(eventEntries.eventId, events.id), eq(eventEntries.residentId, residentId)))
    .where(and(todayOrLater, condition, afterCursor))
    .orderBy(...order)
    .limit(PAGE_SIZE + 1)
  const { rows, next } = pageOf(fetched, PAGE_SIZE, ({ event }) => [event.startsAt, event.id])
  return { events: rows.map(({ event, entry }) => describeEvent(event, entry)), next }
}

/** A cancelled event is listed only for those who held a seat. */
export function listUpcoming(context: Context, residentId: string, cursor?: string): Promise<CityEventPage> {
  const goesAheadOrHeldSeat = or(isNull(events.cancellationReason), ne(eventEntries.status, 'cancelled'))
  return upcomingWhere(context, residentId, goesAheadOrHeldSeat, cursor)
}

/** The cancelled events that the resident would otherwise still go to. */
export async function listCancelled(context: Context, residentId: string): Promise<CityEvent[]> {
  const cancelledUnderThem = and(isNotNull(events.cancellationReason), eq(eventEntries.status, 'registered'))
  return (await upcomingWhere(context, residentId, cancelledUnderThem)).events
}
