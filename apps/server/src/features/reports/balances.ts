import type { Wording } from '@health-points/rules/problems'
import type { Db } from '../../db/database'
import type { ResidentRow } from '../residents/tables'
import type { CsvExport } from './csv'
import { and, gt, isNull } from 'drizzle-orm'
import { residents } from '../residents/tables'

export const RESIDENT_ID: Wording = { ja: '利用者ID', en: 'Resident ID' }
export const NICKNAME: Wording = { ja: 'ニックネーム', en: 'Nickname' }

export function balancesCsv(db: Db): CsvExport<Pick<ResidentRow, 'id' | 'nickname' | 'balance'>> {
  return {
    subject: { kind: 'balances' },
    rowsAfter: (last, limit) => db.select({ id: residents.id, nickname: residents.nickname, balance: residents.balance })
      .from(residents)
      .where(and(isNull(residents.deletedAt), last && gt(residents.id, last.id)))
      .orderBy(residents.id)
      .limit(limit),
    columns: [
      { header: RESIDENT_ID, cell: row => row.id },
      { header: NICKNAME, cell: row => row.nickname },
      { header: { ja: 'ポイント残高', en: 'Balance' }, cell: row => row.balance },
    ],
  }
}
