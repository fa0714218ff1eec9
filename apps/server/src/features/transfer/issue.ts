import type { IssuedTransfer } from '@health-points/rules/api/transfer'
import type { Db } from '../../db/database'
import { TRANSFER_CODE_LENGTH, TRANSFER_CODE_LIFE_MS } from '@health-points/rules/api/transfer'
import { eq } from 'drizzle-orm'
import { hashSecret, newCode } from '../../secrets'
import { transferCodes } from './tables'

export async function cancelTransferCode(tx: Db, residentId: string): Promise<void> {
  await tx.delete(transferCodes).where(eq(transferCodes.residentId, residentId))
}

/** Cancels any earlier code. The transaction must hold the resident's lock. */
export async function issueTransferCode(tx: Db, residentId: string, nowMs: number): Promise<IssuedTransfer> {
  const code = newCode(TRANSFER_CODE_LENGTH)
  const expiresAt = new Date(nowMs + TRANSFER_CODE_LIFE_MS)
  await cancelTransferCode(tx, residentId)
  await tx.insert(transferCodes).values({ residentId, codeHash: hashSecret(code), expiresAt })
  return { code, expiresAt: expiresAt.toISOString() }
}
