import { defineTexts } from '../define-texts'

export const records = defineTexts({
  ja: {},
  en: {},
})
