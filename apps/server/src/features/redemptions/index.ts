import type { Redemption } from '@health-points/rules/api/redemptions'
import type { Api, Context, Feature } from '../../context'
import type { Db } from '../../db/database'
import type { RedemptionRow } from './tables'
import { openRedemptionsSchema, operatorClaimBodySchema, operatorClaimReplySchema, redeemBodySchema, redemptionSchema } from '@health-points/rules/api/redemptions'
import { MINUTE_MS } from '@health-points/rules/days'
import { and, desc, eq, gt } from 'drizzle-orm'
import { claimRedemption } from './claim'
import { expireCodes } from './expire'
import { redeem } from './redeem'
import { redemptions } from './tables'

function shown({ linkCode, points, expiresAt }: RedemptionRow): Redemption {
  return { linkCode, points, expiresAt: expiresAt.toISOString() }
}

function routes(api: Api, { db, now }: Context): void {
  api.post('/redemptions', {
    config: { caller: 'resident' },
    schema: { summary: 'Turn points into a link code', body: redeemBodySchema, response: { 201: redemptionSchema } },
  }, async (request, reply) => reply.code(201).send(shown(await redeem(db, request.resident, request.body, now()))))

  api.get('/redemptions', {
    config: { caller: 'resident' },
    schema: { summary: 'The link codes that can still be claimed', response: { 200: openRedemptionsSchema } },
  }, async (request) => {
    const isOpen = and(eq(redemptions.residentId, request.resident.id), eq(redemptions.status, 'issued'), gt(redemptions.expiresAt, new Date(now())))
    const open = await db.select().from(redemptions).where(isOpen).orderBy(desc(redemptions.expiresAt))
    return { redemptions: open.map(shown) }
  })

  api.post('/operator/claims', {
    config: { caller: 'operator' },
    schema: { summary: 'Claim a link code for the local point app', body: operatorClaimBodySchema, response: { 200: operatorClaimReplySchema } },
  }, async (request) => {
    const { linkCode, points, claimedAt } = await claimRedemption(db, { ...request.body, nowMs: now() })
    return { linkCode, points, claimedAt: claimedAt!.toISOString() }
  })
}

async function unlinkCodes(tx: Db, residentId: string): Promise<void> {
  await tx.update(redemptions).set({ residentId: null, requestId: null }).where(eq(redemptions.residentId, residentId))
}

export const redemptionsFeature: Feature = {
  routes,
  jobs: [{ name: 'expire-link-codes', everyMs: MINUTE_MS, run: expireCodes }],
  purgeResident: unlinkCodes,
}
