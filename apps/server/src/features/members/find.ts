import type { Member, MemberFilter, MemberList, MemberSteps } from '@health-points/rules/api/members'
import type { SQL } from 'drizzle-orm'
import type { Context } from '../../context'
import type { Db } from '../../db/database'
import { REDEEMED_DAYS } from '@health-points/rules/api/members'
import { DAY_MS, dayOf, daySchema, firstOfMonth } from '@health-points/rules/days'
import { and, desc, eq, gt, isNull, lt, max, ne, sql, sum } from 'drizzle-orm'
import { z } from 'zod'
import { onlyRow } from '../../http/id-params'
import { pageOf, readCursor } from '../../http/paging'
import { rankingSnapshots, rankingTotals } from '../rankings/tables'
import { stepDays } from '../records/tables'
import { redemptions } from '../redemptions/tables'
import { residentsMatching } from '../residents/search'
import { residents } from '../residents/tables'

const PAGE_SIZE = 50
const placeSchema = z.tuple([z.int32(), z.int32()])

interface Selection {
  only: SQL | undefined
  order: MemberFilter['order']
  /** The sorted figure and the member number of the last row already sent. */
  after?: z.infer<typeof placeSchema>
}

function selectMembers({ db, now }: Context, { only, order, after }: Selection): Promise<Member[]> {
  const snapshot = db.select({ id: max(rankingSnapshots.id) })
    .from(rankingSnapshots)
    .where(and(rankingSnapshots.ready, eq(rankingSnapshots.thisMonth, firstOfMonth(dayOf(now())))))
  const isRecent = gt(redemptions.createdAt, new Date(now() - REDEEMED_DAYS * DAY_MS))
  const codes = db.select({ residentId: redemptions.residentId, points: sum(redemptions.points).as('recent_points') })
    .from(redemptions)
    .where(and(isRecent, ne(redemptions.status, 'expired')))
    .groupBy(redemptions.residentId)
    .as('codes')

  const { id, memberNumber, nickname, birthYear, registeredOn, balance, hidden, suspended } = residents
  const figures = {
    memberNumber,
    monthSteps: sql<number>`coalesce(${rankingTotals.thisSteps}, 0)`,
    redeemed: sql<number>`coalesce(${codes.points}, 0)::int`,
  }
  const isLater = after && sql`(${figures[order]}, ${memberNumber}) < (${after[0]}, ${after[1]})`
  return db.select({ id, nickname, birthYear, registeredOn, balance, hidden, suspended, ...figures })
    .from(residents)
    .leftJoin(rankingTotals, and(eq(rankingTotals.snapshotId, snapshot), eq(rankingTotals.residentId, id)))
    .leftJoin(codes, eq(codes.residentId, id))
    .where(and(isNull(residents.deletedAt), only, isLater))
    .orderBy(desc(figures[order]), desc(memberNumber))
    .limit(PAGE_SIZE + 1)
}

export async function listMembers(context: Context, filter: MemberFilter, cursor?: string): Promise<MemberList> {
  const { search, order } = filter
  const only = search ? residentsMatching(search) : undefined
  const fetched = await selectMembers(context, { only, order, after: readCursor(placeSchema, cursor) })
  const { rows, next } = pageOf(fetched, PAGE_SIZE, member => [member[order], member.memberNumber])
  return { residents: rows, next }
}

export async function findMember(context: Context, id: string): Promise<Member> {
  return onlyRow(await selectMembers(context, { only: eq(residents.id, id), order: 'memberNumber' }))
}

/** A deleted account's rows wait a day for the purge, and no officer sees them meanwhile. */
export async function requireMember(db: Db, id: string): Promise<void> {
  onlyRow(await db.select().from(residents).where(and(eq(residents.id, id), isNull(residents.deletedAt))))
}

export async function listStepDays(db: Db, residentId: string, cursor?: string): Promise<MemberSteps> {
  const before = readCursor(daySchema, cursor)
  const fetched = await db.select()
    .from(stepDays)
    .where(and(eq(stepDays.residentId, residentId), before ? lt(stepDays.date, before) : undefined))
    .orderBy(desc(stepDays.date))
    .limit(PAGE_SIZE + 1)
  const { rows, next } = pageOf(fetched, PAGE_SIZE, day => day.date)
  return { days: rows.map(day => ({ ...day, receivedAt: day.syncedAt.toISOString() })), next }
}
