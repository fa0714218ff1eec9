import type { SignOutReason } from '@health-points/rules/api/common'
import type { Db } from '../../db/database'
import type { ResidentRow } from './tables'
import { createHmac } from 'node:crypto'
import { eq } from 'drizzle-orm'
import { hashSecret, newToken } from '../../secrets'
import { residents, retiredTokens } from './tables'

/** The body of a register or claim call. */
interface SignInRequest {
  requestId: string
  device: { id: string }
}

/**
 * A retry must get the same token, or a delayed first try could cancel the one the phone holds.
 * So it is made from a random salt and the request's id, which is never stored: the database alone cannot give it.
 */
function tokenFor(salt: string, { requestId, device }: SignInRequest): string {
  return createHmac('sha256', salt).update(`${requestId} ${device.id}`).digest('base64url')
}

/** A new token, and the columns that make it the resident's. */
export function issueToken(request: SignInRequest): { token: string, columns: Pick<ResidentRow, 'deviceId' | 'tokenHash' | 'tokenSalt'> } {
  const tokenSalt = newToken()
  const token = tokenFor(tokenSalt, request)
  return { token, columns: { deviceId: request.device.id, tokenHash: hashSecret(token), tokenSalt } }
}

/** The token that this very request was given before, while that phone holds the account and has not yet used it. */
export function repeatedToken({ tokenSalt, tokenHash }: ResidentRow, request: SignInRequest): string | undefined {
  const token = tokenSalt && tokenFor(tokenSalt, request)
  return token && hashSecret(token) === tokenHash ? token : undefined
}

/** Signs the resident's phone out. `resident` comes from `lockResident` in the same transaction. */
export async function retireToken(tx: Db, resident: ResidentRow, reason: SignOutReason): Promise<void> {
  if (resident.tokenHash)
    await tx.insert(retiredTokens).values({ tokenHash: resident.tokenHash, reason })
  await tx.update(residents).set({ deviceId: null, tokenHash: null, tokenSalt: null }).where(eq(residents.id, resident.id))
}

/** Signs the old phone out and returns the new phone's token. `resident` comes from `lockResident` in the same transaction. */
export async function moveToNewPhone(tx: Db, resident: ResidentRow, request: SignInRequest): Promise<string> {
  await retireToken(tx, resident, 'moved_to_new_phone')
  const { token, columns } = issueToken(request)
  await tx.update(residents).set({ ...columns, phoneSerial: resident.phoneSerial + 1 }).where(eq(residents.id, resident.id))
  return token
}
