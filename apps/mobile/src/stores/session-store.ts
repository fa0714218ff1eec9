import type { SignInReply } from '@health-points/rules/api/register'
import type { SessionState } from '@/lib/session'
import { useStore } from 'zustand'
import { cacheKeys } from '@/lib/cache-keys'
import { lastingId } from '@/lib/device/lasting-id'
import { queryClient, recordsClient } from '@/lib/query-client'
import { createSession } from '@/lib/session'
import { database } from '@/lib/storage'

/** Enough of the device id to tell two phones apart, and far too little to guess the rest from a backup. */
const TAG_LENGTH = 8

export const session = createSession(database, async () => (await lastingId()).slice(0, TAG_LENGTH))

session.store.subscribe((state, before) => {
  if (state.account?.token !== before.account?.token && (before.account || before.copied)) {
    queryClient.clear()
    recordsClient.clear()
  }
})

export function useSession<Slice>(select: (state: SessionState) => Slice): Slice {
  return useStore(session.store, select)
}

/** Starts the session from the reply of any call that signs a phone in. */
export async function signIn(reply: SignInReply): Promise<void> {
  await session.signIn(reply)
  queryClient.removeQueries()
  queryClient.setQueryData(cacheKeys.me, reply.user)
}
