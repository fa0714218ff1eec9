import type { Db } from '../../db/database'
import type { RedemptionRow } from './tables'
import { problem } from '@health-points/rules/problems'
import { and, eq, gt } from 'drizzle-orm'
import { Refusal } from '../../http/refusal'
import { redemptions } from './tables'

const UNKNOWN = problem('unknown_link_code', 'この連携コードは見つかりません。', 'There is no such link code.')
const EXPIRED = problem('link_code_expired', 'この連携コードは有効期限が切れています。', 'This link code has expired.')
const CLAIMED = problem('link_code_claimed', 'この連携コードはすでに受け取り済みです。', 'This link code has already been claimed.')

/** By an officer, or by the operator with its own id for the claim. */
type Claim = { linkCode: string, nowMs: number } & ({ officerName: string, requestId?: never } | { requestId: string, officerName?: never })

/** Marks an open code claimed. The operator's retry gets the same answer; any other second claim is refused. */
export async function claimRedemption(db: Db, { linkCode, nowMs, officerName, requestId }: Claim): Promise<RedemptionRow> {
  const now = new Date(nowMs)
  const [claimed] = await db.update(redemptions)
    .set({ status: 'claimed', claimedAt: now, claimedByOfficer: officerName, claimRequestId: requestId })
    .where(and(eq(redemptions.linkCode, linkCode), eq(redemptions.status, 'issued'), gt(redemptions.expiresAt, now)))
    .returning()
  if (claimed)
    return claimed

  const [found] = await db.select().from(redemptions).where(eq(redemptions.linkCode, linkCode))
  if (!found)
    throw new Refusal(422, UNKNOWN, 'linkCode')
  if (found.claimRequestId !== requestId)
    throw new Refusal(422, found.status === 'claimed' ? CLAIMED : EXPIRED, 'linkCode')
  return found
}
