import type { OfficerSignInBody, OfficerSignInReply } from '@health-points/rules/api/officers'
import { officerSignInReplySchema } from '@health-points/rules/api/officers'
import { useSignInStore } from '@/stores/sign-in'
import { request, send } from './client'

export function signIn(data: OfficerSignInBody): Promise<OfficerSignInReply> {
  return request(officerSignInReplySchema, { method: 'POST', url: '/sign-in', data })
}

/** Forgets the token even when the service cannot be told; it then lapses by itself. */
export async function signOut(): Promise<void> {
  await send({ method: 'POST', url: '/sign-out' }).catch(() => {})
  useSignInStore.setState({ officer: null, expired: false })
}
