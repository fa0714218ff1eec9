import type { AttendancePage, EventBody, ManagedEvent, ManagedEventPage } from '@health-points/rules/api/events'
import type { Problem } from '@health-points/rules/problems'
import type { Db } from '../../db/database'
import type { ItemKind } from '../items/saving'
import type { Actor } from '../officer-log/log'
import type { EventRow } from './tables'
import { dayOf } from '@health-points/rules/days'
import { isEventOver, MANUAL_CODE_LENGTH, qrTextOf } from '@health-points/rules/events'
import { problem } from '@health-points/rules/problems'
import { and, eq, isNull } from 'drizzle-orm'
import { pageOf } from '../../http/paging'
import { Refusal } from '../../http/refusal'
import { byTime } from '../../http/time-paging'
import { newCode, newToken } from '../../secrets'
import { logAct } from '../officer-log/log'
import { residentsMatching } from '../residents/search'
import { residents } from '../residents/tables'
import { describeEvent, lockEvent } from './reading'
import { eventEntries, events } from './tables'

const PAGE_SIZE = 50

const PAST_DAY = problem('past_date', '今日以降の日時を入力してください。', 'Enter today or a later day.')
const CANCELLED = problem('event_cancelled', 'このイベントは中止になりました。', 'This event has been cancelled.')
const HAS_ATTENDANCE = problem(
  'has_attendance',
  '受付を済ませた方がいるため、削除できません。',
  'Someone has checked in, so this event cannot be deleted.',
)
const DAY_IS_FIXED = problem(
  'has_attendance',
  '受付を済ませた方がいるため、別の日には変更できません。別の日の分は、新しいイベントとして追加してください。',
  'Someone has checked in, so this event cannot move to another day. Add a new event for that day.',
)

function fewerThanTaken(seats: number): Problem {
  return problem(
    'below_seats_taken',
    `すでに${seats}人が申し込んでいます。定員はそれ以上にしてください。`,
    `${seats} have already registered. The capacity cannot be lower than that.`,
  )
}

export function describeManaged(event: EventRow): ManagedEvent {
  const { attended, manualCode, version } = event
  return { ...describeEvent(event, null), attended, manualCode, version, qrText: qrTextOf(event.qrSecret) }
}

export function refuseIfCancelled(event: EventRow): void {
  if (event.cancellationReason !== null)
    throw new Refusal(422, CANCELLED)
}

function refusePastDay(startsAtMs: number, nowMs: number): void {
  if (isEventOver(startsAtMs, nowMs))
    throw new Refusal(422, PAST_DAY, 'startsAt')
}

export const EVENT: ItemKind<EventRow, EventBody> = {
  table: events,
  priceOf: ({ title, points }) => ({ kind: 'event', title, points }),

  async created(body, { nowMs }) {
    const startsAt = new Date(body.startsAt)
    refusePastDay(startsAt.getTime(), nowMs)
    return { ...body, startsAt, qrSecret: newToken(), manualCode: newCode(MANUAL_CODE_LENGTH) }
  },

  // The codes stay as they are, so a sheet that is already printed keeps working.
  async edited(body, event, { nowMs }) {
    refuseIfCancelled(event)
    const [wasMs, startsAtMs] = [event.startsAt.getTime(), Date.parse(body.startsAt)]
    if (event.attended > 0 && dayOf(startsAtMs) !== dayOf(wasMs))
      throw new Refusal(422, DAY_IS_FIXED, 'startsAt')
    if (startsAtMs !== wasMs)
      refusePastDay(startsAtMs, nowMs)
    if (body.capacity < event.seatsTaken)
      throw new Refusal(422, fewerThanTaken(event.seatsTaken), 'capacity')
    return { ...body, startsAt: new Date(startsAtMs) }
  },
}

async function callOff(tx: Db, actor: Actor, event: EventRow, reason: string): Promise<EventRow> {
  await tx.update(events).set({ cancellationReason: reason }).where(eq(events.id, event.id))
  await logAct(tx, actor, { kind: 'event-cancelled', title: event.title, before: event.points, reason })
  return { ...event, cancellationReason: reason }
}

/** Those who have already checked in keep their points. */
export function cancelEvent(db: Db, actor: Actor, id: string, reason: string): Promise<EventRow> {
  return db.transaction(async (tx) => {
    const event = await lockEvent(tx, id)
    const isRetry = event.cancellationReason === reason
    if (isRetry)
      return event
    refuseIfCancelled(event)
    return callOff(tx, actor, event, reason)
  })
}

/** An event with registrations is cancelled instead, so that it cannot vanish from those who mean to go. */
export function deleteEvent(db: Db, actor: Actor, id: string): Promise<void> {
  return db.transaction(async (tx) => {
    const event = await lockEvent(tx, id)
    if (event.attended > 0)
      throw new Refusal(422, HAS_ATTENDANCE)
    if (event.seatsTaken === 0) {
      await tx.delete(events).where(eq(events.id, id))
      await logAct(tx, actor, { kind: 'event-deleted', title: event.title, before: event.points })
    }
    else if (event.cancellationReason === null) {
      await callOff(tx, actor, event, '')
    }
  })
}

export async function listManaged(db: Db, cursor?: string): Promise<ManagedEventPage> {
  const { order, afterCursor } = byTime([events.startsAt, events.id], 'desc', cursor)
  const fetched = await db.select().from(events).where(afterCursor).orderBy(...order).limit(PAGE_SIZE + 1)
  const { rows, next } = pageOf(fetched, PAGE_SIZE, row => [row.startsAt, row.id])
  return { events: rows.map(describeManaged), next }
}

export async function listAttendance(
  db: Db,
  eventId: string,
  { search, cursor }: { search: string, cursor?: string },
): Promise<AttendancePage> {
  const { order, afterCursor } = byTime([eventEntries.registeredAt, eventEntries.residentId], 'asc', cursor)
  const sought = search ? residentsMatching(search) : undefined
  const { nickname, memberNumber } = residents
  const fetched = await db.select({ entry: eventEntries, resident: { nickname, memberNumber } })
    .from(eventEntries)
    .innerJoin(residents, eq(residents.id, eventEntries.residentId))
    .where(and(eq(eventEntries.eventId, eventId), isNull(residents.deletedAt), sought, afterCursor))
    .orderBy(...order)
    .limit(PAGE_SIZE + 1)
  const { rows, next } = pageOf(fetched, PAGE_SIZE, ({ entry }) => [entry.registeredAt, entry.residentId])
  const entries = rows.map(({ entry, resident }) => ({
    ...resident,
    residentId: entry.residentId,
    status: entry.status,
    registeredAt: entry.registeredAt.toISOString(),
    attendedAt: entry.attendedAt?.toISOString() ?? null,
  }))
  return { entries, next }
}
