import type { CheckupClaim, CheckupClaimPage, CheckupDecision, CheckupStatus } from '@health-points/rules/api/checkups'
import type { SQL } from 'drizzle-orm'
import type { Context } from '../../context'
import type { Db } from '../../db/database'
import type { Act } from '../officer-log/log'
import type { ResidentRow } from '../residents/tables'
import type { CheckupRow } from './tables'
import { CHECKUP_POINTS, payingYearOf } from '@health-points/rules/checkups'
import { dayOf } from '@health-points/rules/days'
import { problem } from '@health-points/rules/problems'
import { and, eq, isNull } from 'drizzle-orm'
import { onlyRow } from '../../http/id-params'
import { pageOf } from '../../http/paging'
import { Refusal } from '../../http/refusal'
import { byTime } from '../../http/time-paging'
import { paidTo, payForItem } from '../items/paying'
import { logAct } from '../officer-log/log'
import { lockResident } from '../residents/locks'
import { residents } from '../residents/tables'
import { refreshBuild } from './height'
import { describeCheckup } from './own-checkups'
import { checkups } from './tables'

const PAGE_SIZE = 50

const ALREADY_DECIDED = problem(
  'already_decided',
  'この申請は、すでに承認または却下されています。',
  'This claim has already been approved or rejected.',
)

interface ClaimRow {
  checkup: CheckupRow
  nickname: string
  birthYear: number
  registeredOn: string
}

/** Officers stop seeing a resident's checkups the moment the account is deleted. */
function selectClaims(db: Db, condition: SQL | undefined, order: SQL[] = []): Promise<ClaimRow[]> {
  const { nickname, birthYear, registeredOn } = residents
  return db.select({ checkup: checkups, nickname, birthYear, registeredOn })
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
  const { status, reviewedBy } = checkup
  const reviewedAt = checkup.reviewedAt?.toISOString() ?? null
  return { ...describeCheckup(checkup), status, nickname, birthYear, reviewedAt, reviewedBy }
}

/** The queue has the longest wait first; decided claims have the newest first. */
export async function listClaims(db: Db, status: CheckupStatus, cursor?: string): Promise<CheckupClaimPage> {
  const direction = status === 'pending' ? 'asc' : 'desc'
  const { order, afterCursor } = byTime([checkups.submittedAt, checkups.id], direction, cursor)
  const fetched = await selectClaims(db, and(eq(checkups.status, status), afterCursor), order)
  const { rows, next } = pageOf(fetched, PAGE_SIZE, ({ checkup }) => [checkup.submittedAt, checkup.id])
  return { checkups: rows.map(describeClaim), next }
}

async function payForYear(tx: Db, { checkup, registeredOn }: ClaimRow, nowMs: number): Promise<Partial<CheckupRow>> {
  const year = payingYearOf(checkup.date, registeredOn)
  if (year === null)
    return {}
  const item = { residentId: checkup.residentId, reason: 'checkup', refId: String(year) } as const
  const { awarded, paidOnPhone } = await payForItem(tx, { ...item, day: dayOf(nowMs), amount: CHECKUP_POINTS })
  return { points: awarded, paidOnPhone }
}

/** A rejection's reason may speak of health, so it stays out of the log. */
function actOf({ status, points }: CheckupRow, resident: ResidentRow): Act {
  return status === 'approved'
    ? { kind: 'checkup-approved', ...paidTo(resident, points) }
    : { kind: 'checkup-rejected', memberNumber: resident.memberNumber }
}

/** The same decision again from the same officer, who never heard the first reply. */
function isRetry(checkup: CheckupRow, decision: CheckupDecision, officerName: string): boolean {
  const reason = decision.status === 'rejected' ? decision.reason : null
  return checkup.reviewedBy === officerName && checkup.status === decision.status && checkup.rejectionReason === reason
}

export async function decideClaim(
  { db, now }: Context,
  id: string,
  decision: CheckupDecision,
  officerName: string,
): Promise<CheckupClaim> {
  const { residentId } = (await findClaim(db, id)).checkup
  return db.transaction(async (tx) => {
    const resident = await lockResident(tx, residentId)
    // Read again: it may have been decided or withdrawn while this officer waited for the lock.
    const claim = await findClaim(tx, id)
    if (isRetry(claim.checkup, decision, officerName))
      return describeClaim(claim)
    if (claim.checkup.status !== 'pending')
      throw new Refusal(422, ALREADY_DECIDED)
    const outcome = decision.status === 'approved'
      ? await payForYear(tx, claim, now())
      : { rejectionReason: decision.reason }
    const [decided] = await tx.update(checkups)
      .set({ ...outcome, status: decision.status, reviewedAt: new Date(now()), reviewedBy: officerName })
      .where(eq(checkups.id, id))
      .returning()
    await refreshBuild(tx, residentId)
    await logAct(tx, { officer: officerName, nowMs: now() }, actOf(decided!, resident!))
    return describeClaim({ ...claim, checkup: decided! })
  })
}
