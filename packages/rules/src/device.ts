import { z } from 'zod'
import { problem, refusing } from './problems'
import { textSchema } from './text'

const MIN_SECRET_ID_LENGTH = 32

const GUESSABLE_ID = problem(
  'device_id_too_short',
  `端末のIDは${MIN_SECRET_ID_LENGTH}文字以上必要です。`,
  `The device id must have at least ${MIN_SECRET_ID_LENGTH} characters.`,
)

const label = z.string().max(200).nullish()
const side = z.number().min(0).nullish()

/** What a device says about itself. Every signal but `os` may be missing. */
export const deviceSignalsSchema = z.object({
  os: z.enum(['ios', 'android', 'web']),
  type: z.enum(['phone', 'tablet', 'desktop', 'tv', 'unknown']).nullish(),
  brand: label,
  modelId: label,
  modelName: label,
  /** Of the screen, not the window, in dp. */
  screen: z.object({ width: side, height: side }).nullish(),
  /** The Android flags among `FEATURE_FLAGS`; null when they could not be read. */
  features: z.array(z.string().max(200)).max(500).nullish(),
  browser: z.object({ userAgent: z.string().max(1000), touchPoints: z.number() }).nullish(),
})
export type DeviceSignals = z.infer<typeof deviceSignalsSchema>

const deviceIdSchema = textSchema({ max: 100 })
const secretIdSchema = deviceIdSchema.refine(id => id.length >= MIN_SECRET_ID_LENGTH, refusing(GUESSABLE_ID))

/** What names a phone, where that alone gives access to its account. */
export const deviceIdsSchema = z.object({
  /** A secret that outlives a reinstall and stays on its phone. */
  id: secretIdSchema,
  /** The id that this phone gave until now. What the service holds under it is carried over to `id`. */
  formerId: secretIdSchema.optional(),
})
export type DeviceIds = z.infer<typeof deviceIdsSchema>

export const deviceSchema = deviceSignalsSchema.extend({ ...deviceIdsSchema.shape, id: deviceIdSchema })
export type Device = z.infer<typeof deviceSchema>
