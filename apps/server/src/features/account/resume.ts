import type { ResumeBody, ResumePreview } from '@health-points/rules/api/account'
import type { SignInReply } from '@health-points/rules/api/register'
import type { DeviceIds } from '@health-points/rules/device'
import type { Context } from '../../context'
import type { SignedInResident } from '../residents/guard'
import { ON_ANOTHER_PHONE } from '@health-points/rules/api/account'
import { problem } from '@health-points/rules/problems'
import { eq } from 'drizzle-orm'
import { Refusal } from '../../http/refusal'
import { hashSecret } from '../../secrets'
import { lockCaller, lockResident } from '../residents/locks'
import { residents } from '../residents/tables'
import { findPhone, lockPhone } from './phones'
import { signIn } from './sign-in'

const NO_ACCOUNT = problem('no_account_on_phone', 'このスマートフォンのアカウントは見つかりません。', 'This phone has no account.')
const ALREADY_RESUMED = problem('request_used', 'この操作はすでに完了しています。', 'This request has already been completed.')

export async function previewResume({ db }: Context, device: DeviceIds): Promise<ResumePreview> {
  const { accounts: [account] } = await findPhone(db, device)
  return { account: account ? { nickname: account.nickname } : null }
}

/** Gives a reinstalled app the account that its phone holds. */
export function resume(context: Context, body: ResumeBody): Promise<SignInReply> {
  return signIn(context, body, async (tx, { deviceId, accounts: [account] }) => {
    const resident = account && await lockResident(tx, account.id)
    if (resident?.deviceId !== deviceId)
      throw new Refusal(422, NO_ACCOUNT)
    // A delayed copy of a request that was answered must not end the token that the phone now uses.
    if (resident.signInRequest === hashSecret(body.requestId))
      throw new Refusal(422, ALREADY_RESUMED, 'requestId')
    return resident
  })
}

/** Refuses unless this is the phone that holds the caller's account, under either id. The token stays. */
export function confirmPhone({ db, now }: Context, caller: SignedInResident, ids: DeviceIds): Promise<void> {
  return db.transaction(async (tx) => {
    const { deviceId } = await lockPhone(tx, ids)
    const resident = await lockCaller(tx, caller)
    if (resident.deviceId !== deviceId)
      throw new Refusal(422, ON_ANOTHER_PHONE)
    await tx.update(residents).set({ signedInAt: new Date(now()) }).where(eq(residents.id, resident.id))
  })
}
