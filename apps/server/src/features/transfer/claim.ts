import type { SignInReply } from '@health-points/rules/api/register'
import type { ClaimBody } from '@health-points/rules/api/transfer'
import type { Db } from '../../db/database'
import { problem } from '@health-points/rules/problems'
import { and, eq, gt, isNull } from 'drizzle-orm'
import { Refusal } from '../../http/refusal'
import { hashSecret } from '../../secrets'
import { describeResident } from '../residents/describe'
import { lockResident } from '../residents/locks'
import { residents } from '../residents/tables'
import { moveToNewPhone, repeatedToken } from '../residents/tokens'
import { transferCodes } from './tables'

// One wording for wrong, used and expired codes, so that a guess learns nothing.
const UNUSABLE_CODE = problem(
  'unusable_transfer_code',
  'このコードは使えません。入力をお確かめください。使用済みや期限切れのときは、前のスマートフォンで発行し直してください。',
  'This code does not work. Please check it. If it has been used or has expired, get a new one on your old phone.',
)

async function moveByCode(tx: Db, body: ClaimBody, nowMs: number): Promise<SignInReply | undefined> {
  const now = new Date(nowMs)
  const isOpen = and(eq(transferCodes.codeHash, hashSecret(body.code)), isNull(transferCodes.usedAt), gt(transferCodes.expiresAt, now))
  const [open] = await tx.select().from(transferCodes).where(isOpen)
  const resident = open && await lockResident(tx, open.residentId)
  if (!resident)
    return undefined
  // Asked again under the lock: another phone, a new code or a deletion may have come first.
  const [used] = await tx.update(transferCodes).set({ usedAt: now, claim: hashSecret(body.requestId) }).where(isOpen).returning()
  return used && { token: await moveToNewPhone(tx, resident, body), user: await describeResident(tx, resident.id) }
}

/**
 * After a lost reply the old phone is signed out and the new one has no token, so only a retry can save the account.
 * It is found by its request and not by its code, which the resident may by then have retyped wrongly.
 */
async function repeatEarlierMove(tx: Db, body: ClaimBody): Promise<SignInReply | undefined> {
  const [earlier] = await tx.select().from(transferCodes).innerJoin(residents, eq(residents.id, transferCodes.residentId)).where(and(eq(transferCodes.claim, hashSecret(body.requestId)), eq(residents.deviceId, body.device.id)))
  const token = earlier && repeatedToken(earlier.residents, body)
  return token ? { token, user: await describeResident(tx, earlier.residents.id) } : undefined
}

export function claimTransferCode(db: Db, body: ClaimBody, nowMs: number): Promise<SignInReply> {
  return db.transaction(async (tx) => {
    const reply = await moveByCode(tx, body, nowMs) ?? await repeatEarlierMove(tx, body)
    if (!reply)
      throw new Refusal(422, UNUSABLE_CODE, 'code')
    return reply
  })
}
