import type { Hit, WalkedCourse } from '@health-points/rules/api/courses'
import type { SignInReply } from '@health-points/rules/api/register'
import { expect, it, vi } from 'vitest'
import { createPassBook } from '../../src/lib/courses/pass-book'
import { ApiFailure } from '../../src/lib/http'
import { createSession } from '../../src/lib/session'
import { createDatabase } from '../../src/lib/storage/database'
import { openSqlite } from './support/sql-js'

const FIX = { lat: 35, lng: 139, accuracyM: 10 }
const accepting = (...checkpointsHit: number[]) => [{ id: 'park', progress: { checkpointsHit } }] as WalkedCourse[]

async function bookWithTwoPasses() {
  const database = createDatabase(openSqlite)
  const session = createSession(database)
  await session.signIn({ token: 'token', user: { id: 'resident', registeredOn: '2027-10-12' } } as SignInReply)
  const postHits = vi.fn<(courseId: string, hits: Hit[]) => Promise<WalkedCourse[]>>()
  const book = createPassBook({ database, session, postHits, onChange: () => {} })
  await book.add('park', [1, 2], FIX)
  return { book, session, postHits }
}

it('keeps passes until the service answers, then forgets their positions and any that it turned down', async () => {
  const { book, postHits } = await bookWithTwoPasses()
  postHits.mockRejectedValueOnce(new ApiFailure('unreachable')).mockResolvedValueOnce(accepting(2))
  await expect(book.send()).rejects.toThrow()
  await book.add('park', [2], FIX)
  await book.send()
  await book.send()
  expect(postHits).toHaveBeenCalledTimes(2)
  expect(postHits).toHaveBeenLastCalledWith('park', [{ stopId: 1, ...FIX }, { stopId: 2, ...FIX }])
  expect(await book.read()).toEqual([{ courseId: 'park', stopId: 2, unsentFix: null }])
})

it('keeps a pass that is made while others are being sent', async () => {
  const { book, postHits } = await bookWithTwoPasses()
  postHits.mockImplementation(() => book.add('park', [3], FIX).then(() => accepting(1, 2)))
  await book.send()
  expect((await book.read()).map(({ unsentFix }) => unsentFix)).toEqual([null, null, FIX])
})

it('writes nothing after sign-out', async () => {
  const { book, session } = await bookWithTwoPasses()
  await session.signOut('moved_to_new_phone')
  await book.add('park', [3], FIX)
  expect(await book.read()).toEqual([])
})
