import { passBook } from './courses/passes'

/** Other features' unsent work, sent in every sync after the queue. One that throws is retried with backoff. */
export const extraSenders: ReadonlyArray<() => Promise<void>> = [passBook.send]
