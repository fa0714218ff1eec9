import type { CheckupClaim, CheckupClaimPage, CheckupDecision, CheckupStatus } from '@health-points/rules/api/checkups'
import type { SQL } from 'drizzle-orm'
import type { Context } from '../../context'
import type { Db } from '../../db/database'
import type { CheckupRow } from './tables'
import { CHECKUP_POINTS, payingYearOf } from '@health-points/rules/checkups'
import { dayOf } from '@health-points/rules/days'
import { problem } from '@health-points/rules/problems'
import { and, eq, isNull } from 'drizzle-orm'
import { onlyRow } from '../../http/id-params'
import { pageOf } from '../../http/paging'
import { Refusal } from '../../http/refusal'
import { byTime } from '../../http/time-paging'
import { payOnce } from '../ledger/ledger'
import { lockResident } from '../residents/locks'
import { residents } from '../residents/tables'
import { describeCheckup } from './describe'
import { refreshHeight } from './height'
import { checkups } from './tables'

const PAGE_SIZE = 50

const ALREADY_DECIDED = problem('already_decided', 'この申請は、すでに承認または却下されています。', 'This claim has already been approved or rejected.')

interface ClaimRow {
  checkup: CheckupRow
  nickname: string
  birthYear: number
  registeredOn: string
}

/** Officers stop seeing a resident's checkups the moment the account is deleted. */
function selectClaims(db: Db, condition: SQL | undefined, order: SQL[] = []): Promise<ClaimRow[]> {
  return db.select({ checkup: checkups, nickname: residents.nickname, birthYear: residents.birthYear, registeredOn: residents.registeredOn })
    .from(checkups)
    .innerJoin(residents, eq(residents.id, checkups.residentId))
    .where(and(isNull(residents.deletedAt), condition))
    .orderBy(...order)
    .limit(PAGE_SIZE + 1)
}

export async function findClaim(db: Db, id: string): Promise<ClaimRow> {
  return onlyRow(await selectClaims(db, eq(checkups.id, id)))
}

export function describeClaim({ checkup, nickname, birthYear }: ClaimRow): CheckupClaim {
  return { ...describeCheckup(checkup), nickname, birthYear, reviewedAt: checkup.reviewedAt?.toISOString() ?? null, reviewedBy: checkup.reviewedBy }
}

/** The queue has the longest wait first; decided claims have the newest first. */
export async function listClaims(db: Db, status: CheckupStatus, cursor?: string): Promise<CheckupClaimPage> {
  const { order, afterCursor } = byTime([checkups.submittedAt, checkups.id], status === 'pending' ? 'asc' : 'desc', cursor)
  const fetched = await selectClaims(db, and(eq(checkups.status, status), afterCursor), order)
  const { rows, next } = pageOf(fetched, PAGE_SIZE, ({ checkup }) => [checkup.submittedAt, checkup.id])
  return { checkups: rows.map(describeClaim), next }
}

async function payForYear(tx: Db, { checkup, registeredOn }: ClaimRow, nowMs: number): Promise<number> {
  const year = payingYearOf(checkup.date, registeredOn)
  return year === null ? 0 : payOnce(tx, { residentId: checkup.residentId, reason: 'checkup', refId: String(year), day: dayOf(nowMs), amount: CHECKUP_POINTS })
}

export async function decideClaim({ db, now }: Context, id: string, decision: CheckupDecision, officerName: string): Promise<CheckupClaim> {
  const { residentId } = (await findClaim(db, id)).checkup
  return db.transaction(async (tx) => {
    await lockResident(tx, residentId)
    // Read again: another officer may have decided it while this one waited for the lock.
    const claim = await findClaim(tx, id)
    if (claim.checkup.status !== 'pending')
      throw new Refusal(422, ALREADY_DECIDED)
    const outcome = decision.status === 'approved' ? { points: await payForYear(tx, claim, now()) } : { rejectionReason: decision.reason }
    const [decided] = await tx.update(checkups)
      .set({ ...outcome, status: decision.status, reviewedAt: new Date(now()), reviewedBy: officerName })
      .where(eq(checkups.id, id))
      .returning()
    await refreshHeight(tx, residentId)
    return describeClaim({ ...claim, checkup: decided! })
  })
}
