import type { DeviceType } from 'expo-device'
import { Platform } from 'react-native'

/** What expo-device and the screen report. A function stands for a signal that misbehaves. */
export interface Hardware {
  type: keyof typeof DeviceType
  brand: string | null
  modelId: string | null
  modelName: string | null | (() => string)
  screen: [width: number, height: number]
  features: string[] | (() => Promise<string[]>)
}

const WIFI_ONLY = ['android.hardware.touchscreen']
const CALLS = [...WIFI_ONLY, 'android.hardware.telephony']
const FOLDS = [...CALLS, 'android.hardware.sensor.hinge_angle']

function apple(modelId: string, modelName: string): Hardware {
  // An iPad runs an iPhone-only build as if it were a small phone.
  return { type: 'PHONE', brand: 'Apple', modelId, modelName, screen: [375, 667], features: [] }
}

function android(modelName: string, type: Hardware['type'], screen: Hardware['screen'], features = CALLS): Hardware {
  return { type, brand: 'maker', modelId: null, modelName, screen, features }
}

export const PIXEL = android('Pixel 8', 'PHONE', [411, 914])
export const PIXEL_ON_MONITOR = android('Pixel 8', 'TABLET', [1920, 1200])
export const UNFOLDED_FOLD = android('SM-F946Q', 'TABLET', [690, 829], FOLDS)
export const SQUARISH_WIFI_TABLET = android('N12', 'TABLET', [768, 1024], WIFI_ONLY)

/** expo-device calls both of these tablets phones. */
export const { PHONE, TABLET, TABLET_CODE } = Platform.OS === 'ios'
  ? { PHONE: apple('iPhone15,4', 'iPhone 15'), TABLET: apple('iPad13,18', 'iPad (10th generation)'), TABLET_CODE: 'T2' }
  : { PHONE: PIXEL, TABLET: android('PC-T0855GAS', 'PHONE', [533, 853], WIFI_ONLY), TABLET_CODE: 'T5' }
