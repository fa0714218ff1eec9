import type { CourseBody } from '@health-points/rules/api/courses'
import type { FastifyReply } from 'fastify'
import type { Buffer } from 'node:buffer'
import type { Context } from '../../context'
import type { Db } from '../../db/database'
import { DAY_MS } from '@health-points/rules/days'
import { problem } from '@health-points/rules/problems'
import { and, eq, inArray, lt, notExists, sql } from 'drizzle-orm'
import { NOT_FOUND, Refusal } from '../../http/refusal'
import { deletePhotos, sendPhoto, storePhoto } from '../photos/store'
import { coursePhotos, courses } from './tables'

/** How long an upload waits for its course to be saved. */
const UNUSED_PHOTO_MS = 7 * DAY_MS

export async function storeStopPhoto(tx: Db, jpeg: Buffer, nowMs: number): Promise<string> {
  const key = await storePhoto(tx, jpeg)
  await tx.insert(coursePhotos).values({ key, touchedAt: new Date(nowMs) })
  return key
}

/** Refuses a key that was not uploaded for a course, and keeps the others from being swept away meanwhile. */
export async function holdStopPhotos(tx: Db, stops: CourseBody['stops'], nowMs: number): Promise<void> {
  const held = await tx.update(coursePhotos)
    .set({ touchedAt: new Date(nowMs) })
    .where(inArray(coursePhotos.key, stops.flatMap(({ photoKey }) => photoKey ?? [])))
    .returning()
  const index = stops.findIndex(({ photoKey }) => photoKey && !held.some(({ key }) => key === photoKey))
  if (index >= 0) {
    const lost = problem(
      'photo_unknown',
      `地点${index + 1}の写真が見つかりません。もう一度選んでください。`,
      `The photo of stop ${index + 1} was not found. Please choose it again.`,
    )
    throw new Refusal(422, lost, `stops.${index}.photoKey`)
  }
}

export async function sendStopPhoto(db: Db, reply: FastifyReply, key: string): Promise<FastifyReply> {
  if (!await db.$count(coursePhotos, eq(coursePhotos.key, key)))
    throw new Refusal(404, NOT_FOUND)
  // A changed photo gets a new key.
  return sendPhoto(db, reply.header('cache-control', 'private, max-age=31536000, immutable'), key)
}

export async function sweepStopPhotos({ db, now }: Context): Promise<void> {
  await db.transaction(async (tx) => {
    const showsIt = sql`${courses.stops} @> jsonb_build_array(jsonb_build_object('photoKey', ${coursePhotos.key}))`
    const inNoCourse = notExists(tx.select().from(courses).where(showsIt))
    const longUntouched = lt(coursePhotos.touchedAt, new Date(now() - UNUSED_PHOTO_MS))
    const unused = await tx.delete(coursePhotos).where(and(longUntouched, inNoCourse)).returning()
    await deletePhotos(tx, unused.map(({ key }) => key))
  })
}
