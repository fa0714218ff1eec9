import type { ProfileChange } from '@health-points/rules/api/account'
import type { Resident } from '@health-points/rules/api/register'
import type { UseMutationResult } from '@tanstack/react-query'
import { useMutation, useQueryClient } from '@tanstack/react-query'
import { changeProfile } from '@/api/account'
import { cacheKeys } from '@/lib/cache-keys'

export function useChangeProfile(): UseMutationResult<Resident, Error, ProfileChange> {
  const client = useQueryClient()
  return useMutation({
    mutationFn: changeProfile,
    async onSuccess(resident) {
      await client.cancelQueries({ queryKey: cacheKeys.me })
      client.setQueryData(cacheKeys.me, resident)
      void client.invalidateQueries({ queryKey: cacheKeys.ranking })
    },
  })
}
