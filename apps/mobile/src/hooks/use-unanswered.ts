import type { UnansweredInput } from '@/lib/unanswered-input'
import { useEffect, useState } from 'react'

/** What was left unanswered when the screen opened: null for nothing, and undefined until it has been read. */
export function useUnanswered(input: UnansweredInput): string | null | undefined {
  const [left, setLeft] = useState<string | null>()
  useEffect(() => {
    input.read().then(setLeft, () => setLeft(null))
  }, [input])
  return left
}
