import type { Context } from '../../context'
import type { Db } from '../../db/database'
import { MINUTE_MS } from '@health-points/rules/days'
import { problem } from '@health-points/rules/problems'
import { and, eq, sql } from 'drizzle-orm'
import { isOutage } from '../../db/errors'
import { Refusal, TOO_FAST, TooSoon } from '../../http/refusal'
import { hashSecret } from '../../secrets'
import { wrongGuesses } from './tables'

const WINDOW_MS = 15 * MINUTE_MS

export interface GuessLimit {
  /** What is being guessed at, such as `join-code`. */
  kind: string
  /** An address, a resident's id or a sign-in name. */
  who: string
  /** Wrong guesses allowed in 15 minutes. */
  max: number
}

/** Returns when the count will be forgotten, or nothing if it is already at `max`. */
async function countGuess({ db, now }: Context, key: string, max: number): Promise<Date | undefined> {
  const lapsed = sql`${wrongGuesses.forgottenAt} <= ${new Date(now()).toISOString()}`
  const [counted] = await db.insert(wrongGuesses)
    .values({ key, count: 1, forgottenAt: new Date(now() + WINDOW_MS) })
    .onConflictDoUpdate({
      target: wrongGuesses.key,
      set: {
        count: sql`case when ${lapsed} then 1 else ${wrongGuesses.count} + 1 end`,
        forgottenAt: sql`case when ${lapsed} then excluded.forgotten_at else ${wrongGuesses.forgottenAt} end`,
      },
      setWhere: sql`${lapsed} or ${wrongGuesses.count} < ${max}`,
    })
    .returning()
  return counted?.forgottenAt
}

async function giveBackGuess(db: Db, key: string, forgottenAt: Date): Promise<void> {
  await db.update(wrongGuesses)
    .set({ count: sql`${wrongGuesses.count} - 1` })
    .where(and(eq(wrongGuesses.key, key), eq(wrongGuesses.forgottenAt, forgottenAt)))
}

async function lockout({ db, now }: Context, key: string): Promise<TooSoon> {
  const [counted] = await db.select().from(wrongGuesses).where(eq(wrongGuesses.key, key))
  const waitMs = Math.max((counted?.forgottenAt.getTime() ?? 0) - now(), 1)
  const minutes = Math.ceil(waitMs / MINUTE_MS)
  const lockedOut = problem(
    TOO_FAST.code,
    `入力の誤りが続いたため、受け付けを止めています。${minutes}分後にもう一度お試しください。`,
    `There have been too many wrong tries. Please try again in ${minutes} ${minutes === 1 ? 'minute' : 'minutes'}.`,
  )
  return new TooSoon(lockedOut, Math.ceil(waitMs / 1000))
}

/**
 * Runs an attempt, which counts as a wrong guess if it throws a `Refusal`. Past the limit it answers 429 without
 * running. The guess is counted first and given back afterwards, so that guesses sent all at once get no further.
 * Call it outside any transaction.
 */
export async function limitGuesses<Result>(
  context: Context,
  { kind, who, max }: GuessLimit,
  attempt: () => Promise<Result>,
): Promise<Result> {
  const key = hashSecret(`${kind} ${who}`)
  const forgottenAt = await countGuess(context, key, max)
  if (!forgottenAt)
    throw await lockout(context, key)

  let staysCounted = false
  try {
    return await attempt()
  }
  catch (error) {
    // In an outage, trying to give it back would only make the caller wait for the database twice.
    staysCounted = isOutage(error) || (error instanceof Refusal && error.statusCode !== 429)
    throw error
  }
  finally {
    if (!staysCounted)
      await giveBackGuess(context.db, key, forgottenAt)
  }
}
