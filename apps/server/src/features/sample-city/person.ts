import type { Day } from '@health-points/rules/days'
import type { Entry } from '../ledger/ledger'
import type { redemptions } from '../redemptions/tables'
import type { residents } from '../residents/tables'
import type { Dice } from './dice'
import { randomUUID } from 'node:crypto'
import { instantAt } from '@health-points/rules/days'
import { LINK_CODE_LIFE_MS, REDEMPTION_UNIT } from '@health-points/rules/redemptions'
import { stepPoints } from '@health-points/rules/steps'
import { newLinkCode } from '../redemptions/redeem'

interface Walk {
  date: Day
  steps: number
}

/** A sample resident and what they have done, ready to be saved. */
export interface Person {
  resident: typeof residents.$inferInsert & { id: string }
  groupIds: string[]
  walks: Walk[]
  entries: Entry[]
  redemptions: typeof redemptions.$inferInsert[]
}

export function walksAround(usualSteps: number, days: Day[], roll: Dice): Walk[] {
  return days.map(date => ({ date, steps: roll(Math.round(usualSteps * 0.45), Math.round(usualSteps * 1.5)) }))
}

export function stepEntries(residentId: string, walks: Walk[]): Entry[] {
  return walks.map(({ date, steps }) => ({ residentId, reason: 'steps', day: date, amount: stepPoints(steps) }))
}

export function totalOf(entries: Entry[]): number {
  return entries.reduce((sum, entry) => sum + entry.amount, 0)
}

/** Sends the smallest amount to the local point app on the evening of `day`. */
export function addRedemption(person: Person, day: Day, status: 'issued' | 'claimed'): void {
  const [id, residentId, atMs] = [randomUUID(), person.resident.id, instantAt(day, '19:30')]
  const times = {
    createdAt: new Date(atMs),
    expiresAt: new Date(atMs + LINK_CODE_LIFE_MS),
    claimedAt: status === 'claimed' ? new Date(instantAt(day, '19:40')) : null,
  }
  person.redemptions.push({ id, residentId, points: REDEMPTION_UNIT, linkCode: newLinkCode(), status, ...times })
  person.entries.push({ residentId, reason: 'transfer', refId: id, day, amount: -REDEMPTION_UNIT })
}
