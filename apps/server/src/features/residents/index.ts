import type { Feature } from '../../context'
import { residentSchema } from '@health-points/rules/api/register'
import { describeResident } from './describe'

export const residentsFeature: Feature = {
  routes(api, context) {
    api.get('/me', {
      config: { caller: 'resident' },
      schema: { summary: 'The resident\'s profile', response: { 200: residentSchema } },
    }, request => describeResident(context.db, request.resident.id))
  },
}
