import type { ProfileChange } from '@health-points/rules/api/account'
import type { Resident } from '@health-points/rules/api/register'
import type { Context } from '../../context'
import type { Db } from '../../db/database'
import type { SignedInResident } from '../residents/guard'
import { problem } from '@health-points/rules/problems'
import { IMPOSSIBLE_BIRTH_YEAR, isBornBy, MAX_GROUPS } from '@health-points/rules/profile'
import { and, eq, inArray } from 'drizzle-orm'
import { Refusal } from '../../http/refusal'
import { describeResident } from '../residents/describe'
import { lockCaller } from '../residents/locks'
import { groupMembers, residents } from '../residents/tables'
import { resolveJoinCodes } from './join-codes'

const TOO_MANY_GROUPS = problem(
  'too_many_groups',
  `参加できるグループは${MAX_GROUPS}つまでです。`,
  `You can be in at most ${MAX_GROUPS} groups.`,
)

async function changeGroups(tx: Db, residentId: string, left: string[], joined: string[]): Promise<void> {
  const own = eq(groupMembers.residentId, residentId)
  await tx.delete(groupMembers).where(and(own, inArray(groupMembers.groupId, left)))
  if (joined.length)
    await tx.insert(groupMembers).values(joined.map(groupId => ({ residentId, groupId }))).onConflictDoNothing()
  if (await tx.$count(groupMembers, own) > MAX_GROUPS)
    throw new Refusal(422, TOO_MANY_GROUPS, 'groupCodes')
}

/** Saves all of the change or none of it. */
export async function editProfile(
  context: Context,
  caller: SignedInResident,
  change: ProfileChange,
): Promise<Resident> {
  const { nickname, birthYear, sex, companyCode, leaveGroupIds = [] } = change
  if (birthYear !== undefined && !isBornBy(birthYear, context.now()))
    throw new Refusal(422, IMPOSSIBLE_BIRTH_YEAR, 'birthYear')
  const teams = await resolveJoinCodes(context, caller.id, change)

  return context.db.transaction(async (tx) => {
    const resident = await lockCaller(tx, caller)
    const companyId = companyCode === undefined ? resident.companyId : teams.companyId
    await tx.update(residents).set({ nickname, birthYear, sex, companyId }).where(eq(residents.id, resident.id))
    await changeGroups(tx, resident.id, leaveGroupIds, teams.groupIds)
    return describeResident(tx, resident.id)
  })
}
