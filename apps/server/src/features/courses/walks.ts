import type { WalkedCourses } from '@health-points/rules/api/courses'
import type { Leg, StepMark } from '@health-points/rules/virtual-walk'
import type { Context } from '../../context'
import type { Db } from '../../db/database'
import type { SignedInResident } from '../residents/guard'
import type { CourseRow, ProgressRow } from './tables'
import { checkpointsLeft } from '@health-points/rules/checkpoints'
import { dayOf } from '@health-points/rules/days'
import { markToday, metresWalked, stepsDuring } from '@health-points/rules/virtual-walk'
import { and, eq, gte } from 'drizzle-orm'
import { payOnce } from '../ledger/ledger'
import { stepDays } from '../records/tables'
import { lockCaller } from '../residents/locks'
import { courseProgress, courses } from './tables'

interface Walker {
  id: string
  heightCm: number | null
}

export interface Walk {
  course: CourseRow
  /** Null until the course has been started. */
  progress: ProgressRow | null
}

/** Every course with one resident's progress, and the day totals that the unfinished ones need. */
export interface Standing {
  walker: Walker
  walks: Walk[]
  days: StepMark[]
  nowMs: number
}

async function readStanding(db: Db, walker: Walker, nowMs: number): Promise<Standing> {
  const walks = await db.select({ course: courses, progress: courseProgress })
    .from(courses)
    .leftJoin(courseProgress, and(eq(courseProgress.residentId, walker.id), eq(courseProgress.courseId, courses.id)))
    .orderBy(courses.createdAt, courses.name)
  const since = walks
    .flatMap(({ progress }) => progress && !progress.finishedAt ? progress.legs : [])
    .reduce((earliest, { from }) => from.date < earliest ? from.date : earliest, dayOf(nowMs))
  const days = await db.select({ date: stepDays.date, steps: stepDays.steps })
    .from(stepDays)
    .where(and(eq(stepDays.residentId, walker.id), gte(stepDays.date, since), stepDays.counted))
  return { walker, walks, days, nowMs }
}

export async function saveProgress(tx: Db, row: typeof courseProgress.$inferInsert): Promise<void> {
  await tx.insert(courseProgress).values(row).onConflictDoUpdate({ target: [courseProgress.residentId, courseProgress.courseId], set: row })
}

/** The present moment in the resident's walking, by the service's count or the phone's, whichever is further on. */
export function presentMark({ walks, days, nowMs }: Standing, phoneCount?: StepMark | null): StepMark {
  const marks = walks.flatMap(({ progress }) => progress?.legs ?? []).map(({ from, to }) => to ?? from)
  return markToday(dayOf(nowMs), [...days, ...marks, ...phoneCount ? [phoneCount] : []])
}

export function endedAt(mark: StepMark, legs: Leg[]): Leg[] {
  return legs.map(({ from, to }) => ({ from, to: to ?? mark }))
}

export function isAtGoal(course: CourseRow, checkpointsHit: number[], metersDone: number): boolean {
  return course.kind === 'real' ? checkpointsLeft(course.stops, checkpointsHit).length === 0 : metersDone >= course.lengthM
}

function metersDone({ walker, days }: Standing, course: CourseRow, progress: ProgressRow): number {
  return progress.finishedAt ? course.lengthM : metresWalked(stepsDuring(progress.legs, days), walker.heightCm)
}

function dueToFinish(standing: Standing): { course: CourseRow, progress: ProgressRow }[] {
  return standing.walks.flatMap(({ course, progress }) =>
    progress && !progress.finishedAt && isAtGoal(course, progress.checkpointsHit, metersDone(standing, course, progress)) ? [{ course, progress }] : [])
}

function describe(standing: Standing): WalkedCourses {
  const shown = standing.walks.filter(({ course, progress }) => course.listed || progress)
  return {
    courses: shown.map(({ course, progress }) => ({
      ...course,
      progress: progress && { ...progress, metersDone: metersDone(standing, course, progress), finishedAt: progress.finishedAt?.toISOString() ?? null },
    })),
  }
}

/** Finishes and pays for whatever has reached its goal. The transaction holds the resident's lock. */
export async function settleWalks(tx: Db, walker: Walker, nowMs: number): Promise<Standing> {
  const standing = await readStanding(tx, walker, nowMs)
  const due = dueToFinish(standing)
  for (const { course, progress } of due) {
    const awarded = await payOnce(tx, { residentId: walker.id, reason: 'course', refId: course.id, day: dayOf(nowMs), amount: course.points, title: course.name })
    await saveProgress(tx, { ...progress, status: 'finished', finishedAt: new Date(nowMs), legs: endedAt(presentMark(standing), progress.legs), awarded })
  }
  return due.length ? readStanding(tx, walker, nowMs) : standing
}

export function changeWalks({ db, now }: Context, caller: SignedInResident, change?: (tx: Db, standing: Standing) => Promise<void>): Promise<WalkedCourses> {
  return db.transaction(async (tx) => {
    const walker = await lockCaller(tx, caller)
    await change?.(tx, await readStanding(tx, walker, now()))
    return describe(await settleWalks(tx, walker, now()))
  })
}

/** Reading settles too, which keeps courses out of the step sync. The lock is taken only when something is due. */
export async function listWalks(context: Context, caller: SignedInResident): Promise<WalkedCourses> {
  const standing = await readStanding(context.db, caller, context.now())
  return dueToFinish(standing).length ? changeWalks(context, caller) : describe(standing)
}
