import type { OfficerSignInBody } from '@health-points/rules/api/officers'
import { officerSignInReplySchema } from '@health-points/rules/api/officers'
import { useSignInStore } from '@/stores/sign-in'
import { request, send } from './client'

/** The token is kept before this resolves, because the open page reloads the moment it does. */
export async function signIn(data: OfficerSignInBody): Promise<void> {
  const officer = await request(officerSignInReplySchema, { method: 'POST', url: '/sign-in', data })
  useSignInStore.setState({ officer, expired: false })
}

/** Forgets the token even when the service cannot be told; it then lapses by itself. */
export async function signOut(): Promise<void> {
  await send({ method: 'POST', url: '/sign-out' }).catch(() => {})
  useSignInStore.setState({ officer: null, expired: false })
}
