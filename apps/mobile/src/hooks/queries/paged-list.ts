import type { InfiniteData, QueryKey, UseInfiniteQueryResult } from '@tanstack/react-query'
import { useInfiniteQuery } from '@tanstack/react-query'
import { queryClient } from '@/lib/query-client'

interface Page<Item> {
  items: Item[]
  next: string | null
}

export type PagedList<Item> = UseInfiniteQueryResult<Item[]>

type FetchPage<Item> = (cursor: string | null) => Promise<Page<Item>>

/**
 * A list that others change, so it is fetched again whenever a screen opens on it. An item's own screen reads it from
 * here too.
 */
export function usePagedList<Item>(queryKey: QueryKey, fetchPage: FetchPage<Item>): PagedList<Item> {
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: page => page.next,
    select: ({ pages }) => pages.flatMap(page => page.items),
    staleTime: 0,
  })
}

/** Shows a saved change at once, even if the signal is gone before the list can be fetched again. */
export function amendItem<Item extends { id: string }>(
  queryKey: QueryKey,
  changes: Partial<Item> & { id: string },
): void {
  const amended = (item: Item): Item => item.id === changes.id ? { ...item, ...changes } : item
  queryClient.setQueryData<InfiniteData<Page<Item>>>(queryKey, list => list && {
    ...list,
    pages: list.pages.map(page => ({ ...page, items: page.items.map(amended) })),
  })
}

/** Fetches these again without holding up the caller. */
export function reload(...queryKeys: QueryKey[]): void {
  for (const queryKey of queryKeys)
    void queryClient.invalidateQueries({ queryKey })
}
