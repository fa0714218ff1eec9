import { z } from 'zod'
import { instantSchema } from '../days'
import { cancellationReasonSchema, capacitySchema, manualCodeSchema, placeSchema } from '../events'
import { itemPointsSchema, itemTitleSchema, paymentSchema, saveStampSchema } from '../items'
import { idSchema } from '../text'
import { nextCursorSchema } from './common'
import { orUnknown } from './tolerant'

export const eventBodySchema = saveStampSchema.extend({
  title: itemTitleSchema,
  startsAt: instantSchema,
  place: placeSchema,
  capacity: capacitySchema,
  points: itemPointsSchema,
})
export type EventBody = z.infer<typeof eventBodySchema>

export const cancellationBodySchema = z.object({ reason: cancellationReasonSchema })

const listedEventSchema = z.object({
  id: z.string(),
  title: z.string(),
  startsAt: instantSchema,
  place: z.string(),
  capacity: z.number(),
  seatsTaken: z.number(),
  points: z.number(),
  /** Present once the city has called the event off. The reason is empty if it gave none. */
  cancellation: z.object({ reason: z.string() }).optional(),
})

export const entryStatusSchema = z.enum(['registered', 'attended', 'cancelled'])
export type EntryStatus = z.infer<typeof entryStatusSchema>

/** An event as a resident sees it, which is without its secrets. */
export const cityEventSchema = listedEventSchema.extend({ entry: orUnknown(entryStatusSchema).nullable() })
export type CityEvent = z.infer<typeof cityEventSchema>

export const cityEventPageSchema = z.object({ events: z.array(cityEventSchema), next: nextCursorSchema })
export type CityEventPage = z.infer<typeof cityEventPageSchema>

export const checkInBodySchema = z.discriminatedUnion('by', [
  z.object({ by: z.literal('qr'), text: z.string().max(200) }),
  z.object({ by: z.literal('code'), code: manualCodeSchema }),
])
export type CheckInBody = z.infer<typeof checkInBodySchema>

export const checkInReplySchema = paymentSchema.extend({ event: cityEventSchema })
export type CheckInReply = z.infer<typeof checkInReplySchema>

/** An event as an officer sees it. */
export const managedEventSchema = listedEventSchema.extend({
  attended: z.number(),
  qrText: z.string(),
  manualCode: z.string(),
  version: z.number(),
})
export type ManagedEvent = z.infer<typeof managedEventSchema>

export const managedEventPageSchema = z.object({ events: z.array(managedEventSchema), next: nextCursorSchema })
export type ManagedEventPage = z.infer<typeof managedEventPageSchema>

export const attendancePageSchema = z.object({
  entries: z.array(z.object({
    residentId: z.string(),
    memberNumber: z.number(),
    nickname: z.string(),
    status: entryStatusSchema,
    registeredAt: instantSchema,
    attendedAt: instantSchema.nullable(),
  })),
  next: nextCursorSchema,
})
export type AttendancePage = z.infer<typeof attendancePageSchema>

export const attendanceBodySchema = z.object({ residentId: idSchema })
