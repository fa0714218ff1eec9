import type { ResumePreview } from '@health-points/rules/api/account'
import type { RegisterBody, Resident } from '@health-points/rules/api/register'
import type { Device, DeviceIds } from '@health-points/rules/device'
import type { Problem } from '@health-points/rules/problems'
import type { SavedRequest } from '@/lib/lost-replies'
import { ON_ANOTHER_PHONE, PHONE_HAS_ACCOUNT, resumePreviewSchema } from '@health-points/rules/api/account'
import { signInReplySchema } from '@health-points/rules/api/register'
import { TERMS_VERSION } from '@health-points/rules/terms'
import { z } from 'zod'
import { cacheKeys } from '@/lib/cache-keys'
import { passedSignals } from '@/lib/device/gate'
import { lastingId } from '@/lib/device/lasting-id'
import { isRefusal } from '@/lib/http'
import { queryClient } from '@/lib/query-client'
import { installSetting, savedRequest } from '@/lib/storage'
import { session, signIn } from '@/stores/session-store'
import { changeProfile } from './account'
import { api } from './client'

export type Profile = Pick<RegisterBody, 'nickname' | 'birthYear' | 'sex' | 'companyCode' | 'groupCodes'>

export const PHONES_ACCOUNT_KEY = [...cacheKeys.me, 'on-this-phone']

// Until it is answered each is one request, whatever is typed, so that a corrected form cannot make a second account.
const registering = savedRequest<null>('register')
const claiming = savedRequest<null>('claim')
const resuming = savedRequest<null>('resume')
const moving = savedRequest<null>('move')

/** The id of an install made before ids outlived one. The service knows the phone by it until told the lasting id. */
const formerId = installSetting('device-id', z.string())

function wasRefusedAs({ code }: Problem, error: unknown): boolean {
  return isRefusal(error) && error.code === code
}

async function deviceIds(): Promise<DeviceIds> {
  return { id: await lastingId(), formerId: await formerId.read() }
}

async function thisDevice(): Promise<Device> {
  return { ...await passedSignals(), ...await deviceIds() }
}

async function signInBy(request: SavedRequest<null>, path: string, fields?: object): Promise<Resident> {
  const body = { ...fields, device: await thisDevice() }
  try {
    const reply = await request.send(null, requestId => api.post(path, signInReplySchema, { ...body, requestId }))
    await signIn(reply)
    await formerId.clear()
    return reply.user
  }
  catch (error) {
    // It may have worked all the same, or the phone may have had an account all along.
    void queryClient.invalidateQueries({ queryKey: cacheKeys.me })
    throw error
  }
}

export async function fetchPhonesAccount(): Promise<ResumePreview['account']> {
  const { account } = await api.post('/resume/preview', resumePreviewSchema, { device: await thisDevice() })
  return account
}

export function resume(): Promise<Resident> {
  return signInBy(resuming, '/resume')
}

export async function register(profile: Profile): Promise<void> {
  const isRetry = await registering.unanswered() !== undefined
  const followsLostClaim = await claiming.unanswered() !== undefined
  const consent = { termsAccepted: true, termsVersion: TERMS_VERSION }
  try {
    const { groups } = await signInBy(registering, '/register', { ...profile, ...consent })
    const leaveGroupIds = groups.map(group => group.id)
    // The account may be the first try's, and the form may have been changed since.
    if (isRetry)
      await changeProfile({ ...profile, companyCode: profile.companyCode ?? null, leaveGroupIds })
  }
  catch (error) {
    if (!wasRefusedAs(PHONE_HAS_ACCOUNT, error) || !(isRetry || followsLostClaim))
      throw error
    await resume()
  }
}

/** While signed in, this is a swap: the service deletes the present account once it has checked the code. */
export function claimCode(code: string): Promise<Resident> {
  return signInBy(claiming, '/transfer-codes/claim', { code, replaces: session.store.getState().account?.id })
}

export function moveCopiedAccount(): Promise<Resident> {
  return signInBy(moving, '/move', { token: session.store.getState().copied?.token })
}

async function holdsAccount(): Promise<boolean> {
  const isHere = await api.put('/me/device', z.undefined(), await deviceIds()).then(() => true, (error: unknown) => {
    if (!wasRefusedAs(ON_ANOTHER_PHONE, error))
      throw error
    return false
  })
  await formerId.clear()
  return isHere
}

/** Runs before every sync, and rejects for a database that is a copy. It asks the service once at most. */
export async function confirmPhone(): Promise<void> {
  await session.confirmPhone(holdsAccount)
  session.require()
}
