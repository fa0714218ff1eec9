import type { Database } from './storage/database'
import { MINUTE_MS } from '@health-points/rules/days'
import { z } from 'zod'
import { ApiFailure, isRefusal, wasTurnedAway } from './http'
import { defineSetting } from './storage/settings'

const PAUSES_MS = [300, 1200]
/** No repeat starts later than this, so that a slow service does not keep the resident waiting three times over. */
const PATIENCE_MS = 5000
/** By then a request has reached the service, or never will. */
const IN_FLIGHT_MS = 10 * MINUTE_MS

/** The call failed, but may have taken effect all the same. */
export function isUnanswered(error: unknown): boolean {
  return error instanceof ApiFailure && error.kind !== 'signedOut' && !wasTurnedAway(error)
}

/** Every call that changes something is safe to repeat, and goes through this: a lost reply is asked for again. */
export async function untilAnswered<Reply>(call: () => Promise<Reply>): Promise<Reply> {
  const giveUpAtMs = Date.now() + PATIENCE_MS
  let lost: unknown
  for (const pauseMs of [...PAUSES_MS, Infinity]) {
    try {
      return await call()
    }
    catch (error) {
      // "Too fast" says nothing of what became of the try before.
      const saysNothing = lost !== undefined && wasTurnedAway(error) && !isRefusal(error)
      if (!isUnanswered(error) && !saysNothing)
        throw error
      lost ??= error
    }
    if (Date.now() + pauseMs > giveUpAtMs)
      break
    await new Promise(resolve => setTimeout(resolve, pauseMs))
  }
  throw lost
}

/** A change that the service tells from a repeat by its request id. The id is saved first, so it outlasts a restart. */
export interface SavedRequest<Content, Item = unknown> {
  /** While an earlier request with the same content is unanswered, this repeats it. */
  send: <Reply>(content: Content, call: (requestId: string) => Promise<Reply>) => Promise<Reply>
  /** The content of the request whose outcome is not yet known, if there is one. */
  unanswered: () => Promise<Content | undefined>
  /** Learns the outcome from a list just fetched. Nothing is ever sent again without the resident. */
  settle: (list: ReadonlyArray<Item & { requestId?: string | null }>) => Promise<void>
  /** Hears of each request that `settle` finds to have worked. Returns the call that stops it. */
  onLateAnswer: (listener: (item: Item) => void) => () => void
}

const openRequestSchema = z.object({ id: z.string(), content: z.string(), sentAtMs: z.number().default(0) })

export function defineRequest<Content, Item = unknown>(
  database: Database,
  newId: () => string,
  name: string,
): SavedRequest<Content, Item> {
  const saved = defineSetting(database, 'account', `request.${name}`, openRequestSchema)
  const listeners = new Set<(item: Item) => void>()

  function open(content: string): Promise<{ id: string, isNew: boolean }> {
    return database.transaction(async (sql) => {
      const earlier = await saved.read(sql)
      const id = earlier?.content === content ? earlier.id : newId()
      await saved.write({ id, content, sentAtMs: Date.now() }, sql)
      return { id, isNew: !earlier }
    })
  }

  return {
    async send(content, call) {
      const { id, isNew } = await open(JSON.stringify(content))
      const reply = untilAnswered(() => call(id))
      const isSettled = await reply.then(() => true, isNew ? wasTurnedAway : isRefusal)
      if (isSettled)
        await saved.clear()
      return reply
    },
    async unanswered() {
      const request = await saved.read()
      return request && JSON.parse(request.content) as Content
    },
    async settle(list) {
      const answer = await database.transaction(async (sql) => {
        const request = await saved.read(sql)
        const item = request && list.find(({ requestId }) => requestId === request.id)
        if (item || (request && Date.now() - request.sentAtMs > IN_FLIGHT_MS))
          await saved.clear(sql)
        return item
      })
      if (answer)
        listeners.forEach(listener => listener(answer))
    },
    onLateAnswer(listener) {
      listeners.add(listener)
      return () => void listeners.delete(listener)
    },
  }
}
