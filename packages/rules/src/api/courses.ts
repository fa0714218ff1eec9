import { z } from 'zod'
import { fixSchema } from '../checkpoints'
import {
  captionSchema,
  checkStops,
  courseKindSchema,
  distanceSchema,
  MAX_STOPS,
  MIN_STOPS,
  stopNameSchema,
} from '../courses'
import { instantSchema } from '../days'
import { positionSchema } from '../geography'
import { itemPointsSchema, itemTitleSchema, paidOnPhoneSchema, saveStampSchema } from '../items'
import { photoSchema } from '../photos'
import { stepDaySchema } from '../steps'
import { idSchema } from '../text'
import { orUnknown } from './tolerant'

const stopIdSchema = z.int32().min(1)

export const stopBodySchema = positionSchema.extend({
  /** Null for a new stop. */
  id: stopIdSchema.nullable(),
  name: stopNameSchema,
  /** Along the way from the start. The last stop's is the course's length. */
  atM: distanceSchema,
  caption: captionSchema,
  photoKey: idSchema.nullable(),
})

export const courseBodySchema = saveStampSchema.extend({
  kind: courseKindSchema,
  name: itemTitleSchema,
  points: itemPointsSchema,
  /** A course that is not listed can no longer be started. Those who have started it may finish. */
  listed: z.boolean(),
  stops: z.array(stopBodySchema).min(MIN_STOPS).max(MAX_STOPS),
}).superRefine(checkStops)
export type CourseBody = z.infer<typeof courseBodySchema>

const stopSchema = z.object({
  id: z.number(),
  name: z.string(),
  lat: z.number(),
  lng: z.number(),
  atM: z.number(),
  caption: z.string(),
  photoKey: z.string().nullable(),
})
export type Stop = z.infer<typeof stopSchema>

const courseSchema = z.object({
  id: z.string(),
  kind: courseKindSchema,
  name: z.string(),
  lengthM: z.number(),
  points: z.number(),
  stops: z.array(stopSchema),
})

const progressStatusSchema = z.enum(['active', 'paused', 'finished'])
export type ProgressStatus = z.infer<typeof progressStatusSchema>

const progressSchema = z.object({
  /** A virtual route is `paused` while another is the active one. */
  status: orUnknown(progressStatusSchema),
  metersDone: z.number(),
  /** Stop ids. A virtual route has them once it is finished: those of the stops that it had then. */
  checkpointsHit: z.array(z.number()),
  finishedAt: instantSchema.nullable(),
  /** What finishing paid, which a later change to the course's points does not alter. */
  awarded: z.number(),
  paidOnPhone: paidOnPhoneSchema,
})
export type Progress = z.infer<typeof progressSchema>

const walkedCourseSchema = courseSchema.extend({ progress: progressSchema.nullable() })
export type WalkedCourse = z.infer<typeof walkedCourseSchema>

/** The reply of every resident's call about courses. */
export const walkedCoursesSchema = z.object({ courses: z.array(walkedCourseSchema) })
export type WalkedCourses = z.infer<typeof walkedCoursesSchema>

export const hitSchema = fixSchema.extend({ stopId: stopIdSchema })
export type Hit = z.infer<typeof hitSchema>

export const hitsBodySchema = z.object({ hits: z.array(hitSchema).min(1).max(MAX_STOPS) })

export const pickBodySchema = z.object({
  /** The phone's count, which may be ahead of what it has synced. */
  today: stepDaySchema.pick({ date: true, steps: true }).nullish(),
})
export type PickBody = z.infer<typeof pickBodySchema>

export const managedCourseSchema = courseSchema.extend({ listed: z.boolean(), version: z.number() })
export type ManagedCourse = z.infer<typeof managedCourseSchema>

export const managedCoursesSchema = z.object({ courses: z.array(managedCourseSchema) })

export const stopPhotoBodySchema = z.object({ photo: photoSchema })
export const stopPhotoReplySchema = z.object({ photoKey: z.string() })
