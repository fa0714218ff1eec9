import { defineTexts } from '../define-texts'

export const events = defineTexts({
  ja: { title: 'イベント' },
  en: { title: 'Events' },
})
