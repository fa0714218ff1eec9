import type { SignInReply } from '@health-points/rules/api/register'
import type { DeviceIds } from '@health-points/rules/device'
import type { Context } from '../../context'
import type { Db } from '../../db/database'
import type { ResidentRow } from '../residents/tables'
import type { Phone } from './phones'
import { createHmac } from 'node:crypto'
import { eq } from 'drizzle-orm'
import { hashSecret, newToken } from '../../secrets'
import { describeResident } from '../residents/describe'
import { residents } from '../residents/tables'
import { arriveOnPhone, leavePhone, lockPhone, retireToken } from './phones'

/** The column is a smallint, and only has to differ from the last. */
const MAX_PHONE_SERIAL = 32_767

interface SignInRequest {
  requestId: string
  device: DeviceIds
}

/**
 * A retry must get the same token, or a delayed first try could cancel the one the phone holds.
 * So it is made from a random salt and the request's id, which is never stored: the database alone cannot give it.
 */
function tokenFor(salt: string, { requestId, device }: SignInRequest): string {
  return createHmac('sha256', salt).update(`${requestId} ${device.id}`).digest('base64url')
}

/** What this very request was answered before, while the phone holds that account and has not yet used its token. */
async function earlierReply(tx: Db, phone: Phone, request: SignInRequest): Promise<SignInReply | undefined> {
  for (const { id, tokenSalt, tokenHash } of phone.accounts) {
    const token = tokenSalt && tokenFor(tokenSalt, request)
    if (token && hashSecret(token) === tokenHash)
      return { token, user: await describeResident(tx, id) }
  }
}

async function issueToken(tx: Db, resident: ResidentRow, request: SignInRequest, nowMs: number): Promise<string> {
  const tokenSalt = newToken()
  const token = tokenFor(tokenSalt, request)
  const signInRequest = hashSecret(request.requestId)
  const isFirst = signInRequest === resident.registration
  await tx.update(residents).set({
    tokenSalt,
    tokenHash: hashSecret(token),
    signInRequest,
    signedInAt: new Date(nowMs),
    phoneSerial: isFirst ? resident.phoneSerial : resident.phoneSerial % MAX_PHONE_SERIAL + 1,
  }).where(eq(residents.id, resident.id))
  return token
}

/**
 * What register, resume, claim and move share. `choose` gives the account, locked or just created, or refuses.
 * That account's earlier token ends, and if it was on another phone it leaves there.
 */
export function signIn(
  { db, now }: Context,
  request: SignInRequest,
  choose: (tx: Db, phone: Phone) => Promise<ResidentRow>,
): Promise<SignInReply> {
  return db.transaction(async (tx) => {
    const phone = await lockPhone(tx, request.device)
    const repeated = await earlierReply(tx, phone, request)
    if (repeated)
      return repeated

    const resident = await choose(tx, phone)
    if (resident.deviceId === phone.deviceId)
      await retireToken(tx, resident, 'signed_out')
    else
      await leavePhone(tx, resident, 'moved_to_new_phone', now())
    await arriveOnPhone(tx, resident.id, phone.deviceId)
    const token = await issueToken(tx, resident, request, now())
    return { token, user: await describeResident(tx, resident.id) }
  })
}
