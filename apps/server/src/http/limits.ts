import type { FastifyRequest } from 'fastify'
import type { Api, Context } from '../context'
import rateLimit, { normalizeIP } from '@fastify/rate-limit'
import { MINUTE_MS } from '@health-points/rules/days'
import { Refusal, TOO_FAST } from './refusal'

export const CALLS_PER_TOKEN = 600
/** A mobile carrier puts many residents behind one address. */
const CALLS_PER_ADDRESS = 30_000

/** The caller's address; for IPv6, its /64 network. */
export function addressOf(request: FastifyRequest): string {
  return normalizeIP(request.ip)
}

/**
 * Limits the calls in each minute. The counts are per process, since they only shed load;
 * wrong guesses, which guard accounts and points, are counted in the database.
 */
export async function limitRates(api: Api, { now }: Context): Promise<void> {
  const inThisMinute = (key = ''): string => `${Math.floor(now() / MINUTE_MS)} ${key}`
  await api.register(rateLimit, {
    global: false,
    timeWindow: MINUTE_MS,
    keyGenerator: request => inThisMinute(addressOf(request)),
    errorResponseBuilder: () => new Refusal(429, TOO_FAST),
  })
  const byAddress = api.createRateLimit({ max: CALLS_PER_ADDRESS })
  const byToken = api.createRateLimit({ max: CALLS_PER_TOKEN, keyGenerator: request => inThisMinute(request.headers.authorization) })

  api.addHook('onRequest', async (request, reply) => {
    const limits = request.routeOptions.config.caller === 'resident' ? [byAddress, byToken] : [byAddress]
    for (const limit of limits) {
      const count = await limit(request)
      if (!count.isAllowed && count.isExceeded) {
        void reply.header('retry-after', count.ttlInSeconds)
        throw new Refusal(429, TOO_FAST)
      }
    }
  })
}
