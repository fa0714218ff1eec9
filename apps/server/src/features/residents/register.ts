import type { RegisterBody, SignInReply } from '@health-points/rules/api/register'
import type { Context } from '../../context'
import { dayOf } from '@health-points/rules/days'
import { problem } from '@health-points/rules/problems'
import { IMPOSSIBLE_BIRTH_YEAR, isBornBy } from '@health-points/rules/profile'
import { eq } from 'drizzle-orm'
import { Refusal } from '../../http/refusal'
import { hashSecret } from '../../secrets'
import { describeResident } from './describe'
import { resolveJoinCodes } from './join-codes'
import { groupMembers, residents } from './tables'
import { issueToken, repeatedToken } from './tokens'

const ALREADY_REGISTERED = problem('request_used', 'この登録はすでに完了しています。', 'This registration has already been completed.')

export async function register(context: Context, address: string, body: RegisterBody): Promise<SignInReply> {
  const { nickname, birthYear, sex, termsVersion } = body
  const nowMs = context.now()
  if (!isBornBy(birthYear, nowMs))
    throw new Refusal(422, IMPOSSIBLE_BIRTH_YEAR, 'birthYear')
  const { companyId, groupIds } = await resolveJoinCodes(context, address, body)
  const registration = hashSecret(body.requestId)
  const { token, columns } = issueToken(body)
  const profile = { nickname, birthYear, sex, companyId, termsVersion }

  return context.db.transaction(async (tx) => {
    const [created] = await tx.insert(residents)
      .values({ ...columns, ...profile, registration, registeredOn: dayOf(nowMs), createdAt: new Date(nowMs) })
      .onConflictDoNothing({ target: residents.registration })
      .returning({ id: residents.id })
    if (created) {
      if (groupIds.length)
        await tx.insert(groupMembers).values(groupIds.map(groupId => ({ residentId: created.id, groupId })))
      return { token, user: await describeResident(tx, created.id) }
    }

    const [earlier] = await tx.select().from(residents).where(eq(residents.registration, registration))
    const sameToken = earlier && repeatedToken(earlier, body)
    if (!sameToken)
      throw new Refusal(422, ALREADY_REGISTERED, 'requestId')
    return { token: sameToken, user: await describeResident(tx, earlier.id) }
  })
}
