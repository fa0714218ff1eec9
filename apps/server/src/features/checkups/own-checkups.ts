import type { Checkup, CheckupBody, CheckupPage } from '@health-points/rules/api/checkups'
import type { Context } from '../../context'
import type { Db } from '../../db/database'
import type { SignedInResident } from '../residents/guard'
import type { CheckupRow } from './tables'
import { checkupDateObstacle } from '@health-points/rules/checkups'
import { dayOf } from '@health-points/rules/days'
import { problem } from '@health-points/rules/problems'
import { and, eq } from 'drizzle-orm'
import { pageOf } from '../../http/paging'
import { Refusal } from '../../http/refusal'
import { byTime } from '../../http/time-paging'
import { preparePhoto } from '../photos/prepare'
import { deletePhotos, storePhoto } from '../photos/store'
import { lockCaller } from '../residents/locks'
import { refreshBuild } from './height'
import { checkups } from './tables'

const PAGE_SIZE = 30
/** Keeps one account from flooding the officers' queue. */
const MAX_PENDING = 10
/** Keeps one account from filling the database. A checkup has one photo at most, so this bounds the photos too. */
const MAX_CHECKUPS = 100

const TOO_MANY_PENDING = problem(
  'too_many_pending',
  `確認待ちの健診結果が${MAX_PENDING}件あります。市の確認が済んでから登録してください。`,
  `${MAX_PENDING} of your checkups are waiting. Please add more once the city has checked them.`,
)
const TOO_MANY_CHECKUPS = problem(
  'too_many_checkups',
  `登録できる健診結果は、1人${MAX_CHECKUPS}件までです。市にお問い合わせください。`,
  `One person can keep at most ${MAX_CHECKUPS} checkups. Please contact the city.`,
)
const TOO_LATE_TO_WITHDRAW = problem(
  'already_decided',
  '市の確認が済んでいるため、取り下げられません。',
  'The city has already checked this, so it cannot be withdrawn.',
)

export function describeCheckup(checkup: CheckupRow): Checkup {
  const { id, requestId, date, venue, results, status, rejectionReason, points, paidOnPhone } = checkup
  const derived = { hasPhoto: checkup.photoKey !== null, submittedAt: checkup.submittedAt.toISOString() }
  return { id, requestId, date, venue, results, status, rejectionReason, points, paidOnPhone, ...derived }
}

/** The checkup that this request has already added. Failing that, it refuses a request that may add none. */
async function earlierTry(db: Db, residentId: string, body: CheckupBody, nowMs: number): Promise<CheckupRow | null> {
  const own = await db.select().from(checkups).where(eq(checkups.residentId, residentId))
  const repeated = own.find(({ requestId }) => requestId === body.requestId)
  if (repeated)
    return repeated
  const obstacle = checkupDateObstacle(body.date, dayOf(nowMs))
  if (obstacle)
    throw new Refusal(422, obstacle, 'date')
  if (own.length >= MAX_CHECKUPS)
    throw new Refusal(422, TOO_MANY_CHECKUPS)
  if (own.filter(({ status }) => status === 'pending').length >= MAX_PENDING)
    throw new Refusal(422, TOO_MANY_PENDING)
  return null
}

export async function submitCheckup(
  { db, now }: Context,
  caller: SignedInResident,
  body: CheckupBody,
): Promise<CheckupRow> {
  const { photo, ...fields } = body
  // Asked before the slow work on a photo, and again under the lock.
  const earlier = photo && await earlierTry(db, caller.id, body, now())
  if (earlier)
    return earlier
  const jpeg = photo ? await preparePhoto(photo) : undefined

  return db.transaction(async (tx) => {
    await lockCaller(tx, caller)
    const repeated = await earlierTry(tx, caller.id, body, now())
    if (repeated)
      return repeated
    const photoKey = jpeg && await storePhoto(tx, jpeg)
    const [added] = await tx.insert(checkups)
      .values({ ...fields, residentId: caller.id, photoKey, submittedAt: new Date(now()) })
      .returning()
    await refreshBuild(tx, caller.id)
    return added!
  })
}

export async function listOwnCheckups(db: Db, residentId: string, cursor?: string): Promise<CheckupPage> {
  const { order, afterCursor } = byTime([checkups.submittedAt, checkups.id], 'desc', cursor)
  const fetched = await db.select()
    .from(checkups)
    .where(and(eq(checkups.residentId, residentId), afterCursor))
    .orderBy(...order)
    .limit(PAGE_SIZE + 1)
  const { rows, next } = pageOf(fetched, PAGE_SIZE, row => [row.submittedAt, row.id])
  return { checkups: rows.map(describeCheckup), next }
}

/** Someone else's checkup is treated as if it did not exist. */
export async function findOwnCheckup(db: Db, residentId: string, id: string): Promise<CheckupRow | undefined> {
  const [checkup] = await db.select().from(checkups).where(and(
    eq(checkups.id, id),
    eq(checkups.residentId, residentId),
  ))
  return checkup
}

/** Removes a pending checkup with its photo. One that is already gone is no fault, so a retry succeeds. */
export function withdrawCheckup(db: Db, caller: SignedInResident, id: string): Promise<void> {
  return db.transaction(async (tx) => {
    await lockCaller(tx, caller)
    const checkup = await findOwnCheckup(tx, caller.id, id)
    if (!checkup)
      return
    if (checkup.status !== 'pending')
      throw new Refusal(422, TOO_LATE_TO_WITHDRAW)
    await tx.delete(checkups).where(eq(checkups.id, id))
    await deletePhotos(tx, checkup.photoKey ? [checkup.photoKey] : [])
    await refreshBuild(tx, caller.id)
  })
}

export async function purgeCheckups(tx: Db, residentId: string): Promise<void> {
  const removed = await tx.delete(checkups).where(eq(checkups.residentId, residentId)).returning()
  await deletePhotos(tx, removed.flatMap(({ photoKey }) => photoKey ?? []))
}
