import { defineTexts } from '../define-texts'

export const events = defineTexts({
  ja: {},
  en: {},
})
