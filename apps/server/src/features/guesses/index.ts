import type { Context, Feature } from '../../context'
import { HOUR_MS } from '@health-points/rules/days'
import { lte } from 'drizzle-orm'
import { wrongGuesses } from './tables'

async function forgetGuesses({ db, now }: Context): Promise<void> {
  await db.delete(wrongGuesses).where(lte(wrongGuesses.forgottenAt, new Date(now())))
}

export const guessesFeature: Feature = { jobs: [{ name: 'forget-guesses', everyMs: HOUR_MS, run: forgetGuesses }] }
