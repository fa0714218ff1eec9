import type { PointsReply } from '@health-points/rules/api/points'
import type { TestPhone } from './phone'
import { randomUUID } from 'node:crypto'
import { MEAL_SLOTS } from '@health-points/rules/meals'
import { sql } from 'drizzle-orm'

/** The pedometer's total for the day `offset` days from today, read now. */
export function stepTotal(phone: TestPhone, offset: number, steps: number) {
  return { date: phone.city.day(offset), steps, source: 'sensor', readAt: phone.stamp() }
}

/** A weight taken at 07:00, `offset` days from today, and entered now. */
export function weighing(phone: TestPhone, offset: number, fields: object = {}) {
  const measuredAt = `${phone.city.day(offset)}T07:00:00+09:00`
  return { id: randomUUID(), type: 'weight', value1: 58, measuredAt, updatedAt: phone.stamp(), ...fields }
}

export function threeMeals(phone: TestPhone, offset: number, fields: object = {}) {
  const date = phone.city.day(offset)
  return MEAL_SLOTS.map(slot => ({ id: randomUUID(), date, slot, eaten: true, updatedAt: phone.stamp(), ...fields }))
}

/** The first page of the history, as `day reason amount`. Reading it settles nothing. */
export async function ledgerLines(phone: TestPhone): Promise<string[]> {
  const { history }: PointsReply = await phone.ok('GET', '/points')
  return history.map(row => `${row.day} ${row.reason} ${row.amount}`)
}

/** Selects the residents whose balance is not the sum of their ledger rows. */
export const UNBALANCED = sql`
  select id from residents r where balance <> (select coalesce(sum(amount), 0) from ledger where resident_id = r.id)`
