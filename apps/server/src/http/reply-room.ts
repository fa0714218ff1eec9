import type { ServerResponse } from 'node:http'
import type { Api } from '../context'
import { Buffer } from 'node:buffer'
import { finished } from 'node:stream'
import { senderOf } from './limits'

const MB = 1024 * 1024
/** The system takes a reply of this length off the process's hands at once. */
const SMALL_REPLY = 32 * 1024
const ROOM = 64 * MB
const ROOM_PER_SENDER = 16 * MB

interface Unread {
  sender: string
  bytes: number
  response: ServerResponse
}

function isLarge(payload: unknown): payload is string | Buffer {
  return (typeof payload === 'string' || payload instanceof Buffer) && payload.length > SMALL_REPLY
}

/** Bounds the memory of replies that are asked for and then not read, such as photos, by hanging up on the oldest. */
export function limitUnreadReplies(api: Api): void {
  const unread = new Set<Unread>()

  function keepNewest(replies: Unread[], room: number): void {
    let taken = 0
    for (const reply of replies.reverse()) {
      taken += reply.bytes
      if (taken > room && unread.delete(reply))
        reply.response.destroy()
    }
  }

  api.addHook('onSend', (request, { raw: response }, payload, done) => {
    if (isLarge(payload)) {
      const reply = { sender: senderOf(request), bytes: Buffer.byteLength(payload), response }
      keepNewest([...unread].filter(other => other.sender === reply.sender), ROOM_PER_SENDER - reply.bytes)
      keepNewest([...unread], ROOM - reply.bytes)
      unread.add(reply)
      finished(response, () => unread.delete(reply))
    }
    done()
  })
}
