import type { SignInReply } from '@health-points/rules/api/register'
import type { ClaimBody, MoveBody } from '@health-points/rules/api/transfer'
import type { Context } from '../../context'
import { problem } from '@health-points/rules/problems'
import { eq } from 'drizzle-orm'
import { Refusal } from '../../http/refusal'
import { hashSecret } from '../../secrets'
import { closeAccount } from '../account/deletion'
import { requireVacant } from '../account/phones'
import { signIn } from '../account/sign-in'
import { lockResident, lockResidents } from '../residents/locks'
import { residents } from '../residents/tables'
import { cancelTransferCode, ownerOfCode, spendCode } from './codes'

// One wording for wrong, used and expired codes, so that a guess learns nothing.
const UNUSABLE_CODE = problem(
  'unusable_transfer_code',
  'このコードは使えません。入力をお確かめください。使用済みや期限切れのときは、前のスマートフォンで発行し直してください。',
  'This code does not work. Please check it. If it has been used or has expired, get a new one on your old phone.',
)
const OWN_CODE = problem(
  'own_transfer_code',
  'これは、いまお使いのアカウントのコードです。前のアカウントのコードを入力してください。',
  'This code belongs to the account that you are using now. Enter the code of your earlier account.',
)
const STALE_COPY = problem(
  'unusable_token',
  'コピーされたデータが古いため、引き継げません。引き継ぎコードか控えコードを入力してください。',
  'The copied data is out of date, so it cannot move the account. Please enter a transfer code or your spare code.',
)

export function moveByCode(context: Context, body: ClaimBody): Promise<SignInReply> {
  const { code, replaces } = body
  return signIn(context, body, async (tx, phone) => {
    requireVacant(phone, account => account.id === replaces)
    const ownerId = await ownerOfCode(tx, code, context.now())
    if (!ownerId)
      throw new Refusal(422, UNUSABLE_CODE, 'code')
    if (ownerId === replaces)
      throw new Refusal(422, OWN_CODE, 'code')

    const locked = await lockResidents(tx, [ownerId, ...phone.accounts.map(account => account.id)])
    const owner = locked.find(resident => resident.id === ownerId)
    // Asked again under the lock: another phone, a new code or a deletion may have come first.
    if (!owner || !await ownerOfCode(tx, code, context.now()))
      throw new Refusal(422, UNUSABLE_CODE, 'code')
    await spendCode(tx, code, context.now())
    // After a spare code, whoever has the lost phone must not take the account back with a code issued there.
    await cancelTransferCode(tx, ownerId)

    const mistaken = locked.find(resident => resident.id === replaces && resident.deviceId === phone.deviceId)
    if (mistaken)
      await closeAccount(tx, context, mistaken)
    return owner
  })
}

/** For an app whose data was copied from another phone. Two phones never share a token, so it buys one move. */
export function moveByToken(context: Context, body: MoveBody): Promise<SignInReply> {
  const tokenHash = hashSecret(body.token)
  return signIn(context, body, async (tx, phone) => {
    requireVacant(phone, account => account.tokenHash === tokenHash)
    const [holder] = await tx.select({ id: residents.id }).from(residents).where(eq(residents.tokenHash, tokenHash))
    const resident = holder && await lockResident(tx, holder.id)
    if (resident?.tokenHash !== tokenHash)
      throw new Refusal(422, STALE_COPY, 'token')
    await cancelTransferCode(tx, resident.id)
    return resident
  })
}
