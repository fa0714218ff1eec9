import type { FastifyRequest } from 'fastify'
import type { Api, Context } from '../context'
import rateLimit, { normalizeIP } from '@fastify/rate-limit'
import { MINUTE_MS } from '@health-points/rules/days'
import { TOO_FAST, TooSoon } from './refusal'

export const CALLS_PER_TOKEN = 600
/** A mobile carrier puts many residents behind one address. */
const CALLS_PER_ADDRESS = 30_000

type KeyOf = (request: FastifyRequest) => string
type Counter = (request: FastifyRequest) => Promise<void>

/** The caller's address; for IPv6, its /64 network. */
export function addressOf(request: FastifyRequest): string {
  return normalizeIP(request.ip)
}

/** Who a call is counted against: its token, however the header spells it, or on a public route its address. */
export function senderOf(request: FastifyRequest): string {
  const tokenHash = request.routeOptions.config.caller !== 'public' && request.tokenHash
  return tokenHash || addressOf(request)
}

/** As `addressOf`, with one warning: behind a proxy that is not trusted, the whole city shares that proxy's limits. */
function watchfulAddressOf(api: Api): KeyOf {
  let warned = false
  return ({ ip, headers, socket }) => {
    const forwarded = headers['x-forwarded-for']
    if (!warned && forwarded && ip === socket.remoteAddress && !forwarded.includes(ip)) {
      warned = true
      api.log.warn({ from: ip }, 'X-Forwarded-For was ignored. If this is your proxy, add it to TRUST_PROXY.')
    }
    return normalizeIP(ip)
  }
}

function inMinute(nowMs: number, key: string): string {
  return `${Math.floor(nowMs / MINUTE_MS)} ${key}`
}

function untilNextMinute(nowMs: number): TooSoon {
  return new TooSoon(TOO_FAST, Math.ceil((MINUTE_MS - nowMs % MINUTE_MS) / 1000))
}

/** Makes a function that counts a call under its key, and refuses it past `max` in a minute. */
export function perMinute(api: Api, { now }: Context, max: number, keyOf: KeyOf): Counter {
  const limit = api.createRateLimit({ max, keyGenerator: request => inMinute(now(), keyOf(request)) })
  return async (request) => {
    const count = await limit(request)
    if (!count.isAllowed && count.isExceeded)
      throw untilNextMinute(now())
  }
}

/**
 * Limits the calls in each minute. The counts are per process, since they only shed load;
 * wrong guesses, which guard accounts and points, are counted in the database.
 */
export async function limitRates(api: Api, context: Context): Promise<void> {
  await api.register(rateLimit, {
    global: false,
    timeWindow: MINUTE_MS,
    keyGenerator: request => inMinute(context.now(), addressOf(request)),
    errorResponseBuilder: () => untilNextMinute(context.now()),
  })
  const countByAddress = perMinute(api, context, CALLS_PER_ADDRESS, watchfulAddressOf(api))
  const countByToken = perMinute(api, context, CALLS_PER_TOKEN, senderOf)

  api.addHook('onRequest', async (request) => {
    // The resident's own limit comes first, so that their refused calls use up none of their neighbours' share.
    if (request.routeOptions.config.caller === 'resident')
      await countByToken(request)
    await countByAddress(request)
  })
}
