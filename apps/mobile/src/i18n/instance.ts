import type { Language } from '@health-points/rules/problems'
import type { ResourceLanguage } from 'i18next'
import { pickLanguage } from '@health-points/rules/problems'
import { getLocales } from 'expo-localization'
import { createInstance } from 'i18next'
import { initReactI18next } from 'react-i18next'
import * as namespaces from './namespaces'

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common'
    resources: { [Name in keyof typeof namespaces]: (typeof namespaces)[Name]['ja'] }
  }
}

function textsIn(language: Language): ResourceLanguage {
  return Object.fromEntries(Object.entries(namespaces).map(([name, texts]) => [name, texts[language]]))
}

export function phoneLanguage(): Language {
  return pickLanguage(getLocales().map(locale => locale.languageTag))
}

export const i18n = createInstance()

void i18n.use(initReactI18next).init({
  lng: phoneLanguage(),
  fallbackLng: 'ja',
  defaultNS: 'common',
  resources: { ja: textsIn('ja'), en: textsIn('en') },
  initAsync: false,
  // React never reads text as markup.
  interpolation: { escapeValue: false },
})
