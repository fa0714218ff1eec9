import type { RedeemBody } from '@health-points/rules/api/redemptions'
import type { Db } from '../../db/database'
import type { SignedInResident } from '../residents/guard'
import type { RedemptionRow } from './tables'
import { CODE_ALPHABET } from '@health-points/rules/codes'
import { dayOf } from '@health-points/rules/days'
import { problem } from '@health-points/rules/problems'
import { LINK_CODE_LENGTH, LINK_CODE_LIFE_MS, OVER_BALANCE, SUSPENDED } from '@health-points/rules/redemptions'
import { and, eq } from 'drizzle-orm'
import { Refusal } from '../../http/refusal'
import { newCode } from '../../secrets'
import { addEntries } from '../ledger/ledger'
import { lockCaller } from '../residents/locks'
import { reserveUnderCeiling } from './ceiling'
import { expireCodesOf } from './expire'
import { redemptions } from './tables'

const OTHER_AMOUNT = problem(
  'request_used',
  'この申し込みは、別のポイント数ですでに受け付けています。',
  'This request was already made for another amount.',
)
const LETTERS = CODE_ALPHABET.replace(/\d/g, '')

/** It starts with a letter, so that a spreadsheet never reads it as a number. */
export function newLinkCode(): string {
  return newCode(1, LETTERS) + newCode(LINK_CODE_LENGTH - 1)
}

async function issueCode(tx: Db, residentId: string, body: RedeemBody, nowMs: number): Promise<RedemptionRow> {
  const life = { createdAt: new Date(nowMs), expiresAt: new Date(nowMs + LINK_CODE_LIFE_MS) }
  const [code] = await tx.insert(redemptions)
    .values({ residentId, linkCode: newLinkCode(), ...body, ...life })
    .returning()
  await addEntries(tx, [{ residentId, reason: 'transfer', refId: code!.id, day: dayOf(nowMs), amount: -body.points }])
  return code!
}

/** Checks the balance and debits it under the resident's lock. A repeated request gets its first code. */
export function redeem(db: Db, caller: SignedInResident, body: RedeemBody, nowMs: number): Promise<RedemptionRow> {
  return db.transaction(async (tx) => {
    const resident = await lockCaller(tx, caller)
    const [earlier] = await tx.select()
      .from(redemptions)
      .where(and(eq(redemptions.residentId, resident.id), eq(redemptions.requestId, body.requestId)))
    if (earlier && earlier.points !== body.points)
      throw new Refusal(422, OTHER_AMOUNT, 'requestId')
    if (earlier)
      return earlier

    if (resident.suspended)
      throw new Refusal(403, SUSPENDED)
    if (body.points > resident.balance + await expireCodesOf(tx, resident, nowMs))
      throw new Refusal(422, OVER_BALANCE, 'points')
    await reserveUnderCeiling(tx, body.points, nowMs)
    return issueCode(tx, resident.id, body, nowMs)
  })
}
