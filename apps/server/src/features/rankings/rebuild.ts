import type { RankingQuery } from '@health-points/rules/api/rankings'
import type { Day } from '@health-points/rules/days'
import type { SQL } from 'drizzle-orm'
import type { Context } from '../../context'
import type { Db } from '../../db/database'
import { RANKING_BOARDS, RANKING_MONTHS } from '@health-points/rules/api/rankings'
import { dayOf, firstOfMonth } from '@health-points/rules/days'
import { ageBandOf, comparedPeriods } from '@health-points/rules/rankings'
import { eq, lt, sql } from 'drizzle-orm'
import { rankingPages, rankingSnapshots, rankingTotals, rankingWithdrawals, ROWS_PER_PAGE } from './tables'

type Snapshot = typeof rankingSnapshots.$inferSelect

/** Takes a resident's rows off every board at once. The next rebuild ranks them again, if they may rank. */
export async function withdrawFromRankings(tx: Db, residentId: string): Promise<void> {
  await tx.insert(rankingWithdrawals).values({ residentId })
}

/** Into a temporary table, because CREATE TABLE AS can use several cores and INSERT cannot. */
function sumSteps({ thisMonth, lastMonth, compared }: Snapshot): SQL {
  return sql`
    create temporary table step_sums on commit drop as
    select resident_id,
      sum(steps) filter (where date >= ${thisMonth}) as this_steps,
      sum(steps) filter (where date < ${thisMonth}) as last_steps,
      sum(steps) filter (where date between ${thisMonth} and ${compared?.thisMonth.to ?? null}) as this_compared,
      sum(steps) filter (where date <= ${compared?.lastMonth.to ?? null}) as last_compared
    from step_days
    where counted and date >= ${lastMonth}
    group by resident_id`
}

function writeTotals({ id }: Snapshot): SQL {
  return sql`
    insert into ranking_totals (
      snapshot_id, resident_id, this_steps, last_steps, this_compared, last_compared,
      ranked, nickname_json, birth_year, company_id, group_ids
    )
    select ${id}, resident_id, coalesce(this_steps, 0), coalesce(last_steps, 0),
      coalesce(this_compared, 0), coalesce(last_compared, 0),
      not (hidden or suspended), to_json(nickname), birth_year, company_id, group_ids
    from step_sums
    join residents on id = resident_id and deleted_at is null
    left join (
      select resident_id, array_agg(group_id) as group_ids from group_members group by resident_id
    ) memberships using (resident_id)
    order by resident_id`
}

/** Each walker's age band, looked up by birth year. */
function ageBandColumn(month: Day, birthYears: number[]): SQL {
  const bands = birthYears.map(birthYear => ageBandOf(birthYear, month))
  return sql`(${sql.param(bands)}::int[])[array_position(${sql.param(birthYears)}::smallint[], birth_year)]`
}

/** Every board of one kind. */
function writePages(
  snapshot: Snapshot,
  { month, board }: Pick<RankingQuery, 'month' | 'board'>,
  birthYears: number[],
): SQL {
  const firstDay = snapshot[`${month}Month`]
  const steps = rankingTotals[`${month}Steps`]
  const which = {
    overall: sql`0`,
    age: ageBandColumn(firstDay, birthYears),
    company: sql`company_id`,
    group: sql`unnest(group_ids)`,
  }[board]
  return sql`
    with walkers as (
      select ${which} as which, ${steps} as steps, resident_id, nickname_json
      from ranking_totals
      where snapshot_id = ${snapshot.id} and ranked and ${steps} > 0
    ), placed as (
      select *, rank() over board as rank, row_number() over board as place,
        (row_number() over board - 1) / ${ROWS_PER_PAGE} as page
      from walkers
      where which is not null
      window board as (partition by which order by steps desc rows unbounded preceding)
      order by which, page, place
    )
    insert into ranking_pages (snapshot_id, board, page, fewest_steps, steps, resident_ids, rows)
    select ${snapshot.id}, ${`${firstDay} ${board} `}::text || which, page,
      min(steps), array_agg(steps), array_agg(resident_id),
      '[' || string_agg(format('{"rank":%s,"nickname":%s,"steps":%s}', rank, nickname_json, steps), ',') || ']'
    from placed
    group by which, page`
}

function runLarge(db: Db, statements: SQL[]): Promise<void> {
  return db.transaction(async (tx) => {
    // Room to sum and sort without spilling to disk.
    await tx.execute(sql`set local work_mem = '128MB'`)
    for (const statement of statements)
      await tx.execute(statement)
  })
}

async function writeBoards(db: Db, snapshot: Snapshot): Promise<void> {
  const found = await db.selectDistinct({ birthYear: rankingTotals.birthYear })
    .from(rankingTotals)
    .where(eq(rankingTotals.snapshotId, snapshot.id))
  const birthYears = found.map(({ birthYear }) => birthYear)
  // PostgreSQL ranks on one core for each connection, so each month takes its own.
  await Promise.all(RANKING_MONTHS.map((month) => {
    return runLarge(db, RANKING_BOARDS.map(board => writePages(snapshot, { month, board }, birthYears)))
  }))
}

/** Also clears what an interrupted rebuild left behind. */
function publish(db: Db, { id }: Snapshot, withdrawalIds: number[]): Promise<void> {
  return db.transaction(async (tx) => {
    await tx.update(rankingSnapshots).set({ ready: true }).where(eq(rankingSnapshots.id, id))
    await tx.delete(rankingSnapshots).where(lt(rankingSnapshots.id, id))
    await tx.delete(rankingTotals).where(lt(rankingTotals.snapshotId, id))
    await tx.delete(rankingPages).where(lt(rankingPages.snapshotId, id))
    await tx.delete(rankingWithdrawals).where(sql`id = any(${sql.param(withdrawalIds)}::int[])`)
  })
}

/** Builds a snapshot beside the one being read, wholly inside the database, and locks no row that a sync needs. */
export async function rebuildRankings({ db, now }: Context): Promise<void> {
  // Read first: a withdrawal that comes later may be missing from this snapshot, and so must outlast it.
  const takenIn = await db.select().from(rankingWithdrawals)
  const rankedAt = new Date(now())
  const today = dayOf(rankedAt.getTime())
  const thisMonth = firstOfMonth(today)
  const [snapshot] = await db.insert(rankingSnapshots)
    .values({ rankedAt, thisMonth, lastMonth: firstOfMonth(today, -1), compared: comparedPeriods(thisMonth, today) })
    .returning() as [Snapshot]
  await runLarge(db, [sumSteps(snapshot), writeTotals(snapshot)])
  await writeBoards(db, snapshot)
  await publish(db, snapshot, takenIn.map(({ id }) => id))
}
