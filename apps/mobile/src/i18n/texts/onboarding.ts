import { defineTexts } from '../define-texts'

export const onboarding = defineTexts({
  ja: {},
  en: {},
})
