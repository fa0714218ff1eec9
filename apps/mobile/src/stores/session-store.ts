import type { SignInReply } from '@health-points/rules/api/register'
import type { SessionState } from '@/lib/session'
import { useStore } from 'zustand'
import { cacheKeys } from '@/lib/cache-keys'
import { queryClient, recordsClient } from '@/lib/query-client'
import { createSession } from '@/lib/session'
import { database } from '@/lib/storage'

export const session = createSession(database)

session.store.subscribe((state, before) => {
  if (before.account && !state.account) {
    queryClient.clear()
    recordsClient.clear()
  }
})

export function useSession<Slice>(select: (state: SessionState) => Slice): Slice {
  return useStore(session.store, select)
}

/** Starts the session from the reply of a registration or a transfer claim. */
export async function signIn(reply: SignInReply): Promise<void> {
  queryClient.removeQueries()
  queryClient.setQueryData(cacheKeys.me, reply.user)
  await session.signIn(reply)
}
