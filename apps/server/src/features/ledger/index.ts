import type { Feature } from '../../context'
import type { Db } from '../../db/database'
import { pageQuerySchema } from '@health-points/rules/api/common'
import { pointsReplySchema } from '@health-points/rules/api/points'
import { dayOf } from '@health-points/rules/days'
import { eq } from 'drizzle-orm'
import { asBuilt } from '../../http/as-built'
import { residents } from '../residents/tables'
import { pointsPage } from './history'
import { unlinkEntries } from './ledger'
import { forfeits } from './tables'

async function forfeitBalance(tx: Db, residentId: string, nowMs: number): Promise<void> {
  const [left] = await tx.select({ points: residents.balance }).from(residents).where(eq(residents.id, residentId))
  if (left?.points)
    await tx.insert(forfeits).values({ kind: 'balance', day: dayOf(nowMs), points: left.points })
}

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
  accountClosed: forfeitBalance,
  purgeResident: unlinkEntries,
}
