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
export const TOO_LARGE = problem('too_large', '送信するデータが大きすぎます。', 'This is too large to send.')
export const TOO_FAST = problem(
  'too_fast',
  '操作が続いたため、受け付けを一時的に止めています。しばらくしてからお試しください。',
  'There have been too many tries. Please wait a while and try again.',
)
const UPLOADS_BUSY = problem(
  'photos_busy',
  'ただいま送信が混み合っています。少し待ってから、もう一度お試しください。',
  'Many uploads are arriving just now. Please try again in a moment.',
)

export function uploadsBusy(): TooSoon {
  return new TooSoon(UPLOADS_BUSY, 5)
}

export function languageOf(request: FastifyRequest): Language {
  return pickLanguage(request.headers['accept-language']?.split(',') ?? [])
}
