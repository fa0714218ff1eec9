import { z } from 'zod'
import { instantSchema } from '../days'
import { capacitySchema, manualCodeSchema, placeSchema } from '../events'
import { itemPointsSchema, itemTitleSchema } from '../items'
import { nextCursorSchema } from './common'

export const eventBodySchema = z.object({
  title: itemTitleSchema,
  startsAt: instantSchema,
  place: placeSchema,
  capacity: capacitySchema,
  points: itemPointsSchema,
})
export type EventBody = z.infer<typeof eventBodySchema>

const listedEventSchema = z.object({
  id: z.string(),
  title: z.string(),
  startsAt: instantSchema,
  place: z.string(),
  capacity: z.number(),
  seatsTaken: z.number(),
  points: z.number(),
})

export const entryStatusSchema = z.enum(['registered', 'attended', 'cancelled'])
export type EntryStatus = z.infer<typeof entryStatusSchema>

/** An event as a resident sees it, which is without its secrets. */
export const cityEventSchema = listedEventSchema.extend({ entry: entryStatusSchema.nullable() })
export type CityEvent = z.infer<typeof cityEventSchema>

export const cityEventPageSchema = z.object({ events: z.array(cityEventSchema), next: nextCursorSchema })
export type CityEventPage = z.infer<typeof cityEventPageSchema>

export const checkInBodySchema = z.discriminatedUnion('by', [
  z.object({ by: z.literal('qr'), text: z.string().max(200) }),
  z.object({ by: z.literal('code'), code: manualCodeSchema }),
])
export type CheckInBody = z.infer<typeof checkInBodySchema>

export const checkInReplySchema = z.object({
  event: cityEventSchema,
  /** What this call paid: 0 for a second check-in. */
  awarded: z.number(),
})
export type CheckInReply = z.infer<typeof checkInReplySchema>

/** An event as an officer sees it. */
export const managedEventSchema = listedEventSchema.extend({ attended: z.number(), qrText: z.string(), manualCode: z.string() })
export type ManagedEvent = z.infer<typeof managedEventSchema>

export const managedEventPageSchema = z.object({ events: z.array(managedEventSchema), next: nextCursorSchema })
export type ManagedEventPage = z.infer<typeof managedEventPageSchema>

export const attendancePageSchema = z.object({
  entries: z.array(z.object({
    residentId: z.string(),
    nickname: z.string(),
    status: entryStatusSchema,
    registeredAt: instantSchema,
    attendedAt: instantSchema.nullable(),
  })),
  next: nextCursorSchema,
})
export type AttendancePage = z.infer<typeof attendancePageSchema>
