import type { RedeemBody } from '@health-points/rules/api/redemptions'
import type { Db } from '../../db/database'
import type { SignedInResident } from '../residents/guard'
import type { RedemptionRow } from './tables'
import { CODE_ALPHABET } from '@health-points/rules/codes'
import { dayOf } from '@health-points/rules/days'
import { problem } from '@health-points/rules/problems'
import { LINK_CODE_LENGTH, LINK_CODE_LIFE_MS, OVER_BALANCE } from '@health-points/rules/redemptions'
import { and, eq } from 'drizzle-orm'
import { Refusal } from '../../http/refusal'
import { newCode } from '../../secrets'
import { addEntries } from '../ledger/ledger'
import { lockCaller } from '../residents/locks'
import { expireCodesOf } from './expire'
import { redemptions } from './tables'

const OTHER_AMOUNT = problem('request_used', 'この申し込みは、別のポイント数ですでに受け付けています。', 'This request was already made for another amount.')
const LETTERS = CODE_ALPHABET.replace(/\d/g, '')

/** It starts with a letter, so that a spreadsheet never reads it as a number. */
export function newLinkCode(): string {
  return newCode(1, LETTERS) + newCode(LINK_CODE_LENGTH - 1)
}

/** Checks the balance and debits it under the resident's lock. A repeated request gets its first code. */
export function redeem(db: Db, { id: residentId, tokenHash }: SignedInResident, { requestId, points }: RedeemBody, nowMs: number): Promise<RedemptionRow> {
  return db.transaction(async (tx) => {
    const resident = await lockCaller(tx, { id: residentId, tokenHash })
    const [earlier] = await tx.select().from(redemptions).where(and(eq(redemptions.residentId, residentId), eq(redemptions.requestId, requestId)))
    if (earlier && earlier.points !== points)
      throw new Refusal(422, OTHER_AMOUNT, 'requestId')
    if (earlier)
      return earlier

    if (points > resident.balance + await expireCodesOf(tx, resident, nowMs))
      throw new Refusal(422, OVER_BALANCE, 'points')
    const [issued] = await tx.insert(redemptions)
      .values({ residentId, requestId, points, linkCode: newLinkCode(), createdAt: new Date(nowMs), expiresAt: new Date(nowMs + LINK_CODE_LIFE_MS) })
      .returning()
    await addEntries(tx, [{ residentId, reason: 'transfer', refId: issued!.id, day: dayOf(nowMs), amount: -points }])
    return issued!
  })
}
