import { defineTexts } from '../define-texts'

export const points = defineTexts({
  ja: {},
  en: {},
})
