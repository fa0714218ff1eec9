import type { Feature } from '../../context'
import { profileChangeSchema } from '@health-points/rules/api/account'
import { residentSchema } from '@health-points/rules/api/register'
import { DAY_MS } from '@health-points/rules/days'
import { z } from 'zod'
import { closeAccount, purgeDeletedAccounts } from './deletion'
import { editProfile } from './edit-profile'

export const accountFeature: Feature = {
  routes(api, context) {
    api.patch('/me', {
      config: { caller: 'resident' },
      schema: { summary: 'Change the profile, and join or leave a company or groups', body: profileChangeSchema, response: { 200: residentSchema } },
    }, request => editProfile(context, request.resident, request.body))

    api.delete('/me', {
      config: { caller: 'resident' },
      schema: { summary: 'Delete the account', response: { 204: z.undefined() } },
    }, async (request, reply) => {
      await closeAccount(context, request.resident)
      return reply.code(204).send()
    })
  },
  jobs: [{ name: 'purge-deleted-accounts', everyMs: DAY_MS, run: purgeDeletedAccounts }],
}
