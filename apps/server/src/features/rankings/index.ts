import type { Feature } from '../../context'
import { rankingQuerySchema, rankingReplySchema } from '@health-points/rules/api/rankings'
import { HOUR_MS } from '@health-points/rules/days'
import { rankingReader } from './read'
import { rebuildRankings, withdrawFromRankings } from './rebuild'

export const rankingsFeature: Feature = {
  routes(api, context) {
    const readPage = rankingReader(context)
    api.get('/rankings', {
      config: { caller: 'resident' },
      schema: {
        summary: 'A page of a step ranking, with the caller\'s own row',
        querystring: rankingQuerySchema,
        response: { 200: rankingReplySchema },
      },
    }, async ({ resident, query }, reply) => {
      const json = await readPage(resident, query)
      // Fastify sends a string as it is; the schema above only documents it.
      return reply.type('application/json').send(json as never)
    })
  },
  jobs: [{ name: 'rebuild-rankings', everyMs: HOUR_MS, atStart: true, run: rebuildRankings }],
  accountClosed: withdrawFromRankings,
}
