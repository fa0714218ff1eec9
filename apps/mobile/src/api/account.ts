import type { ProfileChange } from '@health-points/rules/api/account'
import type { Resident } from '@health-points/rules/api/register'
import { residentSchema } from '@health-points/rules/api/register'
import { z } from 'zod'
import { session } from '@/stores/session-store'
import { api } from './client'

export function changeProfile(change: ProfileChange): Promise<Resident> {
  return api.patch('/me', residentSchema, change)
}

/** If the reply is lost, the next call's 401 says that the account was deleted, which wipes the phone in the same way. */
export async function deleteAccount(): Promise<void> {
  await api.delete('/me', z.undefined())
  await session.signOut('account_deleted')
}
