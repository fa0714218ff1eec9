import type { CheckInBody, CheckInReply, CityEvent, EntryStatus } from '@health-points/rules/api/events'
import type { Payment } from '@health-points/rules/items'
import type { SQL } from 'drizzle-orm'
import type { Context } from '../../context'
import type { Db } from '../../db/database'
import type { Actor } from '../officer-log/log'
import type { SignedInResident } from '../residents/guard'
import type { EventRow } from './tables'
import { dayOf } from '@health-points/rules/days'
import { checkInObstacle, EVENT_OVER, isEventOver, NOT_THIS_EVENTS_QR, qrTextOf } from '@health-points/rules/events'
import { problem } from '@health-points/rules/problems'
import { and, eq, inArray, sql } from 'drizzle-orm'
import { Refusal } from '../../http/refusal'
import { isSameSecret } from '../../secrets'
import { limitGuesses } from '../guesses/limit-guesses'
import { nothingPaid, paidTo, payForItem } from '../items/paying'
import { logAct } from '../officer-log/log'
import { lockCaller, lockResident } from '../residents/locks'
import { refuseIfCancelled } from './manage'
import { describeEvent, findEvent, lockEvent } from './reading'
import { eventEntries, events } from './tables'

const MAX_WRONG_CODES = 10

const FULL = problem('event_full', '定員に達したため、申し込みは締め切られました。', 'This event is full, so registration has closed.')
const NOT_REGISTERED = problem(
  'not_registered',
  '受付の前に、このイベントに申し込んでください。',
  'Please register for this event before checking in.',
)
const HOLDS_NO_SEAT = problem(
  'not_registered',
  'この方は申し込んでいないか、申し込みを取り消しています。',
  'This resident has not registered, or has cancelled.',
)
const ALREADY_ATTENDED = problem(
  'already_attended',
  '受付が済んでいるため、取り消せません。',
  'You have checked in, so this cannot be cancelled.',
)
const WRONG_CODE = problem(
  'wrong_code',
  '受付コードが違います。会場の掲示をお確かめください。',
  'That is not this event\'s code. Please check the sheet at the venue.',
)

interface Seat {
  tx: Db
  residentId: string
  event: EventRow
  entry: EntryStatus | null
  /** Picks the resident's row of `eventEntries`. */
  ownEntry: SQL | undefined
}

/** The transaction holds the resident's lock. */
async function lockSeat(tx: Db, residentId: string, eventId: string): Promise<Seat> {
  const ownEntry = and(eq(eventEntries.residentId, residentId), eq(eventEntries.eventId, eventId))
  const event = await lockEvent(tx, eventId)
  const [entry] = await tx.select().from(eventEntries).where(ownEntry)
  return { tx, residentId, event, entry: entry?.status ?? null, ownEntry }
}

async function lockOwnSeat(tx: Db, caller: SignedInResident, eventId: string): Promise<Seat> {
  await lockCaller(tx, caller)
  return lockSeat(tx, caller.id, eventId)
}

async function recount({ tx, event }: Seat, counts: { seatsTaken: number } | { attended: number }): Promise<EventRow> {
  await tx.update(events).set(counts).where(eq(events.id, event.id))
  return { ...event, ...counts }
}

export function takeSeat({ db, now }: Context, caller: SignedInResident, eventId: string): Promise<CityEvent> {
  return db.transaction(async (tx) => {
    const seat = await lockOwnSeat(tx, caller, eventId)
    const { event, entry } = seat
    refuseIfCancelled(event)
    if (entry === 'registered' || entry === 'attended')
      return describeEvent(event, entry)
    if (isEventOver(event.startsAt.getTime(), now()))
      throw new Refusal(422, EVENT_OVER)
    if (event.seatsTaken >= event.capacity)
      throw new Refusal(422, FULL)
    const registration = { status: 'registered', registeredAt: new Date(now()) } as const
    await tx.insert(eventEntries)
      .values({ residentId: caller.id, eventId, ...registration })
      .onConflictDoUpdate({ target: [eventEntries.residentId, eventEntries.eventId], set: registration })
    return describeEvent(await recount(seat, { seatsTaken: event.seatsTaken + 1 }), 'registered')
  })
}

