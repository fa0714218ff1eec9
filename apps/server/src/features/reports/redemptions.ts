import type { ListedRedemption, RedemptionFilter, RedemptionList } from '@health-points/rules/api/reports'
import type { Language } from '@health-points/rules/problems'
import type { Db } from '../../db/database'
import type { RedemptionRow } from '../redemptions/tables'
import type { CsvExport } from './csv'
import { STATUS_NAMES } from '@health-points/rules/api/reports'
import { endOfDay, startOfDay } from '@health-points/rules/days'
import { idSchema } from '@health-points/rules/text'
import { and, desc, eq, getTableColumns, gte, isNull, lt, sql } from 'drizzle-orm'
import { pageOf, readCursor } from '../../http/paging'
import { redemptions } from '../redemptions/tables'
import { residents } from '../residents/tables'
import { NICKNAME, RESIDENT_ID } from './balances'

const PAGE_SIZE = 50

type Row = RedemptionRow & { owner: { id: string, nickname: string } | null }

/** Newest first. An owner who has deleted their account is left out at once. */
function selectRedemptions(db: Db, { status, from, to, linkCode }: RedemptionFilter, afterId: string | undefined, limit: number): Promise<Row[]> {
  return db.select({ ...getTableColumns(redemptions), owner: { id: residents.id, nickname: residents.nickname } })
    .from(redemptions)
    .leftJoin(residents, and(eq(residents.id, redemptions.residentId), isNull(residents.deletedAt)))
    .where(and(
      status && eq(redemptions.status, status),
      linkCode ? eq(redemptions.linkCode, linkCode) : undefined,
      from ? gte(redemptions.createdAt, new Date(startOfDay(from))) : undefined,
      to ? lt(redemptions.createdAt, new Date(endOfDay(to))) : undefined,
      afterId ? sql`(${redemptions.createdAt}, ${redemptions.id}) < (select created_at, id from ${redemptions} where id = ${afterId})` : undefined,
    ))
    .orderBy(desc(redemptions.createdAt), desc(redemptions.id))
    .limit(limit)
}

function listed({ linkCode, points, status, owner, createdAt, expiresAt, claimedAt, claimedByOfficer }: Row): ListedRedemption {
  return {
    linkCode,
    points,
    status,
    nickname: owner?.nickname ?? null,
    issuedAt: createdAt.toISOString(),
    expiresAt: expiresAt.toISOString(),
    claimedAt: claimedAt?.toISOString() ?? null,
    claimedByOfficer,
  }
}

export async function listRedemptions(db: Db, filter: RedemptionFilter, cursor?: string): Promise<RedemptionList> {
  const { rows, next } = pageOf(await selectRedemptions(db, filter, readCursor(idSchema, cursor), PAGE_SIZE + 1), PAGE_SIZE, row => row.id)
  return { redemptions: rows.map(listed), next }
}

export function redemptionsCsv(db: Db, filter: RedemptionFilter, language: Language): CsvExport<Row> {
  return {
    subject: { kind: 'redemptions', filter },
    rowsAfter: (last, limit) => selectRedemptions(db, filter, last?.id, limit),
    columns: [
      { header: { ja: '連携コード', en: 'Link code' }, cell: row => row.linkCode },
      { header: { ja: 'ポイント', en: 'Points' }, cell: row => row.points },
      { header: { ja: '状態', en: 'Status' }, cell: row => STATUS_NAMES[row.status][language] },
      { header: { ja: '発行日時', en: 'Issued' }, cell: row => row.createdAt },
      { header: { ja: '有効期限', en: 'Expires' }, cell: row => row.expiresAt },
      { header: { ja: '受け取り日時', en: 'Claimed' }, cell: row => row.claimedAt },
      { header: { ja: '処理した職員', en: 'Marked by officer' }, cell: row => row.claimedByOfficer },
      { header: RESIDENT_ID, cell: row => row.owner?.id },
      { header: NICKNAME, cell: row => row.owner?.nickname },
    ],
  }
}
