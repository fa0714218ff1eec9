import type { IssuedTransfer } from '@health-points/rules/api/transfer'
import { signInReplySchema } from '@health-points/rules/api/register'
import { issuedTransferSchema } from '@health-points/rules/api/transfer'
import { z } from 'zod'
import { currentDevice } from '@/lib/device/gate'
import { flushQueue } from '@/lib/phone'
import { accountSetting, sendOnce } from '@/lib/storage'
import { unansweredInput } from '@/lib/unanswered-input'
import { signIn } from '@/stores/session-store'
import { api } from './client'

const savedTransfer = accountSetting('transfer-code', issuedTransferSchema)

export const unansweredCode = unansweredInput('claim')

export async function readIssuedTransfer(): Promise<IssuedTransfer | null> {
  return await savedTransfer.read() ?? null
}

export async function issueTransferCode(): Promise<void> {
  // What is still unsent when the account moves would stay behind on this phone.
  await flushQueue()
  // The call cancels the earlier code even if its reply is lost.
  await savedTransfer.clear()
  await savedTransfer.write(await api.post('/transfer-codes', issuedTransferSchema))
}

export async function cancelTransferCode(): Promise<void> {
  await api.delete('/transfer-codes', z.undefined())
  await savedTransfer.clear()
}

/** Until it is answered this is one request, whatever code is typed: only that request can recover a move whose reply was lost. */
export function claimTransferCode(code: string): Promise<void> {
  return unansweredCode.keepDuring(code, () => sendOnce('claim', null, async (requestId) => {
    await signIn(await api.post('/transfer-codes/claim', signInReplySchema, { requestId, code, device: await currentDevice() }))
  }))
}
