import type { Language } from '@health-points/rules/problems'
import { pickLanguage } from '@health-points/rules/problems'
import { createInstance } from 'i18next'
import { initReactI18next } from 'react-i18next'
import * as features from './features'

const CHOICE_KEY = 'language'

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: { [Feature in keyof typeof features]: typeof features[Feature]['ja'] } }
  }
}

function textsIn(language: Language): { translation: object } {
  return {
    translation: Object.fromEntries(Object.entries(features).map(([feature, texts]) => [feature, texts[language]])),
  }
}

export const i18n = createInstance().use(initReactI18next)

i18n.on('languageChanged', (language) => {
  document.documentElement.lang = language
})

void i18n.init({
  lng: pickLanguage([localStorage.getItem(CHOICE_KEY) ?? '', ...navigator.languages]),
  resources: { ja: textsIn('ja'), en: textsIn('en') },
  // React escapes text itself.
  interpolation: { escapeValue: false },
})

export function currentLanguage(): Language {
  return pickLanguage([i18n.language])
}

export function chooseLanguage(language: Language): void {
  localStorage.setItem(CHOICE_KEY, language)
  void i18n.changeLanguage(language)
}
