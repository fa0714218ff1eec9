import type { IssuedTransfer, SpareCode } from '@health-points/rules/api/transfer'
import type { Db } from '../../db/database'
import { TRANSFER_CODE_LENGTH, TRANSFER_CODE_LIFE_MS } from '@health-points/rules/api/transfer'
import { and, eq, gt, isNull } from 'drizzle-orm'
import { hashSecret, newCode } from '../../secrets'
import { spareCodes, transferCodes } from './tables'

// Whatever changes a code runs in a transaction that holds the resident's lock.

export async function cancelTransferCode(tx: Db, residentId: string): Promise<void> {
  await tx.delete(transferCodes).where(and(eq(transferCodes.residentId, residentId), isNull(transferCodes.usedAt)))
}

export async function cancelSpareCode(tx: Db, residentId: string): Promise<void> {
  await tx.delete(spareCodes).where(eq(spareCodes.residentId, residentId))
}

export async function issueTransferCode(tx: Db, residentId: string, nowMs: number): Promise<IssuedTransfer> {
  const code = newCode(TRANSFER_CODE_LENGTH)
  const expiresAt = new Date(nowMs + TRANSFER_CODE_LIFE_MS)
  const row = { residentId, codeHash: hashSecret(code), expiresAt, usedAt: null }
  await tx.insert(transferCodes).values(row).onConflictDoUpdate({ target: transferCodes.residentId, set: row })
  return { code, expiresAt: expiresAt.toISOString() }
}

export async function issueSpareCode(tx: Db, residentId: string, nowMs: number): Promise<SpareCode> {
  const code = newCode(TRANSFER_CODE_LENGTH)
  const row = { residentId, codeHash: hashSecret(code), issuedAt: new Date(nowMs) }
  await tx.insert(spareCodes).values(row).onConflictDoUpdate({ target: spareCodes.residentId, set: row })
  return { code }
}

/** The resident whose transfer code or spare code this is, while it works. */
export async function ownerOfCode(db: Db, code: string, nowMs: number): Promise<string | undefined> {
  const codeHash = hashSecret(code)
  const isOpen = and(isNull(transferCodes.usedAt), gt(transferCodes.expiresAt, new Date(nowMs)))
  const [owner] = await db.select({ id: transferCodes.residentId })
    .from(transferCodes)
    .where(and(eq(transferCodes.codeHash, codeHash), isOpen))
    .unionAll(db.select({ id: spareCodes.residentId }).from(spareCodes).where(eq(spareCodes.codeHash, codeHash)))
  return owner?.id
}

export async function spendCode(tx: Db, code: string, nowMs: number): Promise<void> {
  const codeHash = hashSecret(code)
  await tx.update(transferCodes).set({ usedAt: new Date(nowMs) }).where(eq(transferCodes.codeHash, codeHash))
  await tx.delete(spareCodes).where(eq(spareCodes.codeHash, codeHash))
}
