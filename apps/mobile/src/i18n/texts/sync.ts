import { defineTexts } from '../define-texts'

export const sync = defineTexts({
  ja: {},
  en: {},
})
