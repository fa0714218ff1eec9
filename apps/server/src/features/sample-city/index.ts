import type { Context } from '../../context'
import type { Db } from '../../db/database'
import { groupCode } from '@health-points/rules/codes'
import { eq } from 'drizzle-orm'
import { lockResident } from '../residents/locks'
import { companies, groups } from '../residents/tables'
import { issueTransferCode } from '../transfer/codes'
import { ensureSampleCourses } from './courses'
import { populate } from './populate'
import { ensureSampleProgrammes } from './programmes'
import { SHOWCASE_ID } from './showcase'

async function joinCodeLines(tx: Db, table: typeof companies | typeof groups, label: string): Promise<string[]> {
  const teams = await tx.select().from(table).where(eq(table.sample, true)).orderBy(table.name)
  return teams.map(team => `  ${label} ${groupCode(team.joinCode)}        ${team.name}`)
}

/** Only a hash is kept, so each start issues a new code in order to show one. */
async function transferCodeLines(tx: Db, nowMs: number): Promise<string[]> {
  const showcase = await lockResident(tx, SHOWCASE_ID)
  if (!showcase || showcase.deletedAt)
    return []
  const { code } = await issueTransferCode(tx, SHOWCASE_ID, nowMs)
  return [`  Transfer code: ${groupCode(code)}   a resident with a year of records and ${showcase.balance} points`]
}

/** Makes the sample city unless it exists, and returns the lines for `local` to print. */
export async function ensureSampleCity(context: Context): Promise<string[]> {
  const codes = await context.db.transaction(async (tx) => {
    if (await tx.$count(companies, eq(companies.sample, true)) === 0)
      await populate(tx, context.now())
    return [
      ...await transferCodeLines(tx, context.now()),
      ...await joinCodeLines(tx, companies, 'Company code: '),
      ...await joinCodeLines(tx, groups, 'Group code:   '),
    ]
  })
  return ['Sample city', ...codes, '', ...await ensureSampleProgrammes(context), ...await ensureSampleCourses(context)]
}
