import type { Books, EarningReason } from '@health-points/rules/api/figures'
import type { Day } from '@health-points/rules/days'
import type { Db } from '../../db/database'
import { earningReasonSchema } from '@health-points/rules/api/figures'
import { firstOfMonth, startOfDay } from '@health-points/rules/days'
import { LINK_CODE_LIFE_MS } from '@health-points/rules/redemptions'
import { sql } from 'drizzle-orm'

type LedgerKind = EarningReason | 'sent' | 'returned'
type CodeKind = 'issued' | 'claimed' | 'expired'
type ForfeitKind = 'balance forfeited' | 'code forfeited'

/** One day's total of one kind of change. */
export interface Movement extends Record<string, unknown> {
  day: Day
  kind: LedgerKind | CodeKind | ForfeitKind
  points: number
  firstLedgerId: number | null
}

/** What is owed at this moment, as the accounts and the codes themselves say. */
export type Holdings = Pick<Books, 'balances' | 'openCodes'>

/** Every movement from `firstDay` on. No ledger row of those days has an id below `firstLedgerId`. */
export async function readMovements(tx: Db, firstDay: Day, firstLedgerId: number): Promise<Movement[]> {
  const oldestCode = new Date(startOfDay(firstDay) - LINK_CODE_LIFE_MS).toISOString()
  const { rows } = await tx.execute<Movement>(sql`
    select day::text, kind, points, first_id as "firstLedgerId" from (
      select day, case when reason <> 'transfer' then reason when amount < 0 then 'sent' else 'returned' end as kind,
        sum(amount) as points, min(id) as first_id
      from ledger where id >= ${firstLedgerId} group by 1, 2
      union all
      select (change.at at time zone interval '9 hours')::date, change.kind, sum(points), null
      from redemptions, lateral (values
        ('issued', created_at),
        ('claimed', claimed_at),
        ('expired', case when status = 'expired' then expires_at end)
      ) change(kind, at)
      where created_at >= ${oldestCode} group by 1, 2
      union all
      select day, kind || ' forfeited', sum(points), null from forfeits where day >= ${firstDay} group by 1, 2
    ) movements where day >= ${firstDay}`)
  return rows
}

export async function readHoldings(tx: Db): Promise<Holdings> {
  const { rows } = await tx.execute<Holdings>(sql`
    select (select coalesce(sum(balance), 0) from residents where deleted_at is null) as balances,
      (select coalesce(sum(points), 0) from redemptions where status = 'issued') as "openCodes"`)
  return rows[0]!
}

function totalsOf(movements: Movement[]): (...kinds: Movement['kind'][]) => number {
  return (...kinds) => movements.filter(({ kind }) => kinds.includes(kind)).reduce((sum, { points }) => sum + points, 0)
}

/**
 * `opening` has been carried forward from the first month. `closing` goes the other way: it is today's holdings with
 * every later movement undone. They meet only if the ledger, the balances, the codes and the forfeits all agree.
 */
export function booksOf(firstDay: Day, opening: number, movements: Movement[], today: Holdings): Books {
  const nextMonth = firstOfMonth(firstDay, 1)
  const during = totalsOf(movements.filter(({ day }) => day >= firstDay && day < nextMonth))
  const since = totalsOf(movements.filter(({ day }) => day >= nextMonth))
  const earnings = earningReasonSchema.options
  const balances = today.balances - since(...earnings, 'sent', 'returned') + since('balance forfeited')
  const openCodes = today.openCodes - since('issued') + since('claimed', 'expired')
  return {
    opening,
    earned: during(...earnings),
    earnedBy: Object.fromEntries(earnings.map(reason => [reason, during(reason)])),
    claimed: during('claimed'),
    forfeited: during('balance forfeited', 'code forfeited'),
    closing: balances + openCodes,
    balances,
    openCodes,
    issued: during('issued'),
    returned: during('returned'),
  }
}
