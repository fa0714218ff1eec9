import { useState } from 'react'
import { v4 as randomId } from 'uuid'

/** One id for every try at saving a form, by which the service knows a repeat. */
export function useRequestId(): string {
  const [requestId] = useState(() => randomId())
  return requestId
}
