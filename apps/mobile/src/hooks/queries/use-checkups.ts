import type { Checkup } from '@health-points/rules/api/checkups'
import type { UseMutationResult } from '@tanstack/react-query'
import type { PagedList } from './paged-list'
import type { NewCheckup } from '@/api/checkups'
import { useMutation } from '@tanstack/react-query'
import { fetchCheckups, submitCheckup } from '@/api/checkups'
import { cacheKeys } from '@/lib/cache-keys'
import { feelSuccess } from '@/lib/haptics'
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
  return useMutation({ mutationFn: submitCheckup, onSuccess: feelSuccess, onSettled: () => reload(cacheKeys.checkups), gcTime: 0 })
}
