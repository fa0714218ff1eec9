import type { Sql } from './connection'
import type { Database } from './database'
import type { Setting } from './settings'
import { z } from 'zod'
import { isRefusal } from '../http'
import { defineSetting } from './settings'

const openRequestSchema = z.object({ id: z.string(), content: z.string() })

/** Clearing it makes the next call of that name a new request. */
export function openRequest(database: Sql, name: string): Setting<z.infer<typeof openRequestSchema>> {
  return defineSetting(database, 'account', `request.${name}`, openRequestSchema)
}

/**
 * Calls `send` with a request id that is saved first and kept until the API has answered, so that trying again after a
 * lost reply or a restart cannot do the thing twice. Different `content` makes it a different request.
 */
export type SendOnce = <Reply>(name: string, content: unknown, send: (requestId: string) => Promise<Reply>) => Promise<Reply>

export function createSendOnce(database: Database, newId: () => string): SendOnce {
  return async (name, content, send) => {
    const setting = openRequest(database, name)
    const fresh = { id: newId(), content: JSON.stringify(content ?? null) }
    const requestId = await database.transaction(async (sql) => {
      const open = await setting.read(sql)
      if (open?.content === fresh.content)
        return open.id
      await setting.write(fresh, sql)
      return fresh.id
    })
    try {
      const reply = await send(requestId)
      await setting.clear()
      return reply
    }
    catch (error) {
      if (isRefusal(error))
        await setting.clear()
      throw error
    }
  }
}
