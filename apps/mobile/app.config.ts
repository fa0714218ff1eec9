import type { ExpoConfig } from 'expo/config'
import { z } from 'zod'
import japanese from './locales/ja.json'
import { version } from './package.json'

const ICONS = './src/assets/icons'
const EXAMPLE_ID = 'jp.example.healthpoints'
const FONTS = [
  '@expo-google-fonts/biz-udpgothic/400Regular/BIZUDPGothic_400Regular.ttf',
  '@expo-google-fonts/biz-udpgothic/700Bold/BIZUDPGothic_700Bold.ttf',
  '@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf',
]
const purposes = japanese.ios

function origin(protocol: RegExp, error: string): z.ZodType<string> {
  return z.url({ protocol, error }).transform(url => url.replace(/\/+$/, ''))
}

const appId = z.string()
  .regex(/^[a-z][a-z\d]*(?:\.[a-z][a-z\d]*)+$/, `Give an id that both stores accept, shaped like ${EXAMPLE_ID}`)

const settingsSchema = z.object({
  API_ORIGIN: origin(/^https?$/, 'Give an address such as http://192.168.1.20:8080').default('http://127.0.0.1:8080'),
  APP_ID: appId.default(EXAMPLE_ID),
  APP_STORE_ID: z.string().regex(/^\d+$/, 'Give the digits of the app’s Apple ID in App Store Connect').optional(),
  BUILD_NUMBER: z.coerce.number().int().positive().default(1),
  CITY_NAME_JA: z.string().optional(),
  CITY_NAME_EN: z.string().optional(),
  CONTACT_NAME_JA: z.string().optional(),
  CONTACT_NAME_EN: z.string().optional(),
  CONTACT_TELEPHONE: z.string().regex(/^\+?\d[\d-]+\d$/, 'Give digits and hyphens, such as 03-0000-0000').optional(),
  CONTACT_URL: z.url({ protocol: /^https$/, error: 'Give an https address' }).optional(),
  LOCAL_POINT_APP_NAME_JA: z.string().optional(),
  LOCAL_POINT_APP_NAME_EN: z.string().optional(),
  LOCAL_POINT_APP_URL: z.url({ error: 'Give a link that opens the app, such as https://pay.city.example' }).optional(),
  BUGSNAG_API_KEY: z.string().regex(/^[\da-f]{32}$/i, 'A Bugsnag key is 32 hexadecimal digits').optional(),
  GOOGLE_MAPS_API_KEY: z.string().optional(),
})
type Settings = z.infer<typeof settingsSchema>

const releaseSettingsSchema = settingsSchema.extend({
  API_ORIGIN: origin(/^https$/, 'A release needs the service’s https address, such as https://points.city.example'),
  // Neither store lets an app change its id once it is published.
  APP_ID: appId
    .refine(id => !id.split('.').includes('example'), 'A release needs the city’s own id, not the example')
    .prefault(EXAMPLE_ID),
})

function readSettings(): Settings {
  // Gradle and Xcode bundle a release with NODE_ENV=production. The browser build needs no address and no id.
  const isPhoneRelease = process.env.NODE_ENV === 'production' && !process.env.BROWSER_BUILD
  const given = Object.entries(process.env).map(([name, value]) => [name, value?.trim() || undefined])
  const checked = (isPhoneRelease ? releaseSettingsSchema : settingsSchema).safeParse(Object.fromEntries(given))
  if (!checked.success)
    throw new Error(`Check the app's settings in apps/mobile/.env:\n${z.prettifyError(checked.error)}`)
  return checked.data
}

function iosFor(settings: Settings): ExpoConfig['ios'] {
  return {
    bundleIdentifier: settings.APP_ID,
    buildNumber: String(settings.BUILD_NUMBER),
    appStoreUrl: settings.APP_STORE_ID && `https://apps.apple.com/app/id${settings.APP_STORE_ID}`,
    supportsTablet: false,
    config: { usesNonExemptEncryption: false },
    infoPlist: { UISupportedInterfaceOrientations: ['UIInterfaceOrientationPortrait'] },
  }
}

