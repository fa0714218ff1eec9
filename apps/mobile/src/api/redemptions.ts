import type { Redemption } from '@health-points/rules/api/redemptions'
import { redemptionSchema, redemptionsReplySchema } from '@health-points/rules/api/redemptions'
import { MINUTE_MS } from '@health-points/rules/days'
import { z } from 'zod'
import { clock } from '@/lib/clock'
import { accountSetting, database, sendOnce } from '@/lib/storage'
import { openRequest } from '@/lib/storage/send-once'
import { unansweredInput } from '@/lib/unanswered-input'
import { api } from './client'

/** By then a request has reached the service, or never will. */
const IN_FLIGHT_MS = 10 * MINUTE_MS

const lastTry = accountSetting('redeem-last-try', z.object({ points: z.number(), atMs: z.number() }))

export const unansweredAmount = unansweredInput('redeem')

/**
 * An unanswered request with no open code of its amount never arrived, or its code has been used or refunded, so there
 * is nothing left to recover. While such a code is open the request stays, and asking again gives that code.
 */
function lapseSettledRequest(openCodes: Redemption[], listedAtMs: number): Promise<void> {
  return database.transaction(async (sql) => {
    const tried = await lastTry.read(sql)
    if (!tried || listedAtMs - tried.atMs < IN_FLIGHT_MS || openCodes.some(code => code.points === tried.points))
      return
    await openRequest(sql, 'redeem').clear()
    await unansweredAmount.forget(sql)
    await lastTry.clear(sql)
  })
}

export async function fetchOpenCodes(): Promise<Redemption[]> {
  const askedAtMs = clock.now()
  const { redemptions } = await api.get('/redemptions', redemptionsReplySchema)
  await lapseSettledRequest(redemptions, askedAtMs)
  return redemptions
}

export async function redeem(points: number): Promise<Redemption> {
  await lastTry.write({ points, atMs: clock.now() })
  return unansweredAmount.keepDuring(String(points), () =>
    sendOnce('redeem', points, requestId => api.post('/redemptions', redemptionSchema, { requestId, points })))
}
