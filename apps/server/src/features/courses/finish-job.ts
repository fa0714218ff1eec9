import type { Context } from '../../context'
import { addDays, dayOf } from '@health-points/rules/days'
import { metresWalked } from '@health-points/rules/virtual-walk'
import { and, eq, isNull, sql } from 'drizzle-orm'
import { forEachItem } from '../../jobs/carry-on'
import { stepDays } from '../records/tables'
import { lockResident } from '../residents/locks'
import { residents } from '../residents/tables'
import { courseProgress, courses } from './tables'
import { BANK_AFTER_DAYS, isAtGoal, settleWalks } from './walks'

const BATCH = 1000
const NIL_UUID = '00000000-0000-0000-0000-000000000000'

const { residentId, courseId, checkpointsHit, heightCm, stepsBanked, legs, finishedAt } = courseProgress

const firstDay = sql<string | null>`${legs} #>> '{0,from,date}'`
const lastDay = sql`coalesce(${legs} #>> '{-1,to,date}', 'infinity')`

/** With whole days from the first leg to the last, which is never less than the legs themselves hold. */
const stepsAtMost = sql<number>`${stepsBanked} + (
  select coalesce(sum(${stepDays.steps}), 0) from ${stepDays}
  where ${stepDays.residentId} = ${residentId} and ${stepDays.date} between (${firstDay})::date and ${lastDay}::date)`

/** A cheap upper bound on each distance picks the few walks that need a closer look. */
async function* worthSettling({ db, now }: Context): AsyncGenerator<{ residentId: string }> {
  const courseById = new Map((await db.select().from(courses)).map(course => [course.id, course]))
  // Opening the app banks a walk's old days well before this, so the job does it only for those who stay away.
  const longUnseen = addDays(dayOf(now()), -2 * BANK_AFTER_DAYS)
  let after = { residentId: NIL_UUID, courseId: NIL_UUID }
  for (;;) {
    const afterLast = sql`(${residentId}, ${courseId}) > (${after.residentId}, ${after.courseId})`
    const walks = await db.select({ residentId, courseId, checkpointsHit, heightCm, firstDay, stepsAtMost })
      .from(courseProgress)
      .innerJoin(residents, eq(residents.id, residentId))
      .where(and(afterLast, isNull(finishedAt), isNull(residents.deletedAt)))
      .orderBy(residentId, courseId)
      .limit(BATCH)
    yield* walks.filter((walk) => {
      const course = courseById.get(walk.courseId)
      const metresAtMost = metresWalked(walk.stepsAtMost, walk.heightCm)
      const mayHaveArrived = course && isAtGoal(course, walk.checkpointsHit, metresAtMost)
      return mayHaveArrived || (walk.firstDay !== null && walk.firstDay < longUnseen)
    })
    if (walks.length < BATCH)
      return
    after = walks.at(-1)!
  }
}

/** Pays residents who reached a goal and have not looked. */
export function finishUnseenWalks(context: Context): Promise<void> {
  return forEachItem(context, worthSettling(context), walk => context.db.transaction(async (tx) => {
    if (await lockResident(tx, walk.residentId))
      await settleWalks(tx, walk.residentId, context.now())
  }))
}
