import type { ExpoConfig } from 'expo/config'
import { z } from 'zod'
import { version } from './package.json'

const optional = z.string().trim().transform(text => text || undefined).optional()

const settings = z.object({ API_ORIGIN: optional, CITY_NAME_JA: optional, CITY_NAME_EN: optional, BUGSNAG_API_KEY: optional, GOOGLE_MAPS_API_KEY: optional }).parse(process.env)

const config: ExpoConfig = {
  name: '健康ポイント',
  slug: 'health-points',
  scheme: 'healthpoints',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  web: { output: 'single', lang: 'ja' },
  plugins: ['expo-router'],
  experiments: { typedRoutes: true, reactCompiler: true },
  extra: {
    apiOrigin: settings.API_ORIGIN,
    cityName: { ja: settings.CITY_NAME_JA, en: settings.CITY_NAME_EN },
    bugsnag: { apiKey: settings.BUGSNAG_API_KEY },
    hasMapsKey: Boolean(settings.GOOGLE_MAPS_API_KEY),
  },
}

export default config
