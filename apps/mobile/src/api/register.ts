import type { RegisterBody } from '@health-points/rules/api/register'
import { signInReplySchema } from '@health-points/rules/api/register'
import { currentDevice } from '@/lib/device/gate'
import { sendOnce } from '@/lib/storage'
import { signIn } from '@/stores/session-store'
import { api } from './client'

export async function register(profile: Omit<RegisterBody, 'requestId' | 'device' | 'termsAccepted'>): Promise<void> {
  const device = await currentDevice()
  await sendOnce('register', profile, async (requestId) => {
    await signIn(await api.post('/register', signInReplySchema, { ...profile, requestId, device, termsAccepted: true } satisfies RegisterBody))
  })
}
