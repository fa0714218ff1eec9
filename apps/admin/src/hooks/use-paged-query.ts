import type { InfiniteData, QueryKey, UseInfiniteQueryResult } from '@tanstack/react-query'
import { useInfiniteQuery } from '@tanstack/react-query'

export type PagedQuery<Page> = UseInfiniteQueryResult<InfiniteData<Page>>

/** Follows the `next` cursor of a paged call. */
export function usePagedQuery<Page extends { next: string | null }>(
  queryKey: QueryKey,
  fetchPage: (cursor?: string) => Promise<Page>,
): PagedQuery<Page> {
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.next,
  })
}
