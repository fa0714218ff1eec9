import type { Feature } from '../../context'
import { signInReplySchema } from '@health-points/rules/api/register'
import { claimBodySchema, issuedTransferSchema } from '@health-points/rules/api/transfer'
import { z } from 'zod'
import { addressOf } from '../../http/limits'
import { limitGuesses } from '../guesses/limit-guesses'
import { deviceCheck } from '../residents/device-check'
import { lockCaller } from '../residents/locks'
import { claimTransferCode } from './claim'
import { cancelTransferCode, issueTransferCode } from './issue'

/** Roomy enough for the residents behind one carrier's address, and nothing against 31¹² codes. */
export const MAX_WRONG_TRANSFER_CODES = 60

export const transferFeature: Feature = {
  routes(api, context) {
    const { db, now } = context

    api.post('/transfer-codes', {
      config: { caller: 'resident' },
      schema: { summary: 'Issue a code that moves the account to a new phone, cancelling any earlier one', response: { 201: issuedTransferSchema } },
    }, async (request, reply) => reply.code(201).send(await db.transaction(async (tx) => {
      const { id } = await lockCaller(tx, request.resident)
      return issueTransferCode(tx, id, now())
    })))

    api.delete('/transfer-codes', {
      config: { caller: 'resident' },
      schema: { summary: 'Cancel the open transfer code', response: { 204: z.undefined() } },
    }, async (request, reply) => {
      await db.transaction(async tx => cancelTransferCode(tx, (await lockCaller(tx, request.resident)).id))
      return reply.code(204).send()
    })

    api.post('/transfer-codes/claim', {
      config: { caller: 'public' },
      preValidation: deviceCheck(context),
      schema: { summary: 'Move an account to this phone and sign the old one out', body: claimBodySchema, response: { 200: signInReplySchema } },
    }, request => limitGuesses(
      context,
      { kind: 'transfer-code', who: addressOf(request), max: MAX_WRONG_TRANSFER_CODES },
      () => claimTransferCode(db, request.body, now()),
    ))
  },
  accountClosed: cancelTransferCode,
}
