import type { Hit } from '@health-points/rules/api/courses'
import type { CourseKind } from '@health-points/rules/courses'
import type { StepMark } from '@health-points/rules/virtual-walk'
import type { Db } from '../../db/database'
import type { Standing, Walk } from './walks'
import { checkpointsOpen, passes } from '@health-points/rules/checkpoints'
import { needsNoWalking } from '@health-points/rules/courses'
import { problem } from '@health-points/rules/problems'
import { onlyRow } from '../../http/id-params'
import { NOT_FOUND, Refusal } from '../../http/refusal'
import { approvedHeight } from '../checkups/height'
import { stillHonoured } from './editing'
import { endedAt, presentMark, saveProgress } from './walks'

/** Every pick is kept, so their number has to have a bound. */
const MAX_PICKS_A_DAY = 20

const ALREADY_FINISHED = problem('course_finished', 'このコースは、すでに完歩しています。', 'You have already finished this course.')
const TOO_MANY_PICKS = problem(
  'too_many_picks',
  '今日は、これ以上このコースに切り替えられません。明日お試しください。',
  'You cannot switch to this course again today. Please try tomorrow.',
)

function findWalk({ walks }: Standing, courseId: string, kind: CourseKind): Walk {
  return onlyRow(walks.filter(({ course }) => course.id === courseId && course.kind === kind))
}

/**
 * Keeps the ids of the checkpoints that the hits really pass, taken in the order sent, and forgets the positions.
 * The walk may have been made with no signal, so it counts even if the course has since been unlisted.
 */
export async function recordHits(tx: Db, standing: Standing, courseId: string, hits: Hit[]): Promise<void> {
  const { course, progress } = findWalk(standing, courseId, 'real')
  const isClosed = progress ? progress.finishedAt : needsNoWalking(course)
  if (isClosed)
    return
  const places = [...course.stops, ...stillHonoured(course.formerPlaces, standing.nowMs)]
  const checkpointsHit = [...progress?.checkpointsHit ?? []]
  for (const hit of hits) {
    const isOpen = checkpointsOpen(course.stops, checkpointsHit).some(({ id }) => id === hit.stopId)
    if (isOpen && places.some(place => place.id === hit.stopId && passes(hit, place)))
      checkpointsHit.push(hit.stopId)
  }
  if (checkpointsHit.length > 0)
    await saveProgress(tx, { residentId: standing.residentId, courseId, status: 'active', checkpointsHit })
}

/** Makes a route the active one. The route that was active keeps its distance, and can be taken up again. */
export async function pickRoute(
  tx: Db,
  standing: Standing,
  courseId: string,
  phoneCount?: StepMark | null,
): Promise<void> {
  const { course, progress } = findWalk(standing, courseId, 'virtual')
  if (!course.listed && !progress)
    throw new Refusal(404, NOT_FOUND)
  const { status, legs } = progress ?? { legs: [] }
  if (status === 'active')
    return
  if (status === 'finished')
    throw new Refusal(422, ALREADY_FINISHED)
  const mark = presentMark(standing, phoneCount)
  if (legs.filter(({ from }) => from.date === mark.date).length >= MAX_PICKS_A_DAY)
    throw new Refusal(422, TOO_MANY_PICKS)

  const { residentId, walks } = standing
  const active = walks.find(walk => walk.course.kind === 'virtual' && walk.progress?.status === 'active')?.progress
  if (active)
    await saveProgress(tx, { ...active, status: 'paused', legs: endedAt(mark, active.legs) })
  const route = progress ?? { residentId, courseId, heightCm: await approvedHeight(tx, residentId) }
  await saveProgress(tx, { ...route, status: 'active', legs: [...legs, { from: mark, to: null }] })
}
