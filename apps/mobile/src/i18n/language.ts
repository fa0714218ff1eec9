import type { Language } from '@health-points/rules/problems'
import { useLocales } from 'expo-localization'
import { useEffect, useSyncExternalStore } from 'react'
import { i18n, phoneLanguage } from './instance'

export function currentLanguage(): Language {
  return i18n.language as Language
}

function watchLanguage(onChange: () => void): () => void {
  i18n.on('languageChanged', onChange)
  return () => i18n.off('languageChanged', onChange)
}

export function useLanguage(): Language {
  return useSyncExternalStore(watchLanguage, currentLanguage)
}

/** Android changes language without restarting the app. */
export function useFollowPhoneLanguage(): void {
  const locales = useLocales()
  useEffect(() => {
    if (phoneLanguage() !== currentLanguage())
      void i18n.changeLanguage(phoneLanguage())
  }, [locales])
}
