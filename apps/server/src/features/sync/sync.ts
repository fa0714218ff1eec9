import type { Db } from '../../db/database'
import type { Plan } from './plan'
import type { SyncCall } from './read'
import { coalesce } from '../../db/coalesce'
import { expireCodesOf } from '../redemptions/expire'
import { markTokenUsed, signedOut } from '../residents/guard'
import { lockCaller } from '../residents/locks'
import { planSync } from './plan'
import { readHeld } from './read'
import { writePlans } from './write'

function syncUnderLock(db: Db, residentId: string, call: SyncCall): Promise<number> {
  return db.transaction(async (tx) => {
    const resident = await lockCaller(tx, { id: residentId, tokenHash: call.tokenHash })
    await expireCodesOf(tx, resident, call.nowMs)
    const [held] = await readHeld(tx, [call])
    const plan = planSync(held!, call)
    if (plan)
      await writePlans(tx, [plan])
    return (plan?.purse ?? held!).balance
  })
}

/**
 * Gives the function that saves a sync and returns the balance. It reads, plans, and writes only if something changed,
 * sharing both statements with other syncs. When another writer got in between, it starts again holding the resident's lock.
 */
export function syncer(db: Db): (call: SyncCall) => Promise<number> {
  const read = coalesce((calls: SyncCall[]) => readHeld(db, calls))
  const write = coalesce((plans: Plan[]) => writePlans(db, plans))
  return async (call) => {
    const held = await read(call)
    if (!held)
      throw await signedOut(db, call.tokenHash)
    if (held.firstUse)
      await markTokenUsed(db, call.tokenHash)
    if (!held.hasExpiredCodes) {
      const plan = planSync(held, call)
      if (!plan || await write(plan))
        return (plan?.purse ?? held).balance
    }
    return syncUnderLock(db, held.residentId, call)
  }
}
