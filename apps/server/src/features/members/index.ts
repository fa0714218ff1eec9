import type { FastifyRequest } from 'fastify'
import type { Api, Context, Feature } from '../../context'
import type { Desk } from './acts'
import { pageQuerySchema } from '@health-points/rules/api/common'
import {
  adjustmentSchema,
  memberListSchema,
  memberSchema,
  membersQuerySchema,
  memberStepsSchema,
  standingSchema,
} from '@health-points/rules/api/members'
import { pointsReplySchema } from '@health-points/rules/api/points'
import { redemptionListSchema } from '@health-points/rules/api/reports'
import { idParams } from '../../http/id-params'
import { pointsPage } from '../ledger/history'
import { listRedemptions } from '../redemptions/list'
import { adjustPoints, changeStanding, deleteOnRequest, resetNickname } from './acts'
import { findMember, listMembers, listStepDays, requireMember } from './find'

type AboutMember = FastifyRequest<{ Params: { id: string } }>

function lookUpRoutes(api: Api, context: Context): void {
  const { db } = context
  const paged = { params: idParams, querystring: pageQuerySchema }
  const preHandler = async ({ params }: AboutMember): Promise<void> => requireMember(db, params.id)

  api.get('/admin/residents', {
    config: { caller: 'officer' },
    schema: { summary: 'Find residents', querystring: membersQuerySchema, response: { 200: memberListSchema } },
  }, ({ query }) => listMembers(context, query, query.cursor))

  api.get('/admin/residents/:id', {
    config: { caller: 'officer' },
    schema: { summary: 'One resident', params: idParams, response: { 200: memberSchema } },
  }, ({ params }) => findMember(context, params.id))

  api.get('/admin/residents/:id/points', {
    config: { caller: 'officer' },
    preHandler,
    schema: { summary: 'A resident\'s ledger, newest first', ...paged, response: { 200: pointsReplySchema } },
  }, ({ params, query }) => pointsPage(db, params.id, query.cursor))

  api.get('/admin/residents/:id/steps', {
    config: { caller: 'officer' },
    preHandler,
    schema: { summary: 'A resident\'s step days, newest first', ...paged, response: { 200: memberStepsSchema } },
  }, ({ params, query }) => listStepDays(db, params.id, query.cursor))

  api.get('/admin/residents/:id/redemptions', {
    config: { caller: 'officer' },
    preHandler,
    schema: { summary: 'A resident\'s link codes, newest first', ...paged, response: { 200: redemptionListSchema } },
  }, ({ params, query }) => listRedemptions(db, { residentId: params.id }, query.cursor))
}

function actRoutes(api: Api, context: Context): void {
  function deskOf({ officer, params }: AboutMember): Desk {
    return { context, officer: officer.name, residentId: params.id }
  }

  api.post('/admin/residents/:id/adjustments', {
    config: { caller: 'officer' },
    schema: { summary: 'Credit or debit a resident, once per requestId', params: idParams, body: adjustmentSchema },
  }, async (request, reply) => {
    await adjustPoints(deskOf(request), request.body)
    return reply.code(204).send()
  })

  api.patch('/admin/residents/:id', {
    config: { caller: 'officer' },
    schema: { summary: 'Hide or suspend a resident, or undo that', params: idParams, body: standingSchema },
  }, async (request, reply) => {
    await changeStanding(deskOf(request), request.body)
    return reply.code(204).send()
  })

  api.delete('/admin/residents/:id/nickname', {
    config: { caller: 'officer' },
    schema: { summary: 'Replace a nickname with one made of the member number', params: idParams },
  }, async (request, reply) => {
    await resetNickname(deskOf(request))
    return reply.code(204).send()
  })

  api.delete('/admin/residents/:id', {
    config: { caller: 'officer' },
    schema: { summary: 'Delete an account at its owner\'s request', params: idParams },
  }, async (request, reply) => {
    await deleteOnRequest(deskOf(request))
    return reply.code(204).send()
  })
}

/** Residents as officers see them, and what officers can do to an account. */
export const membersFeature: Feature = {
  routes(api, context) {
    lookUpRoutes(api, context)
    actRoutes(api, context)
  },
}
