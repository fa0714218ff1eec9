import type { PointRow, PointsReply } from '@health-points/rules/api/points'
import type { Db } from '../../db/database'
import { daySchema } from '@health-points/rules/days'
import { z } from 'zod'
import { prepared } from '../../db/database'
import { onlyRow } from '../../http/id-params'
import { pageOf, readCursor } from '../../http/paging'

const PAGE_SIZE = 100
const keySchema = z.tuple([daySchema, z.int()])

// One statement, so that the balance and the rows are of the same moment.
// A transfer's ref_id starts with the id of its link code.
const selectPage = prepared<{ balance: number, history: PointRow[] }>('points-page', `
  select r.balance, (select coalesce(json_agg(page), '[]') from (
    select l.id::text, l.day, l.reason, l.amount, l.title,
      (select steps from step_days where l.reason = 'steps' and resident_id = r.id and date = l.day) as steps,
      case when l.reason = 'transfer' then (
        select json_build_object(
          'linkCode', link_code, 'points', points, 'expiresAt', expires_at, 'status', status, 'claimedAt', claimed_at
        )
        from redemptions where id = left(l.ref_id, 36)::uuid
      ) end as code
    from ledger l where l.resident_id = r.id and l.day <= $2::date and (l.day < $2::date or l.id < $3::bigint)
    order by l.day desc, l.id desc limit ${PAGE_SIZE + 1}
  ) page) as history
  from residents r where r.id = $1`)

/** A resident's balance, and a page of their history, newest first. */
export async function pointsPage(db: Db, residentId: string, cursor?: string): Promise<PointsReply> {
  const [day, id] = readCursor(keySchema, cursor) ?? ['9999-01-01', 0]
  const { balance, history } = onlyRow(await selectPage(db, residentId, day, id))
  const { rows, next } = pageOf(history, PAGE_SIZE, row => [row.day, Number(row.id)])
  return { balance, history: rows, next }
}
