import type { Api, Context, Feature } from '../../context'
import {
  checkupBodySchema,
  checkupClaimPageSchema,
  checkupClaimSchema,
  checkupDecisionSchema,
  checkupPageSchema,
  checkupSchema,
  checkupStatusSchema,
  withdrawalReplySchema,
} from '@health-points/rules/api/checkups'
import { pageQuerySchema } from '@health-points/rules/api/common'
import { PHOTO_BODY_LIMIT } from '@health-points/rules/photos'
import { idParams } from '../../http/id-params'
import { sendPhoto } from '../photos/store'
import { decideClaim, describeClaim, findClaim, listClaims } from './claims'
import {
  describeCheckup,
  findOwnCheckup,
  listOwnCheckups,
  purgeCheckups,
  submitCheckup,
  withdrawCheckup,
} from './own-checkups'

function residentRoutes(api: Api, context: Context): void {
  const { db } = context
  const config = { caller: 'resident' } as const

  api.post('/checkups', {
    config,
    bodyLimit: PHOTO_BODY_LIMIT,
    schema: {
      summary: 'Submit a checkup, with its photo in base64',
      body: checkupBodySchema,
      response: { 201: checkupSchema },
    },
  }, async ({ resident, body }, reply) => {
    const checkup = await submitCheckup(context, resident, body)
    return reply.code(201).send(describeCheckup(checkup))
  })

  api.get('/checkups', {
    config,
    schema: {
      summary: 'The resident\'s checkups, the last submitted first',
      querystring: pageQuerySchema,
      response: { 200: checkupPageSchema },
    },
  }, ({ resident, query }) => listOwnCheckups(db, resident.id, query.cursor))

  api.get('/checkups/:id/photo', {
    config,
    schema: { summary: 'The photo of one of the resident\'s own checkups, as JPEG', params: idParams },
  }, async ({ resident, params }, reply) => {
    const checkup = await findOwnCheckup(db, resident.id, params.id)
    return sendPhoto(db, reply, checkup?.photoKey)
  })

  api.delete('/checkups/:id', {
    config,
    schema: { summary: 'Withdraw a pending checkup', params: idParams, response: { 200: withdrawalReplySchema } },
  }, async ({ resident, params }) => {
    await withdrawCheckup(db, resident, params.id)
    return { withdrawn: true as const }
  })
}

function officerRoutes(api: Api, context: Context): void {
  const { db } = context
  const config = { caller: 'officer' } as const

  api.get('/admin/checkups', {
    config,
    schema: {
      summary: 'Checkup claims by status',
      querystring: pageQuerySchema.extend({ status: checkupStatusSchema.default('pending') }),
      response: { 200: checkupClaimPageSchema },
    },
  }, ({ query }) => listClaims(db, query.status, query.cursor))

  api.get('/admin/checkups/:id', {
    config,
    schema: { summary: 'One checkup claim', params: idParams, response: { 200: checkupClaimSchema } },
  }, async ({ params }) => describeClaim(await findClaim(db, params.id)))

  api.get('/admin/checkups/:id/photo', {
    config,
    schema: { summary: 'The photo of a checkup claim, as JPEG', params: idParams },
  }, async ({ params }, reply) => sendPhoto(db, reply, (await findClaim(db, params.id)).checkup.photoKey))

  api.post('/admin/checkups/:id/decision', {
    config,
    schema: {
      summary: 'Approve or reject a pending checkup',
      params: idParams,
      body: checkupDecisionSchema,
      response: { 200: checkupClaimSchema },
    },
  }, ({ officer, params, body }) => decideClaim(context, params.id, body, officer.name))
}

export const checkupsFeature: Feature = {
  routes(api, context) {
    residentRoutes(api, context)
    officerRoutes(api, context)
  },
  purgeResident: purgeCheckups,
}
