import type { SignOutReason } from '@health-points/rules/api/common'
import type { DeviceIds } from '@health-points/rules/device'
import type { Db } from '../../db/database'
import type { ResidentRow } from '../residents/tables'
import { PHONE_HAS_ACCOUNT } from '@health-points/rules/api/account'
import { dayOf } from '@health-points/rules/days'
import { desc, eq, sql } from 'drizzle-orm'
import { Refusal } from '../../http/refusal'
import { hashSecret } from '../../secrets'
import { paidItemsOf } from '../ledger/ledger'
import { lockResidents } from '../residents/locks'
import { phoneMarks, residents, retiredTokens } from '../residents/tables'

export interface Phone {
  /** Hashed. */
  deviceId: string
  /** The one last signed in comes first. Only accounts older than the rule of one to a phone can share it. */
  accounts: ResidentRow[]
}

type Mark = typeof phoneMarks.$inferSelect

function sealOf(residentId: string, paidThrough: string): string {
  return hashSecret(`${residentId} ${paidThrough}`)
}

async function markOn(db: Db, deviceId: string): Promise<Mark | undefined> {
  const [mark] = await db.select().from(phoneMarks).where(eq(phoneMarks.deviceId, deviceId))
  return mark
}

async function addToMark(tx: Db, mark: Mark): Promise<void> {
  await tx.insert(phoneMarks).values(mark).onConflictDoUpdate({
    target: phoneMarks.deviceId,
    set: {
      paidThrough: sql`greatest(${phoneMarks.paidThrough}, excluded.paid_through)`,
      paidItems: sql`array(select distinct unnest(${phoneMarks.paidItems} || excluded.paid_items))`,
      seal: mark.seal,
    },
  })
}

/** Ends a locked resident's token, keeping the reason to tell the phone that still holds it. */
export async function retireToken(tx: Db, resident: ResidentRow, reason: SignOutReason): Promise<void> {
  if (!resident.tokenHash)
    return
  await tx.insert(retiredTokens).values({ tokenHash: resident.tokenHash, reason })
  await tx.update(residents).set({ tokenHash: null, tokenSalt: null }).where(eq(residents.id, resident.id))
}

/** Takes a locked resident off their phone, which is signed out and marked with what they were paid for. */
export async function leavePhone(tx: Db, resident: ResidentRow, reason: SignOutReason, nowMs: number): Promise<void> {
  await retireToken(tx, resident, reason)
  if (!resident.deviceId)
    return
  const paidThrough = dayOf(nowMs)
  await addToMark(tx, {
    deviceId: resident.deviceId,
    paidThrough,
    paidItems: await paidItemsOf(tx, resident.id),
    seal: reason === 'account_deleted' ? null : sealOf(resident.id, paidThrough),
  })
  await tx.update(residents).set({ deviceId: null }).where(eq(residents.id, resident.id))
}

/** Puts a locked resident on a locked phone. A day once barred stays so, or a further move would get it paid. */
export async function arriveOnPhone(tx: Db, residentId: string, deviceId: string): Promise<void> {
  const mark = await markOn(tx, deviceId)
  const paidToOthers = mark && mark.seal !== sealOf(residentId, mark.paidThrough) ? mark.paidThrough : null
  const phonePaidThrough = sql`greatest(${residents.phonePaidThrough}, ${paidToOthers}::date)`
  await tx.update(residents).set({ deviceId, phonePaidThrough }).where(eq(residents.id, residentId))
}

async function phoneWith(db: Db, id: string): Promise<Phone> {
  const deviceId = hashSecret(id)
  const accounts = await db.select()
    .from(residents)
    .where(eq(residents.deviceId, deviceId))
    .orderBy(sql`${residents.signedInAt} desc nulls last`, desc(residents.balance), residents.id)
  return { deviceId, accounts }
}

/** The phone under its id, or under its former id while the new one has no account. */
export async function findPhone(db: Db, { id, formerId }: DeviceIds): Promise<Phone> {
  const phone = await phoneWith(db, id)
  return formerId && phone.accounts.length === 0 ? phoneWith(db, formerId) : phone
}

async function carryOver(tx: Db, former: Phone, deviceId: string): Promise<void> {
  for (const account of await lockResidents(tx, former.accounts.map(({ id }) => id))) {
    // A copy of the app on another phone has the same former id, and may have come first.
    if (account.deviceId === former.deviceId)
      await arriveOnPhone(tx, account.id, deviceId)
  }
  const mark = await markOn(tx, former.deviceId)
  if (mark)
    await addToMark(tx, { ...mark, deviceId })
}

/**
 * Whatever puts an account on a phone takes this lock, before any resident's. Leaving needs none, since the account
 * goes and the mark appears in one commit.
 */
export async function lockPhone(tx: Db, ids: DeviceIds): Promise<Phone> {
  const deviceId = hashSecret(ids.id)
  await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${deviceId}, 0))`)
  const phone = await findPhone(tx, ids)
  if (phone.deviceId === deviceId)
    return phone
  await carryOver(tx, phone, deviceId)
  return phoneWith(tx, ids.id)
}

/** One live account a phone: refuses a phone that has any, unless `isExpected` picks it. */
export function requireVacant({ accounts }: Phone, isExpected: (account: ResidentRow) => boolean): void {
  if (accounts.length > 0 && !accounts.some(isExpected))
    throw new Refusal(422, PHONE_HAS_ACCOUNT)
}
