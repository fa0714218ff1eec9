import type { FastifyRequest } from 'fastify'
import type { Api, Context } from '../context'
import type { SignedInResident } from '../features/residents/guard'
import { API_PREFIX } from '@health-points/rules/api/common'
import { admitOfficer } from '../features/officers/guard'
import { admitOperator } from '../features/redemptions/operator-guard'
import { residentFinder, tokenHashOf } from '../features/residents/guard'
import { hasSmallBody } from './body-room'

export type Caller = 'public' | 'resident' | 'officer' | 'operator'

export interface RouteEntry {
  method: string
  url: string
  caller: Caller
}

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Who may call the route. The service does not start if a route leaves it out. */
    caller?: Caller
    /**
     * The handler's own statement finds the resident by their token, since the guard's round trip would add 13% to the
     * usual sync's CPU time. The guard then runs, and sets `request.resident`, only ahead of a large body.
     */
    findsResident?: true
  }
  interface FastifyRequest {
    /** Set on `resident` routes. */
    resident: SignedInResident
    /** Set on `officer` routes. */
    officer: Awaited<ReturnType<typeof admitOfficer>>
  }
}

/** Puts each route behind its caller's guard, which runs before the body is read, and lists it in `table`. */
export function guardRoutes(api: Api, context: Context, table: RouteEntry[]): void {
  const findResident = residentFinder(context.db)
  const guards: Record<Caller, (request: FastifyRequest) => Promise<unknown>> = {
    public: async () => {},
    resident: async request => request.resident = await findResident(tokenHashOf(request)),
    officer: async request => request.officer = await admitOfficer(request, context),
    operator: async request => admitOperator(request, context),
  }
  const guardLargeBody = async (request: FastifyRequest): Promise<unknown> =>
    hasSmallBody(request) ? tokenHashOf(request) : guards.resident(request)

  api.decorateRequest('resident').decorateRequest('officer')
  api.addHook('onRoute', (route) => {
    const { caller, findsResident } = route.config ?? {}
    const method = String(route.method)
    if (!caller)
      throw new Error(`${method} ${route.url} does not declare its caller`)
    if (caller !== 'public' && route.url.startsWith(`${API_PREFIX}/admin/`) !== (caller === 'officer'))
      throw new Error(`${method} ${route.url}: officers' routes, and no others, belong under /admin/`)
    table.push({ method, url: route.url, caller })
    route.onRequest = [findsResident ? guardLargeBody : guards[caller], ...[route.onRequest ?? []].flat()]
    route.schema = { ...route.schema, tags: [caller], security: caller === 'public' ? [] : [{ [caller]: [] }] }
  })
}
