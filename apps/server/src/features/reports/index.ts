import type { Feature } from '../../context'
import { pageQuerySchema } from '@health-points/rules/api/common'
import { exportLogSchema, redemptionFilterSchema, redemptionListSchema } from '@health-points/rules/api/reports'
import { linkCodeSchema } from '@health-points/rules/redemptions'
import { z } from 'zod'
import { languageOf } from '../../http/refusal'
import { claimRedemption } from '../redemptions/claim'
import { balancesCsv } from './balances'
import { sendCsv } from './csv'
import { listExports } from './export-log'
import { listRedemptions, redemptionsCsv } from './redemptions'

export const reportsFeature: Feature = {
  routes(api, context) {
    const { db, now } = context

    api.get('/admin/redemptions', {
      config: { caller: 'officer' },
      schema: { summary: 'Redemptions, newest first', querystring: redemptionFilterSchema.safeExtend(pageQuerySchema.shape), response: { 200: redemptionListSchema } },
    }, ({ query }) => listRedemptions(db, query, query.cursor))

    api.post('/admin/redemptions/:linkCode/claim', {
      config: { caller: 'officer' },
      schema: { summary: 'Mark a link code as claimed, in this officer\'s name', params: z.object({ linkCode: linkCodeSchema }) },
    }, async ({ params, officer }, reply) => {
      await claimRedemption(db, { linkCode: params.linkCode, nowMs: now(), officerName: officer.name })
      return reply.code(204).send()
    })

    api.get('/admin/exports/redemptions.csv', {
      config: { caller: 'officer' },
      schema: { summary: 'Redemptions as CSV', querystring: redemptionFilterSchema },
    }, (request, reply) => sendCsv(context, reply, redemptionsCsv(db, request.query, languageOf(request))))

    api.get('/admin/exports/balances.csv', {
      config: { caller: 'officer' },
      schema: { summary: 'Every resident\'s balance as CSV' },
    }, (_request, reply) => sendCsv(context, reply, balancesCsv(db)))

    api.get('/admin/exports', {
      config: { caller: 'officer' },
      schema: { summary: 'The export log, newest first', querystring: pageQuerySchema, response: { 200: exportLogSchema } },
    }, ({ query }) => listExports(db, query.cursor))
  },
}
