import type { RankingQuery, RankingReply } from '@health-points/rules/api/rankings'
import { rankingReplySchema } from '@health-points/rules/api/rankings'
import { api } from './client'

export function fetchRankingPage(query: RankingQuery): Promise<RankingReply> {
  return api.get('/rankings', rankingReplySchema, query)
}
