import { defineTexts } from '../define-texts'

export const reminders = defineTexts({
  ja: {},
  en: {},
})
