import type { Feature } from '../../context'
import { pageQuerySchema } from '@health-points/rules/api/common'
import { pointsReplySchema } from '@health-points/rules/api/points'
import { asBuilt } from '../../http/as-built'
import { pointsPage } from './history'
import { unlinkEntries } from './ledger'

export const ledgerFeature: Feature = {
  routes(api, { db }) {
    api.get('/points', {
      config: { caller: 'resident' },
      serializerCompiler: asBuilt,
      schema: {
        summary: 'The balance and its history, newest first',
        querystring: pageQuerySchema,
        response: { 200: pointsReplySchema },
      },
    }, request => pointsPage(db, request.resident.id, request.query.cursor))
  },
  purgeResident: unlinkEntries,
}
