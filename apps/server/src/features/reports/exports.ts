import type { RedemptionFilter } from '@health-points/rules/api/reports'
import type { Language, Wording } from '@health-points/rules/problems'
import type { Db } from '../../db/database'
import type { OwnedCode } from '../redemptions/list'
import type { ResidentRow } from '../residents/tables'
import type { CsvExport } from './csv'
import { STATUS_NAMES } from '@health-points/rules/api/reports'
import { and, gt, isNull } from 'drizzle-orm'
import { selectCodes } from '../redemptions/list'
import { residents } from '../residents/tables'

const RESIDENT_ID: Wording = { ja: '利用者ID', en: 'Resident ID' }
const NICKNAME: Wording = { ja: 'ニックネーム', en: 'Nickname' }

export function balancesCsv(db: Db): CsvExport<Pick<ResidentRow, 'id' | 'nickname' | 'balance'>> {
  const { id, nickname, balance } = residents
  return {
    subject: { kind: 'balances' },
    rowsAfter: (last, limit) => db.select({ id, nickname, balance })
      .from(residents)
      .where(and(isNull(residents.deletedAt), last && gt(id, last.id)))
      .orderBy(id)
      .limit(limit),
    columns: [
      { header: RESIDENT_ID, cell: row => row.id },
      { header: NICKNAME, cell: row => row.nickname },
      { header: { ja: 'ポイント残高', en: 'Balance' }, cell: row => row.balance },
    ],
  }
}

export function redemptionsCsv(db: Db, filter: RedemptionFilter, language: Language): CsvExport<OwnedCode> {
  return {
    subject: { kind: 'redemptions', filter },
    rowsAfter: (last, limit) => selectCodes(db, filter, last?.id, limit),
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
      { header: { ja: '会員番号', en: 'Member number' }, cell: row => row.owner?.memberNumber },
      { header: { ja: '事業者の受付ID', en: 'Operator request ID' }, cell: row => row.claimRequestId },
    ],
  }
}