function androidFor(settings: Settings): ExpoConfig['android'] {
  return {
    package: settings.APP_ID,
    versionCode: settings.BUILD_NUMBER,
    playStoreUrl: `https://play.google.com/store/apps/details?id=${settings.APP_ID}`,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: `${ICONS}/adaptive-foreground.png`,
      monochromeImage: `${ICONS}/adaptive-monochrome.png`,
      backgroundColor: '#FFD66B',
    },
    permissions: [
      'android.permission.health.READ_STEPS',
      'android.permission.health.READ_HEALTH_DATA_IN_BACKGROUND',
      'android.permission.ACTIVITY_RECOGNITION',
      'android.permission.POST_NOTIFICATIONS',
    ],
    // Expo's template and libraries ask for these; the app uses none of them.
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
    ],
  }
}

function pluginsFor(settings: Settings): ExpoConfig['plugins'] {
  return [
    // First, because a plugin's changes are applied after those of the plugins below it.
    './plugins/with-ios-project.cjs',
    ['expo-router', { sitemap: false }],
    // Health Connect needs Android 8. Built with the iOS 27 SDK, an app without the scene lifecycle does not launch.
    ['expo-build-properties', { android: { minSdkVersion: 26 }, ios: { enableSceneSupport: true } }],
    ['expo-splash-screen', {
      image: `${ICONS}/splash.png`,
      imageWidth: 180,
      backgroundColor: '#F7F7F8',
      dark: { image: `${ICONS}/splash.png`, backgroundColor: '#09090B' },
    }],
    ['expo-font', { fonts: FONTS }],
    ['expo-localization', { supportedLocales: ['ja', 'en'] }],
    ['expo-camera', {
      cameraPermission: purposes.NSCameraUsageDescription,
      microphonePermission: false,
      recordAudioAndroid: false,
    }],
    ['expo-location', {
      locationWhenInUsePermission: purposes.NSLocationWhenInUseUsageDescription,
      locationAlwaysPermission: false,
      locationAlwaysAndWhenInUsePermission: false,
      motionUsagePermission: purposes.NSMotionUsageDescription,
    }],
    ['expo-sensors', { motionPermission: purposes.NSMotionUsageDescription }],
    ['expo-notifications', { icon: `${ICONS}/adaptive-monochrome.png` }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    'expo-background-task',
    'react-native-health-connect',
    ['@kingstinct/react-native-healthkit', {
      NSHealthShareUsageDescription: purposes.NSHealthShareUsageDescription,
      // The library links HealthKit's write calls, so the App Store wants a purpose although the app makes none.
      NSHealthUpdateUsageDescription: purposes.NSHealthUpdateUsageDescription,
      background: false,
    }],
    ['react-native-maps', { androidGoogleMapsApiKey: settings.GOOGLE_MAPS_API_KEY }],
    './plugins/with-android-manifest.cjs',
    './plugins/with-privacy-link.cjs',
  ]
}

/** What src/config/env.ts reads. */
function extraFor(settings: Settings): ExpoConfig['extra'] {
  return {
    apiOrigin: settings.API_ORIGIN,
    cityName: { ja: settings.CITY_NAME_JA, en: settings.CITY_NAME_EN },
    cityContact: {
      name: { ja: settings.CONTACT_NAME_JA, en: settings.CONTACT_NAME_EN ?? settings.CONTACT_NAME_JA },
      telephone: settings.CONTACT_TELEPHONE,
      url: settings.CONTACT_URL,
    },
    localPointApp: {
      name: {
        ja: settings.LOCAL_POINT_APP_NAME_JA,
        en: settings.LOCAL_POINT_APP_NAME_EN ?? settings.LOCAL_POINT_APP_NAME_JA,
      },
      url: settings.LOCAL_POINT_APP_URL,
    },
    bugsnag: { apiKey: settings.BUGSNAG_API_KEY },
    hasMapsKey: Boolean(settings.GOOGLE_MAPS_API_KEY),
  }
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
    ios: iosFor(settings),
    android: androidFor(settings),
    web: { name: purposes.CFBundleDisplayName, output: 'single', lang: 'ja', favicon: `${ICONS}/favicon.png` },
    plugins: pluginsFor(settings),
    experiments: { typedRoutes: true, reactCompiler: true },
    extra: extraFor(settings),
  }
}
