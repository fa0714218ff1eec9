import type { DeviceSignals } from '@health-points/rules/device'
import { deviceSignalsSchema } from '@health-points/rules/device'
import { judgeDevice } from '@health-points/rules/device-verdict'
import { installSetting } from '@/lib/storage'
import { within } from './within'

const STORAGE_LIMIT_MS = 4000
const HARDWARE = ['os', 'brand', 'modelId', 'modelName'] as const

const savedPass = installSetting('device-pass', deviceSignalsSchema)

/** Never rejects: a phone that cannot save its pass is judged again at its next start. */
export async function keepPass(signals: DeviceSignals): Promise<void> {
  // A pass must be tied to hardware and rest on a screen that was seen. A browser's user agent names no hardware.
  if (signals.os !== 'web' && (signals.modelId ?? signals.modelName) && signals.screen?.width)
    await within(STORAGE_LIMIT_MS, () => savedPass.write(signals))
}

/** The signals with which this same hardware passed before, if it did. */
export async function earlierPass(now: DeviceSignals): Promise<DeviceSignals | null> {
  const saved = now.os === 'web' ? null : await within(STORAGE_LIMIT_MS, () => savedPass.read())
  // A name that cannot be read today does not make this another device.
  if (!saved || HARDWARE.some(name => now[name] && saved[name] && now[name] !== saved[name]))
    return null
  // Feature flags belong to the hardware, so a tablet that passed only because they were unreadable is caught now.
  const signals = { ...saved, features: saved.features ?? now.features }
  return judgeDevice(signals).supported ? signals : null
}
