import type { Resident } from '@health-points/rules/api/register'
import type { UseQueryResult } from '@tanstack/react-query'
import { residentSchema } from '@health-points/rules/api/register'
import { useQuery } from '@tanstack/react-query'
import { cacheKeys } from '@/api/cache-keys'
import { api } from '@/api/client'

export function useMe(): UseQueryResult<Resident> {
  return useQuery({ queryKey: cacheKeys.me, queryFn: () => api.get('/me', residentSchema) })
}
