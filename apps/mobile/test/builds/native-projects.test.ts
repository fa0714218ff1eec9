import { Buffer } from 'node:buffer'
import { execFileSync } from 'node:child_process'
import { cpSync, readFileSync, symlinkSync } from 'node:fs'
import path from 'node:path'
import plist from '@expo/plist'
import configPlugins from 'expo/config-plugins.js'
import { afterEach, beforeAll, describe, expect, it, vi } from 'vitest'
import appConfig from '../../app.config'
import { expo } from '../../scripts/expo.mjs'
import { filesIn, RELEASE_SETTINGS, scratchFolder } from './folders'

const APP = path.join(import.meta.dirname, '../..')
const copy = scratchFolder()

function textOf(ending: string, folders = ['ios', 'android']) {
  const files = folders.flatMap(folder => filesIn(path.resolve(copy, folder)))
  return readFileSync(files.find(name => name.endsWith(path.normalize(ending)))!, 'utf8')
}

/** The font families that the app's styles ask for. */
async function familiesOn(OS: string) {
  vi.resetModules()
  vi.doMock('react-native', () => ({ Platform: { OS } }))
  const { font } = await import('../../src/theme/scales')
  return Object.values(font)
}

beforeAll(() => {
  for (const part of ['app.config.ts', 'package.json', 'locales', 'modules', 'plugins', 'src/assets/icons'])
    cpSync(path.join(APP, part), path.join(copy, part), { recursive: true })
  symlinkSync(path.join(APP, '../../node_modules'), path.join(copy, 'node_modules'), 'junction')
  const template = path.join(copy, 'node_modules/expo/template.tgz')
  const env = { ...RELEASE_SETTINGS, GOOGLE_MAPS_API_KEY: 'maps-key' }
  expo(['prebuild', '--no-install', '--template', template], { cwd: copy, env })
})

describe('a release’s settings', () => {
  afterEach(() => void vi.unstubAllEnvs())

  function releaseWith(settings: Record<string, string>) {
    for (const [name, value] of Object.entries({ NODE_ENV: 'production', ...RELEASE_SETTINGS, ...settings }))
      vi.stubEnv(name, value)
    return appConfig()
  }

  it.each([
    ['APP_ID', ''],
    ['APP_ID', 'jp.example.healthpoints'],
    ['APP_STORE_ID', 'id123'],
    ['CONTACT_TELEPHONE', 'ask at the desk'],
    ['CONTACT_URL', 'city.example'],
  ])('are refused with %s="%s"', (name, value) => {
    expect(() => releaseWith({ [name]: value })).toThrow(`at ${name}`)
  })

  it('lead to the app’s page in each store', () => {
    const { ios, android } = releaseWith({ APP_STORE_ID: '123' })
    expect(ios?.appStoreUrl).toBe('https://apps.apple.com/app/id123')
    expect(android?.playStoreUrl).toBe('https://play.google.com/store/apps/details?id=test.city.healthpoints')
  })
})

describe('the iOS project', () => {
  const info = () => plist.parse(textOf('/Info.plist'))
  const purposes = () => Object.keys(info()).filter(key => key.endsWith('UsageDescription'))

  function buildSetting(name: string) {
    return [...new Set(textOf('project.pbxproj').match(new RegExp(`(?<=${name} = ).*(?=;)`, 'g')))]
  }

  it('is for iPhones from iOS 16.4, upright, whatever their sensors', () => {
    expect(buildSetting('TARGETED_DEVICE_FAMILY')).toEqual(['"1"'])
    expect(buildSetting('IPHONEOS_DEPLOYMENT_TARGET')).toEqual(['16.4'])
    expect(info().UISupportedInterfaceOrientations).toEqual(['UIInterfaceOrientationPortrait'])
    expect(info().UIRequiredDeviceCapabilities).toEqual(['arm64'])
  })

  it('starts from a scene, as the iOS 27 SDK requires', () => {
    expect(JSON.stringify(info().UIApplicationSceneManifest)).toContain('EXExpoAppSceneDelegate')
    expect(textOf('AppDelegate.swift')).toContain('ExpoReactNativeFactoryProvider')
    expect(textOf('AppDelegate.swift')).not.toContain('startReactNative')
  })

  it('has each font built in, under its PostScript name', async () => {
    const files = textOf('project.pbxproj').match(/(?<=path = ")[^"]+\.ttf/g)!
    expect(info().UIAppFonts).toEqual(files.map(file => path.basename(file)))
    const fonts = files.map(file => readFileSync(path.resolve(copy, 'ios', file)))
    for (const family of await familiesOn('ios')) {
      // A font holds its names as big-endian UTF-16.
      const name = Buffer.from(family, 'utf16le').swap16()
      expect(fonts.filter(font => font.includes(name)).length, family).toBe(1)
    }
  })

  it('writes a source map', () => {
    expect(buildSetting('SOURCEMAP_FILE')).toEqual(['"$(PROJECT_DIR)/main.jsbundle.map"'])
  })

  it('asks for nothing beyond health, motion, camera and location in use', () => {
    const subjects = ['Camera', 'HealthShare', 'HealthUpdate', 'LocationWhenInUse', 'Motion']
    expect(purposes().sort()).toEqual(subjects.map(name => `NS${name}UsageDescription`))
    expect(info().UIBackgroundModes.sort()).toEqual(['fetch', 'processing'])
  })

  it('explains each request in both languages', () => {
    for (const purpose of purposes()) {
      expect(textOf('ja.lproj/InfoPlist.strings')).toMatch(new RegExp(`${purpose}"? = ".*ま(す|せん)。"`))
      expect(textOf('en.lproj/InfoPlist.strings')).toMatch(new RegExp(`${purpose}"? = "[\\w ]+\\."`))
    }
  })

  it('is entitled to HealthKit, and not to its background delivery or to push', () => {
    expect(Object.keys(plist.parse(textOf('.entitlements')))).toEqual(['com.apple.developer.healthkit'])
  })
})

