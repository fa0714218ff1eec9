import type { Language, Problem } from '@health-points/rules/problems'
import type { FastifyRequest } from 'fastify'
import { pickLanguage, problem } from '@health-points/rules/problems'

/** Thrown to answer with a problem. A transaction that it passes through is rolled back. */
export class Refusal extends Error {
  constructor(readonly statusCode: number, readonly problem: Problem, readonly field?: string) {
    super(problem.code)
  }
}

/** A 429 that says in `Retry-After` how long to wait. */
export class TooSoon extends Refusal {
  constructor(problem: Problem, readonly waitSeconds: number) {
    super(429, problem)
  }
}

export const NOT_FOUND = problem('not_found', '見つかりませんでした。', 'This could not be found.')
export const TOO_FAST = problem(
  'too_fast',
  '操作が続いたため、受け付けを一時的に止めています。しばらくしてからお試しください。',
  'There have been too many tries. Please wait a while and try again.',
)

export function languageOf(request: FastifyRequest): Language {
  return pickLanguage(request.headers['accept-language']?.split(',') ?? [])
}
