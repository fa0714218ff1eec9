import type { SignOutReason } from '@health-points/rules/api/common'
import type { Problem } from '@health-points/rules/problems'
import type { FastifyRequest } from 'fastify'
import type { Db } from '../../db/database'
import type { ResidentRow } from './tables'
import { problem } from '@health-points/rules/problems'
import { eq } from 'drizzle-orm'
import { coalesce } from '../../db/coalesce'
import { prepared } from '../../db/database'
import { Refusal } from '../../http/refusal'
import { residents, retiredTokens } from './tables'

type Profile = Pick<ResidentRow, 'nickname' | 'birthYear' | 'companyId' | 'heightCm' | 'checkupWeightKg'>

export interface SignedInResident extends Profile, Pick<ResidentRow, 'id' | 'registeredOn'> {
  tokenHash: string
}

const SIGN_OUTS: Record<SignOutReason, Problem> = {
  signed_out: problem('signed_out', 'このスマートフォンは登録されていません。', 'This phone is not signed in.'),
  moved_to_new_phone: problem(
    'moved_to_new_phone',
    'アカウントは新しいスマートフォンに引き継がれました。',
    'Your account has moved to a new phone.',
  ),
  account_deleted: problem('account_deleted', 'このアカウントは削除されました。', 'This account has been deleted.'),
}

export function tokenHashOf({ tokenHash }: FastifyRequest): string {
  if (!tokenHash)
    throw new Refusal(401, SIGN_OUTS.signed_out)
  return tokenHash
}

/** The 401 for a token that no resident holds. */
export async function signedOut(db: Db, tokenHash: string): Promise<Refusal> {
  const [retired] = await db.select().from(retiredTokens).where(eq(retiredTokens.tokenHash, tokenHash))
  return new Refusal(401, SIGN_OUTS[retired?.reason ?? 'signed_out'])
}

// `lateral (… limit 1)` keeps the planner to an index look-up, however small the table was when it made the plan.
const selectByTokens = prepared<SignedInResident & { firstUse: boolean }>('residents-by-token', `
  select id, nickname, birth_year as "birthYear", company_id as "companyId", registered_on as "registeredOn",
    height_cm as "heightCm", checkup_weight_kg as "checkupWeightKg",
    token_hash as "tokenHash", token_salt is not null as "firstUse"
  from json_array_elements_text($1::text::json) as hash,
    lateral (select * from residents where token_hash = hash limit 1) resident`)

/** Gives the function that finds who holds a token, and answers 401 if nobody does. */
export function residentFinder(db: Db): (tokenHash: string) => Promise<SignedInResident> {
  const findByToken = coalesce(async (hashes: string[]) => {
    const found = await selectByTokens(db, JSON.stringify(hashes))
    return hashes.map(hash => found.find(resident => resident.tokenHash === hash))
  })
  return async (tokenHash) => {
    const resident = await findByToken(tokenHash)
    if (!resident)
      throw await signedOut(db, tokenHash)
    // From here on, a repeat of the call that gave the token is given none.
    if (resident.firstUse)
      await db.update(residents).set({ tokenSalt: null }).where(eq(residents.tokenHash, tokenHash))
    return resident
  }
}
