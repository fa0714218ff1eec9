import type { Api, Context, Feature } from '../../context'
import type { Db } from '../../db/database'
import { pageQuerySchema } from '@health-points/rules/api/common'
import { actKindSchema, officerLogSchema } from '@health-points/rules/api/officer-log'
import { and, eq } from 'drizzle-orm'
import { residents } from '../residents/tables'
import { listActs } from './log'
import { officerLog } from './tables'

function routes(api: Api, { db }: Context): void {
  api.get('/admin/log', {
    config: { caller: 'officer' },
    schema: {
      summary: 'What officers have done, newest first',
      querystring: pageQuerySchema.extend({ kind: actKindSchema.optional() }),
      response: { 200: officerLogSchema },
    },
  }, ({ query }) => listActs(db, query))
}

/** The member number stays, since it leads nowhere once the resident is gone. */
async function forgetNicknames(tx: Db, residentId: string): Promise<void> {
  const member = tx.select({ number: residents.memberNumber }).from(residents).where(eq(residents.id, residentId))
  await tx.update(officerLog)
    .set({ change: {} })
    .where(and(eq(officerLog.memberNumber, member), eq(officerLog.kind, 'nickname-reset')))
}

export const officerLogFeature: Feature = { routes, purgeResident: forgetNicknames }
