import type { CourseBody } from '@health-points/rules/api/courses'
import type { Db } from '../../db/database'
import type { CourseRow } from './tables'
import { problem } from '@health-points/rules/problems'
import { eq } from 'drizzle-orm'
import { onlyRow } from '../../http/id-params'
import { Refusal } from '../../http/refusal'
import { formerPlacesAfter } from './former-places'
import { holdStopPhotos } from './stop-photos'
import { courses } from './tables'

const KIND_IS_FIXED = problem('kind_is_fixed', 'コースの種類は変更できません。', 'The kind of a course cannot be changed.')

type Numbered = Pick<CourseRow, 'stops' | 'lastStopId'>

/** A stop keeps its id through any edit. Any other id, such as one that a colleague has just deleted, is replaced. */
function numbered(body: CourseBody, before: Numbered): Numbered & { lengthM: number } {
  let { lastStopId } = before
  const stops = body.stops.map(stop => ({ ...stop, id: before.stops.find(({ id }) => id === stop.id)?.id ?? ++lastStopId }))
  return { stops, lastStopId, lengthM: Math.max(...stops.map(({ atM }) => atM)) }
}

export async function createCourse(tx: Db, body: CourseBody, nowMs: number): Promise<CourseRow> {
  await holdStopPhotos(tx, body.stops, nowMs)
  const [course] = await tx.insert(courses)
    .values({ ...body, ...numbered(body, { stops: [], lastStopId: 0 }), formerPlaces: [], createdAt: new Date(nowMs) })
    .returning()
  return course!
}

export async function updateCourse(tx: Db, id: string, body: CourseBody, nowMs: number): Promise<CourseRow> {
  const before = onlyRow(await tx.select().from(courses).where(eq(courses.id, id)).for('no key update'))
  if (before.kind !== body.kind)
    throw new Refusal(422, KIND_IS_FIXED)
  await holdStopPhotos(tx, body.stops, nowMs)
  const layout = numbered(body, before)
  const changes = { ...body, ...layout, formerPlaces: formerPlacesAfter(before, layout.stops, nowMs) }
  await tx.update(courses).set(changes).where(eq(courses.id, id))
  return { ...before, ...changes }
}
