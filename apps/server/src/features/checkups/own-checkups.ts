import type { Checkup, CheckupBody, CheckupPage } from '@health-points/rules/api/checkups'
import type { Context } from '../../context'
import type { Db } from '../../db/database'
import type { SignedInResident } from '../residents/guard'
import { FUTURE_DATE, isFuture } from '@health-points/rules/days'
import { problem } from '@health-points/rules/problems'
import { and, eq } from 'drizzle-orm'
import { onlyRow } from '../../http/id-params'
import { pageOf } from '../../http/paging'
import { Refusal } from '../../http/refusal'
import { byTime } from '../../http/time-paging'
import { preparePhoto } from '../photos/prepare'
import { deletePhotos, storePhoto } from '../photos/store'
import { lockCaller } from '../residents/locks'
import { describeCheckup } from './describe'
import { refreshHeight } from './height'
import { checkups } from './tables'

const PAGE_SIZE = 30
/** Keeps one account from flooding the officers' queue or filling the database with photos. */
const MAX_PENDING = 10

const TOO_MANY_PENDING = problem('too_many_pending', `確認待ちの健診結果が${MAX_PENDING}件あります。市の確認が済んでから登録してください。`, `${MAX_PENDING} of your checkups are waiting. Please add more once the city has checked them.`)

export async function submitCheckup({ db, now }: Context, caller: SignedInResident, { photo, ...fields }: CheckupBody): Promise<Checkup> {
  if (isFuture(fields.date, now()))
    throw new Refusal(422, FUTURE_DATE, 'date')
  const jpeg = photo ? await preparePhoto(photo) : undefined
  const own = eq(checkups.residentId, caller.id)

  return db.transaction(async (tx) => {
    await lockCaller(tx, caller)
    const [repeated] = await tx.select().from(checkups).where(and(own, eq(checkups.requestId, fields.requestId)))
    if (repeated)
      return describeCheckup(repeated)
    if (await tx.$count(checkups, and(own, eq(checkups.status, 'pending'))) >= MAX_PENDING)
      throw new Refusal(422, TOO_MANY_PENDING)
    const photoKey = jpeg && await storePhoto(tx, jpeg)
    const [added] = await tx.insert(checkups).values({ ...fields, residentId: caller.id, photoKey, submittedAt: new Date(now()) }).returning()
    await refreshHeight(tx, caller.id)
    return describeCheckup(added!)
  })
}

export async function listOwnCheckups(db: Db, residentId: string, cursor?: string): Promise<CheckupPage> {
  const { order, afterCursor } = byTime([checkups.submittedAt, checkups.id], 'desc', cursor)
  const fetched = await db.select().from(checkups).where(and(eq(checkups.residentId, residentId), afterCursor)).orderBy(...order).limit(PAGE_SIZE + 1)
  const { rows, next } = pageOf(fetched, PAGE_SIZE, row => [row.submittedAt, row.id])
  return { checkups: rows.map(describeCheckup), next }
}

/** Someone else's checkup answers as if it did not exist. */
export async function ownPhotoKey(db: Db, residentId: string, id: string): Promise<string | null> {
  return onlyRow(await db.select().from(checkups).where(and(eq(checkups.id, id), eq(checkups.residentId, residentId)))).photoKey
}

export async function purgeCheckups(tx: Db, residentId: string): Promise<void> {
  const removed = await tx.delete(checkups).where(eq(checkups.residentId, residentId)).returning({ photoKey: checkups.photoKey })
  await deletePhotos(tx, removed.flatMap(({ photoKey }) => photoKey ?? []))
}
