import type { RankingQuery, RankingReply, RankingRow } from '@health-points/rules/api/rankings'
import type { Day } from '@health-points/rules/days'
import type { ComparedPeriods } from '@health-points/rules/rankings'
import type { Context } from '../../context'
import { dayOf, firstOfMonth } from '@health-points/rules/days'
import { problem } from '@health-points/rules/problems'
import { coalesce } from '../../db/coalesce'
import { prepared } from '../../db/database'
import { Refusal } from '../../http/refusal'
import { markTokenUsed, signedOut } from '../residents/guard'
import { ageBandSql } from './age-band'
import { ROWS_PER_PAGE } from './tables'

const NOT_A_MEMBER = problem('not_a_member', 'この会社・グループには参加していません。', 'You are not a member of this company or group.')

type Asked = RankingQuery & { tokenHash: string }

interface Found {
  /** Null when no resident holds the token. */
  nickname: string | null
  firstUse: boolean
  isMember: boolean
  rankedAtMs: number | null
  month: Day
  ageBand: number
  compared: ComparedPeriods | null
  thisCompared: number
  lastCompared: number
  mySteps: number
  myRank: number | null
  size: number
  rows: string
  myIndex: number | null
  deletedIndexes: number[] | null
}

/**
 * Everything for each call, its token included, in one statement of index look-ups; `limit 1` keeps the planner from
 * turning them into joins of whole tables. The hour before `ranked_at` covers a deletion that committed during the rebuild.
 */
const findPages = prepared<Found>('ranking-pages', `
  with snapshot as materialized (
    select id, (extract(epoch from ranked_at) * 1000)::float8 as ranked_at_ms, compared,
      coalesce(this_month, $2::date) as this_month, coalesce(last_month, $3::date) as last_month,
      array(select id from residents where deleted_at > ranked_at - interval '1 hour') as deleted_ids
    from (select) always left join (select * from ranking_snapshots where ready order by id desc limit 1) latest on true
  )
  select me.nickname, me.first_use as "firstUse", me.which is not null as "isMember", me.month, me.age_band as "ageBand",
    snapshot.ranked_at_ms as "rankedAtMs", snapshot.compared,
    coalesce(mine.this_compared, 0) as "thisCompared", coalesce(mine.last_compared, 0) as "lastCompared", mine.steps as "mySteps",
    (select page * ${ROWS_PER_PAGE} + array_position(steps, mine.steps) from ranking_pages
      where mine.was_on_board and mine.steps > 0 and snapshot_id = snapshot.id and board = wanted.board and fewest_steps <= mine.steps
      order by fewest_steps desc, page limit 1) as "myRank",
    coalesce((select page * ${ROWS_PER_PAGE} + cardinality(steps) from ranking_pages
      where snapshot_id = snapshot.id and board = wanted.board order by page desc limit 1), 0) as size,
    coalesce(shown.rows, '[]') as rows, array_position(shown.resident_ids, me.id) - 1 as "myIndex",
    case when shown.resident_ids && snapshot.deleted_ids then
      array(select array_position(shown.resident_ids, id) - 1 from unnest(snapshot.deleted_ids) id where id = any(shown.resident_ids)) end as "deletedIndexes"
  from rows from (json_to_recordset($1::text::json) as ("tokenHash" text, board text, "groupId" uuid, month text, page int)) with ordinality asked
  cross join snapshot
  left join lateral (
    select id, nickname, birth_year, company_id, token_salt is not null as first_use, ranked.month, age_band,
      case asked.board when 'overall' then '0' when 'age' then age_band::text when 'company' then company_id::text
        else (select group_id::text from group_members where resident_id = id and group_id = asked."groupId") end as which
    from residents,
      lateral (select case asked.month when 'this' then this_month else last_month end as month) ranked,
      lateral (select ${ageBandSql('ranked.month', 'birth_year')} as age_band) band
    where token_hash = asked."tokenHash" limit 1
  ) me on true
  cross join lateral (select asked.month || ' ' || asked.board || ' ' || me.which as board) wanted
  left join lateral (
    select this_compared, last_compared, case asked.month when 'this' then this_steps else last_steps end as steps,
      case asked.board when 'overall' then true when 'age' then ${ageBandSql('me.month', 'birth_year')} = me.age_band
        when 'company' then company_id = me.company_id else asked."groupId" = any(group_ids) end as was_on_board
    from ranking_totals where snapshot_id = snapshot.id and resident_id = me.id limit 1
  ) mine on true
  left join lateral (
    select rows, resident_ids from ranking_pages where snapshot_id = snapshot.id and board = wanted.board and page = asked.page limit 1
  ) shown on true
  order by asked.ordinality`)

/** The ranks around a deleted resident close up at the next rebuild. */
function withoutDeleted({ rows, myIndex, deletedIndexes }: Found): Pick<Found, 'rows' | 'myIndex'> {
  if (!deletedIndexes)
    return { rows, myIndex }
  return {
    rows: JSON.stringify((JSON.parse(rows) as RankingRow[]).filter((_row, index) => !deletedIndexes.includes(index))),
    myIndex: myIndex && myIndex - deletedIndexes.filter(index => index < myIndex).length,
  }
}

function replyJson(found: Found, nickname: string, page: number): string {
  const { rankedAtMs, month, ageBand, size, myRank, compared } = found
  const { rows, myIndex } = withoutDeleted(found)
  const rest: Omit<RankingReply, 'rows'> = {
    rankedAt: rankedAtMs === null ? null : new Date(rankedAtMs).toISOString(),
    month,
    ageBand,
    size,
    myIndex,
    me: myRank === null ? null : { rank: myRank, nickname, steps: found.mySteps },
    comparison: compared && { thisMonth: { ...compared.thisMonth, steps: found.thisCompared }, lastMonth: { ...compared.lastMonth, steps: found.lastCompared } },
    nextPage: (page + 1) * ROWS_PER_PAGE < size ? page + 1 : null,
  }
  return `${JSON.stringify(rest).slice(0, -1)},"rows":${rows}}`
}

/** Gives a page as JSON text, with its stored rows passed through unparsed. */
export function rankingReader({ db, now }: Context): (asked: Asked) => Promise<string> {
  const find = coalesce((calls: Asked[]) => {
    const today = dayOf(now())
    return findPages(db, JSON.stringify(calls), firstOfMonth(today), firstOfMonth(today, -1))
  })
  return async (asked) => {
    const found = await find(asked)
    if (found.nickname === null)
      throw await signedOut(db, asked.tokenHash)
    if (found.firstUse)
      await markTokenUsed(db, asked.tokenHash)
    if (!found.isMember)
      throw new Refusal(403, NOT_A_MEMBER)
    return replyJson(found, found.nickname, asked.page)
  }
}
