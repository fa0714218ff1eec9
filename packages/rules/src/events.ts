import type { Problem } from './problems'
import { z } from 'zod'
import { codeSchema } from './codes'
import { dayOf, endOfDay, HOUR_MS } from './days'
import { problem, refusing } from './problems'
import { textSchema } from './text'
import { typedWholeNumber } from './typed-input'

export const MANUAL_CODE_LENGTH = 8
const MAX_CAPACITY = 100_000
const QR_PREFIX = 'health-points-event:'

const CAPACITY_OUT_OF_RANGE = problem(
  'out_of_range',
  '定員は1〜100,000の整数で入力してください。',
  'Capacity must be a whole number from 1 to 100,000.',
)
const CHECK_IN_NOT_OPEN = problem('check_in_not_open', '受付は、開始の1時間前からです。', 'Check-in opens 1 hour before the start.')
export const EVENT_OVER = problem('event_over', 'このイベントは終了しました。', 'This event is over.')
export const NOT_THIS_EVENTS_QR = problem(
  'wrong_qr',
  'このイベントの受付用QRコードではありません。',
  'That is not this event\'s check-in QR code.',
)

export const placeSchema = textSchema({ max: 100 })
export const capacitySchema = z.number()
  .refine(seats => Number.isInteger(seats) && seats >= 1 && seats <= MAX_CAPACITY, refusing(CAPACITY_OUT_OF_RANGE))
export const typedCapacity = typedWholeNumber(['人', '名', 'people']).pipe(capacitySchema)
export const cancellationReasonSchema = textSchema({ max: 100, multiline: true })
export const manualCodeSchema = codeSchema(MANUAL_CODE_LENGTH)

export function checkInOpensAt(startsAtMs: number): number {
  return startsAtMs - HOUR_MS
}

/** An event is listed, and takes registrations and check-ins, until its JST day ends. */
export function isEventOver(startsAtMs: number, nowMs: number): boolean {
  return nowMs >= endOfDay(dayOf(startsAtMs))
}

/** Why nobody can check in now, or null while check-in is open. */
export function checkInObstacle(startsAtMs: number, nowMs: number): Problem | null {
  if (nowMs < checkInOpensAt(startsAtMs))
    return CHECK_IN_NOT_OPEN
  return isEventOver(startsAtMs, nowMs) ? EVENT_OVER : null
}

/** The text in a venue's QR code. */
export function qrTextOf(qrSecret: string): string {
  return QR_PREFIX + qrSecret
}

/** Lets the phone pass over the other QR codes on a poster without spending one of the resident's tries. */
export function isEventQr(text: string): boolean {
  return text.startsWith(QR_PREFIX)
}
