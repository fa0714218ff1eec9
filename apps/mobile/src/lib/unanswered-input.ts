import type { Sql } from './storage/connection'
import { z } from 'zod'
import { isRefusal } from './http'
import { accountSetting } from './storage'

export interface UnansweredInput {
  /** Null when the last call was answered. */
  read: () => Promise<string | null>
  forget: (sql: Sql) => Promise<void>
  keepDuring: <Reply>(input: string, call: () => Promise<Reply>) => Promise<Reply>
}

/** Keeps what was entered for a call until the API has answered it, so that its form can offer it again after a restart. */
export function unansweredInput(name: string): UnansweredInput {
  const setting = accountSetting(`unanswered.${name}`, z.string())
  return {
    read: async () => await setting.read() ?? null,
    forget: setting.clear,
    async keepDuring(input, call) {
      await setting.write(input)
      const reply = call()
      if (await reply.then(() => true, isRefusal))
        await setting.clear()
      return reply
    },
  }
}
