import { defineTexts } from '../define-texts'

export const home = defineTexts({
  ja: {},
  en: {},
})
