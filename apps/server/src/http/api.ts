import type { FastifyReply } from 'fastify'
import type { z } from 'zod'
import type { Api, Context } from '../context'
import type { RouteEntry } from './callers'
import swagger from '@fastify/swagger'
import { errorReplySchema, SERVICE_TIME_HEADER } from '@health-points/rules/api/common'
import { judge } from '@health-points/rules/problems'
import { jsonSchemaTransform, serializerCompiler } from 'fastify-type-provider-zod'
import { refuseOldApps } from './app-version'
import { hashTokens } from './bearer'
import { limitBodies } from './body-room'
import { guardRoutes } from './callers'
import { limitRates } from './limits'
import { NOT_FOUND, Refusal } from './refusal'
import { limitUnreadReplies } from './reply-room'

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Shown in the OpenAPI document when the handler checks more than the body's schema does. */
    documentedBody?: z.ZodType
  }
}

const BEARER = { type: 'http', scheme: 'bearer' } as const
const API_HEADERS = { 'cache-control': 'no-store', 'x-content-type-options': 'nosniff' }

/** Phones correct their clocks by it, so it is read as the reply leaves. */
export function stampTime(reply: FastifyReply, nowMs: number): FastifyReply {
  return reply.header(SERVICE_TIME_HEADER, new Date(nowMs).toISOString())
}

async function describeRoutes(api: Api): Promise<void> {
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Municipal Health Points', version: '1' },
      components: { securitySchemes: { resident: BEARER, officer: BEARER, operator: BEARER } },
    },
    transform: (route) => {
      const response = { ...route.schema.response as object, default: errorReplySchema }
      const body = route.route.config?.documentedBody ?? route.schema.body
      return jsonSchemaTransform({ ...route, schema: { ...route.schema, body, response } })
    },
  })
  api.get('/openapi.json', { config: { caller: 'public' }, schema: { hide: true } }, () => api.swagger())
}

/** Everything under /api/v1. */
export async function serveApi(api: Api, context: Context, table: RouteEntry[]): Promise<void> {
  api.setValidatorCompiler<z.ZodType>(({ schema }) => (input) => {
    const judged = judge(schema, input)
    return judged.ok ? { value: judged.value } : { error: new Refusal(422, judged.problem, judged.field) }
  })
  api.setSerializerCompiler(serializerCompiler)
  // A route of its own, or the browser build's fallback page would answer.
  api.all('/*', { schema: { hide: true } }, () => {
    throw new Refusal(404, NOT_FOUND)
  })
  api.addHook('onRequest', (_request, reply, done) => {
    void reply.headers(API_HEADERS)
    done()
  })
  api.addHook('onSend', (_request, reply, _payload, done) => {
    void stampTime(reply, context.now())
    done()
  })
  if (context.minAppVersion)
    refuseOldApps(api, context.minAppVersion)
  hashTokens(api)
  await limitRates(api, context)
  limitBodies(api, context)
  limitUnreadReplies(api)
  guardRoutes(api, context, table)
  await describeRoutes(api)
  // Each in a scope of its own, so that one feature's body parsers and hooks reach no other.
  for (const { routes } of context.features)
    await api.register(async (scope: Api) => routes?.(scope, context))
}
