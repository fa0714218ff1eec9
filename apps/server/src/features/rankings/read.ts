import type { Period } from '@health-points/rules/api/common'
import type { RankingQuery, RankingReply, RankingRow } from '@health-points/rules/api/rankings'
import type { Day } from '@health-points/rules/days'
import type { ComparedPeriods } from '@health-points/rules/rankings'
import type { Context } from '../../context'
import type { Db } from '../../db/database'
import type { SignedInResident } from '../residents/guard'
import { dayOf, firstOfMonth } from '@health-points/rules/days'
import { problem } from '@health-points/rules/problems'
import { ageBandOf, comparedPeriods } from '@health-points/rules/rankings'
import { and, between, eq, sum } from 'drizzle-orm'
import { coalesce } from '../../db/coalesce'
import { prepared } from '../../db/database'
import { Refusal } from '../../http/refusal'
import { stepDays } from '../records/tables'
import { groupMembers } from '../residents/tables'
import { ROWS_PER_PAGE } from './tables'

const NOT_A_MEMBER = problem(
  'not_a_member',
  'この会社・グループには参加していません。',
  'You are not a member of this company or group.',
)

interface Asked {
  residentId: string
  month: Day
  board: string
  page: number
}

/** What decides a walker's boards. */
interface Walker {
  birthYear: number
  companyId: string | null
  groupIds: string[] | null
}

interface Found {
  rankedAt: string | null
  compared: ComparedPeriods | null
  /** The caller as the snapshot has them. */
  mine: Walker & { steps: number, rank: number | null, thisCompared: number, lastCompared: number } | null
  size: number
  rows: string
  myIndex: number | null
  withdrawnIndexes: number[] | null
}

/** Index look-ups only: each `limit 1` keeps the planner from joining whole tables. */
const findPages = prepared<Found>('ranking-pages', `
  with snapshot as materialized (
    select * from ranking_snapshots where ready order by id desc limit 1
  ), withdrawn as materialized (
    select array(select resident_id from ranking_withdrawals) as ids
  )
  select to_json(snapshot.ranked_at) as "rankedAt",
    case when snapshot.this_month = asked.month then snapshot.compared end as compared,
    to_json(mine) as mine,
    coalesce(last_page.size, 0) as size,
    coalesce(shown.rows, '[]') as rows,
    array_position(shown.resident_ids, asked."residentId") - 1 as "myIndex",
    (
      select array_agg(array_position(shown.resident_ids, id) - 1)
      from unnest(withdrawn.ids) id where id = any(shown.resident_ids)
    ) as "withdrawnIndexes"
  from rows from (json_to_recordset($1::text::json) as ("residentId" uuid, month date, board text, page int))
    with ordinality asked
  cross join withdrawn
  left join snapshot on true
  left join lateral (
    select rows, resident_ids from ranking_pages
    where snapshot_id = snapshot.id and board = asked.board and page = asked.page limit 1
  ) shown on true
  left join lateral (
    select page * ${ROWS_PER_PAGE} + cardinality(steps) as size from ranking_pages
    where snapshot_id = snapshot.id and board = asked.board order by page desc limit 1
  ) last_page on true
  left join lateral (
    select birth_year as "birthYear", company_id as "companyId", group_ids as "groupIds",
      this_compared as "thisCompared", last_compared as "lastCompared", total as steps,
      (
        select page * ${ROWS_PER_PAGE} + array_position(steps, total) from ranking_pages
        where snapshot_id = snapshot.id and board = asked.board and fewest_steps <= total
          and ranked and resident_id <> all(withdrawn.ids)
        order by fewest_steps desc, page limit 1
      ) as rank
    from ranking_totals,
      lateral (select case asked.month when snapshot.this_month then this_steps else last_steps end) walked(total)
    where snapshot_id = snapshot.id and resident_id = asked."residentId" limit 1
  ) mine on true
  order by asked.ordinality`)

/** The name of the walker's board of the kind asked for, if they are on one. */
function boardOf(walker: Walker, { board, groupId }: RankingQuery, month: Day): string | undefined {
  const which = {
    overall: 0,
    age: ageBandOf(walker.birthYear, month),
    company: walker.companyId ?? undefined,
    group: walker.groupIds?.find(id => id === groupId),
  }[board]
  return which === undefined ? undefined : `${month} ${board} ${which}`
}

