import type { Redemption } from '@health-points/rules/api/redemptions'
import type { SQL } from 'drizzle-orm'
import type { Api, Context, Feature } from '../../context'
import type { Db } from '../../db/database'
import type { RedemptionRow } from './tables'
import {
  ceilingChangeSchema,
  ceilingSchema,
  operatorClaimBodySchema,
  operatorClaimReplySchema,
  redeemBodySchema,
  redemptionSchema,
  redemptionsReplySchema,
} from '@health-points/rules/api/redemptions'
import { DAY_MS, MINUTE_MS } from '@health-points/rules/days'
import { linkCodeSchema } from '@health-points/rules/redemptions'
import { and, desc, eq, gt } from 'drizzle-orm'
import { z } from 'zod'
import { changeCeiling, describeCeiling } from './ceiling'
import { claimForOperator, markClaimed } from './claim'
import { expireCodes } from './expire'
import { redeem } from './redeem'
import { redemptions } from './tables'

const RECENT_DAYS = 30

function shown({ linkCode, points, expiresAt, status, claimedAt, requestId }: RedemptionRow): Redemption {
  const times = { expiresAt: expiresAt.toISOString(), claimedAt: claimedAt?.toISOString() ?? null }
  return { linkCode, points, status, requestId, ...times }
}

async function listOwn(db: Db, residentId: string, ...wanted: SQL[]): Promise<{ redemptions: Redemption[] }> {
  const codes = await db.select()
    .from(redemptions)
    .where(and(eq(redemptions.residentId, residentId), ...wanted))
    .orderBy(desc(redemptions.createdAt))
  return { redemptions: codes.map(shown) }
}

function residentRoutes(api: Api, { db, now }: Context): void {
  const config = { caller: 'resident' } as const

  api.post('/redemptions', {
    config,
    schema: { summary: 'Turn points into a link code', body: redeemBodySchema, response: { 201: redemptionSchema } },
  }, async ({ resident, body }, reply) => reply.code(201).send(shown(await redeem(db, resident, body, now()))))

  api.get('/redemptions', {
    config,
    schema: { summary: 'The link codes that can still be claimed', response: { 200: redemptionsReplySchema } },
  }, ({ resident }) => {
    return listOwn(db, resident.id, eq(redemptions.status, 'issued'), gt(redemptions.expiresAt, new Date(now())))
  })

  api.get('/redemptions/recent', {
    config,
    schema: {
      summary: `The link codes of the last ${RECENT_DAYS} days, and what became of each`,
      response: { 200: redemptionsReplySchema },
    },
  }, ({ resident }) => listOwn(db, resident.id, gt(redemptions.createdAt, new Date(now() - RECENT_DAYS * DAY_MS))))
}

function claimRoutes(api: Api, { db, now }: Context): void {
  api.post('/operator/claims', {
    config: { caller: 'operator' },
    schema: {
      summary: 'Claim a link code for the local point app',
      body: operatorClaimBodySchema,
      response: { 200: operatorClaimReplySchema },
    },
  }, async ({ body }) => {
    const { linkCode, points, claimedAt } = await claimForOperator(db, body, now())
    return { linkCode, points, claimedAt: claimedAt!.toISOString() }
  })

  api.post('/admin/redemptions/:linkCode/claim', {
    config: { caller: 'officer' },
    schema: {
      summary: 'Mark a link code as claimed, in this officer\'s name',
      params: z.object({ linkCode: linkCodeSchema }),
    },
  }, async ({ params, officer }, reply) => {
    await markClaimed(db, { officer: officer.name, nowMs: now() }, params.linkCode)
    return reply.code(204).send()
  })
}

function ceilingRoutes(api: Api, { db, now }: Context): void {
  const config = { caller: 'officer' } as const
  const response = { 200: ceilingSchema }

  api.get('/admin/ceiling', {
    config,
    schema: { summary: 'The daily ceiling on link codes, and today\'s total', response },
  }, () => describeCeiling(db, now()))

  api.put('/admin/ceiling', {
    config,
    schema: { summary: 'Change the daily ceiling; 0 pauses redemption', body: ceilingChangeSchema, response },
  }, async ({ body, officer }) => {
    await changeCeiling(db, { officer: officer.name, nowMs: now() }, body)
    return describeCeiling(db, now())
  })
}

async function unlinkCodes(tx: Db, residentId: string): Promise<void> {
  await tx.update(redemptions).set({ residentId: null, requestId: null }).where(eq(redemptions.residentId, residentId))
}

export const redemptionsFeature: Feature = {
  routes(api, context) {
    residentRoutes(api, context)
    claimRoutes(api, context)
    ceilingRoutes(api, context)
  },
  jobs: [{ name: 'expire-link-codes', everyMs: MINUTE_MS, run: expireCodes }],
  purgeResident: unlinkCodes,
}
