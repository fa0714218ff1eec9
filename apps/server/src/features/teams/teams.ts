import type { ListedTeam, NewTeamBody, TeamKind, TeamsReply } from '@health-points/rules/api/teams'
import type { SQL, SQLWrapper } from 'drizzle-orm'
import type { Db } from '../../db/database'
import { JOIN_CODE_LENGTH } from '@health-points/rules/codes'
import { problem } from '@health-points/rules/problems'
import { idSchema } from '@health-points/rules/text'
import { and, eq, ne, sql } from 'drizzle-orm'
import { onlyRow } from '../../http/id-params'
import { pageOf, readCursor } from '../../http/paging'
import { Refusal } from '../../http/refusal'
import { newCode } from '../../secrets'
import { companies, groupMembers, groups, residents } from '../residents/tables'

const PAGE_SIZE = 50
const TABLES = { company: companies, group: groups }

const NAME_TAKEN = problem(
  'name_taken',
  'この名前はすでに登録されています。見分けのつく名前にしてください。',
  'This name is already in the list. Choose one that tells the two apart.',
)

function memberCount(db: Db, kind: TeamKind): SQL<number> {
  return kind === 'company'
    ? db.$count(residents, eq(residents.companyId, companies.id))
    : db.$count(groupMembers, eq(groupMembers.groupId, groups.id))
}

export async function listTeams(db: Db, kind: TeamKind, cursor?: string): Promise<TeamsReply> {
  const table = TABLES[kind]
  const after = readCursor(idSchema, cursor)
  const members = memberCount(db, kind)
  const fetched = await db.select({ id: table.id, name: table.name, joinCode: table.joinCode, members })
    .from(table)
    .where(after ? sql`(${table.name}, ${table.id}) > (select name, id from ${table} where id = ${after})` : undefined)
    .orderBy(table.name, table.id)
    .limit(PAGE_SIZE + 1)
  const { rows, next } = pageOf(fetched, PAGE_SIZE, team => team.id)
  return { teams: rows.map(team => ({ ...team, kind })), next }
}

/** Names that differ only in width, case or spaces read as one. */
function asRead(name: SQLWrapper | string): SQL {
  return sql`replace(lower(normalize(${name}::text, nfkc)), ' ', '')`
}

/** A lock rather than a unique index, which a database that already holds twins could not be given. */
async function refuseTwin(tx: Db, kind: TeamKind, name: string, ownId?: string): Promise<void> {
  const table = TABLES[kind]
  await tx.execute(sql`select pg_advisory_xact_lock(hashtext('team-names'))`)
  const others = ownId ? ne(table.id, ownId) : undefined
  if (await tx.$count(table, and(others, eq(asRead(table.name), asRead(name)))))
    throw new Refusal(422, NAME_TAKEN, 'name')
}

export async function createTeam(db: Db, { kind, name }: NewTeamBody, sample = false): Promise<ListedTeam> {
  const joinCode = newCode(JOIN_CODE_LENGTH)
  const [created] = await db.transaction(async (tx) => {
    await refuseTwin(tx, kind, name)
    return tx.insert(TABLES[kind]).values({ name, joinCode, sample }).onConflictDoNothing().returning()
  })
  return created ? { id: created.id, kind, name, joinCode, members: 0 } : createTeam(db, { kind, name }, sample)
}

export function renameTeam(db: Db, id: string, name: string): Promise<void> {
  return db.transaction(async (tx) => {
    const kind = await tx.$count(companies, eq(companies.id, id)) ? 'company' : 'group'
    const table = TABLES[kind]
    await refuseTwin(tx, kind, name, id)
    onlyRow(await tx.update(table).set({ name }).where(eq(table.id, id)).returning())
  })
}
