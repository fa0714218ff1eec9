import type { OperatorClaimBody } from '@health-points/rules/api/redemptions'
import type { Db } from '../../db/database'
import type { Actor } from '../officer-log/log'
import type { RedemptionRow } from './tables'
import { MINUTE_MS } from '@health-points/rules/days'
import { problem } from '@health-points/rules/problems'
import { eq } from 'drizzle-orm'
import { driverError } from '../../db/errors'
import { Refusal } from '../../http/refusal'
import { logAct } from '../officer-log/log'
import { residents } from '../residents/tables'
import { redemptions } from './tables'

const UNIQUE_VIOLATION = '23505'
/** A repeat any later may be the same code shown a second time. */
const OFFICER_RETRY_MS = 10 * MINUTE_MS

const UNKNOWN = problem('unknown_link_code', 'この連携コードは見つかりません。', 'There is no such link code.')
const EXPIRED = problem('link_code_expired', 'この連携コードは有効期限が切れています。', 'This link code has expired.')
const CLAIMED = problem('link_code_claimed', 'この連携コードはすでに受け取り済みです。', 'This link code has already been claimed.')
const CLAIMED_BY_YOU = problem(
  'link_code_claimed',
  'この連携コードは、あなたが以前に受け取り済みにしています。ポイントを付与済みかどうか、地域ポイントアプリ側で確かめてください。',
  'You marked this link code as claimed earlier. Check in the local point app whether you credited its points.',
)
const ID_USED = problem(
  'request_used',
  'この requestId は、別の連携コードの受け取りに使われています。',
  'This requestId has already claimed another link code.',
)

/** An expiry takes the same lock, so a code is claimed or returned, never both. */
async function lockCode(tx: Db, linkCode: string): Promise<RedemptionRow> {
  const [code] = await tx.select().from(redemptions).where(eq(redemptions.linkCode, linkCode)).for('update')
  if (!code)
    throw new Refusal(422, UNKNOWN, 'linkCode')
  return code
}

type Claimant = Pick<RedemptionRow, 'claimRequestId'> | Pick<RedemptionRow, 'claimedByOfficer'>

async function claim(tx: Db, code: RedemptionRow, claimant: Claimant, nowMs: number): Promise<RedemptionRow> {
  if (code.status === 'claimed')
    throw new Refusal(422, CLAIMED, 'linkCode')
  if (code.status === 'expired' || code.expiresAt.getTime() <= nowMs)
    throw new Refusal(422, EXPIRED, 'linkCode')
  const [claimed] = await tx.update(redemptions)
    .set({ status: 'claimed', claimedAt: new Date(nowMs), ...claimant })
    .where(eq(redemptions.id, code.id))
    .returning()
  return claimed!
}

/** A retry gets the first answer. A request id claims one code only, which a unique index holds even in a race. */
export async function claimForOperator(db: Db, body: OperatorClaimBody, nowMs: number): Promise<RedemptionRow> {
  try {
    return await db.transaction(async (tx) => {
      const code = await lockCode(tx, body.linkCode)
      const isRetry = code.claimRequestId === body.requestId
      return isRetry ? code : claim(tx, code, { claimRequestId: body.requestId }, nowMs)
    })
  }
  catch (error) {
    throw driverError(error).code === UNIQUE_VIOLATION ? new Refusal(422, ID_USED, 'requestId') : error
  }
}

/** The same officer's retry succeeds, since "already claimed" would read as "do not pay". Anyone else is refused. */
export function markClaimed(db: Db, actor: Actor, linkCode: string): Promise<void> {
  return db.transaction(async (tx) => {
    const code = await lockCode(tx, linkCode)
    if (code.claimedByOfficer === actor.officer) {
      if (actor.nowMs - code.claimedAt!.getTime() < OFFICER_RETRY_MS)
        return
      throw new Refusal(422, CLAIMED_BY_YOU, 'linkCode')
    }
    await claim(tx, code, { claimedByOfficer: actor.officer }, actor.nowMs)
    const [owner] = await tx.select({ memberNumber: residents.memberNumber })
      .from(redemptions)
      .innerJoin(residents, eq(residents.id, redemptions.residentId))
      .where(eq(redemptions.id, code.id))
    await logAct(tx, actor, { kind: 'code-claimed', title: linkCode, ...owner, before: code.points, after: 0 })
  })
}
