/** The work's answer, or null if it throws, rejects or takes longer than `limitMs`. */
export function within<Answer>(limitMs: number, work: () => Promise<Answer>): Promise<Answer | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, limitMs, null)
    Promise.resolve().then(work).then(resolve, () => resolve(null)).finally(() => clearTimeout(timer))
  })
}
