import type { OfficerSignInBody, OfficerSignInReply } from '@health-points/rules/api/officers'
import { officerSignInReplySchema } from '@health-points/rules/api/officers'
import { request, send } from './client'

export function signIn(data: OfficerSignInBody): Promise<OfficerSignInReply> {
  return request(officerSignInReplySchema, { method: 'POST', url: '/sign-in', data })
}

export async function signOut(): Promise<void> {
  await send({ method: 'POST', url: '/sign-out' })
}
