import type { ListedRedemption, RedemptionFilter, RedemptionList } from '@health-points/rules/api/reports'
import type { Day } from '@health-points/rules/days'
import type { Column, SQL } from 'drizzle-orm'
import type { Db } from '../../db/database'
import type { ResidentRow } from '../residents/tables'
import type { RedemptionRow } from './tables'
import { addDays, DAY_MS, endOfDay, startOfDay } from '@health-points/rules/days'
import { LINK_CODE_LIFE_MS } from '@health-points/rules/redemptions'
import { idSchema } from '@health-points/rules/text'
import { and, desc, eq, getTableColumns, gte, isNull, lt, sql } from 'drizzle-orm'
import { pageOf, readCursor } from '../../http/paging'
import { residents } from '../residents/tables'
import { redemptions } from './tables'

const PAGE_SIZE = 50

type Filter = RedemptionFilter & { residentId?: string }

export type OwnedCode = RedemptionRow & { owner: Pick<ResidentRow, 'id' | 'memberNumber' | 'nickname'> | null }

function fallsOn(instant: Column, first?: Day, last?: Day): SQL | undefined {
  return and(
    first ? gte(instant, new Date(startOfDay(first))) : undefined,
    last ? lt(instant, new Date(endOfDay(last))) : undefined,
  )
}

function matches({ status, from, to, claimedFrom, claimedTo, linkCode, residentId }: Filter): SQL | undefined {
  return and(
    status && eq(redemptions.status, status),
    linkCode ? eq(redemptions.linkCode, linkCode) : undefined,
    residentId ? eq(redemptions.residentId, residentId) : undefined,
    fallsOn(redemptions.createdAt, from, to),
    fallsOn(redemptions.claimedAt, claimedFrom, claimedTo),
    // A code is claimed within its life, so the index on the time of issue serves a search by claim as well.
    fallsOn(redemptions.createdAt, claimedFrom && addDays(claimedFrom, -LINK_CODE_LIFE_MS / DAY_MS), claimedTo),
  )
}

function isOlderThan(id: string): SQL {
  return sql`(${redemptions.createdAt}, ${redemptions.id}) < (select created_at, id from redemptions where id = ${id})`
}

/** Newest first. An owner who has deleted their account is left out at once. */
export function selectCodes(db: Db, filter: Filter, afterId: string | undefined, limit: number): Promise<OwnedCode[]> {
  const owner = { id: residents.id, memberNumber: residents.memberNumber, nickname: residents.nickname }
  return db.select({ ...getTableColumns(redemptions), owner })
    .from(redemptions)
    .leftJoin(residents, and(eq(residents.id, redemptions.residentId), isNull(residents.deletedAt)))
    .where(and(matches(filter), afterId ? isOlderThan(afterId) : undefined))
    .orderBy(desc(redemptions.createdAt), desc(redemptions.id))
    .limit(limit)
}

function listed(code: OwnedCode): ListedRedemption {
  return {
    linkCode: code.linkCode,
    points: code.points,
    status: code.status,
    nickname: code.owner?.nickname ?? null,
    memberNumber: code.owner?.memberNumber ?? null,
    issuedAt: code.createdAt.toISOString(),
    expiresAt: code.expiresAt.toISOString(),
    claimedAt: code.claimedAt?.toISOString() ?? null,
    claimedByOfficer: code.claimedByOfficer,
    operatorRequestId: code.claimRequestId,
  }
}

/** A page of link codes as officers see them. */
export async function listRedemptions(db: Db, filter: Filter, cursor?: string): Promise<RedemptionList> {
  const fetched = await selectCodes(db, filter, readCursor(idSchema, cursor), PAGE_SIZE + 1)
  const { rows, next } = pageOf(fetched, PAGE_SIZE, row => row.id)
  return { redemptions: rows.map(listed), next }
}
