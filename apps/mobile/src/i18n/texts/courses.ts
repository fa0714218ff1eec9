import { defineTexts } from '../define-texts'

export const courses = defineTexts({
  ja: {},
  en: {},
})
