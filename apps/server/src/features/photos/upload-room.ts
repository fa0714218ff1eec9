import type { onRequestAsyncHookHandler } from 'fastify'
import { finished } from 'node:stream'
import { PHOTO_BODY_LIMIT } from '@health-points/rules/photos'
import { problem } from '@health-points/rules/problems'
import { Refusal } from '../../http/refusal'

/** Two of the largest photos, or about ten as the app takes them. */
const MAX_BYTES_IN_FLIGHT = 2 * PHOTO_BODY_LIMIT

export const PHOTOS_BUSY = problem('photos_busy', 'ただいま写真の送信が混み合っています。少し待ってから、もう一度お試しください。', 'Many photos are arriving just now. Please try again in a moment.')

/** A hook that turns an upload away before it is read, while this process already holds as many bytes as it should. */
export function uploadRoom(): onRequestAsyncHookHandler {
  let inFlight = 0
  return async (request, reply) => {
    const bytes = Math.min(Number(request.headers['content-length'] ?? Infinity), PHOTO_BODY_LIMIT)
    if (inFlight + bytes > MAX_BYTES_IN_FLIGHT)
      throw new Refusal(429, PHOTOS_BUSY)
    inFlight += bytes
    // Unlike a `close` listener, this also fires for a caller who has already gone.
    finished(reply.raw, () => inFlight -= bytes)
  }
}
