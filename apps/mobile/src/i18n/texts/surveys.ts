import { defineTexts } from '../define-texts'

export const surveys = defineTexts({
  ja: {},
  en: {},
})
