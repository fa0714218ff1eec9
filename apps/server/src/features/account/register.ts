import type { RegisterBody, SignInReply } from '@health-points/rules/api/register'
import type { Context } from '../../context'
import { dayOf } from '@health-points/rules/days'
import { problem } from '@health-points/rules/problems'
import { IMPOSSIBLE_BIRTH_YEAR, isBornBy } from '@health-points/rules/profile'
import { Refusal } from '../../http/refusal'
import { hashSecret } from '../../secrets'
import { groupMembers, residents } from '../residents/tables'
import { resolveJoinCodes } from './join-codes'
import { requireVacant } from './phones'
import { signIn } from './sign-in'

const ALREADY_REGISTERED = problem('request_used', 'この登録はすでに完了しています。', 'This registration has already been completed.')

export async function register(context: Context, address: string, body: RegisterBody): Promise<SignInReply> {
  const { nickname, birthYear, sex, termsVersion } = body
  const nowMs = context.now()
  if (!isBornBy(birthYear, nowMs))
    throw new Refusal(422, IMPOSSIBLE_BIRTH_YEAR, 'birthYear')
  const { companyId, groupIds } = await resolveJoinCodes(context, address, body)
  const profile = { nickname, birthYear, sex, companyId, termsVersion }
  const registration = hashSecret(body.requestId)

  return signIn(context, body, async (tx, phone) => {
    requireVacant(phone, account => account.registration === registration)
    const [created] = await tx.insert(residents)
      .values({ ...profile, registration, registeredOn: dayOf(nowMs), createdAt: new Date(nowMs) })
      .onConflictDoNothing({ target: residents.registration })
      .returning()
    if (!created)
      throw new Refusal(422, ALREADY_REGISTERED, 'requestId')
    if (groupIds.length)
      await tx.insert(groupMembers).values(groupIds.map(groupId => ({ residentId: created.id, groupId })))
    return created
  })
}
