import type { Feature } from '../../context'
import { syncBodySchema, syncReplySchema } from '@health-points/rules/api/sync'
import { MINUTE_MS } from '@health-points/rules/days'
import { mealSchema } from '@health-points/rules/meals'
import { stepDaySchema } from '@health-points/rules/steps'
import { vitalDeletionSchema, vitalReadingSchema } from '@health-points/rules/vitals'
import { z } from 'zod'
import { asBuilt } from '../../http/as-built'
import { languageOf } from '../../http/refusal'
import { tokenHashOf } from '../residents/guard'
import { closeDays } from './close-days'
import { judgeItems } from './items'
import { syncer } from './sync'

/** Room for 500 meals with full notes. */
const BODY_LIMIT = 2 * 1024 * 1024

const documentedBody = z.object({
  steps: z.array(stepDaySchema),
  vitals: z.array(z.union([vitalReadingSchema, vitalDeletionSchema])),
  meals: z.array(mealSchema),
}).partial()

export const syncFeature: Feature = {
  routes(api, { db, now }) {
    const sync = syncer(db)
    api.post('/sync', {
      config: { caller: 'resident', findsResident: true, documentedBody },
      bodyLimit: BODY_LIMIT,
      serializerCompiler: asBuilt,
      schema: { summary: 'Save step totals, vitals and meals, and settle what is due', body: syncBodySchema.nullish(), response: { 200: syncReplySchema } },
    }, async (request) => {
      const nowMs = now()
      const { items, refused } = judgeItems(request.body ?? {}, nowMs, languageOf(request))
      return { balance: await sync({ tokenHash: tokenHashOf(request), items, nowMs }), refused }
    })
  },
  // The run at 00:00 does the work. The others catch a sync that was received before midnight and saved after it.
  jobs: [{ name: 'close-days', everyMs: 10 * MINUTE_MS, run: closeDays }],
}
