import { z } from 'zod'
import { textSchema } from './text'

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

export const deviceSchema = deviceSignalsSchema.extend({ id: textSchema({ max: 100 }) })
export type Device = z.infer<typeof deviceSchema>
