import type { Api } from '../context'
import { hashSecret } from '../secrets'

declare module 'fastify' {
  interface FastifyRequest {
    /** The bearer token, if the call has one, hashed as tokens are stored. */
    tokenHash: string | undefined
  }
}

/** Nothing past this hook needs the token itself. */
export function hashTokens(api: Api): void {
  api.decorateRequest('tokenHash')
  api.addHook('onRequest', (request, _reply, done) => {
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1]
    request.tokenHash = token && hashSecret(token)
    done()
  })
}
