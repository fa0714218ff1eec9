import type { HistoryPage } from '@health-points/rules/api/records'
import type { Day } from '@health-points/rules/days'
import type { Meal } from '@health-points/rules/meals'
import type { VitalReading } from '@health-points/rules/vitals'
import type { Db } from '../../db/database'
import { daySchema } from '@health-points/rules/days'
import { MEAL_SLOTS } from '@health-points/rules/meals'
import { and, desc, eq, isNotNull, lt, sql } from 'drizzle-orm'
import { z } from 'zod'
import { readCursor, writeCursor } from '../../http/paging'
import { residents } from '../residents/tables'
import { meals, stepDays, vitals } from './tables'
import { readingOf, vitalKey, vitalKeySchema, vitalsBeyond } from './vitals'

/** Of each of the three kinds. */
const PAGE_SIZE = 500

/** The last step day, reading and meal sent so far. */
const keySchema = z.tuple([daySchema.nullable(), vitalKeySchema.nullable(), z.tuple([daySchema, z.enum(MEAL_SLOTS)]).nullable()])
type Key = z.infer<typeof keySchema>

async function stepsBefore(db: Db, residentId: string, before: Day | null): Promise<HistoryPage['steps']> {
  const isWanted = and(eq(stepDays.residentId, residentId), before ? lt(stepDays.date, before) : undefined)
  const { date, steps, source, readAt } = stepDays
  const found = await db.select({ date, steps, source, readAt, fromEarlierPhone: sql<boolean>`${stepDays.phoneSerial} <> ${residents.phoneSerial}` })
    .from(stepDays)
    .innerJoin(residents, eq(residents.id, stepDays.residentId))
    .where(isWanted)
    .orderBy(desc(date))
    .limit(PAGE_SIZE)
  return found.map(day => ({ ...day, readAt: day.readAt.toISOString() }))
}

async function vitalsBefore(db: Db, residentId: string, before: Key[1]): Promise<VitalReading[]> {
  const isWanted = and(eq(vitals.residentId, residentId), before ? vitalsBeyond('<', before) : isNotNull(vitals.measuredAt))
  const found = await db.select().from(vitals).where(isWanted).orderBy(desc(vitals.measuredAt), desc(vitals.id)).limit(PAGE_SIZE)
  return found.map(readingOf)
}

async function mealsBefore(db: Db, residentId: string, before: Key[2]): Promise<Meal[]> {
  const isWanted = and(eq(meals.residentId, residentId), before ? sql`(${meals.date}, ${meals.slot}) < (${before[0]}, ${before[1]})` : undefined)
  const found = await db.select().from(meals).where(isWanted).orderBy(desc(meals.date), desc(meals.slot)).limit(PAGE_SIZE)
  return found.map(({ id, date, slot, eaten, note, createdAt, updatedAt }) => ({ id, date, slot, eaten, note, createdAt: createdAt.toISOString(), updatedAt: updatedAt.toISOString() }))
}

/** Newest first, so that a new phone's first screens are whole after one page. */
export async function historyPage(db: Db, residentId: string, cursor: string | undefined): Promise<HistoryPage> {
  const key = readCursor(keySchema, cursor) ?? [null, null, null]
  const lists = await Promise.all([stepsBefore(db, residentId, key[0]), vitalsBefore(db, residentId, key[1]), mealsBefore(db, residentId, key[2])])
  const [day, reading, meal] = [lists[0].at(-1), lists[1].at(-1), lists[2].at(-1)]
  const nextKey: Key = [day ? day.date : key[0], reading ? vitalKey(reading) : key[1], meal ? [meal.date, meal.slot] : key[2]]
  return { steps: lists[0], vitals: lists[1], meals: lists[2], next: lists.some(list => list.length === PAGE_SIZE) ? writeCursor(nextKey) : null }
}
