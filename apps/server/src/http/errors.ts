import type { ErrorReply } from '@health-points/rules/api/common'
import type { FastifyReply, FastifyRequest } from 'fastify'
import { MALFORMED, problem } from '@health-points/rules/problems'
import { isPassingFault, isUnstorableValue, loggable } from '../db/errors'
import { languageOf, NOT_FOUND, Refusal, TOO_LARGE, TooSoon } from './refusal'

const UNAVAILABLE = problem(
  'unavailable',
  'ただいまご利用いただけません。しばらくしてからお試しください。',
  'The service is not available just now. Please try again shortly.',
)
const FAULT = problem('server_error', '問題が起きました。しばらくしてからお試しください。', 'Something went wrong. Please try again shortly.')

function refusalFor(error: unknown): Refusal {
  if (error instanceof Refusal)
    return error
  const { statusCode = 500 } = error as { statusCode?: number }
  if (statusCode === 413)
    return new Refusal(413, TOO_LARGE)
  if (statusCode === 403 || statusCode === 404)
    return new Refusal(404, NOT_FOUND)
  // Fastify's own 400s: broken JSON, a broken URL, another content type.
  if (statusCode < 500 || isUnstorableValue(error))
    return new Refusal(422, MALFORMED)
  return isPassingFault(error) ? new Refusal(503, UNAVAILABLE) : new Refusal(500, FAULT)
}

export function answerError(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const { statusCode, problem: { code, text }, field } = refusalFor(error)
  const route = `${request.method} ${request.routeOptions.url}`
  if (statusCode === 500)
    request.log.error({ route, error: loggable(error) }, 'request failed')
  if (statusCode === 503)
    request.log.warn({ route, cause: loggable(error).message }, 'database unavailable')
  const body: ErrorReply = { error: { code, message: text[languageOf(request)], field } }
  if (error instanceof TooSoon)
    void reply.header('retry-after', error.waitSeconds)
  // Fastify would hang up on a body that is still arriving, and its sender would see a broken pipe, not this answer.
  void reply.removeHeader('connection').code(statusCode).type('application/json').send(JSON.stringify(body))
}
