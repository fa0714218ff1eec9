import Constants from 'expo-constants'
import { Platform } from 'react-native'
import { z } from 'zod'

const extra = z.object({
  apiOrigin: z.string().default(''),
  cityName: z.object({ ja: z.string().optional(), en: z.string().optional() }).default({}),
  bugsnag: z.object({ apiKey: z.string().optional() }).default({}),
  hasMapsKey: z.boolean().default(false),
}).parse(Constants.expoConfig?.extra ?? {})

// app.config.ts refuses such a build, unless the machine's own NODE_ENV hid that it was a release.
if (!__DEV__ && Platform.OS !== 'web' && !extra.apiOrigin.startsWith('https://'))
  throw new Error('This release was built without an https API_ORIGIN')

/** The build's settings, which app.config.ts has checked. */
export const env = {
  /** Empty in the browser build, which calls the service that served it. */
  apiOrigin: Platform.OS === 'web' ? '' : extra.apiOrigin,
  cityName: extra.cityName,
  bugsnagKey: extra.bugsnag.apiKey,
  hasMapsKey: extra.hasMapsKey,
  version: Constants.expoConfig?.version ?? '',
}
