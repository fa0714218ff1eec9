import type { FastifyRequest } from 'fastify'
import type { Buffer } from 'node:buffer'
import type { Readable } from 'node:stream'
import type { Api, Context } from '../context'
import { finished, Transform } from 'node:stream'
import { MINUTE_MS } from '@health-points/rules/days'
import { perMinute, senderOf } from './limits'
import { Refusal, TOO_LARGE, uploadsBusy } from './refusal'

const MB = 1024 * 1024
/** Nearly every call is smaller, and is not metered. */
const SMALL_BODY = 16 * 1024
/** Two of the largest photos, or about ten as the app takes them. */
const ROOM = 32 * MB
const ROOM_PER_TOKEN = 16 * MB
/** A caller who fills both their token's share and their address's still leaves room for the largest photo. */
const ROOM_PER_ADDRESS = MB
/** Parsing a large body holds up every other call for a moment. */
const LARGE_BODY = MB
export const LARGE_BODIES_PER_MINUTE = 20
/** Parsed, a body of nothing but `{},` takes twenty times its length. */
const BYTES_PER_VALUE = 48
/** By byte, 1 for those that a value follows. */
const OPENS_VALUE = Uint8Array.from({ length: 256 }, (_, byte) => Number('{[,'.includes(String.fromCharCode(byte))))

/** A body that is arriving or being worked on. */
interface Guest {
  sender: string
  enteredAt: number
  weight: number
  source: Readable
  meter: Transform
}

export function hasSmallBody({ headers }: FastifyRequest): boolean {
  return !headers['transfer-encoding'] && Number(headers['content-length'] ?? 0) <= SMALL_BODY
}

/** The memory that this piece of JSON may come to take. */
function weigh(chunk: Buffer): number {
  let values = 0
  for (let index = 0; index < chunk.length; index++)
    values += OPENS_VALUE[chunk[index]!]!
  return chunk.length + values * BYTES_PER_VALUE
}

function totalWeight(guests: Guest[]): number {
  return guests.reduce((sum, guest) => sum + guest.weight, 0)
}

/** The unfinished body that has held the most for the longest, so that stalled ones give way to those that move. */
function worstOf(guests: Guest[]): Guest | undefined {
  const nowMs = performance.now()
  const burden = (guest: Guest): number => guest.weight * (nowMs - guest.enteredAt)
  return guests.filter(guest => !guest.meter.writableEnded).sort((a, b) => burden(b) - burden(a))[0]
}

/**
 * Bounds the memory that bodies take, for each sender and for the process. A body counts from when its bytes arrive,
 * so an idle connection takes no room, until its handler has answered, so hanging up frees none that is still in use.
 */
export function limitBodies(api: Api, context: Context): void {
  const guests = new Map<FastifyRequest['id'], Guest>()
  const countLargeBody = perMinute(api, context, LARGE_BODIES_PER_MINUTE, senderOf)

  function leave(requestId: string): void {
    const guest = guests.get(requestId)
    guests.delete(requestId)
    // The rest is thrown away as it comes, so that the sender gets as far as reading the answer.
    guest?.source.unpipe(guest.meter).resume()
  }

  function makeRoom(among: Guest[], room: number): void {
    const worst = totalWeight(among) > room && worstOf(among)
    if (!worst)
      return
    worst.weight = 0
    worst.meter.destroy(uploadsBusy())
    makeRoom(among.filter(guest => guest !== worst), room)
  }

  async function admit(request: FastifyRequest, chunk: Buffer): Promise<void> {
    const guest = guests.get(request.id)
    if (!guest)
      return
    const { caller } = request.routeOptions.config
    const share = caller === 'public' ? ROOM_PER_ADDRESS : ROOM_PER_TOKEN
    const wasLarge = guest.weight > LARGE_BODY
    guest.weight += weigh(chunk)
    if (guest.weight > share)
      throw new Refusal(413, TOO_LARGE)
    if (!wasLarge && guest.weight > LARGE_BODY && caller !== 'officer')
      await countLargeBody(request)
    const everyone = [...guests.values()]
    makeRoom(everyone.filter(other => other.sender === guest.sender), share)
    makeRoom(everyone, ROOM)
  }

  api.addHook('preParsing', (request, reply, source, done) => {
    if (hasSmallBody(request))
      return done()
    const meter = new Transform({
      transform: (chunk, _encoding, next) => admit(request, chunk).then(() => next(null, chunk), next),
    })
    guests.set(request.id, { sender: senderOf(request), enteredAt: performance.now(), weight: 0, source, meter })
    // Fastify reports the error while it is reading. For a body that it never reads, nobody else is listening.
    meter.on('error', () => leave(request.id))
    finished(source, error => error && meter.destroy(error))
    // A handler that returns nothing sends nothing to a caller who has gone.
    finished(reply.raw, () => guests.has(request.id) && setTimeout(leave, MINUTE_MS, request.id).unref())
    done(null, source.pipe(meter))
  })
  api.addHook('onSend', (request, _reply, _payload, done) => {
    leave(request.id)
    done()
  })
}
