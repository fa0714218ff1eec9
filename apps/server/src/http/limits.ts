import type { FastifyRequest } from 'fastify'
import type { Api, Context } from '../context'
import rateLimit, { normalizeIP } from '@fastify/rate-limit'
import { MINUTE_MS } from '@health-points/rules/days'
import { hashSecret } from '../secrets'
import { bearerToken } from './bearer'
import { TOO_FAST, TooSoon } from './refusal'

export const CALLS_PER_TOKEN = 600
/** A mobile carrier puts many residents behind one address. */
const CALLS_PER_ADDRESS = 30_000

/** The caller's address; for IPv6, its /64 network. */
export function addressOf(request: FastifyRequest): string {
  return normalizeIP(request.ip)
}

/** Who a call is counted against: its token, however the header spells it, or on a public route its address. */
export function senderOf(request: FastifyRequest): string {
  const token = request.routeOptions.config.caller !== 'public' && bearerToken(request)
  return token ? hashSecret(token) : addressOf(request)
}

/** Behind a proxy that is not trusted, the whole city shares that proxy's limits. */
function warnOfUntrustedProxy(api: Api): void {
  let warned = false
  api.addHook('onRequest', (request, _reply, done) => {
    if (!warned && request.headers['x-forwarded-for'] && request.ips?.length === 1) {
      warned = true
      api.log.warn({ from: request.ip }, 'X-Forwarded-For was ignored. If this is your proxy, add it to TRUST_PROXY.')
    }
    done()
  })
}

/**
 * Limits the calls in each minute. The counts are per process, since they only shed load;
 * wrong guesses, which guard accounts and points, are counted in the database.
 */
export async function limitRates(api: Api, { now }: Context): Promise<void> {
  const inThisMinute = (key: string): string => `${Math.floor(now() / MINUTE_MS)} ${key}`
  const tooFast = (): TooSoon => new TooSoon(TOO_FAST, Math.ceil((MINUTE_MS - now() % MINUTE_MS) / 1000))
  await api.register(rateLimit, {
    global: false,
    timeWindow: MINUTE_MS,
    keyGenerator: request => inThisMinute(addressOf(request)),
    errorResponseBuilder: tooFast,
  })
  const keyGenerator = (request: FastifyRequest): string => inThisMinute(senderOf(request))
  const byAddress = api.createRateLimit({ max: CALLS_PER_ADDRESS })
  const byToken = api.createRateLimit({ max: CALLS_PER_TOKEN, keyGenerator })

  warnOfUntrustedProxy(api)
  api.addHook('onRequest', async (request) => {
    const limits = request.routeOptions.config.caller === 'resident' ? [byAddress, byToken] : [byAddress]
    for (const limit of limits) {
      const count = await limit(request)
      if (!count.isAllowed && count.isExceeded)
        throw tooFast()
    }
  })
}
