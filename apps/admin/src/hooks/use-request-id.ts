import { useState } from 'react'

/** `crypto.randomUUID` is missing from a page that is served without TLS, as in a trial on the office network. */
function newRequestId(): string {
  const digit = (): string => (crypto.getRandomValues(new Uint8Array(1))[0]! % 16).toString(16)
  return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, digit)
}

/** One id for every try at saving a form, by which the service knows a repeat. */
export function useRequestId(): string {
  const [requestId] = useState(newRequestId)
  return requestId
}
