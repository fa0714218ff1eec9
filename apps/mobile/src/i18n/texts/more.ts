import { defineTexts } from '../define-texts'

export const more = defineTexts({
  ja: {},
  en: {},
})