describe('the Android project', () => {
  const text = () => textOf('src/main/AndroidManifest.xml')

  async function manifest() {
    const file = path.join(copy, 'android/app/src/main/AndroidManifest.xml')
    return (await configPlugins.AndroidConfig.Manifest.readAndroidManifestAsync(file)).manifest
  }

  it('is upright, with no cloud backup, and gives a phone-to-phone copy only its database', async () => {
    const [application] = (await manifest()).application!
    expect(application!.activity![0]!.$['android:screenOrientation']).toBe('portrait')
    expect(application!.$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    })
    const databaseOnly = [{ include: [{ $: { domain: 'file', path: 'SQLite' } }] }]
    const noFiles = [{ exclude: expect.arrayContaining([{ $: { domain: 'file', path: '.' } }]) }]
    expect(await configPlugins.XML.parseXMLAsync(textOf('res/xml/data_extraction_rules.xml')))
      .toEqual({ 'data-extraction-rules': { 'cloud-backup': noFiles, 'device-transfer': databaseOnly } })
  })

  it('links the step recording module, under the name and with the calls that the app uses', () => {
    // The command that Gradle runs to find the modules of this project.
    expect(textOf('settings.gradle')).toContain('useExpoModules()')
    const autolinking = path.join(copy, 'node_modules/expo/bin/autolinking')
    const command = [autolinking, 'resolve', '--platform', 'android', '--json']
    const { modules } = JSON.parse(execFileSync(process.execPath, command, { cwd: copy, encoding: 'utf8' }))
    const [project] = modules.find((found: { packageName: string }) => found.packageName === 'step-recording').projects

    const classPath = project.modules[0].classifier.replaceAll('.', '/')
    const kotlin = textOf(`${classPath}.kt`, [project.sourceDir])
    const caller = readFileSync(path.join(APP, 'src/lib/steps/step-counters.android.ts'), 'utf8')
    expect(caller).toContain(`('${kotlin.match(/Name\("(\w+)"\)/)![1]}')`)
    expect(caller.match(/(?<=\bnative\.)\w+/g)).toEqual([...kotlin.match(/(?<=AsyncFunction\S*\(")\w+/g)!])
  })

  it('has nothing that would hide the app from a phone', async () => {
    expect(text()).not.toMatch(/compatible-screens|supports-screens|uses-configuration|android:required="true"/)
    const optional = (await manifest())['uses-feature']!
      .filter(({ $ }) => $['android:required'] === 'false')
      .map(({ $ }) => $['android:name'].replace('android.hardware.', ''))
    const implied = ['camera', 'camera.autofocus', 'location', 'location.gps', 'sensor.stepcounter']
    expect(optional).toEqual(expect.arrayContaining(implied))
  })

  it('asks for these permissions and no others', async () => {
    const asked = (await manifest())['uses-permission']!
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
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

  it('has each font built in, under its file’s name', async () => {
    const files = filesIn(path.join(copy, 'android/app/src/main/assets/fonts'))
    expect(files.map(file => path.basename(file, '.ttf')).sort()).toEqual((await familiesOn('android')).sort())
  })

  it('is for Android 8 and later', () => {
    expect(textOf('gradle.properties')).toContain('android.minSdkVersion=26')
  })

  it.each([
    'androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE',
    'android.intent.action.VIEW_PERMISSION_USAGE',
  ])('leads Health Connect’s privacy link %s to the terms', (action) => {
    const activity = textOf('MainActivity.kt')
    expect(text()).toContain(action)
    expect(activity).toContain(action)
    expect(activity).toMatch(/healthpoints:\/\/terms.*intent = linkToPrivacy\(intent\).*super\.onCreate/s)
  })

  it('has its Japanese name and the maps key', () => {
    expect(textOf('values-b+ja/strings.xml')).toContain('健康ポイント')
    expect(text()).toContain('android:value="maps-key"')
  })
})
