import type { Context } from '../../context'
import { metresWalked } from '@health-points/rules/virtual-walk'
import { and, eq, isNull, sql } from 'drizzle-orm'
import { stepDays } from '../records/tables'
import { lockResident } from '../residents/locks'
import { residents } from '../residents/tables'
import { courseProgress, courses } from './tables'
import { isAtGoal, settleWalks } from './walks'

const BATCH = 1000
const NIL_UUID = '00000000-0000-0000-0000-000000000000'

const { residentId, courseId, checkpointsHit, legs, finishedAt } = courseProgress

/** Whole days from the first leg to the last, which is never less than the legs themselves hold. */
const stepsAtMost = sql<number>`(
  select coalesce(sum(${stepDays.steps}), 0) from ${stepDays}
  where ${stepDays.residentId} = ${residentId}
    and ${stepDays.date} between (${legs} #>> '{0,from,date}')::date and coalesce(${legs} #>> '{-1,to,date}', 'infinity')::date)`

/** Pays residents who reached a goal and have not looked. A cheap upper bound picks the few who are worth settling. */
export async function finishUnseenWalks({ db, now }: Context): Promise<void> {
  const courseById = new Map((await db.select().from(courses)).map(course => [course.id, course]))
  let after = { id: NIL_UUID, courseId: NIL_UUID }
  for (;;) {
    const walks = await db.select({ id: residentId, heightCm: residents.heightCm, courseId, checkpointsHit, stepsAtMost })
      .from(courseProgress)
      .innerJoin(residents, eq(residents.id, residentId))
      .where(and(sql`(${residentId}, ${courseId}) > (${after.id}, ${after.courseId})`, isNull(finishedAt), isNull(residents.deletedAt)))
      .orderBy(residentId, courseId)
      .limit(BATCH)
    for (const walk of walks) {
      const course = courseById.get(walk.courseId)
      if (course && isAtGoal(course, walk.checkpointsHit, metresWalked(walk.stepsAtMost, walk.heightCm)))
        await db.transaction(async tx => await lockResident(tx, walk.id) && settleWalks(tx, walk, now()))
    }
    if (walks.length < BATCH)
      return
    after = walks.at(-1)!
  }
}
