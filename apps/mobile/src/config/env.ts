import Constants from 'expo-constants'
import { Platform } from 'react-native'
import { z } from 'zod'

const config = Constants.expoConfig
const optionalText = z.string().optional()
const nameByLanguage = z.object({ ja: optionalText, en: optionalText }).prefault({})

const extra = z.object({
  apiOrigin: z.string().default(''),
  cityName: nameByLanguage,
  cityContact: z.object({ name: nameByLanguage, telephone: optionalText, url: optionalText }).prefault({}),
  localPointApp: z.object({ name: nameByLanguage, url: optionalText }).prefault({}),
  bugsnag: z.object({ apiKey: optionalText }).prefault({}),
  hasMapsKey: z.boolean().default(false),
}).parse(config?.extra ?? {})

// app.config.ts refuses such a build, unless the machine's own NODE_ENV hid that it was a release.
if (!__DEV__ && Platform.OS !== 'web' && !extra.apiOrigin.startsWith('https://'))
  throw new Error('This release was built without an https API_ORIGIN')

/** The build's settings, which app.config.ts has checked. Whatever the city left unset is undefined. */
export const env = {
  /** Empty in the browser build, which calls the service that served it. */
  apiOrigin: Platform.OS === 'web' ? '' : extra.apiOrigin,
  cityName: extra.cityName,
  cityContact: extra.cityContact,
  localPointApp: extra.localPointApp,
  /** The app's page in this phone's store. */
  storeUrl: Platform.select({ ios: config?.ios?.appStoreUrl, android: config?.android?.playStoreUrl }),
  bugsnagKey: extra.bugsnag.apiKey,
  hasMapsKey: extra.hasMapsKey,
  version: config?.version ?? '',
}
