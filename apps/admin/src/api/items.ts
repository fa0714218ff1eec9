import type { z } from 'zod'
import { Refusal, request, send } from './client'

/** Adds an event, survey or course to the list at `path`, or edits the one with that id. */
export function saveItem<Item>(
  schema: z.ZodType<Item>,
  path: string,
  id: string | undefined,
  data: object,
): Promise<Item> {
  return request(schema, id ? { method: 'PUT', url: `${path}/${id}`, data } : { method: 'POST', url: path, data })
}

/** One that is already gone counts as deleted, because an earlier try may have worked and lost its reply. */
export async function deleteItem(path: string, id: string): Promise<void> {
  try {
    await send({ method: 'DELETE', url: `${path}/${id}` })
  }
  catch (error) {
    if (!(error instanceof Refusal && error.code === 'not_found'))
      throw error
  }
}
