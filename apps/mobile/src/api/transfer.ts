import { issuedTransferSchema, spareCodeSchema } from '@health-points/rules/api/transfer'
import { z } from 'zod'
import { accountSetting, savedRequest } from '@/lib/storage'
import { api } from './client'
import { flushQueue } from './phone'

/** `inDoubt`: a call that cancels this code went unanswered, so it may or may not still work. */
const savedTransferSchema = issuedTransferSchema.extend({ inDoubt: z.boolean().optional() })
export type SavedTransfer = z.infer<typeof savedTransferSchema>

const savedTransfer = accountSetting('transfer-code', savedTransferSchema)
const changingTransfer = savedRequest<'issue' | 'cancel'>('transfer-code')

/** While this is unanswered, the code on the resident's paper may no longer work. */
export const replacingSpareCode = savedRequest<'issue'>('spare-code')

export async function readIssuedTransfer(): Promise<SavedTransfer | null> {
  const saved = await savedTransfer.read()
  if (!saved)
    return null
  return await changingTransfer.unanswered() ? { ...saved, inDoubt: true } : saved
}

export async function issueTransferCode(): Promise<void> {
  // What is still unsent when the account moves would stay behind on this phone.
  await flushQueue()
  await changingTransfer.send('issue', async () => {
    await savedTransfer.write(await api.post('/transfer-codes', issuedTransferSchema))
  })
}

export function cancelTransferCode(): Promise<void> {
  return changingTransfer.send('cancel', async () => {
    await api.delete('/transfer-codes', z.undefined())
    await savedTransfer.clear()
  })
}

/** The code is for paper, and is never saved on the phone. */
export async function issueSpareCode(): Promise<string> {
  const { code } = await replacingSpareCode.send('issue', () => api.post('/spare-codes', spareCodeSchema))
  return code
}
