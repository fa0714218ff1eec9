import type { Feature } from '../../context'
import { registerBodySchema, residentSchema, signInReplySchema } from '@health-points/rules/api/register'
import { addressOf } from '../../http/limits'
import { describeResident } from './describe'
import { deviceCheck } from './device-check'
import { register } from './register'

const REGISTRATIONS_PER_ADDRESS = 600

export const residentsFeature: Feature = {
  routes(api, context) {
    api.post('/register', {
      config: { caller: 'public', rateLimit: { max: REGISTRATIONS_PER_ADDRESS } },
      preValidation: deviceCheck(context),
      schema: { summary: 'Register a resident on this phone', body: registerBodySchema, response: { 201: signInReplySchema } },
    }, async (request, reply) => reply.code(201).send(await register(context, addressOf(request), request.body)))

    api.get('/me', {
      config: { caller: 'resident' },
      schema: { summary: 'The resident\'s profile', response: { 200: residentSchema } },
    }, request => describeResident(context.db, request.resident.id))
  },
}
