import type { ProgressStatus, Stop } from '@health-points/rules/api/courses'
import type { Checkpoint } from '@health-points/rules/checkpoints'
import type { CourseKind } from '@health-points/rules/courses'
import type { Leg } from '@health-points/rules/virtual-walk'
import { boolean, doublePrecision, integer, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core'
import { instant } from '../../db/columns'
import { itemColumns } from '../items/columns'
import { photos } from '../photos/tables'
import { residents } from '../residents/tables'

/** Where a checkpoint stood before an officer moved it. */
export interface FormerPlace extends Checkpoint {
  movedAtMs: number
}

export const courses = pgTable('courses', {
  ...itemColumns,
  kind: text().$type<CourseKind>().notNull(),
  name: text().notNull(),
  lengthM: integer().notNull(),
  points: integer().notNull(),
  listed: boolean().notNull(),
  stops: jsonb().$type<Stop[]>().notNull(),
  /** The highest stop id given out so far. A deleted stop's id is not used again. */
  lastStopId: integer().notNull(),
  formerPlaces: jsonb().$type<FormerPlace[]>().notNull(),
  createdAt: instant().notNull(),
})
export type CourseRow = typeof courses.$inferSelect

/** Holds no position, and no distance either: that is derived from the legs and the day totals. */
export const courseProgress = pgTable('course_progress', {
  residentId: uuid().notNull().references(() => residents.id, { onDelete: 'cascade' }),
  courseId: uuid().notNull().references(() => courses.id),
  status: text().$type<ProgressStatus>().notNull(),
  checkpointsHit: integer().array().notNull().default([]),
  /** Oldest first. */
  legs: jsonb().$type<Leg[]>().notNull().default([]),
  /** The steps of days that are final, and have been cut from the legs. */
  stepsBanked: integer().notNull().default(0),
  /** The approved height when the route was first picked, which fixes its stride. */
  heightCm: doublePrecision(),
  finishedAt: instant(),
  awarded: integer().notNull().default(0),
  paidOnPhone: boolean().notNull().default(false),
}, table => [primaryKey({ name: 'course_progress_pkey', columns: [table.residentId, table.courseId] })])
export type ProgressRow = typeof courseProgress.$inferSelect

/** The photos that every resident may see. A checkup's photo is never among them. */
export const coursePhotos = pgTable('course_photos', {
  key: uuid().primaryKey().references(() => photos.key, { onDelete: 'cascade' }),
  /** When it was uploaded, or last saved as part of a course. */
  touchedAt: instant().notNull(),
})
