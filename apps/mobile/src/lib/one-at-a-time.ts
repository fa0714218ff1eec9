/**
 * Runs of `work` never overlap. A call is answered by a run that starts after it, and calls made during one run share
 * the next.
 */
export function oneAtATime(work: () => Promise<void>): () => Promise<void> {
  let last: Promise<void> = Promise.resolve()
  let next: Promise<void> | undefined
  return () => {
    if (!next) {
      next = last.then(() => {
        next = undefined
        return work()
      })
      last = next.catch(() => {})
    }
    return next
  }
}
