import { readFileSync, statSync } from 'node:fs'
import path from 'node:path'
import { beforeAll, describe, expect, it } from 'vitest'
import { expo } from '../../scripts/expo.mjs'
import { filesIn, RELEASE_SETTINGS, scratchFolder } from './folders'

const MB = 1_000_000
const output = scratchFolder()

function exportPhones(env: Record<string, string>) {
  // With source maps Hermes leaves its debug tables out of the bundle, as it does in a release.
  const platforms = ['--platform', 'ios', '--platform', 'android']
  expo(['export', '--source-maps', ...platforms, '--output-dir', output], { env: { ...RELEASE_SETTINGS, ...env } })
}

it.each(['', 'http://points.city.example'])('a release with the address "%s" is refused', (address) => {
  expect(() => exportPhones({ API_ORIGIN: address })).toThrow(/needs the service’s https address/)
})

describe('the exported bundles', () => {
  beforeAll(() => exportPhones({}))

  describe.each(['ios', 'android'])('%s', (platform) => {
    const folder = path.join(output, '_expo/static/js', platform)
    const bundle = () => readFileSync(filesIn(folder).find(name => name.endsWith('.hbc'))!)

    it('is Hermes bytecode under 7 MB, with icons and pictures under 3 MB', () => {
      const metadata = JSON.parse(readFileSync(path.join(output, 'metadata.json'), 'utf8'))
      const { assets } = metadata.fileMetadata[platform] as { assets: { path: string }[] }
      expect(bundle().length).toBeLessThan(7 * MB)
      expect(assets.reduce((sum, asset) => sum + statSync(path.join(output, asset.path)).size, 0)).toBeLessThan(3 * MB)
    })

    it('holds the device gate and no simulated pedometer', () => {
      // Each is the name of a setting, which the code that uses it cannot do without.
      const browserCounter = readFileSync(new URL('../../src/lib/steps/step-counters.web.ts', import.meta.url), 'utf8')
      expect(browserCounter).toContain('simulated-pedometer')
      expect(bundle().includes('device-pass')).toBe(true)
      expect(bundle().includes('simulated-pedometer')).toBe(false)
    })
  })
})
