import { readFileSync } from 'node:fs'
import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { judgeDevice } from '../src/device-verdict'

// Model-labelled hard cases, none measured on hardware. docs/devices.md credits their sources.
const fixture = readFileSync(new URL('fixtures/devices.jsonl', import.meta.url), 'utf8')
const hardCases = fixture.trim().split('\n').map(line => JSON.parse(line))

const MAC_AGENT = 'Mozilla/5.0 (Macintosh; Intel Mac OS X 10_15_7)'
const ANDROID_TABLET_AGENT = 'Mozilla/5.0 (Linux; Android 10; K) Safari'
const CELLULAR = ['android.hardware.telephony']
function android(width, height, rest = {}) {
  return { os: 'android', type: 'phone', screen: { width, height }, features: CELLULAR, ...rest }
}

function browser(userAgent, touchPoints, width, height) {
  return { os: 'web', screen: { width, height }, browser: { userAgent, touchPoints } }
}
const side = fc.double({ min: 200, max: 2000, noNaN: true })

describe('judgeDevice', () => {
  it('gets every hard case right', () => {
    const isPhone = truth => ['phone', 'foldable'].includes(truth)
    const wrong = hardCases.filter(({ truth, device }) => judgeDevice(device).supported !== isPhone(truth))
    expect(hardCases.length).toBeGreaterThan(150)
    expect(wrong.map(({ name, state }) => `${name} (${state})`)).toEqual([])
  })

  it.each([
    ['an iPad in an iPhone-only build', { os: 'ios', type: 'phone', modelId: 'iPad14,1' }, 'ipad'],
    ['an iPad simulator', { os: 'ios', type: 'tablet', modelId: 'arm64' }, 'reported_tablet'],
    ['a Mac', { os: 'ios', type: 'desktop' }, 'not_handheld'],
    ['a Chromebook', android(400, 900, { features: ['org.chromium.arc'] }), 'not_handheld'],
    ['a 4:3 Galaxy Tab', android(768, 1024, { modelName: 'SM-T820' }), 'tablet_model'],
    ['a 16:10 screen', android(533, 853), 'tablet_shape'],
    ['a nameless Wi-Fi tablet at the largest display size', android(410, 656, { features: [] }), 'tablet_shape'],
    ['a 4:3 Wi-Fi tablet', android(768, 1024, { features: [] }), 'no_telephony'],
    ['an iPad with a Mac user agent', browser(MAC_AGENT, 5, 820, 1180), 'tablet_browser'],
    ['an Android tablet\'s browser', browser(ANDROID_TABLET_AGENT, 5, 800, 1280), 'tablet_browser'],
  ])('blocks %s', (_, signals, reason) => {
    expect(judgeDevice(signals)).toEqual({ supported: false, reason })
  })

  it.each([
    ['an Android device that says nothing', { os: 'android' }],
    ['an iPhone that says nothing', { os: 'ios', type: 'unknown' }],
    ['a screen that measures 0', android(0, 0, { features: [] })],
    ['a square phone whose flags could not be read', android(576, 576, { features: null })],
    ['a small Coolpad phone', android(320, 533, { modelName: 'Coolpad 3622A' })],
    ['a Mac\'s browser', browser(MAC_AGENT, 0, 1440, 900)],
    ['an iPhone that asks for desktop sites', browser(MAC_AGENT, 5, 393, 852)],
  ])('lets in %s', (_, signals) => {
    expect(judgeDevice(signals).supported).toBe(true)
  })

  it('ignores rotation', () => {
    fc.assert(fc.property(side, side, fc.constantFrom(CELLULAR, [], null), (width, height, features) => {
      const turned = android(height, width, { features })
      expect(judgeDevice(android(width, height, { features }))).toEqual(judgeDevice(turned))
    }))
  })

  it('lets in a tall phone at any display size, and a hinged one at any shape', () => {
    fc.assert(fc.property(side, side, fc.string(), (width, height, modelName) => {
      expect(judgeDevice(android(width, width * 2, { modelName, type: 'tablet' })).supported).toBe(true)
      const hinged = android(width, height, { modelName, features: ['android.hardware.sensor.hinge_angle'] })
      expect(judgeDevice(hinged).supported).toBe(true)
    }))
  })
})
