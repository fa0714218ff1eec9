import type { Checkup } from '@health-points/rules/api/checkups'
import type { InfiniteData, UseMutationResult } from '@tanstack/react-query'
import type { PagedList } from './paged-list'
import type { NewCheckup } from '@/api/checkups'
import { useMutation } from '@tanstack/react-query'
import { fetchCheckups, submitCheckup, withdrawCheckup } from '@/api/checkups'
import { cacheKeys } from '@/lib/cache-keys'
import { feelSuccess } from '@/lib/haptics'
import { queryClient } from '@/lib/query-client'
import { reload, usePagedList } from './paged-list'

export function useCheckups(): PagedList<Checkup> {
  return usePagedList(cacheKeys.checkups, async (cursor) => {
    const { checkups, next } = await fetchCheckups(cursor)
    // The balance and the height follow from the checkups, and must not lag behind a decision shown here.
    reload(cacheKeys.points, cacheKeys.me)
    return { items: checkups, next }
  })
}

export function useSubmitCheckup(): UseMutationResult<Checkup, Error, NewCheckup> {
  return useMutation({
    mutationFn: submitCheckup,
    onSuccess: feelSuccess,
    onSettled: () => reload(cacheKeys.checkups),
    gcTime: 0,
  })
}

function dropFromList(id: string): void {
  queryClient.setQueryData<InfiniteData<{ items: Checkup[] }>>(cacheKeys.checkups, list => list && {
    ...list,
    pages: list.pages.map(page => ({ ...page, items: page.items.filter(checkup => checkup.id !== id) })),
  })
}

export function useWithdrawCheckup(id: string): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: () => withdrawCheckup(id),
    onSuccess: () => dropFromList(id),
    onSettled: () => reload(cacheKeys.checkups),
  })
}
