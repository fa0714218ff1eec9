import { z } from 'zod'
import { codeSchema } from '../codes'
import { HOUR_MS, instantSchema } from '../days'
import { deviceSchema } from '../device'
import { idSchema } from '../text'

export const TRANSFER_CODE_LENGTH = 12
export const TRANSFER_CODE_LIFE_MS = 24 * HOUR_MS

export const transferCodeSchema = codeSchema(TRANSFER_CODE_LENGTH)

/** The reply of `POST /transfer-codes`. The service keeps only a hash, so it cannot show the code again. */
export const issuedTransferSchema = z.object({ code: z.string(), expiresAt: instantSchema })
export type IssuedTransfer = z.infer<typeof issuedTransferSchema>

export const claimBodySchema = z.object({ requestId: idSchema, code: transferCodeSchema, device: deviceSchema })
export type ClaimBody = z.infer<typeof claimBodySchema>
