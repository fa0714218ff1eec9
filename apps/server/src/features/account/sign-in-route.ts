import type { FastifyContextConfig, FastifyRequest } from 'fastify'
import type { Context } from '../../context'
import { deviceSignalsSchema } from '@health-points/rules/device'
import { judgeDevice } from '@health-points/rules/device-verdict'
import { problem } from '@health-points/rules/problems'
import { z } from 'zod'
import { Refusal } from '../../http/refusal'

const CALLS_PER_ADDRESS = 600

const NOT_A_PHONE = problem(
  'unsupported_device',
  'この端末ではご利用いただけません。スマートフォンをお使いください。',
  'This device is not supported. Please use a smartphone.',
)
const BROWSER = problem(
  'unsupported_device',
  'ブラウザーではご利用いただけません。スマートフォンのアプリをお使いください。',
  'A browser cannot be used. Please use the smartphone app.',
)

const withDeviceSchema = z.object({ device: deviceSignalsSchema })

interface RouteOptions {
  config: FastifyContextConfig
  preValidation: (request: FastifyRequest) => Promise<void>
}

/** The options of a route that a signed-out phone calls. A tablet gets its 403 whatever else is wrong with the body. */
export function signInRoute({ mode }: Context): RouteOptions {
  return {
    config: { caller: 'public', rateLimit: { max: CALLS_PER_ADDRESS } },
    async preValidation(request) {
      // Signals that cannot be read are left to the route's own validation.
      const device = withDeviceSchema.safeParse(request.body).data?.device
      if (device?.os === 'web' && mode === 'serve')
        throw new Refusal(403, BROWSER)
      if (device && !judgeDevice(device).supported)
        throw new Refusal(403, NOT_A_PHONE)
    },
  }
}
