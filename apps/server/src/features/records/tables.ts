import type { MealSlot } from '@health-points/rules/meals'
import type { StepSource } from '@health-points/rules/steps'
import type { VitalType } from '@health-points/rules/vitals'
import { sql } from 'drizzle-orm'
import {
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core'
import { instant } from '../../db/columns'
import { residents } from '../residents/tables'

export const stepDays = pgTable('step_days', {
  residentId: uuid().notNull().references(() => residents.id, { onDelete: 'cascade' }),
  date: date().notNull(),
  steps: integer().notNull(),
  readAt: instant().notNull(),
  syncedAt: instant().notNull(),
  /** Which of the resident's phones read the total. */
  phoneSerial: smallint().notNull().default(1),
  /** False when the total arrived outside the day's open period: it is graphed, but earns nothing and does not rank. */
  counted: boolean().notNull().default(true),
  source: text().$type<StepSource>().notNull(),
}, table => [
  primaryKey({ name: 'step_days_pkey', columns: [table.residentId, table.date] }),
  index('step_days_date').on(table.date),
])

/** A deleted reading keeps only its id and `updatedAt`, so that a resend cannot revive it. */
export const vitals = pgTable('vitals', {
  residentId: uuid().notNull().references(() => residents.id, { onDelete: 'cascade' }),
  id: uuid().notNull(),
  type: text().$type<VitalType>(),
  value1: doublePrecision(),
  value2: smallint(),
  value3: smallint(),
  measuredAt: instant(),
  createdAt: instant(),
  updatedAt: instant().notNull(),
  /** The day it was measured on, if it was entered in time to support that day's point. */
  countedOn: date(),
}, table => [
  primaryKey({ name: 'vitals_pkey', columns: [table.residentId, table.id] }),
  index('vitals_measured').on(table.residentId, table.measuredAt),
  index('vitals_weights').on(table.residentId, table.measuredAt).where(sql`${table.type} = 'weight'`),
])

export const meals = pgTable('meals', {
  residentId: uuid().notNull().references(() => residents.id, { onDelete: 'cascade' }),
  date: date().notNull(),
  slot: text().$type<MealSlot>().notNull(),
  id: uuid().notNull(),
  eaten: boolean().notNull(),
  note: text(),
  createdAt: instant().notNull(),
  /** The later of the two times below. */
  updatedAt: instant().notNull(),
  /** When the toggle and the note were last set, if ever. Each changes without the other. */
  eatenSetAt: instant(),
  noteSetAt: instant(),
  /** Whether it stood as eaten while its day was open. */
  counted: boolean().notNull().default(false),
}, table => [primaryKey({ name: 'meals_pkey', columns: [table.residentId, table.date, table.slot] })])
