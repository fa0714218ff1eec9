import type { Ceiling, CeilingChange } from '@health-points/rules/api/redemptions'
import type { Problem } from '@health-points/rules/problems'
import type { Db } from '../../db/database'
import type { Actor } from '../officer-log/log'
import { dayOf, endOfDay, startOfDay } from '@health-points/rules/days'
import { problem } from '@health-points/rules/problems'
import { ceilingState, mostRedeemable } from '@health-points/rules/redemptions'
import { and, gte, lt, sql } from 'drizzle-orm'
import { Refusal } from '../../http/refusal'
import { logAct } from '../officer-log/log'
import { redemptionCeiling, redemptions } from './tables'

const PAUSED = problem(
  'city_limit_reached',
  'ただいま、市が連携コードの発行を止めています。ポイントはそのまま残っています。',
  'The city has paused transfers for now. Your points are kept.',
)
const USED_UP = problem(
  'city_limit_reached',
  '市全体で1日に移せる上限に達しました。ポイントはそのまま残っています。明日以降にもう一度お試しください。',
  'The city has reached its limit on transfers for today. Your points are kept. Please try again tomorrow.',
)

function onlyLeft(points: string): Problem {
  return problem(
    'city_limit_reached',
    `市全体の1日の上限のため、今日移せるのは${points}ポイントまでです。ポイント数を減らしてお試しください。`,
    `Only ${points} points are left of the city's limit on transfers for today. Please try a smaller amount.`,
  )
}

function changedTo(points: string): Problem {
  return problem(
    'ceiling_changed',
    `ほかの職員が上限を${points}ポイントに変更しました。確かめてから、もう一度保存してください。`,
    `Another officer has changed the ceiling to ${points} points. Check it, then save again.`,
  )
}

async function issuedOnDayOf(db: Db, nowMs: number): Promise<number> {
  const today = dayOf(nowMs)
  const [issued] = await db.select({ points: sql<number>`coalesce(sum(${redemptions.points}), 0)` })
    .from(redemptions)
    .where(and(
      gte(redemptions.createdAt, new Date(startOfDay(today))),
      lt(redemptions.createdAt, new Date(endOfDay(today))),
    ))
  return issued!.points
}

/** Redemptions and changes of the figure take this lock in turn, so each sees all those before it. */
async function lockCeiling(tx: Db): Promise<number> {
  const [ceiling] = await tx.select().from(redemptionCeiling).for('update')
  return ceiling!.points
}

export async function describeCeiling(db: Db, nowMs: number): Promise<Ceiling> {
  const [ceiling] = await db.select().from(redemptionCeiling)
  return { points: ceiling!.points, issuedToday: await issuedOnDayOf(db, nowMs) }
}

/** Refuses an amount that would take today's codes past the ceiling. The room is held until the transaction ends. */
export async function reserveUnderCeiling(tx: Db, points: number, nowMs: number): Promise<void> {
  const ceiling = await lockCeiling(tx)
  const issued = await issuedOnDayOf(tx, nowMs)
  const state = ceilingState(ceiling, issued)
  if (state !== 'open')
    throw new Refusal(422, state === 'paused' ? PAUSED : USED_UP)
  const most = mostRedeemable(ceiling - issued)
  if (points > most)
    throw new Refusal(422, onlyLeft(most.toLocaleString('en')))
}

export function changeCeiling(db: Db, actor: Actor, { points, replaces }: CeilingChange): Promise<void> {
  return db.transaction(async (tx) => {
    const before = await lockCeiling(tx)
    if (before === points)
      return
    if (replaces !== undefined && replaces !== before)
      throw new Refusal(422, changedTo(before.toLocaleString('en')), 'points')
    await tx.update(redemptionCeiling).set({ points })
    await logAct(tx, actor, { kind: 'ceiling-changed', before, after: points })
  })
}
