import type { Feature } from '../../context'
import { officerSignInBodySchema, officerSignInReplySchema } from '@health-points/rules/api/officers'
import { addressOf } from '../../http/limits'
import { signIn, signOut } from './sign-in'

export const officersFeature: Feature = {
  routes(api, context) {
    api.post('/admin/sign-in', {
      config: { caller: 'public' },
      schema: {
        summary: 'Sign an officer in for 8 hours',
        body: officerSignInBodySchema,
        response: { 200: officerSignInReplySchema },
      },
    }, request => signIn(context, addressOf(request), request.body))

    api.post('/admin/sign-out', {
      config: { caller: 'officer' },
      schema: { summary: 'End this sign-in' },
    }, async (request, reply) => {
      await signOut(context, request.officer.tokenHash)
      return reply.code(204).send()
    })
  },
}
