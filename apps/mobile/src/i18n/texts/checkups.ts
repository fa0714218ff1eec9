import { defineTexts } from '../define-texts'

export const checkups = defineTexts({
  ja: {},
  en: {},
})
