import type { Db } from '../../db/database'
import type { SignedInResident } from './guard'
import type { ResidentRow } from './tables'
import { lockResident } from '../ledger/ledger'
import { signedOut } from './guard'

/** Takes the caller's lock. Answers 401 if the account has moved or been deleted since the guard let the call in. */
export async function lockCaller(tx: Db, { id, tokenHash }: Pick<SignedInResident, 'id' | 'tokenHash'>): Promise<ResidentRow> {
  const resident = await lockResident(tx, id)
  if (resident?.tokenHash !== tokenHash)
    throw await signedOut(tx, tokenHash)
  return resident
}
