import type { RankingQuery } from '@health-points/rules/api/rankings'
import type { Day } from '@health-points/rules/days'
import type { SQL } from 'drizzle-orm'
import type { Context } from '../../context'
import type { Db } from '../../db/database'
import { RANKING_BOARDS, RANKING_MONTHS } from '@health-points/rules/api/rankings'
import { dayOf, firstOfMonth } from '@health-points/rules/days'
import { comparedPeriods } from '@health-points/rules/rankings'
import { eq, lt, sql } from 'drizzle-orm'
import { ageBandSql } from './age-band'
import { rankingPages, rankingSnapshots, rankingTotals, ROWS_PER_PAGE } from './tables'

type Snapshot = typeof rankingSnapshots.$inferSelect

/**
 * Into a temporary table, because CREATE TABLE AS can use several cores and INSERT cannot.
 * Each filter makes one comparison, since it runs for millions of rows; this month's totals follow by subtraction.
 */
function sumSteps({ thisMonth, lastMonth, compared }: Snapshot): SQL {
  const stepsUpTo = (day: Day | undefined): SQL => sql`coalesce(sum(steps) filter (where date <= ${day ?? null}), 0)`
  return sql`
    create temporary table step_sums on commit drop as
    select resident_id, sum(steps) as both_months, coalesce(sum(steps) filter (where date < ${thisMonth}), 0) as last_steps,
      ${stepsUpTo(compared?.lastMonth.to)} as last_compared, ${stepsUpTo(compared?.thisMonth.to)} as up_to_this_compared
    from step_days where counted and date >= ${lastMonth} group by resident_id`
}

function writeTotals({ id }: Snapshot): SQL {
  return sql`
    insert into ranking_totals (snapshot_id, resident_id, this_steps, last_steps, this_compared, last_compared, nickname_json, birth_year, company_id, group_ids)
    select ${id}, resident_id, both_months - last_steps, last_steps, greatest(up_to_this_compared - last_steps, 0), last_compared,
      to_json(nickname), birth_year, company_id, group_ids
    from step_sums
    join residents on id = resident_id and deleted_at is null
    left join (select resident_id, array_agg(group_id) as group_ids from group_members group by resident_id) memberships using (resident_id)
    order by resident_id`
}

/** Every board of one kind. Nothing in this SQL comes from a caller. */
function writePages(snapshot: Snapshot, month: RankingQuery['month'], kind: RankingQuery['board']): SQL {
  const age = ageBandSql(`date '${snapshot[`${month}Month`]}'`, 'birth_year')
  const which = { overall: '0', age, company: 'company_id', group: 'unnest(group_ids)' }[kind]
  return sql.raw(`
    insert into ranking_pages (snapshot_id, board, page, fewest_steps, steps, resident_ids, rows)
    select ${snapshot.id}, '${month} ${kind} ' || which, page, min(steps), array_agg(steps), array_agg(resident_id),
      '[' || string_agg(concat('{"rank":', rank, ',"nickname":', nickname_json, ',"steps":', steps, '}'), ',') || ']'
    from (
      select *, rank() over board as rank, row_number() over board as place, (row_number() over board - 1) / ${ROWS_PER_PAGE} as page
      from (
        select ${which} as which, ${month}_steps as steps, resident_id, nickname_json
        from ranking_totals where snapshot_id = ${snapshot.id} and ${month}_steps > 0
      ) entries
      where which is not null
      window board as (partition by which order by steps desc rows unbounded preceding)
      order by which, page, place
    ) ranked
    group by which, page`)
}

function runLarge(db: Db, statements: SQL[]): Promise<void> {
  return db.transaction(async (tx) => {
    // Room to sum and sort without spilling to disk. Compiling these statements takes longer than it saves.
    await tx.execute(sql`select set_config('work_mem', '128MB', true), set_config('jit', 'off', true)`)
    for (const statement of statements)
      await tx.execute(statement)
  })
}

/** Also clears what an interrupted rebuild left behind. */
function publish(db: Db, { id }: Snapshot): Promise<void> {
  return db.transaction(async (tx) => {
    await tx.update(rankingSnapshots).set({ ready: true }).where(eq(rankingSnapshots.id, id))
    await tx.delete(rankingSnapshots).where(lt(rankingSnapshots.id, id))
    await tx.delete(rankingTotals).where(lt(rankingTotals.snapshotId, id))
    await tx.delete(rankingPages).where(lt(rankingPages.snapshotId, id))
  })
}

/** Builds a snapshot beside the one being read, wholly inside the database, and locks no row that a sync needs. */
export async function rebuildRankings({ db, now }: Context): Promise<void> {
  const rankedAt = new Date(now())
  const today = dayOf(rankedAt.getTime())
  const [snapshot] = await db.insert(rankingSnapshots)
    .values({ rankedAt, thisMonth: firstOfMonth(today), lastMonth: firstOfMonth(today, -1), compared: comparedPeriods(today) })
    .returning() as [Snapshot]
  await runLarge(db, [sumSteps(snapshot), writeTotals(snapshot)])
  // PostgreSQL ranks on one core for each connection, so each month takes its own.
  await Promise.all(RANKING_MONTHS.map(month => runLarge(db, RANKING_BOARDS.map(kind => writePages(snapshot, month, kind)))))
  await publish(db, snapshot)
}
