import { defineTexts } from '../define-texts'

export const ranking = defineTexts({
  ja: {},
  en: {},
})
