import type { OfficerSignInBody, OfficerSignInReply } from '@health-points/rules/api/officers'
import type { Context } from '../../context'
import { HOUR_MS } from '@health-points/rules/days'
import { problem } from '@health-points/rules/problems'
import { and, eq, lte } from 'drizzle-orm'
import { Refusal } from '../../http/refusal'
import { hashSecret, newToken } from '../../secrets'
import { limitGuesses } from '../guesses/limit-guesses'
import { isRightPassword } from './passwords'
import { officers, officerSignIns } from './tables'

const SIGN_IN_LIFE_MS = 8 * HOUR_MS
const WRONG_PER_NAME_AND_ADDRESS = 10
/** A whole city hall may share one address. */
const WRONG_PER_ADDRESS = 100

const WRONG_PASSWORD = problem('wrong_password', '職員名またはパスワードが違います。', 'The name or the password is wrong.')

async function openSignIn({ db, now }: Context, { name, password }: OfficerSignInBody): Promise<OfficerSignInReply> {
  const [officer] = await db.select().from(officers).where(eq(officers.name, name))
  if (!await isRightPassword(password, officer) || !officer)
    throw new Refusal(422, WRONG_PASSWORD, 'password')

  const token = newToken()
  const expiresAt = new Date(now() + SIGN_IN_LIFE_MS)
  await db.transaction(async (tx) => {
    // The password may have been replaced while it was being checked.
    const samePassword = eq(officers.passwordHash, officer.passwordHash)
    const [unchanged] = await tx.select().from(officers).where(samePassword).for('update')
    if (!unchanged)
      throw new Refusal(422, WRONG_PASSWORD, 'password')
    const lapsed = lte(officerSignIns.expiresAt, new Date(now()))
    await tx.delete(officerSignIns).where(and(eq(officerSignIns.officerId, officer.id), lapsed))
    await tx.insert(officerSignIns).values({ tokenHash: hashSecret(token), officerId: officer.id, expiresAt })
  })
  return { token, name, expiresAt: expiresAt.toISOString() }
}

/** No limit is on the name alone, or a stranger could lock an officer out. Generated passwords cannot be guessed. */
export function signIn(context: Context, address: string, body: OfficerSignInBody): Promise<OfficerSignInReply> {
  const byAddress = { kind: 'officer-address', who: address, max: WRONG_PER_ADDRESS }
  const byName = { kind: 'officer-name', who: `${address} ${body.name}`, max: WRONG_PER_NAME_AND_ADDRESS }
  return limitGuesses(context, byAddress, () => limitGuesses(context, byName, () => openSignIn(context, body)))
}

export async function signOut({ db }: Context, tokenHash: string): Promise<void> {
  await db.delete(officerSignIns).where(eq(officerSignIns.tokenHash, tokenHash))
}