export function giveUpSeat({ db }: Context, caller: SignedInResident, eventId: string): Promise<CityEvent> {
  return db.transaction(async (tx) => {
    const seat = await lockOwnSeat(tx, caller, eventId)
    const { event, entry, ownEntry } = seat
    if (entry === 'attended')
      throw new Refusal(422, ALREADY_ATTENDED)
    if (entry !== 'registered')
      return describeEvent(event, entry)
    await tx.update(eventEntries).set({ status: 'cancelled' }).where(ownEntry)
    return describeEvent(await recount(seat, { seatsTaken: event.seatsTaken - 1 }), 'cancelled')
  })
}

function attendedBefore({ tx, residentId, event }: Seat): Promise<Payment> {
  return nothingPaid(tx, { residentId, reason: 'event', refId: event.id })
}

async function attend(seat: Seat, nowMs: number): Promise<Payment> {
  const { tx, residentId, event, ownEntry } = seat
  await tx.update(eventEntries).set({ status: 'attended', attendedAt: new Date(nowMs) }).where(ownEntry)
  await recount(seat, { attended: event.attended + 1 })
  const { id: refId, points: amount, title } = event
  return payForItem(tx, { residentId, reason: 'event', refId, day: dayOf(nowMs), amount, title })
}

function verifyProof(event: EventRow, proof: CheckInBody): void {
  if (proof.by === 'qr' && !isSameSecret(proof.text, qrTextOf(event.qrSecret)))
    throw new Refusal(422, NOT_THIS_EVENTS_QR, 'text')
  if (proof.by === 'code' && !isSameSecret(proof.code, event.manualCode))
    throw new Refusal(422, WRONG_CODE, 'code')
}

export async function checkIn(
  context: Context,
  caller: SignedInResident,
  eventId: string,
  proof: CheckInBody,
): Promise<CheckInReply> {
  const { db, now } = context
  // The secrets never change, so they are compared before any lock is taken.
  const secrets = await findEvent(db, eventId)
  const limit = { kind: 'check-in', who: caller.id, max: MAX_WRONG_CODES }
  await limitGuesses(context, limit, async () => verifyProof(secrets, proof))

  return db.transaction(async (tx) => {
    const seat = await lockOwnSeat(tx, caller, eventId)
    const { event, entry } = seat
    if (entry === 'attended')
      return { event: describeEvent(event, entry), ...await attendedBefore(seat) }
    refuseIfCancelled(event)
    const obstacle = checkInObstacle(event.startsAt.getTime(), now())
    if (obstacle || entry !== 'registered')
      throw new Refusal(422, obstacle ?? NOT_REGISTERED)
    return { event: describeEvent(event, 'attended'), ...await attend(seat, now()) }
  })
}

/** For an attendee who could not check in. It has no deadline, so a paper list can be entered back at the office. */
export function markAttended(db: Db, actor: Actor, eventId: string, residentId: string): Promise<Payment> {
  return db.transaction(async (tx) => {
    const resident = await lockResident(tx, residentId)
    const seat = await lockSeat(tx, residentId, eventId)
    const { event, entry } = seat
    if (entry === 'attended')
      return attendedBefore(seat)
    refuseIfCancelled(event)
    const obstacle = checkInObstacle(event.startsAt.getTime(), actor.nowMs)
    if (obstacle && obstacle !== EVENT_OVER)
      throw new Refusal(422, obstacle)
    if (!resident || entry !== 'registered')
      throw new Refusal(422, HOLDS_NO_SEAT)
    const payment = await attend(seat, actor.nowMs)
    await logAct(tx, actor, { kind: 'attendance-marked', title: event.title, ...paidTo(resident, payment.awarded) })
    return payment
  })
}

/** For a deleted account. An event that it attended keeps its counts. */
export async function freeSeats(tx: Db, residentId: string): Promise<void> {
  const held = and(eq(eventEntries.residentId, residentId), eq(eventEntries.status, 'registered'))
  const heldEvents = inArray(events.id, tx.select({ id: eventEntries.eventId }).from(eventEntries).where(held))
  // In a fixed order, so that two accounts closing at once cannot deadlock.
  await tx.select({ id: events.id }).from(events).where(heldEvents).orderBy(events.id).for('update')
  await tx.update(events).set({ seatsTaken: sql`${events.seatsTaken} - 1` }).where(heldEvents)
  await tx.delete(eventEntries).where(held)
}
