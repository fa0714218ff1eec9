import type { SavedRequest } from '@/lib/lost-replies'
import { useEffect, useEffectEvent, useState } from 'react'

/**
 * What was left unanswered when the screen opened: null for nothing, and undefined until it has been read.
 * `onLateAnswer` is called if a list shows that a request worked after all, so that its form is not sent twice.
 */
export function useLostReply<Content, Item>(
  request: SavedRequest<Content, Item>,
  onLateAnswer?: (item: Item) => void,
): Content | null | undefined {
  const [left, setLeft] = useState<Content | null>()
  const hear = useEffectEvent((item: Item) => onLateAnswer?.(item))
  useEffect(() => {
    request.unanswered().then(content => setLeft(content ?? null), () => setLeft(null))
    return request.onLateAnswer(item => hear(item))
  }, [request])
  return left
}
