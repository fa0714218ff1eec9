import type { Language } from '@health-points/rules/problems'
import { pickLanguage } from '@health-points/rules/problems'
import { getLocales } from 'expo-localization'
import { createApi } from '@/lib/http'
import { session } from '@/stores/session-store'

export function phoneLanguage(): Language {
  return pickLanguage(getLocales().map(locale => locale.languageTag))
}

export const api = createApi({
  origin: process.env.EXPO_PUBLIC_API_URL ?? '',
  token: () => session.store.getState().account?.token,
  language: phoneLanguage,
  onSignedOut: session.signOut,
})
