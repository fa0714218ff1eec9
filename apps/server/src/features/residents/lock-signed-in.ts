import type { Db } from '../../db/database'
import type { SignedInResident } from './guard'
import type { ResidentRow } from './tables'
import { lockResident } from '../ledger/ledger'
import { signedOut } from './guard'

/** Locks the caller's row, or answers 401 if the account has moved or been deleted since the guard let the call in. */
export async function lockSignedIn(tx: Db, { id, tokenHash }: SignedInResident): Promise<ResidentRow> {
  const resident = await lockResident(tx, id)
  if (resident?.tokenHash !== tokenHash)
    throw await signedOut(tx, tokenHash)
  return resident
}
