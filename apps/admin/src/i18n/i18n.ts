import type { Language } from '@health-points/rules/problems'
import { pickLanguage } from '@health-points/rules/problems'
import { createInstance } from 'i18next'
import { initReactI18next } from 'react-i18next'
import { checkups } from './texts/checkups'
import { common } from './texts/common'
import { courses } from './texts/courses'
import { events } from './texts/events'
import { redemptions } from './texts/redemptions'
import { reports } from './texts/reports'
import { signIn } from './texts/sign-in'
import { surveys } from './texts/surveys'
import { teams } from './texts/teams'

const FEATURES = { common, signIn, checkups, events, surveys, courses, teams, redemptions, reports }
const CHOICE_KEY = 'language'

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: { [Feature in keyof typeof FEATURES]: typeof FEATURES[Feature]['ja'] } }
  }
}

function textsIn(language: Language): { translation: object } {
  return {
    translation: Object.fromEntries(Object.entries(FEATURES).map(([feature, texts]) => [feature, texts[language]])),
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
