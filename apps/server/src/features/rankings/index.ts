import type { Feature } from '../../context'
import { rankingQuerySchema, rankingReplySchema } from '@health-points/rules/api/rankings'
import { HOUR_MS } from '@health-points/rules/days'
import { asBuilt } from '../../http/as-built'
import { rankingReader } from './read'
import { rebuildRankings, withdrawFromRankings } from './rebuild'

export const rankingsFeature: Feature = {
  routes(api, context) {
    const readPage = rankingReader(context)
    api.get('/rankings', {
      config: { caller: 'resident' },
      serializerCompiler: asBuilt,
      schema: {
        summary: 'A page of a step ranking, with the caller\'s own row',
        querystring: rankingQuerySchema,
        response: { 200: rankingReplySchema },
      },
    }, ({ resident, query }) => readPage(resident, query))
  },
  jobs: [{ name: 'rebuild-rankings', everyMs: HOUR_MS, atStart: true, run: rebuildRankings }],
  accountClosed: withdrawFromRankings,
}
