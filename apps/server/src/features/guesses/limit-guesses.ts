import type { Context } from '../../context'
import { MINUTE_MS } from '@health-points/rules/days'
import { and, eq, sql } from 'drizzle-orm'
import { Refusal, TOO_FAST } from '../../http/refusal'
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

/**
 * Runs an attempt, which counts as a wrong guess if it throws a `Refusal`. Past the limit it answers 429 without running.
 * The guess is counted first and given back afterwards, so that guesses sent all at once get no further. Call it outside any transaction.
 */
export async function limitGuesses<Result>({ db, now }: Context, { kind, who, max }: GuessLimit, attempt: () => Promise<Result>): Promise<Result> {
  const key = hashSecret(`${kind} ${who}`)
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
  if (!counted)
    throw new Refusal(429, TOO_FAST)

  let wrong = false
  try {
    return await attempt()
  }
  catch (error) {
    wrong = error instanceof Refusal && error.statusCode !== 429
    throw error
  }
  finally {
    if (!wrong)
      await db.update(wrongGuesses).set({ count: sql`${wrongGuesses.count} - 1` }).where(and(eq(wrongGuesses.key, key), eq(wrongGuesses.forgottenAt, counted.forgottenAt)))
  }
}
