import type { Adjustment, Standing } from '@health-points/rules/api/members'
import type { Context } from '../../context'
import type { Db } from '../../db/database'
import type { Act } from '../officer-log/log'
import type { ResidentRow } from '../residents/tables'
import { dayOf } from '@health-points/rules/days'
import { problem } from '@health-points/rules/problems'
import { and, eq } from 'drizzle-orm'
import { NOT_FOUND, Refusal } from '../../http/refusal'
import { closeAccount } from '../account/deletion'
import { addEntries } from '../ledger/ledger'
import { ledger } from '../ledger/tables'
import { logAct } from '../officer-log/log'
import { withdrawFromRankings } from '../rankings/rebuild'
import { returnOpenCodesOf } from '../redemptions/expire'
import { lockResident } from '../residents/locks'
import { residents } from '../residents/tables'

const DELETED = problem('account_deleted', 'このアカウントは削除されています。', 'This account has been deleted.')
const OVER_BALANCE = problem('over_balance', '残高より多くは減らせません。', 'This is more than the resident\'s balance.')
const SAVED_DIFFERENTLY = problem(
  'request_used',
  '前の入力がすでに保存されています。この画面を閉じて、履歴をお確かめください。',
  'What you entered before was already saved. Close this form and check the history.',
)

/** An officer, and the resident whom they act on. */
export interface Desk {
  context: Context
  officer: string
  residentId: string
}

/** Runs `work` under the resident's lock, and logs the acts that it gives. A repeat gives none. */
function actOn(desk: Desk, work: (tx: Db, resident: ResidentRow) => Promise<Act[]>): Promise<void> {
  const { context: { db, now }, officer, residentId } = desk
  return db.transaction(async (tx) => {
    const resident = await lockResident(tx, residentId)
    if (!resident)
      throw new Refusal(404, NOT_FOUND)
    for (const act of await work(tx, resident))
      await logAct(tx, { officer, nowMs: now() }, { ...act, memberNumber: resident.memberNumber })
  })
}

const actOnLiving: typeof actOn = (desk, work) => actOn(desk, (tx, resident) => {
  if (resident.deletedAt)
    throw new Refusal(422, DELETED)
  return work(tx, resident)
})

export function adjustPoints(desk: Desk, { requestId, points, reason }: Adjustment): Promise<void> {
  return actOnLiving(desk, async (tx, { id: residentId, balance }) => {
    const [saved] = await tx.select()
      .from(ledger)
      .where(and(eq(ledger.residentId, residentId), eq(ledger.reason, 'adjustment'), eq(ledger.refId, requestId)))
    if (saved?.amount === points && saved.title === reason)
      return []
    if (saved)
      throw new Refusal(422, SAVED_DIFFERENTLY)
    if (balance + points < 0)
      throw new Refusal(422, OVER_BALANCE, 'points')
    const day = dayOf(desk.context.now())
    await addEntries(tx, [{ residentId, reason: 'adjustment', refId: requestId, day, amount: points, title: reason }])
    return [{ kind: 'points-adjusted', before: balance, after: balance + points, reason }]
  })
}

export function resetNickname(desk: Desk): Promise<void> {
  return actOnLiving(desk, async (tx, resident) => {
    const nickname = `会員${resident.memberNumber}`
    if (nickname === resident.nickname)
      return []
    await tx.update(residents).set({ nickname }).where(eq(residents.id, resident.id))
    await withdrawFromRankings(tx, resident.id)
    return [{ kind: 'nickname-reset', before: resident.nickname, after: nickname }]
  })
}

export function changeStanding(desk: Desk, standing: Standing): Promise<void> {
  return actOnLiving(desk, async (tx, resident) => {
    const { hidden = resident.hidden, suspended = resident.suspended } = standing
    await tx.update(residents).set({ hidden, suspended }).where(eq(residents.id, resident.id))
    if (hidden || suspended)
      await withdrawFromRankings(tx, resident.id)

    const acts: Act[] = []
    if (hidden !== resident.hidden)
      acts.push({ kind: hidden ? 'resident-hidden' : 'resident-shown' })
    if (suspended && !resident.suspended) {
      const returned = await returnOpenCodesOf(tx, resident, desk.context.now())
      acts.push({ kind: 'resident-suspended', before: resident.balance, after: resident.balance + returned })
    }
    if (!suspended && resident.suspended)
      acts.push({ kind: 'resident-reinstated' })
    return acts
  })
}

export function deleteOnRequest(desk: Desk): Promise<void> {
  return actOn(desk, async (tx, resident) => {
    await closeAccount(tx, desk.context, resident)
    return resident.deletedAt ? [] : [{ kind: 'resident-deleted', before: resident.balance, after: 0 }]
  })
}
