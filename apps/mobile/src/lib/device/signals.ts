import type { DeviceSignals } from '@health-points/rules/device'
import { deviceSignalsSchema } from '@health-points/rules/device'
import { FEATURE_FLAGS } from '@health-points/rules/device-verdict'
import * as ExpoDevice from 'expo-device'
import { Dimensions, Platform } from 'react-native'
import { within } from './within'

const SIGNAL_LIMIT_MS = 2000

type Signal = Exclude<keyof DeviceSignals, 'os'>

function readType(): DeviceSignals['type'] {
  const { PHONE, TABLET, DESKTOP, TV, UNKNOWN } = ExpoDevice.DeviceType
  const names = {
    [PHONE]: 'phone',
    [TABLET]: 'tablet',
    [DESKTOP]: 'desktop',
    [TV]: 'tv',
    [UNKNOWN]: 'unknown',
  } as const
  return names[ExpoDevice.deviceType ?? UNKNOWN]
}

async function readFeatures(): Promise<string[] | null> {
  const all = await ExpoDevice.getPlatformFeaturesAsync()
  // Every Android device has some flags. An empty list is a failed read, not a device that cannot make calls.
  return all.length > 0 ? all.filter(flag => FEATURE_FLAGS.includes(flag)) : null
}

function readBrowser(): DeviceSignals['browser'] {
  return { userAgent: navigator.userAgent, touchPoints: navigator.maxTouchPoints }
}

/** A signal that fails, hangs or would be refused by the service counts as missing, and spoils no other. */
async function read<Name extends Signal>(name: Name, source: () => unknown): Promise<DeviceSignals[Name] | null> {
  const schema = deviceSignalsSchema.shape[name]
  return await within(SIGNAL_LIMIT_MS, async () => schema.parse(await source()) as DeviceSignals[Name]) ?? null
}

export async function readSignals(): Promise<DeviceSignals> {
  const os = Platform.OS as DeviceSignals['os']
  const [type, brand, modelId, modelName, screen, features, browser] = await Promise.all([
    read('type', readType),
    read('brand', () => ExpoDevice.brand),
    read('modelId', () => ExpoDevice.modelId),
    read('modelName', () => ExpoDevice.modelName),
    read('screen', () => Dimensions.get('screen')),
    os === 'android' ? read('features', readFeatures) : null,
    os === 'web' ? read('browser', readBrowser) : null,
  ])
  return { os, type, brand, modelId, modelName, screen, features, browser }
}
