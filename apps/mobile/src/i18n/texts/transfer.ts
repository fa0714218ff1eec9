import { defineTexts } from '../define-texts'

export const transfer = defineTexts({
  ja: {},
  en: {},
})
