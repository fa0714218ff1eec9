import type { ExpoConfig } from 'expo/config'
import { z } from 'zod'
import japanese from './locales/ja.json'
import { version } from './package.json'

const ICONS = './src/assets/icons'
const purposes = japanese.ios

function address(protocol: RegExp, error: string): z.ZodType<string> {
  return z.url({ protocol, error }).transform(url => url.replace(/\/+$/, ''))
}

const settingsSchema = z.object({
  API_ORIGIN: address(/^https?$/, 'Give an address such as http://192.168.1.20:8080').default('http://127.0.0.1:8080'),
  APP_ID: z.string().regex(/^[a-z][a-z\d]*(?:\.[a-z][a-z\d]*)+$/, 'Give an id that both stores accept, such as jp.example.healthpoints').default('jp.example.healthpoints'),
  BUILD_NUMBER: z.coerce.number().int().positive().default(1),
  CITY_NAME_JA: z.string().optional(),
  CITY_NAME_EN: z.string().optional(),
  BUGSNAG_API_KEY: z.string().regex(/^[\da-f]{32}$/i, 'A Bugsnag key is 32 hexadecimal digits').optional(),
  GOOGLE_MAPS_API_KEY: z.string().optional(),
})
type Settings = z.infer<typeof settingsSchema>

const releaseSettingsSchema = settingsSchema.extend({
  API_ORIGIN: address(/^https$/, 'A release needs the service’s https address, such as https://points.city.example'),
})

function readSettings(): Settings {
  // Gradle and Xcode bundle a release with NODE_ENV=production. The browser build calls its own origin and needs no address.
  const isPhoneRelease = process.env.NODE_ENV === 'production' && !process.env.BROWSER_BUILD
  const given = Object.fromEntries(Object.entries(process.env).map(([name, value]) => [name, value?.trim() || undefined]))
  const checked = (isPhoneRelease ? releaseSettingsSchema : settingsSchema).safeParse(given)
  if (!checked.success)
    throw new Error(`Check the app's settings in apps/mobile/.env:\n${z.prettifyError(checked.error)}`)
  return checked.data
}

function pluginsFor(settings: Settings): ExpoConfig['plugins'] {
  return [
    ['expo-router', { sitemap: false }],
    ['expo-build-properties', { android: { minSdkVersion: 26 } }],
    ['expo-splash-screen', { image: `${ICONS}/splash.png`, imageWidth: 180, backgroundColor: '#F7F7F8', dark: { image: `${ICONS}/splash.png`, backgroundColor: '#09090B' } }],
    ['expo-localization', { supportedLocales: ['ja', 'en'] }],
    ['expo-camera', { cameraPermission: purposes.NSCameraUsageDescription, microphonePermission: false, recordAudioAndroid: false }],
    ['expo-location', {
      locationWhenInUsePermission: purposes.NSLocationWhenInUseUsageDescription,
      locationAlwaysPermission: false,
      locationAlwaysAndWhenInUsePermission: false,
      motionUsagePermission: purposes.NSMotionUsageDescription,
    }],
    ['expo-sensors', { motionPermission: purposes.NSMotionUsageDescription }],
    ['expo-notifications', { icon: `${ICONS}/adaptive-monochrome.png` }],
    'expo-background-task',
    'react-native-health-connect',
    // The library links HealthKit's write calls, so the App Store wants a purpose for them although the app makes none.
    ['@kingstinct/react-native-healthkit', { NSHealthShareUsageDescription: purposes.NSHealthShareUsageDescription, NSHealthUpdateUsageDescription: purposes.NSHealthUpdateUsageDescription, background: false }],
    ['react-native-maps', { androidGoogleMapsApiKey: settings.GOOGLE_MAPS_API_KEY }],
    './plugins/with-optional-hardware.cjs',
    './plugins/with-privacy-link.cjs',
  ]
}

// A function, because Expo evaluates this file once, before it has read .env or set NODE_ENV.
export default function appConfig(): ExpoConfig {
  const settings = readSettings()
  return {
    name: 'Health Points',
    slug: 'health-points',
    scheme: 'healthpoints',
    version,
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: `${ICONS}/icon.png`,
    locales: { ja: './locales/ja.json', en: './locales/en.json' },
    ios: {
      bundleIdentifier: settings.APP_ID,
      buildNumber: String(settings.BUILD_NUMBER),
      supportsTablet: false,
      config: { usesNonExemptEncryption: false },
      infoPlist: { UISupportedInterfaceOrientations: ['UIInterfaceOrientationPortrait'] },
    },
    android: {
      package: settings.APP_ID,
      versionCode: settings.BUILD_NUMBER,
      allowBackup: false,
      adaptiveIcon: { foregroundImage: `${ICONS}/adaptive-foreground.png`, monochromeImage: `${ICONS}/adaptive-monochrome.png`, backgroundColor: '#FFD66B' },
      permissions: ['health.READ_STEPS', 'health.READ_HEALTH_DATA_IN_BACKGROUND', 'ACTIVITY_RECOGNITION', 'POST_NOTIFICATIONS'].map(name => `android.permission.${name}`),
      // Expo's template and libraries ask for these; the app uses none of them.
      blockedPermissions: ['SYSTEM_ALERT_WINDOW', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE', 'RECORD_AUDIO'].map(name => `android.permission.${name}`),
    },
    web: { name: purposes.CFBundleDisplayName, output: 'single', lang: 'ja', favicon: `${ICONS}/favicon.png` },
    plugins: pluginsFor(settings),
    experiments: { typedRoutes: true, reactCompiler: true },
    extra: {
      apiOrigin: settings.API_ORIGIN,
      cityName: { ja: settings.CITY_NAME_JA, en: settings.CITY_NAME_EN },
      bugsnag: { apiKey: settings.BUGSNAG_API_KEY },
      hasMapsKey: Boolean(settings.GOOGLE_MAPS_API_KEY),
    },
  }
}
