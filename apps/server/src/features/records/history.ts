import type { HistoryPage } from '@health-points/rules/api/records'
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

const mealKeySchema = z.tuple([daySchema, z.enum(MEAL_SLOTS)])
/** The last step day, reading and meal sent so far. */
const keySchema = z.tuple([daySchema.nullable(), vitalKeySchema.nullable(), mealKeySchema.nullable()])
type Key = z.infer<typeof keySchema>

async function stepsBefore(db: Db, residentId: string, before: Key[0]): Promise<HistoryPage['steps']> {
  const { date, steps, source, readAt, counted } = stepDays
  const fromEarlierPhone = sql<boolean>`${stepDays.phoneSerial} <> ${residents.phoneSerial}`
  const found = await db.select({ date, steps, source, readAt, counted, fromEarlierPhone })
    .from(stepDays)
    .innerJoin(residents, eq(residents.id, stepDays.residentId))
    .where(and(eq(stepDays.residentId, residentId), before ? lt(date, before) : undefined))
    .orderBy(desc(date))
    .limit(PAGE_SIZE)
  return found.map(day => ({ ...day, readAt: day.readAt.toISOString() }))
}

async function vitalsBefore(db: Db, residentId: string, before: Key[1]): Promise<HistoryPage['vitals']> {
  const isEarlier = before ? vitalsBeyond('<', before) : isNotNull(vitals.measuredAt)
  const found = await db.select()
    .from(vitals)
    .where(and(eq(vitals.residentId, residentId), isEarlier))
    .orderBy(desc(vitals.measuredAt), desc(vitals.id))
    .limit(PAGE_SIZE)
  return found.map(row => ({ ...readingOf(row), counted: row.countedOn !== null }))
}

async function mealsBefore(db: Db, residentId: string, before: Key[2]): Promise<HistoryPage['meals']> {
  const { id, date, slot, eaten, note, counted, createdAt, updatedAt } = meals
  const isEarlier = before ? sql`(${date}, ${slot}) < (${before[0]}, ${before[1]})` : undefined
  const found = await db.select({ id, date, slot, eaten, note, counted, createdAt, updatedAt })
    .from(meals)
    .where(and(eq(meals.residentId, residentId), isEarlier))
    .orderBy(desc(date), desc(slot))
    .limit(PAGE_SIZE)
  return found.map(meal => (
    { ...meal, createdAt: meal.createdAt.toISOString(), updatedAt: meal.updatedAt.toISOString() }
  ))
}

/** A kind that has run out keeps its key. */
function keyAfter(page: Omit<HistoryPage, 'next'>, [dayKey, readingKey, mealKey]: Key): Key {
  const day = page.steps.at(-1)
  const reading = page.vitals.at(-1)
  const meal = page.meals.at(-1)
  return [day ? day.date : dayKey, reading ? vitalKey(reading) : readingKey, meal ? [meal.date, meal.slot] : mealKey]
}

/** Newest first, so that a new phone's first screens are whole after one page. */
export async function historyPage(db: Db, residentId: string, cursor: string | undefined): Promise<HistoryPage> {
  const key = readCursor(keySchema, cursor) ?? [null, null, null]
  const lists = await Promise.all([
    stepsBefore(db, residentId, key[0]),
    vitalsBefore(db, residentId, key[1]),
    mealsBefore(db, residentId, key[2]),
  ])
  const page = { steps: lists[0], vitals: lists[1], meals: lists[2] }
  const mayHaveMore = lists.some(list => list.length === PAGE_SIZE)
  return { ...page, next: mayHaveMore ? writeCursor(keyAfter(page, key)) : null }
}
