import type { Resident } from '@health-points/rules/api/register'
import type { UseQueryResult } from '@tanstack/react-query'
import { residentSchema } from '@health-points/rules/api/register'
import { useQuery } from '@tanstack/react-query'
import { api } from '@/api/client'
import { cacheKeys } from '@/lib/cache-keys'

export function useMe(): UseQueryResult<Resident> {
  return useQuery({ queryKey: cacheKeys.me, queryFn: () => api.get('/me', residentSchema) })
}
