import type { Api, Context, Feature } from '../../context'
import { profileChangeSchema, resumeBodySchema, resumePreviewSchema } from '@health-points/rules/api/account'
import { registerBodySchema, residentSchema, signInReplySchema } from '@health-points/rules/api/register'
import { DAY_MS } from '@health-points/rules/days'
import { deviceIdsSchema } from '@health-points/rules/device'
import { z } from 'zod'
import { addressOf } from '../../http/limits'
import { lockCaller } from '../residents/locks'
import { closeAccount, purgeDeletedAccounts } from './deletion'
import { editProfile } from './edit-profile'
import { register } from './register'
import { confirmPhone, previewResume, resume } from './resume'
import { signInRoute } from './sign-in-route'

function signInRoutes(api: Api, context: Context): void {
  api.post('/register', {
    ...signInRoute(context),
    schema: {
      summary: 'Register a resident on this phone',
      body: registerBodySchema,
      response: { 201: signInReplySchema },
    },
  }, async (request, reply) => reply.code(201).send(await register(context, addressOf(request), request.body)))

  api.post('/resume/preview', {
    ...signInRoute(context),
    schema: {
      summary: 'The account that this phone holds, if any',
      body: resumeBodySchema.pick({ device: true }),
      response: { 200: resumePreviewSchema },
    },
  }, request => previewResume(context, request.body.device))

  api.post('/resume', {
    ...signInRoute(context),
    schema: {
      summary: 'Continue with this phone\'s account after a reinstall, ending the earlier token',
      body: resumeBodySchema,
      response: { 200: signInReplySchema },
    },
  }, request => resume(context, request.body))
}

function ownRoutes(api: Api, context: Context): void {
  api.patch('/me', {
    config: { caller: 'resident' },
    schema: {
      summary: 'Change the profile, and join or leave a company or groups',
      body: profileChangeSchema,
      response: { 200: residentSchema },
    },
  }, request => editProfile(context, request.resident, request.body))

  api.put('/me/device', {
    config: { caller: 'resident' },
    schema: {
      summary: 'Confirm that this phone holds the account, and carry it over from the phone\'s former id',
      body: deviceIdsSchema,
      response: { 204: z.undefined() },
    },
  }, async (request, reply) => {
    await confirmPhone(context, request.resident, request.body)
    return reply.code(204).send()
  })

  api.delete('/me', {
    config: { caller: 'resident' },
    schema: { summary: 'Delete the account', response: { 204: z.undefined() } },
  }, async (request, reply) => {
    await context.db.transaction(async tx => closeAccount(tx, context, await lockCaller(tx, request.resident)))
    return reply.code(204).send()
  })
}

export const accountFeature: Feature = {
  routes(api, context) {
    signInRoutes(api, context)
    ownRoutes(api, context)
  },
  jobs: [{ name: 'purge-deleted-accounts', everyMs: DAY_MS, run: purgeDeletedAccounts }],
}