async function groupIdsOf(db: Db, residentId: string): Promise<string[]> {
  const memberships = await db.select().from(groupMembers).where(eq(groupMembers.residentId, residentId))
  return memberships.map(({ groupId }) => groupId)
}

/** The ranks around a withdrawn row close up at the next rebuild. */
function shownRows(found: Found): Pick<Found, 'rows' | 'myIndex'> {
  if (!found.withdrawnIndexes)
    return found
  const stored = JSON.parse(found.rows) as RankingRow[]
  const shown = stored.filter((_row, index) => !found.withdrawnIndexes?.includes(index))
  const myIndex = found.myIndex === null ? -1 : shown.indexOf(stored[found.myIndex]!)
  return { rows: JSON.stringify(shown), myIndex: myIndex < 0 ? null : myIndex }
}

/** The rows go out as the JSON that was stored: parsing and writing them again would add a fifth to Node's work. */
function replyJson(rows: string, rest: Omit<RankingReply, 'rows'>): string {
  const fields = Object.entries(rest).map(([name, value]) => `"${name}":${JSON.stringify(value)}`)
  return `{"rows":${rows},${fields.join()}}`
}

function comparison(periods: ComparedPeriods, thisSteps = 0, lastSteps = 0): RankingReply['comparison'] {
  return {
    thisMonth: { ...periods.thisMonth, steps: thisSteps },
    lastMonth: { ...periods.lastMonth, steps: lastSteps },
  }
}

function thisMonthsComparison({ compared, mine }: Found): RankingReply['comparison'] {
  return compared && comparison(compared, mine?.thisCompared, mine?.lastCompared)
}

/** Summed when asked for, which spares every rebuild a third month of the whole city's steps. */
async function lastMonthsComparison(db: Db, residentId: string, today: Day): Promise<RankingReply['comparison']> {
  async function stepsIn({ from, to }: Period): Promise<number> {
    const [total] = await db.select({ steps: sum(stepDays.steps) })
      .from(stepDays)
      .where(and(eq(stepDays.residentId, residentId), between(stepDays.date, from, to), stepDays.counted))
    return Number(total?.steps)
  }
  const periods = comparedPeriods(firstOfMonth(today, -1), today)
  return periods && comparison(periods, await stepsIn(periods.thisMonth), await stepsIn(periods.lastMonth))
}

/** Gives a `RankingReply` as JSON. */
type RankingReader = (resident: SignedInResident, query: RankingQuery) => Promise<string>

export function rankingReader({ db, now }: Context): RankingReader {
  const find = coalesce((calls: Asked[]) => findPages(db, JSON.stringify(calls)))
  return async (resident, query) => {
    const today = dayOf(now())
    const month = firstOfMonth(today, query.month === 'last' ? -1 : 0)
    const groupIds = query.board === 'group' ? await groupIdsOf(db, resident.id) : null
    const board = boardOf({ birthYear: resident.birthYear, companyId: resident.companyId, groupIds }, query, month)
    if (!board)
      throw new Refusal(403, NOT_A_MEMBER)

    const found = await find({ residentId: resident.id, month, board, page: query.page })
    const { rankedAt, size, mine } = found
    // Someone who has joined since the rebuild must not borrow the rank of a member with the same total.
    const rank = mine && boardOf(mine, query, month) === board && mine.rank
    const { rows, myIndex } = shownRows(found)
    return replyJson(rows, {
      myIndex,
      rankedAt: rankedAt && new Date(rankedAt).toISOString(),
      month,
      ageBand: ageBandOf(resident.birthYear, month),
      size,
      me: rank ? { rank, nickname: resident.nickname, steps: mine.steps } : null,
      comparison: query.month === 'last'
        ? await lastMonthsComparison(db, resident.id, today)
        : thisMonthsComparison(found),
      nextPage: (query.page + 1) * ROWS_PER_PAGE < size ? query.page + 1 : null,
    })
  }
}
