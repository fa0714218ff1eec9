import type { Feature } from '../../context'
import { syncBodySchema, syncReplySchema } from '@health-points/rules/api/sync'
import { MINUTE_MS } from '@health-points/rules/days'
import { mealChangeSchema } from '@health-points/rules/meals'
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
  meals: z.array(mealChangeSchema),
}).partial()

/** Gives a function that starts each work only when the earlier ones with the same key have ended. */
function takingTurns(): <Result>(key: string, work: () => Promise<Result>) => Promise<Result> {
  const latest = new Map<string, Promise<unknown>>()
  return (key, work) => {
    const turn = latest.get(key)?.then(work, work) ?? work()
    latest.set(key, turn)
    return turn.finally(() => latest.get(key) === turn && latest.delete(key))
  }
}

export const syncFeature: Feature = {
  routes(api, { db, now }) {
    const sync = syncer(db)
    // Side by side, one resident's syncs would each hold a connection while they wait for the same lock.
    const inTurn = takingTurns()

    api.post('/sync', {
      config: { caller: 'resident', findsResident: true, documentedBody },
      bodyLimit: BODY_LIMIT,
      serializerCompiler: asBuilt,
      schema: {
        summary: 'Save step totals, vitals and meals, and settle what is due',
        body: syncBodySchema.nullish(),
        response: { 200: syncReplySchema },
      },
    }, async (request) => {
      const nowMs = now()
      const tokenHash = tokenHashOf(request)
      const { items, refused: invalid } = judgeItems(request.body ?? {}, nowMs)
      const outcome = await inTurn(tokenHash, () => sync({ tokenHash, items, nowMs }))
      const refused = [...invalid, ...outcome.refused].map(({ key, problem }) => (
        { key, code: problem.code, message: problem.text[languageOf(request)] }
      ))
      const totals = outcome.corrections.length ? outcome.corrections : undefined
      return { balance: outcome.balance, refused, totals }
    })
  },
  // The run at 00:00 does the work. The others catch a sync that was received before midnight and saved after it.
  jobs: [{ name: 'close-days', everyMs: 10 * MINUTE_MS, run: closeDays }],
}
