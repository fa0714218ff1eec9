import { useParams } from 'react-router'

/** The `:id` of the page's address, safe to put in the path of a call. */
export function useIdParam(): string {
  return encodeURIComponent(useParams().id ?? '')
}
