import type { Db } from '../../db/database'
import type { Person } from './person'
import { dayOf } from '@health-points/rules/days'
import { sql } from 'drizzle-orm'
import { addEntries } from '../ledger/ledger'
import { meals, vitals } from '../records/tables'
import { redemptions } from '../redemptions/tables'
import { groupMembers, residents } from '../residents/tables'
import { createTeam } from '../teams/teams'
import { makeCrowd } from './crowd'
import { seededDice } from './dice'
import { makeShowcase } from './showcase'

const COMPANY = 'サンプル工業'
const GROUPS = ['朝さんぽの会（サンプル）', '川沿いウォーク（サンプル）', 'ラジオ体操の会（サンプル）']
const SEED = 4000

function membershipsOf({ resident, groupIds }: Person): Array<typeof groupMembers.$inferInsert> {
  return groupIds.map(groupId => ({ residentId: resident.id, groupId }))
}

async function savePeople(tx: Db, people: Person[], nowMs: number): Promise<void> {
  await tx.insert(residents).values(people.map(({ resident }) => ({ ...resident, sample: true })))
  await tx.insert(groupMembers).values(people.flatMap(membershipsOf))
  const walks = people.flatMap(({ resident, walks }) => walks.map(walk => ({ id: resident.id, ...walk })))
  const now = new Date(nowMs).toISOString()
  // As JSON, because these are more values than a statement can have parameters.
  await tx.execute(sql`
    insert into step_days (resident_id, date, steps, source, read_at, synced_at)
    select id, date, steps, 'platform', ${now}, ${now}
    from json_to_recordset(${JSON.stringify(walks)}::text::json) as walk(id uuid, date date, steps int)`)
  await tx.insert(redemptions).values(people.flatMap(person => person.redemptions))
  await addEntries(tx, people.flatMap(person => person.entries))
}

/** The sample teams and residents. */
export async function populate(tx: Db, nowMs: number): Promise<void> {
  const company = await createTeam(tx, { kind: 'company', name: COMPANY }, true)
  const groups = await Promise.all(GROUPS.map(name => createTeam(tx, { kind: 'group', name }, true)))
  const teams = { companyId: company.id, groupIds: groups.map(group => group.id) }
  const roll = seededDice(SEED)
  const showcase = makeShowcase(dayOf(nowMs), teams, roll)
  await savePeople(tx, [showcase.person, ...makeCrowd(dayOf(nowMs), teams, roll)], nowMs)
  await tx.insert(vitals).values(showcase.vitals)
  await tx.insert(meals).values(showcase.meals)
}
