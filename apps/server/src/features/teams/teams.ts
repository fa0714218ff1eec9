import type { ListedTeam, NewTeamBody, TeamKind, TeamsReply } from '@health-points/rules/api/teams'
import type { SQL } from 'drizzle-orm'
import type { Db } from '../../db/database'
import { JOIN_CODE_LENGTH } from '@health-points/rules/codes'
import { idSchema } from '@health-points/rules/text'
import { eq, sql } from 'drizzle-orm'
import { onlyRow } from '../../http/id-params'
import { pageOf, readCursor } from '../../http/paging'
import { newCode } from '../../secrets'
import { companies, groupMembers, groups, residents } from '../residents/tables'

const PAGE_SIZE = 50
const TABLES = { company: companies, group: groups }

function memberCount(db: Db, kind: TeamKind): SQL<number> {
  return kind === 'company'
    ? db.$count(residents, eq(residents.companyId, companies.id))
    : db.$count(groupMembers, eq(groupMembers.groupId, groups.id))
}

export async function listTeams(db: Db, kind: TeamKind, cursor?: string): Promise<TeamsReply> {
  const table = TABLES[kind]
  const after = readCursor(idSchema, cursor)
  const fetched = await db.select({ id: table.id, name: table.name, joinCode: table.joinCode, members: memberCount(db, kind) })
    .from(table)
    .where(after ? sql`(${table.name}, ${table.id}) > (select name, id from ${table} where id = ${after})` : undefined)
    .orderBy(table.name, table.id)
    .limit(PAGE_SIZE + 1)
  const { rows, next } = pageOf(fetched, PAGE_SIZE, team => team.id)
  return { teams: rows.map(team => ({ ...team, kind })), next }
}

export async function createTeam(db: Db, { kind, name }: NewTeamBody, sample = false): Promise<ListedTeam> {
  const table = TABLES[kind]
  const joinCode = newCode(JOIN_CODE_LENGTH)
  const [created] = await db.insert(table).values({ name, joinCode, sample }).onConflictDoNothing().returning({ id: table.id })
  return created ? { id: created.id, kind, name, joinCode, members: 0 } : createTeam(db, { kind, name }, sample)
}

export async function renameTeam(db: Db, id: string, name: string): Promise<void> {
  const renamed = await Promise.all(Object.values(TABLES).map(table => db.update(table).set({ name }).where(eq(table.id, id)).returning()))
  onlyRow(renamed.flat())
}
