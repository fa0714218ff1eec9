import { cpSync, readFileSync, symlinkSync } from 'node:fs'
import path from 'node:path'
import plist from '@expo/plist'
import configPlugins from 'expo/config-plugins.js'
import { beforeAll, describe, expect, it } from 'vitest'
import { expo } from '../../scripts/expo.mjs'
import { filesIn, RELEASE_SETTINGS, scratchFolder } from './folders'

const APP = path.join(import.meta.dirname, '../..')
const copy = scratchFolder()

function generated(ending: string) {
  const file = ['ios', 'android'].flatMap(platform => filesIn(path.join(copy, platform))).find(name => name.endsWith(path.normalize(ending)))
  return readFileSync(file!, 'utf8')
}

beforeAll(() => {
  for (const part of ['app.config.ts', 'package.json', 'locales', 'plugins', 'src/assets/icons'])
    cpSync(path.join(APP, part), path.join(copy, part), { recursive: true })
  symlinkSync(path.join(APP, '../../node_modules'), path.join(copy, 'node_modules'), 'junction')
  expo(['prebuild', '--no-install', '--template', path.join(copy, 'node_modules/expo/template.tgz')], { cwd: copy, env: { ...RELEASE_SETTINGS, GOOGLE_MAPS_API_KEY: 'maps-key' } })
})

describe('the iOS project', () => {
  const info = () => plist.parse(generated('/Info.plist'))
  const purposes = () => Object.keys(info()).filter(key => key.endsWith('UsageDescription'))

  it('is for iPhones, upright, whatever their sensors', () => {
    expect(new Set(generated('project.pbxproj').match(/TARGETED_DEVICE_FAMILY = .*/g))).toEqual(new Set(['TARGETED_DEVICE_FAMILY = "1";']))
    expect(info().UISupportedInterfaceOrientations).toEqual(['UIInterfaceOrientationPortrait'])
    expect(info().UIRequiredDeviceCapabilities).toEqual(['arm64'])
  })

  it('asks for nothing beyond health, motion, camera and location in use', () => {
    expect(purposes().sort()).toEqual(['Camera', 'HealthShare', 'HealthUpdate', 'LocationWhenInUse', 'Motion'].map(name => `NS${name}UsageDescription`))
    expect(info().UIBackgroundModes.sort()).toEqual(['fetch', 'processing'])
  })

  it('explains each request in both languages', () => {
    for (const purpose of purposes()) {
      expect(generated('ja.lproj/InfoPlist.strings')).toMatch(new RegExp(`${purpose}"? = ".*ま(す|せん)。"`))
      expect(generated('en.lproj/InfoPlist.strings')).toMatch(new RegExp(`${purpose}"? = "[\\w ]+\\."`))
    }
  })

  it('is entitled to HealthKit, without background delivery', () => {
    const entitlements = Object.keys(plist.parse(generated('.entitlements')))
    expect(entitlements.filter(name => name.includes('healthkit'))).toEqual(['com.apple.developer.healthkit'])
  })
})

describe('the Android project', () => {
  const text = () => generated('src/main/AndroidManifest.xml')
  const manifest = async () => (await configPlugins.AndroidConfig.Manifest.readAndroidManifestAsync(path.join(copy, 'android/app/src/main/AndroidManifest.xml'))).manifest

  it('is upright, with no backup', async () => {
    const [application] = (await manifest()).application!
    expect(application!.$['android:allowBackup']).toBe('false')
    expect(application!.activity![0]!.$['android:screenOrientation']).toBe('portrait')
  })

  it('has nothing that would hide the app from a phone', async () => {
    expect(text()).not.toMatch(/compatible-screens|supports-screens|uses-configuration|android:required="true"/)
    const optional = (await manifest())['uses-feature']!.filter(({ $ }) => $['android:required'] === 'false').map(({ $ }) => $['android:name'])
    expect(optional).toEqual(expect.arrayContaining(['camera', 'camera.autofocus', 'location', 'location.gps', 'sensor.stepcounter'].map(name => `android.hardware.${name}`)))
  })

  it('asks for these permissions and no others', async () => {
    const asked = (await manifest())['uses-permission']!.filter(({ $ }) => $['tools:node'] !== 'remove').map(({ $ }) => $['android:name'].replace('android.permission.', ''))
    expect(asked.sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACTIVITY_RECOGNITION',
      'CAMERA',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'VIBRATE',
      'health.READ_HEALTH_DATA_IN_BACKGROUND',
      'health.READ_STEPS',
    ])
  })

  it('meets Health Connect’s conditions, and leads its privacy link to the terms', () => {
    expect(generated('gradle.properties')).toContain('android.minSdkVersion=26')
    for (const action of ['androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE', 'android.intent.action.VIEW_PERMISSION_USAGE']) {
      expect(text()).toContain(action)
      expect(generated('MainActivity.kt')).toContain(action)
    }
    expect(generated('MainActivity.kt')).toMatch(/healthpoints:\/\/terms.*intent = linkToPrivacy\(intent\).*super\.onCreate/s)
  })

  it('has its Japanese name and the maps key', () => {
    expect(generated('values-b+ja/strings.xml')).toContain('健康ポイント')
    expect(text()).toContain('android:value="maps-key"')
  })
})
