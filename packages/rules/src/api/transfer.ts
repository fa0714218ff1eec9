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

/** The reply of `POST /spare-codes`: a transfer code that does not expire, to be kept on paper. */
export const spareCodeSchema = z.object({ code: z.string() })
export type SpareCode = z.infer<typeof spareCodeSchema>

export const claimBodySchema = z.object({
  requestId: idSchema,
  /** A transfer code or a spare code. */
  code: transferCodeSchema,
  device: deviceSchema,
  /** The id of the account that this phone holds by mistake. It is deleted, but only if the code works. */
  replaces: idSchema.optional(),
})
export type ClaimBody = z.infer<typeof claimBodySchema>

/** The body of `POST /move`. `token` is the one that came to this phone in a backup or a copy. */
export const moveBodySchema = z.object({ requestId: idSchema, token: z.string().max(100), device: deviceSchema })
export type MoveBody = z.infer<typeof moveBodySchema>
