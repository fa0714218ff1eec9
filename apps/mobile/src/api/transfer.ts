import { signInReplySchema } from '@health-points/rules/api/register'
import { issuedTransferSchema } from '@health-points/rules/api/transfer'
import { z } from 'zod'
import { currentDevice } from '@/lib/device/gate'
import { wasTurnedAway } from '@/lib/http'
import { accountSetting, sendOnce } from '@/lib/storage'
import { unansweredInput } from '@/lib/unanswered-input'
import { signIn } from '@/stores/session-store'
import { api } from './client'
import { flushQueue } from './phone'

/** `inDoubt`: a call that cancels this code went unanswered, so it may or may not still work. */
const savedTransferSchema = issuedTransferSchema.extend({ inDoubt: z.boolean().optional() })
export type SavedTransfer = z.infer<typeof savedTransferSchema>

const savedTransfer = accountSetting('transfer-code', savedTransferSchema)

export const unansweredCode = unansweredInput('claim')

export async function readIssuedTransfer(): Promise<SavedTransfer | null> {
  return await savedTransfer.read() ?? null
}

/** The doubt is saved first, since the app may not live to see the reply. */
async function endingSavedCode<Reply>(call: () => Promise<Reply>): Promise<Reply> {
  const before = await savedTransfer.read()
  if (before)
    await savedTransfer.write({ ...before, inDoubt: true })
  try {
    return await call()
  }
  catch (error) {
    if (before && wasTurnedAway(error))
      await savedTransfer.write(before)
    throw error
  }
}

export async function issueTransferCode(): Promise<void> {
  // What is still unsent when the account moves would stay behind on this phone.
  await flushQueue()
  await savedTransfer.write(await endingSavedCode(() => api.post('/transfer-codes', issuedTransferSchema)))
}

export async function cancelTransferCode(): Promise<void> {
  await endingSavedCode(() => api.delete('/transfer-codes', z.undefined()))
  await savedTransfer.clear()
}

/** Until it is answered this is one request, whatever code is typed: only that request can recover a move whose reply was lost. */
export function claimTransferCode(code: string): Promise<void> {
  return unansweredCode.keepDuring(code, () => sendOnce('claim', null, async (requestId) => {
    await signIn(await api.post('/transfer-codes/claim', signInReplySchema, { requestId, code, device: await currentDevice() }))
  }))
}
