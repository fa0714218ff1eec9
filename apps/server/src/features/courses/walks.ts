import type { Progress, WalkedCourses } from '@health-points/rules/api/courses'
import type { Leg, StepMark } from '@health-points/rules/virtual-walk'
import type { Context } from '../../context'
import type { Db } from '../../db/database'
import type { SignedInResident } from '../residents/guard'
import type { CourseRow, ProgressRow } from './tables'
import { checkpointsLeft } from '@health-points/rules/checkpoints'
import { needsNoWalking } from '@health-points/rules/courses'
import { addDays, dayOf, REVISION_DAYS } from '@health-points/rules/days'
import { legsSince, markToday, metresWalked, stepsDuring } from '@health-points/rules/virtual-walk'
import { and, eq, gte } from 'drizzle-orm'
import { payForItem } from '../items/paying'
import { stepDays } from '../records/tables'
import { lockCaller } from '../residents/locks'
import { courseProgress, courses } from './tables'

/** Legs that reach back this far have their final days added up, so that a walk of years reads only its last weeks. */
export const BANK_AFTER_DAYS = 30

export interface Walk {
  course: CourseRow
  /** Null until the course has been started. */
  progress: ProgressRow | null
}

type StartedWalk = Walk & { progress: ProgressRow }

/** Every course with one resident's progress, and the day totals that the unfinished ones need. */
export interface Standing {
  residentId: string
  walks: Walk[]
  days: StepMark[]
  nowMs: number
}

function isUnderWay(walk: Walk): walk is StartedWalk {
  return walk.progress !== null && !walk.progress.finishedAt
}

async function readStanding(db: Db, residentId: string, nowMs: number): Promise<Standing> {
  const walks = await db.select({ course: courses, progress: courseProgress })
    .from(courses)
    .leftJoin(courseProgress, and(eq(courseProgress.residentId, residentId), eq(courseProgress.courseId, courses.id)))
    .orderBy(courses.createdAt, courses.name)
  const since = walks.filter(isUnderWay)
    .flatMap(({ progress }) => progress.legs)
    .reduce((earliest, { from }) => from.date < earliest ? from.date : earliest, dayOf(nowMs))
  const days = await db.select({ date: stepDays.date, steps: stepDays.steps })
    .from(stepDays)
    .where(and(eq(stepDays.residentId, residentId), gte(stepDays.date, since), stepDays.counted))
  return { residentId, walks, days, nowMs }
}

export async function saveProgress(tx: Db, row: typeof courseProgress.$inferInsert): Promise<void> {
  await tx.insert(courseProgress)
    .values(row)
    .onConflictDoUpdate({ target: [courseProgress.residentId, courseProgress.courseId], set: row })
}

/** The present moment in the resident's walking, by the service's count or the phone's, whichever is further on. */
export function presentMark({ walks, days, nowMs }: Standing, phoneCount?: StepMark | null): StepMark {
  const marks = walks.flatMap(({ progress }) => progress?.legs ?? []).map(({ from, to }) => to ?? from)
  return markToday(dayOf(nowMs), [...days, ...marks, ...phoneCount ? [phoneCount] : []])
}

export function endedAt(mark: StepMark, legs: Leg[]): Leg[] {
  return legs.map(({ from, to }) => ({ from, to: to ?? mark }))
}

export function isAtGoal({ kind, stops, lengthM }: CourseRow, checkpointsHit: number[], metersDone: number): boolean {
  return kind === 'real' ? checkpointsLeft(stops, checkpointsHit).length === 0 : metersDone >= lengthM
}

function metersDone({ days }: Standing, { course, progress }: StartedWalk): number {
  if (progress.finishedAt)
    return course.lengthM
  return metresWalked(progress.stepsBanked + stepsDuring(progress.legs, days), progress.heightCm)
}

function hasArrived(standing: Standing, walk: StartedWalk): boolean {
  return isAtGoal(walk.course, walk.progress.checkpointsHit, metersDone(standing, walk))
}

function dueToSettle(standing: Standing): StartedWalk[] {
  const longAgo = addDays(dayOf(standing.nowMs), -BANK_AFTER_DAYS)
  const hasOldLeg = ({ progress }: StartedWalk): boolean => progress.legs.some(({ from }) => from.date < longAgo)
  return standing.walks.filter(isUnderWay).filter(walk => hasArrived(standing, walk) || hasOldLeg(walk))
}

function describeProgress(standing: Standing, { course, progress }: Walk): Progress | null {
  return progress && {
    ...progress,
    metersDone: metersDone(standing, { course, progress }),
    finishedAt: progress.finishedAt?.toISOString() ?? null,
  }
}

function describe(standing: Standing): WalkedCourses {
  const shown = standing.walks.filter(({ course, progress }) => progress || (course.listed && !needsNoWalking(course)))
  return { courses: shown.map(walk => ({ ...walk.course, progress: describeProgress(standing, walk) })) }
}

async function finished(tx: Db, standing: Standing, { course, progress }: StartedWalk): Promise<ProgressRow> {
  const { residentId, nowMs } = standing
  const { id: refId, points: amount, name: title } = course
  return {
    ...progress,
    status: 'finished',
    finishedAt: new Date(nowMs),
    checkpointsHit: course.kind === 'real' ? progress.checkpointsHit : course.stops.map(({ id }) => id),
    legs: endedAt(presentMark(standing), progress.legs),
    ...await payForItem(tx, { residentId, reason: 'course', refId, day: dayOf(nowMs), amount, title }),
  }
}

function banked({ days, nowMs }: Standing, progress: ProgressRow): ProgressRow {
  // A day further back than can be revised, for a sync that began before midnight.
  const keptFrom = addDays(dayOf(nowMs), -REVISION_DAYS - 1)
  const finalSteps = stepsDuring(progress.legs, days.filter(({ date }) => date < keptFrom))
  return { ...progress, stepsBanked: progress.stepsBanked + finalSteps, legs: legsSince(keptFrom, progress.legs) }
}

/** Pays for whatever has reached its goal, and banks old days. The transaction holds the resident's lock. */
export async function settleWalks(tx: Db, residentId: string, nowMs: number): Promise<Standing> {
  const standing = await readStanding(tx, residentId, nowMs)
  const due = dueToSettle(standing)
  for (const walk of due) {
    const settled = hasArrived(standing, walk) ? await finished(tx, standing, walk) : banked(standing, walk.progress)
    await saveProgress(tx, settled)
  }
  return due.length ? readStanding(tx, residentId, nowMs) : standing
}

export function changeWalks(
  { db, now }: Context,
  caller: SignedInResident,
  change?: (tx: Db, standing: Standing) => Promise<void>,
): Promise<WalkedCourses> {
  return db.transaction(async (tx) => {
    await lockCaller(tx, caller)
    await change?.(tx, await readStanding(tx, caller.id, now()))
    return describe(await settleWalks(tx, caller.id, now()))
  })
}

/** Reading settles too, which keeps courses out of the step sync. The lock is taken only when something is due. */
export async function listWalks(context: Context, caller: SignedInResident): Promise<WalkedCourses> {
  const standing = await readStanding(context.db, caller.id, context.now())
  return dueToSettle(standing).length ? changeWalks(context, caller) : describe(standing)
}
