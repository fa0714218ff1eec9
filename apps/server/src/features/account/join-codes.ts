import type { Context } from '../../context'
import type { Db } from '../../db/database'
import { problem } from '@health-points/rules/problems'
import { eq } from 'drizzle-orm'
import { Refusal } from '../../http/refusal'
import { limitGuesses } from '../guesses/limit-guesses'
import { companies, groups } from '../residents/tables'

/** Roomy, because at registration the guesser is an address that many residents may share. */
const MAX_WRONG_CODES = 60

const NO_SUCH_COMPANY = problem(
  'unknown_company_code',
  'この参加コードの会社は見つかりません。もう一度お確かめください。',
  'No company has this code. Please check it again.',
)
const NO_SUCH_GROUP = problem(
  'unknown_group_code',
  'この参加コードのグループは見つかりません。もう一度お確かめください。',
  'No group has this code. Please check it again.',
)

interface JoinCodes {
  companyCode?: string | null
  groupCodes?: string[] | null
}

interface Teams {
  companyId: string | null
  groupIds: string[]
}

async function teamId(db: Db, table: typeof companies | typeof groups, code: string, field: string): Promise<string> {
  const [team] = await db.select({ id: table.id }).from(table).where(eq(table.joinCode, code))
  if (!team)
    throw new Refusal(422, table === companies ? NO_SUCH_COMPANY : NO_SUCH_GROUP, field)
  return team.id
}

/** Refuses an unknown code at its field, and counts it against `who`. Call it outside any transaction. */
export async function resolveJoinCodes(context: Context, who: string, codes: JoinCodes): Promise<Teams> {
  const { companyCode, groupCodes } = codes
  if (!companyCode && !groupCodes?.length)
    return { companyId: null, groupIds: [] }
  return limitGuesses(context, { kind: 'join-code', who, max: MAX_WRONG_CODES }, async () => {
    const companyId = companyCode ? await teamId(context.db, companies, companyCode, 'companyCode') : null
    const groupIds = new Set<string>()
    for (const [index, code] of (groupCodes ?? []).entries())
      groupIds.add(await teamId(context.db, groups, code, `groupCodes.${index}`))
    return { companyId, groupIds: [...groupIds] }
  })
}
