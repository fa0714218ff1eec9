import type { Context } from '../context'
import { isOutage, loggable } from '../db/errors'

type Source<Item> = Iterable<Item> | AsyncIterable<Item>

/** Its causes have been logged already. */
class ItemsFailed extends Error {
  constructor(readonly count: number) {
    super(`${count} of the job's items failed`)
  }
}

/**
 * Does a job's work for each item in turn. One that fails is logged, without its values, and the rest go on. The call
 * then fails, so that the job is tried again and monitoring shows it. Only an outage of the database ends it early.
 */
export async function forEachItem<Item>(
  { log }: Pick<Context, 'log'>,
  items: Source<Item>,
  work: (item: Item) => Promise<unknown>,
): Promise<void> {
  let failed = 0
  for await (const item of items) {
    try {
      await work(item)
    }
    catch (error) {
      if (isOutage(error))
        throw error
      if (!(error instanceof ItemsFailed))
        log.error({ error: loggable(error) }, 'job item failed')
      failed += error instanceof ItemsFailed ? error.count : 1
    }
  }
  if (failed)
    throw new ItemsFailed(failed)
}

/** Each batch is given out once, so workers can share them. */
export function* batchesOf<Item>(items: Item[], size: number): Generator<Item[]> {
  for (let first = 0; first < items.length; first += size)
    yield items.slice(first, first + size)
}

/** As `forEachItem`, for work on many items at once that is safe to repeat: a failed batch is tried item by item. */
export function forEachBatch<Item>(
  context: Pick<Context, 'log'>,
  batches: Source<Item[]>,
  work: (batch: Item[]) => Promise<unknown>,
): Promise<void> {
  return forEachItem(context, batches, batch => work(batch).catch((error) => {
    if (isOutage(error))
      throw error
    return forEachItem(context, batch, item => work([item]))
  }))
}
