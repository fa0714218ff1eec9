import type { DeviceSignals } from './device'

export type BlockReason
  = | 'not_handheld'
    | 'ipad'
    | 'reported_tablet'
    | 'tablet_model'
    | 'tablet_shape'
    | 'no_telephony'
    | 'tablet_browser'
export type PassReason = 'iphone' | 'phone_flag' | 'phone_shape' | 'phone_size' | 'browser' | 'no_sign_of_tablet'
export type DeviceVerdict = { supported: true, reason: PassReason } | { supported: false, reason: BlockReason }

/** What the notice shows, short enough to read out to the help desk. */
export const HELP_DESK_CODES: Record<BlockReason, string> = {
  not_handheld: 'T1',
  ipad: 'T2',
  reported_tablet: 'T3',
  tablet_model: 'T4',
  tablet_shape: 'T5',
  no_telephony: 'T6',
  tablet_browser: 'T7',
}

const TELEPHONY = 'android.hardware.telephony'
const PHONE_FLAGS = ['android.hardware.sensor.hinge_angle', 'com.samsung.feature.device_category_phone']
const NOT_HANDHELD_FLAGS = [
  'android.hardware.type.pc',
  'android.hardware.type.automotive',
  'android.hardware.type.watch',
  'android.software.leanback',
  'org.chromium.arc',
  'org.chromium.arc.device_management',
]

/** The only Android flags that the rule reads, and so the only ones the app sends. */
export const FEATURE_FLAGS: readonly string[] = [TELEPHONY, ...PHONE_FLAGS, ...NOT_HANDHELD_FLAGS]

const TABLET_NAMES = [
  /(?:^|[^a-z])tab/i,
  /(?<!cool)pad/i, // Coolpad makes phones.
  /\bSM-[TXP]\d/i,
  /(?:\b|_)TB(?:-[A-Z]?\d{3,4}|\d{3})[A-Z]/i, // Lenovo
  /^KF[A-Z]{2,6}$/i, // Amazon Fire
  /\bdtab|\bd-\d\d[A-Z]\b/i,
]

/** Long side over short side. Shape survives rotation, split screen and display size; width in dp does not. */
const TALL_PHONE_RATIO = 1.9
const WIDESCREEN_RATIO = 1.75
const SQUARISH_RATIO = 1.45
const PHONE_WIDTH_DP = 450
const TABLET_BROWSER_WIDTH_DP = 600

const pass = (reason: PassReason): DeviceVerdict => ({ supported: true, reason })
const block = (reason: BlockReason): DeviceVerdict => ({ supported: false, reason })

interface Shape {
  shortSide: number
  ratio: number
}

function shapeOf({ screen }: DeviceSignals): Shape | null {
  if (!screen?.width || !screen.height)
    return null
  const shortSide = Math.min(screen.width, screen.height)
  return { shortSide, ratio: Math.max(screen.width, screen.height) / shortSide }
}

/** An iPad running an iPhone-only build calls itself a phone, but keeps its model id. */
function judgeApple({ modelId, type }: DeviceSignals): DeviceVerdict {
  if (/^(?:iPhone|iPod)/.test(modelId ?? ''))
    return pass('iphone')
  if (modelId?.startsWith('iPad'))
    return block('ipad')
  return type === 'tablet' ? block('reported_tablet') : pass('no_sign_of_tablet')
}

function judgeAndroidShape(
  { shortSide, ratio }: Shape,
  namedAsTablet: boolean,
  lacksTelephony: boolean,
): DeviceVerdict {
  const narrow = shortSide < PHONE_WIDTH_DP
  if (ratio >= TALL_PHONE_RATIO || (narrow && ratio >= WIDESCREEN_RATIO))
    return pass('phone_shape')
  if (namedAsTablet)
    return block('tablet_model')
  const tabletShaped = ratio >= SQUARISH_RATIO && ratio < WIDESCREEN_RATIO
  // A small Wi-Fi tablet at the largest display size is as narrow as a phone, but cannot make calls.
  if (narrow && !(tabletShaped && lacksTelephony))
    return pass('phone_size')
  if (tabletShaped)
    return block('tablet_shape')
  return lacksTelephony ? block('no_telephony') : pass('no_sign_of_tablet')
}

function judgeAndroid(signals: DeviceSignals): DeviceVerdict {
  const { features, modelName } = signals
  if (features?.some(flag => NOT_HANDHELD_FLAGS.includes(flag)))
    return block('not_handheld')
  if (features?.some(flag => PHONE_FLAGS.includes(flag)))
    return pass('phone_flag')
  const namedAsTablet = TABLET_NAMES.some(pattern => pattern.test(modelName ?? ''))
  const shape = shapeOf(signals)
  if (!shape)
    return namedAsTablet ? block('tablet_model') : pass('no_sign_of_tablet')
  return judgeAndroidShape(shape, namedAsTablet, features?.includes(TELEPHONY) === false)
}

function judgeBrowser(signals: DeviceSignals): DeviceVerdict {
  const { userAgent, touchPoints } = signals.browser ?? { userAgent: '', touchPoints: 0 }
  const tabletAgent = userAgent.includes('iPad') || (userAgent.includes('Android') && !userAgent.includes('Mobile'))
  // No Mac has a touch screen: this is an iPad, or on a small screen an iPhone that asks for desktop sites.
  const touchMac = userAgent.includes('Macintosh') && touchPoints > 0
  const large = (shapeOf(signals)?.shortSide ?? 0) >= TABLET_BROWSER_WIDTH_DP
  return signals.type === 'tablet' || tabletAgent || (touchMac && large) ? block('tablet_browser') : pass('browser')
}

/** Blocking a resident's phone is worse than letting a tablet in, so missing signals never block. */
export function judgeDevice(signals: DeviceSignals): DeviceVerdict {
  if (signals.type === 'tv')
    return block('not_handheld')
  if (signals.os === 'web')
    return judgeBrowser(signals)
  if (signals.type === 'desktop')
    return block('not_handheld')
  return signals.os === 'ios' ? judgeApple(signals) : judgeAndroid(signals)
}
