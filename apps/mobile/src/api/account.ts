import type { ProfileChange } from '@health-points/rules/api/account'
import type { Resident } from '@health-points/rules/api/register'
import { residentSchema } from '@health-points/rules/api/register'
import { z } from 'zod'
import { cacheKeys } from '@/lib/cache-keys'
import { untilAnswered } from '@/lib/lost-replies'
import { queryClient } from '@/lib/query-client'
import { session } from '@/stores/session-store'
import { api } from './client'

export function fetchMe(): Promise<Resident> {
  return api.get('/me', residentSchema)
}

export async function changeProfile(change: ProfileChange): Promise<Resident> {
  const resident = await untilAnswered(() => api.patch('/me', residentSchema, change))
  await queryClient.cancelQueries({ queryKey: cacheKeys.me })
  queryClient.setQueryData(cacheKeys.me, resident)
  void queryClient.invalidateQueries({ queryKey: cacheKeys.ranking })
  return resident
}

/** If the reply is lost, any later call's 401 says that the account was deleted, which wipes the phone too. */
export async function deleteAccount(): Promise<void> {
  await untilAnswered(() => api.delete('/me', z.undefined()))
  await session.signOut('account_deleted')
}
