import type { ExportLog } from '@health-points/rules/api/reports'
import type { Api, Context, Feature } from '../../context'
import type { Db } from '../../db/database'
import { pageQuerySchema } from '@health-points/rules/api/common'
import { exportLogSchema, redemptionFilterSchema, redemptionListSchema } from '@health-points/rules/api/reports'
import { languageOf } from '../../http/refusal'
import { listActs } from '../officer-log/log'
import { listRedemptions } from '../redemptions/list'
import { sendCsv } from './csv'
import { balancesCsv, redemptionsCsv } from './exports'

async function listExports(db: Db, cursor?: string): Promise<ExportLog> {
  const { acts, next } = await listActs(db, { kind: 'export', cursor })
  return {
    exports: acts.map(act => ({ id: act.id, officer: act.officer, exportedAt: act.actedAt, subject: act.exported! })),
    next,
  }
}

function routes(api: Api, context: Context): void {
  const { db, patientDb } = context
  const config = { caller: 'officer' } as const

  api.get('/admin/redemptions', {
    config,
    schema: {
      summary: 'Redemptions, newest first',
      querystring: redemptionFilterSchema.safeExtend(pageQuerySchema.shape),
      response: { 200: redemptionListSchema },
    },
  }, ({ query }) => listRedemptions(db, query, query.cursor))

  api.get('/admin/exports/redemptions.csv', {
    config,
    schema: { summary: 'Redemptions as CSV', querystring: redemptionFilterSchema },
  }, (request, reply) => sendCsv(context, reply, redemptionsCsv(patientDb, request.query, languageOf(request))))

  api.get('/admin/exports/balances.csv', {
    config,
    schema: { summary: 'Every resident\'s balance as CSV' },
  }, (_request, reply) => sendCsv(context, reply, balancesCsv(patientDb)))

  api.get('/admin/exports', {
    config,
    schema: {
      summary: 'The exports in the officers\' log, newest first',
      querystring: pageQuerySchema,
      response: { 200: exportLogSchema },
    },
  }, ({ query }) => listExports(db, query.cursor))
}

export const reportsFeature: Feature = { routes }
