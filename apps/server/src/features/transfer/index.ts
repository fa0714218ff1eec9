import type { FastifyRequest } from 'fastify'
import type { Api, Context, Feature } from '../../context'
import type { Db } from '../../db/database'
import { signInReplySchema } from '@health-points/rules/api/register'
import {
  claimBodySchema,
  issuedTransferSchema,
  moveBodySchema,
  spareCodeSchema,
} from '@health-points/rules/api/transfer'
import { z } from 'zod'
import { addressOf } from '../../http/limits'
import { signInRoute } from '../account/sign-in-route'
import { limitGuesses } from '../guesses/limit-guesses'
import { lockCaller } from '../residents/locks'
import { cancelSpareCode, cancelTransferCode, issueSpareCode, issueTransferCode } from './codes'
import { moveByCode, moveByToken } from './move'

/** Roomy enough for the residents behind one carrier's address, and nothing against 31¹² codes. */
export const MAX_WRONG_TRANSFER_CODES = 60

type CodeChange<Reply> = (tx: Db, residentId: string, nowMs: number) => Promise<Reply>

function oldPhoneRoutes(api: Api, { db, now }: Context): void {
  function underLock<Reply>({ resident }: FastifyRequest, change: CodeChange<Reply>): Promise<Reply> {
    return db.transaction(async (tx) => {
      await lockCaller(tx, resident)
      return change(tx, resident.id, now())
    })
  }

  api.post('/transfer-codes', {
    config: { caller: 'resident' },
    schema: {
      summary: 'Issue a code that moves the account to a new phone, cancelling any earlier one',
      response: { 201: issuedTransferSchema },
    },
  }, async (request, reply) => reply.code(201).send(await underLock(request, issueTransferCode)))

  api.delete('/transfer-codes', {
    config: { caller: 'resident' },
    schema: { summary: 'Cancel the open transfer code', response: { 204: z.undefined() } },
  }, async (request, reply) => {
    await underLock(request, cancelTransferCode)
    return reply.code(204).send()
  })

  api.post('/spare-codes', {
    config: { caller: 'resident' },
    schema: {
      summary: 'Issue a transfer code that does not expire, for a lost phone, cancelling any earlier one',
      response: { 201: spareCodeSchema },
    },
  }, async (request, reply) => reply.code(201).send(await underLock(request, issueSpareCode)))
}

function newPhoneRoutes(api: Api, context: Context): void {
  api.post('/transfer-codes/claim', {
    ...signInRoute(context),
    schema: {
      summary: 'Move an account to this phone and sign the old one out',
      body: claimBodySchema,
      response: { 200: signInReplySchema },
    },
  }, request => limitGuesses(
    context,
    { kind: 'transfer-code', who: addressOf(request), max: MAX_WRONG_TRANSFER_CODES },
    () => moveByCode(context, request.body),
  ))

  api.post('/move', {
    ...signInRoute(context),
    schema: {
      summary: 'Move an account to the phone that its data was copied to, and sign the old one out',
      body: moveBodySchema,
      response: { 200: signInReplySchema },
    },
  }, request => moveByToken(context, request.body))
}

export const transferFeature: Feature = {
  routes(api, context) {
    oldPhoneRoutes(api, context)
    newPhoneRoutes(api, context)
  },
  async accountClosed(tx, residentId) {
    await cancelTransferCode(tx, residentId)
    await cancelSpareCode(tx, residentId)
  },
}
