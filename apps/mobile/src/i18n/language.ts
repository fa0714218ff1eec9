import type { Language } from '@health-points/rules/problems'
import { useLocales } from 'expo-localization'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { i18n, phoneLanguage } from './instance'

export function currentLanguage(): Language {
  return i18n.language as Language
}

export function useLanguage(): Language {
  return useTranslation().i18n.language as Language
}

/** Android changes language without restarting the app. */
export function useFollowPhoneLanguage(): void {
  const locales = useLocales()
  useEffect(() => {
    if (phoneLanguage() !== currentLanguage())
      void i18n.changeLanguage(phoneLanguage())
  }, [locales])
}
