import type { Feature } from '../../context'
import { nextCursorSchema, pageQuerySchema, periodSchema } from '@health-points/rules/api/common'
import { historyPageSchema, stepsReplySchema, vitalsReplySchema } from '@health-points/rules/api/records'
import { asBuilt } from '../../http/as-built'
import { historyPage } from './history'
import { stepsPage } from './steps'
import { vitalsPage } from './vitals'

const RESIDENT_READ = { config: { caller: 'resident' }, serializerCompiler: asBuilt } as const
const pagedPeriodSchema = periodSchema.safeExtend(pageQuerySchema.shape)
const paged = { next: nextCursorSchema }

export const recordsFeature: Feature = {
  routes(api, { db }) {
    api.get('/steps', {
      ...RESIDENT_READ,
      schema: {
        summary: 'Day totals with their points and calories, oldest first',
        querystring: pagedPeriodSchema,
        response: { 200: stepsReplySchema.extend(paged) },
      },
    }, request => stepsPage(db, request.resident, request.query))

    api.get('/vitals', {
      ...RESIDENT_READ,
      schema: {
        summary: 'Readings, oldest first',
        querystring: pagedPeriodSchema,
        response: { 200: vitalsReplySchema.extend(paged) },
      },
    }, request => vitalsPage(db, request.resident.id, request.query))

    api.get('/history', {
      ...RESIDENT_READ,
      schema: {
        summary: 'Everything the resident has recorded, to fill a new phone',
        querystring: pageQuerySchema,
        response: { 200: historyPageSchema },
      },
    }, request => historyPage(db, request.resident.id, request.query.cursor))
  },
}
