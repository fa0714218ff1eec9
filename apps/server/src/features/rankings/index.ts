import type { Feature } from '../../context'
import { rankingQuerySchema, rankingReplySchema } from '@health-points/rules/api/rankings'
import { HOUR_MS } from '@health-points/rules/days'
import { tokenHashOf } from '../residents/guard'
import { rankingReader } from './read'
import { rebuildRankings } from './rebuild'

export const rankingsFeature: Feature = {
  routes(api, context) {
    const readPage = rankingReader(context)
    api.get('/rankings', {
      config: { caller: 'resident', findsResident: true },
      schema: { summary: 'A page of a step ranking, with the caller\'s own row', querystring: rankingQuerySchema, response: { 200: rankingReplySchema } },
    }, async (request, reply) => {
      const json = await readPage({ ...request.query, tokenHash: tokenHashOf(request) })
      // Fastify sends a string as it is; the schema above only documents it.
      return reply.type('application/json').send(json as never)
    })
  },
  jobs: [{ name: 'rebuild-rankings', everyMs: HOUR_MS, atStart: true, run: rebuildRankings }],
}
