import type { AttendancePage, EventBody, ManagedEvent, ManagedEventPage } from '@health-points/rules/api/events'
import type { Problem } from '@health-points/rules/problems'
import type { Context } from '../../context'
import type { Db } from '../../db/database'
import type { EventRow } from './tables'
import { isEventOver, MANUAL_CODE_LENGTH, qrTextOf } from '@health-points/rules/events'
import { problem } from '@health-points/rules/problems'
import { and, eq, isNull } from 'drizzle-orm'
import { pageOf } from '../../http/paging'
import { Refusal } from '../../http/refusal'
import { byTime } from '../../http/time-paging'
import { newCode, newToken } from '../../secrets'
import { residents } from '../residents/tables'
import { lockEvent } from './find'
import { eventEntries, events } from './tables'

const PAGE_SIZE = 50

const PAST_DAY = problem('past_date', '今日以降の日時を入力してください。', 'Enter today or a later day.')
const HAS_ATTENDANCE = problem('has_attendance', '受付を済ませた方がいるため、削除できません。', 'Someone has checked in, so this event cannot be deleted.')

function fewerThanTaken(seats: number): Problem {
  return problem('below_seats_taken', `すでに${seats}人が申し込んでいます。定員はそれ以上にしてください。`, `${seats} have already registered. The capacity cannot be lower than that.`)
}

export function describeManaged({ qrSecret, startsAt, ...event }: EventRow): ManagedEvent {
  return { ...event, startsAt: startsAt.toISOString(), qrText: qrTextOf(qrSecret) }
}

function refusePastDay(startsAt: Date, nowMs: number): void {
  if (isEventOver(startsAt.getTime(), nowMs))
    throw new Refusal(422, PAST_DAY, 'startsAt')
}

export async function createEvent({ db, now }: Context, body: EventBody): Promise<ManagedEvent> {
  const startsAt = new Date(body.startsAt)
  refusePastDay(startsAt, now())
  const [created] = await db.insert(events).values({ ...body, startsAt, qrSecret: newToken(), manualCode: newCode(MANUAL_CODE_LENGTH) }).returning()
  return describeManaged(created!)
}

/** The codes stay as they are, so a sheet that is already printed keeps working. */
export function editEvent({ db, now }: Context, id: string, body: EventBody): Promise<ManagedEvent> {
  const changes = { ...body, startsAt: new Date(body.startsAt) }
  return db.transaction(async (tx) => {
    const event = await lockEvent(tx, id)
    if (changes.startsAt.getTime() !== event.startsAt.getTime())
      refusePastDay(changes.startsAt, now())
    if (changes.capacity < event.seatsTaken)
      throw new Refusal(422, fewerThanTaken(event.seatsTaken), 'capacity')
    await tx.update(events).set(changes).where(eq(events.id, id))
    return describeManaged({ ...event, ...changes })
  })
}

export function deleteEvent(db: Db, id: string): Promise<void> {
  return db.transaction(async (tx) => {
    if ((await lockEvent(tx, id)).attended > 0)
      throw new Refusal(422, HAS_ATTENDANCE)
    await tx.delete(events).where(eq(events.id, id))
  })
}

export async function listManaged(db: Db, cursor?: string): Promise<ManagedEventPage> {
  const { order, afterCursor } = byTime([events.startsAt, events.id], 'desc', cursor)
  const fetched = await db.select().from(events).where(afterCursor).orderBy(...order).limit(PAGE_SIZE + 1)
  const { rows, next } = pageOf(fetched, PAGE_SIZE, row => [row.startsAt, row.id])
  return { events: rows.map(describeManaged), next }
}

export async function listAttendance(db: Db, eventId: string, cursor?: string): Promise<AttendancePage> {
  const { order, afterCursor } = byTime([eventEntries.registeredAt, eventEntries.residentId], 'asc', cursor)
  const fetched = await db.select({ entry: eventEntries, nickname: residents.nickname })
    .from(eventEntries)
    .innerJoin(residents, eq(residents.id, eventEntries.residentId))
    .where(and(eq(eventEntries.eventId, eventId), isNull(residents.deletedAt), afterCursor))
    .orderBy(...order)
    .limit(PAGE_SIZE + 1)
  const { rows, next } = pageOf(fetched, PAGE_SIZE, ({ entry }) => [entry.registeredAt, entry.residentId])
  const entries = rows.map(({ entry: { residentId, status, registeredAt, attendedAt }, nickname }) =>
    ({ residentId, nickname, status, registeredAt: registeredAt.toISOString(), attendedAt: attendedAt?.toISOString() ?? null }))
  return { entries, next }
}
